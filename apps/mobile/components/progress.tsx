import { View } from 'react-native';
import { makeStyles, radius, useTheme, type Tone } from './theme';

interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function Progress({ label, value, tone = 'neutral' }: ProgressProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].solid;
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.hairline },
  bar: { height: 8, borderRadius: radius.pill },
}));
