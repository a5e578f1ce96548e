import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../text';
import { makeStyles, radius, space, TARGET } from '../theme';
import { Touchable } from '../touchable';
import { FieldMessage, useField, type Bound, type Labelled } from './field-frame';

interface ToggleProps extends Labelled {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A labelled switch outside a form. The whole row is the target. */
export function Toggle({ label, hint, error, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Text variant="strong">{label}</Text>
        <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

export function SwitchField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Omit<ToggleProps, 'value' | 'onChange'>,
) {
  const { control, name, ...toggle } = props;
  const { value, onChange, error } = useField({ control, name });
  return <Toggle {...toggle} value={Boolean(value)} onChange={onChange} error={error} />;
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: TARGET,
    justifyContent: 'space-between',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.control,
  },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.ink },
  disabled: { opacity: 0.4 },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onInk },
}));
