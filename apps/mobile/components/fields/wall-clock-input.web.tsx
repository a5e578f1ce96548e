import { radius, space, typography, useTheme } from '../theme';
import type { WallClockInputProps } from './wall-clock';

const TYPES = { datetime: 'datetime-local', date: 'date', time: 'time' };

/** The browser's own picker: it speaks wall-clock strings and adds nothing to the download. */
export function WallClockInput({ label, mode, value, onChange }: WallClockInputProps) {
  const { colors } = useTheme();
  return (
    <input
      type={TYPES[mode]}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        fontFamily: typography.input.fontFamily,
        fontSize: typography.input.fontSize,
        fontWeight: 500,
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 52,
        paddingInline: space.lg,
        borderRadius: radius.control,
        border: `1px solid ${colors.hairline}`,
        background: colors.fill,
        color: value ? colors.ink : colors.muted,
      }}
    />
  );
}
