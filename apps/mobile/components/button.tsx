import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { SurfaceInk, Text, useInk } from './text';
import { radius, space, TARGET, useIsDesk, useTheme, type Theme } from './theme';
import { Touchable, type Pressing } from './touchable';

type Variant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText' | 'accent';

const paint = (
  { colors, tones }: Theme,
  ink: string,
): Record<Variant, [string | undefined, string]> => ({
  primary: [colors.ink, colors.onInk],
  secondary: [colors.fill, colors.ink],
  text: [undefined, ink],
  danger: [tones.danger.solid, tones.danger.onSolid],
  dangerText: [undefined, tones.danger.onSoft],
  accent: [tones.accent.solid, tones.accent.onSolid],
});

export interface ButtonProps extends Pressing {
  label: string;
  /** Read out in place of the label, where several buttons share one. */
  spokenLabel?: string;
  variant?: Variant;
  icon?: Glyph;
  /** A small pill as wide as its label, for rows and headers. */
  compact?: boolean;
  loading?: boolean;
  testID?: string;
}

export function Button(props: ButtonProps) {
  const {
    label,
    spokenLabel,
    variant = 'primary',
    icon,
    compact,
    loading,
    disabled,
    ...rest
  } = props;
  const [backgroundColor, ink] = paint(useTheme(), useInk())[variant];
  return (
    <Touchable
      {...rest}
      aria-label={spokenLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        backgroundColor ? { backgroundColor } : styles.bare,
        disabled && styles.disabled,
      ]}
    >
      <SurfaceInk value={ink}>
        {loading ? (
          <View aria-hidden>
            <ActivityIndicator size={18} color={ink} />
          </View>
        ) : (
          icon && <Icon icon={icon} size={18} />
        )}
        <Text variant={compact ? 'label' : 'strong'} center>
          {label}
        </Text>
      </SurfaceInk>
    </Touchable>
  );
}

interface IconButtonProps extends Pressing {
  icon: Glyph;
  label: string;
  variant?: Variant;
}

export function IconButton({ icon, label, variant = 'secondary', ...rest }: IconButtonProps) {
  const [backgroundColor, ink] = paint(useTheme(), useInk())[variant];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[
        styles.round,
        !!backgroundColor && { backgroundColor },
        rest.disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={ink} />
    </Touchable>
  );
}

/** A header's main action: labelled at a desk, and just a plus on a phone. */
export function AddButton(props: Pressing & { label: string }) {
  return useIsDesk() ? (
    <Button {...props} compact icon={Plus} />
  ) : (
    <IconButton {...props} variant="primary" icon={Plus} />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', borderRadius: radius.pill },
  bare: { minHeight: TARGET, paddingHorizontal: space.md },
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
