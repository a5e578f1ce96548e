import { useState, type Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme';
import { FieldFrame, useControlStyles, useField, type Bound, type Labelled } from './field-frame';

const KEYBOARDS = {
  text: {},
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

interface InputProps extends Labelled, TextInputProps {
  kind?: keyof typeof KEYBOARDS;
  ref?: Ref<TextInput>;
}

/** A labelled text input outside a form. */
export function Input({ label, hint, error, kind = 'text', onFocus, onBlur, ...rest }: InputProps) {
  const styles = useControlStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        {...KEYBOARDS[kind]}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          styles.text,
          rest.multiline && styles.multiline,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      />
    </FieldFrame>
  );
}

type TextFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'error'> & {
    /** Holds `null` in the form while the input is empty, in place of `''`. */
    nullable?: boolean;
  };

/** The form holds a number for the `number` and `decimal` kinds, and otherwise text. */
export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { control, name, nullable, ...input } = props;
  const field = useField({ control, name });
  const numeric = input.kind === 'number' || input.kind === 'decimal';
  // Remembers what was typed, since "1." does not survive the trip through the form's value.
  const [typed, setTyped] = useState<{ text: string; value: unknown }>();

  const read = (text: string): unknown => {
    if (text === '') return nullable || numeric ? null : '';
    return numeric ? Number(text.replace(',', '.')) : text;
  };

  return (
    <Input
      {...input}
      ref={field.ref}
      error={field.error}
      value={typed && Object.is(typed.value, field.value) ? typed.text : String(field.value ?? '')}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        const value = read(text);
        setTyped({ text, value });
        field.onChange(value);
      }}
    />
  );
}
