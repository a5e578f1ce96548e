import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tick } from '../checkbox';
import { Chips, Segmented, type ChoiceProps } from '../chips';
import { Icon, IconTile, type Glyph } from '../icon';
import { Stack } from '../layout';
import { RadioGroup } from '../radio-group';
import { SearchField } from '../search-field';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { radius, space } from '../theme';
import { Touchable } from '../touchable';
import { FieldFrame, useControlStyles, useField, type Bound, type Labelled } from './field-frame';

/** One of several, as rows with room for a hint. */
export function RadioList<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <RadioGroup label={label}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          {option.icon && <IconTile icon={option.icon} />}
          <Stack gap="none" fill>
            <Text variant="strong">{option.label}</Text>
            {option.hint ? (
              <Text variant="small" tone="muted">
                {option.hint}
              </Text>
            ) : null}
          </Stack>
          <Tick round checked={option.value === value} />
        </Touchable>
      ))}
    </RadioGroup>
  );
}

interface OpenerProps {
  label: string;
  value?: string | null;
  placeholder?: string;
  icon?: Glyph;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function Opener({ label, value, placeholder, icon = ChevronDown, onPress }: OpenerProps) {
  const { t } = useTranslation('kit');
  const control = useControlStyles();
  const shown = value || (placeholder ?? t('choose'));
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      style={[control.box, control.opener]}
    >
      <Text tone={value ? undefined : 'muted'}>{shown}</Text>
      <Icon icon={icon} size={18} tone="muted" />
    </Touchable>
  );
}

const SEARCH_FROM = 12;

/** One of many, picked in a sheet. A long list can be searched. */
export function Select<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { t } = useTranslation('kit');
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const wanted = search.trim().toLowerCase();
  const close = () => {
    setOpen(false);
    setSearch('');
  };
  return (
    <>
      <Opener
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} anchored={searchable} onClose={close}>
        {searchable && <SearchField label={t('search')} value={search} onChange={setSearch} />}
        <RadioList
          label={label}
          options={options.filter((option) => option.label.toLowerCase().includes(wanted))}
          value={value}
          onChange={(picked) => {
            close();
            onChange(picked);
          }}
        />
      </Sheet>
    </>
  );
}

const LOOKS = { chips: Chips, segmented: Segmented, rows: RadioList, select: Select };

type ChoiceFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  Omit<Labelled, 'error'> &
  Pick<ChoiceProps<unknown>, 'options'> & { look?: keyof typeof LOOKS };

export function ChoiceField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
) {
  const { control, name, label, hint, options, look = 'chips' } = props;
  const { value, onChange, error } = useField({ control, name });
  const Choice = LOOKS[look];
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Choice<unknown> label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.control,
  },
});
