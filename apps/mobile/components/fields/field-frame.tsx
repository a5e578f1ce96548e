import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Stack } from '../layout';
import { Text } from '../text';
import { makeStyles, radius, space, typography } from '../theme';

export interface Labelled {
  label: string;
  hint?: string;
  error?: string | null;
}

/** Ties a field to one value of a react-hook-form form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function useField<Values extends FieldValues, Output>(bound: Bound<Values, Output>) {
  const { field, fieldState } = useController(bound);
  return { ...field, error: fieldState.error?.message };
}

export function FieldMessage({ hint, error }: Omit<Labelled, 'label'>) {
  if (!error && !hint) return null;
  return (
    <Text variant="small" role={error ? 'alert' : undefined} tone={error ? 'danger' : 'muted'}>
      {error || hint}
    </Text>
  );
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: Labelled & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldMessage hint={hint} error={error} />
    </Stack>
  );
}

export const useControlStyles = makeStyles(({ colors, tones }) => ({
  box: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.fill,
  },
  text: { ...typography.input, color: colors.ink },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: tones.danger.onSoft },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
}));
