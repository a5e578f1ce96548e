import X from 'lucide-react-native/icons/x';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../button';
import { Row, Stack } from '../layout';
import { FieldFrame, useField, type Bound, type Labelled } from './field-frame';
import type { WallClockInputProps } from './wall-clock';
import { WallClockInput } from './wall-clock-input';

interface DateTimeInputProps extends Labelled, Omit<WallClockInputProps, 'mode'> {
  /** Gives `2027-03-28T14:00` by default, `2027-03-28` for `date` and `14:00` for `time`. */
  mode?: WallClockInputProps['mode'];
  /** Adds a button that empties it. */
  clearable?: boolean;
}

/** A labelled date or time picker outside a form. */
export function DateTimeInput({
  hint,
  error,
  clearable,
  mode = 'datetime',
  ...input
}: DateTimeInputProps) {
  const { t } = useTranslation('kit');
  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
      <Row gap="sm">
        <Stack fill>
          <WallClockInput {...input} mode={mode} />
        </Stack>
        {clearable && input.value !== '' && (
          <IconButton icon={X} label={t('clear')} onPress={() => input.onChange('')} />
        )}
      </Row>
    </FieldFrame>
  );
}

type DateTimeFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  Omit<DateTimeInputProps, 'value' | 'onChange' | 'error'> & {
    /** Holds `null` in the form while nothing is picked, in place of `''`. */
    nullable?: boolean;
  };

export function DateTimeField<Values extends FieldValues, Output>(
  props: DateTimeFieldProps<Values, Output>,
) {
  const { control, name, nullable, ...input } = props;
  const { value, onChange, error } = useField({ control, name });
  return (
    <DateTimeInput
      {...input}
      error={error}
      value={value ?? ''}
      onChange={(picked) => onChange(picked === '' && nullable ? null : picked)}
    />
  );
}
