import { ScrollView } from 'react-native';
import { Icon, type Glyph } from './icon';
import { RadioGroup } from './radio-group';
import { SurfaceInk, Text } from './text';
import { makeStyles, radius, shadow, space, TARGET, useTheme } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, shown where options are listed as rows. */
  hint?: string;
  icon?: Glyph;
}

interface ChipProps {
  label: string;
  selected?: boolean;
  icon?: Glyph;
  role?: 'checkbox' | 'radio' | 'button';
  onPress: () => void;
}

/** A filter that is on or off, or without `selected` a small action. */
export function Chip({ label, selected, icon, onPress, role }: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const kind = role ?? (selected === undefined ? 'button' : 'checkbox');
  return (
    <Touchable
      role={kind}
      aria-checked={kind === 'button' ? undefined : selected}
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, selected && styles.chipOn]}
    >
      <SurfaceInk value={selected ? colors.onInk : colors.ink}>
        {icon && <Icon icon={icon} size={16} />}
        <Text variant="label">{label}</Text>
      </SurfaceInk>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of several. They wrap, or with `scroll` stay on one line. */
export function Chips<Value>(props: ChoiceProps<Value> & { scroll?: boolean }) {
  const { label, options, value, onChange, scroll } = props;
  const styles = useStyles();
  const group = (
    <RadioGroup label={label} style={[styles.chips, !scroll && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RadioGroup>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {group}
    </ScrollView>
  );
}

/** One of a few, sharing the full width. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <RadioGroup label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.segmentOn]}
          >
            <Text variant="label" tone={selected ? undefined : 'muted'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </RadioGroup>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chips: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  // Room for the focus ring, which a scroller would cut off.
  scroller: { flexGrow: 0, flexShrink: 0, margin: -space.xs },
  scrolled: { padding: space.xs },
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  chipOn: { backgroundColor: colors.ink },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.sheet,
    backgroundColor: colors.fill,
  },
  // As wide as its label needs, so that a word moves to a new line whole.
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.fill,
  },
  segmentOn: {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    boxShadow: shadow.card,
  },
}));
