import type { Place } from '@latchway/shared/contracts/places';
import { isGuessed } from '@latchway/shared/rules/distance';
import Link from 'lucide-react-native/icons/link';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Move from 'lucide-react-native/icons/move';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Banner } from '@/components/banner';
import { Chip } from '@/components/chips';
import { FieldMessage, useField, type Bound } from '@/components/fields/field-frame';
import { Input } from '@/components/fields/text-field';
import { Row, Stack } from '@/components/layout';
import { useTranslation } from '@/lib/text';
import { MovePinSheet } from './move-pin-sheet';
import { PasteLinkSheet } from './paste-link-sheet';
import { coordinatesOf, pinOf, type Pin } from './pin';
import { PlaceSuggestions } from './place-suggestions';
import { usePosition } from './use-position';

interface AddressFieldProps<Values extends FieldValues, Output> extends Bound<Values, Output> {
  label: string;
  hint?: string;
  /** Null leaves it to the server to locate the text. */
  pin: Pin | null;
  /** `place` comes with a pin that the geocoder found. */
  onPin: (pin: Pin | null, place?: Place) => void;
  /** In place of “I’m at the property”. */
  hereLabel?: string;
}

/** A bare or half-typed town is worth completing; a street that the label lacks must stay. */
const isTownOnly = (text: string): boolean =>
  !/[\d,]/.test(text) && text.trim().split(/\s+/).length <= 2;

/** An address, with suggestions, how closely it is pinned, and three ways to pin it exactly. */
export function AddressField<Values extends FieldValues, Output>(
  props: AddressFieldProps<Values, Output>,
) {
  const { control, name, label, hint, pin, onPin, hereLabel } = props;
  const { t } = useTranslation('places');
  const field = useField({ control, name });
  const text: string = field.value ?? '';
  const [sheet, setSheet] = useState<'move' | 'link' | null>(null);
  const [chosenLabel, setChosenLabel] = useState<string>();
  const [isPinnedByHand, setPinnedByHand] = useState(false);

  const pinByHand = (point: Pin, place?: Place) => {
    setPinnedByHand(true);
    setChosenLabel(place?.label);
    setSheet(null);
    onPin(pinOf(point), place);
  };
  const position = usePosition(pinByHand);

  const choose = (place: Place) => {
    if (isTownOnly(text) || text.includes('://')) field.onChange(place.label);
    else if (place.completion) field.onChange(place.completion);
    setChosenLabel(place.label);
    onPin(pinOf(place), place);
  };

  const type = (typed: string) => {
    field.onChange(typed);
    // A pin placed a moment ago outlives adding the flat number, but not starting over.
    if (isPinnedByHand && typed !== '') return;
    setPinnedByHand(false);
    if (pin) onPin(null);
  };

  return (
    <Stack gap="sm">
      <Input
        ref={field.ref}
        label={label}
        hint={text ? undefined : (hint ?? t('hint'))}
        error={field.error}
        value={text}
        onChangeText={type}
        onBlur={field.onBlur}
        autoComplete="off"
        autoCorrect={false}
      />
      {pin ? (
        <Banner
          tone={isGuessed(pin.precision) ? 'warning' : 'success'}
          title={t(`precision.${pin.precision}`)}
          message={[
            chosenLabel ?? coordinatesOf(pin),
            ...(isGuessed(pin.precision) ? [t('guessed')] : []),
          ].join('\n')}
        />
      ) : (
        <PlaceSuggestions text={text} onChoose={choose} />
      )}
      <Row gap="sm" wrap>
        <Chip
          icon={LocateFixed}
          label={position.isLocating ? t('position.finding') : (hereLabel ?? t('here'))}
          onPress={() => position.locate()}
        />
        {pin && <Chip icon={Move} label={t('move.title')} onPress={() => setSheet('move')} />}
        <Chip icon={Link} label={t('link.title')} onPress={() => setSheet('link')} />
      </Row>
      <FieldMessage error={position.problem} />
      {sheet === 'move' && pin && (
        <MovePinSheet from={pin} onMoved={pinByHand} onClose={() => setSheet(null)} />
      )}
      {sheet === 'link' && (
        <PasteLinkSheet
          onFound={(place) => pinByHand(place, place)}
          onClose={() => setSheet(null)}
        />
      )}
    </Stack>
  );
}
