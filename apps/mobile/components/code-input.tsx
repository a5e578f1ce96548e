import { useState, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { FieldMessage } from './fields/field-frame';
import { Stack } from './layout';
import { Text } from './text';
import { makeStyles, radius, space, typography } from './theme';

const LENGTH = 6;

/** The code in whatever was typed or pasted, be it "123 456" or a whole message. */
export const digitsOf = (text: string): string =>
  /(?:^|\D)(\d{6})(?!\d)/.exec(text)?.[1] ?? text.replace(/\D/g, '').slice(0, LENGTH);

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Called as the sixth digit arrives, and again on Enter. */
  onComplete?: (code: string) => void;
  error?: string | null;
  disabled?: boolean;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** Six boxes over one real input, so that paste, autofill and screen readers work as usual. */
export function CodeInput({
  label,
  value,
  onChange,
  onComplete,
  error,
  disabled,
  autoFocus,
  ref,
}: CodeInputProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  const change = (text: string) => {
    const code = digitsOf(text);
    if (code === value) return;
    onChange(code);
    if (code.length === LENGTH) onComplete?.(code);
  };

  return (
    <Stack gap="sm">
      <View style={styles.frame}>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                !!error && styles.wrong,
                focused && index === Math.min(value.length, LENGTH - 1) && styles.next,
              ]}
            >
              <Text variant="heading" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={change}
          onSubmitEditing={() => value.length === LENGTH && onComplete?.(value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          editable={!disabled}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  frame: { maxWidth: 420 },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.fill,
  },
  next: { borderColor: colors.ink },
  wrong: { borderColor: tones.danger.onSoft },
  // iOS sends no touches to a view that is fully transparent.
  input: {
    ...typography.input,
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
