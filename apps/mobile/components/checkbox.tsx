import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './icon';
import { makeStyles, radius, TARGET, useTheme } from './theme';
import { Touchable } from './touchable';

/** The box alone, for a row that is itself the control. */
export function Tick({ checked, round }: { checked: boolean; round?: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.box, round && styles.round, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={15} color={colors.onInk} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <Tick checked={checked} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 22,
    height: 22,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.pill },
  checked: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
