import type { Call, RequestOf } from '@latchway/shared/contracts/call';
import { describeIssue } from '@latchway/shared/contracts/validation';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type { z } from 'zod';
import { reasonOf, useAction } from './api';
import type { ActionOptions } from './api/hooks';
import { t } from './text';

interface FormOptions<C extends Call, Values> extends Omit<ActionOptions<C>, 'inlineError'> {
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** Where the fields differ from the call's input. Errors are matched to fields by name. */
  toInput?: (values: Values) => RequestOf<C>;
}

/** An empty box means "none": null where the call clears a value that way, otherwise left out. */
function withoutBlanks(schema: z.ZodType, input: FieldValues): FieldValues {
  const { shape } = schema as Partial<z.ZodObject<Record<string, z.ZodType>>>;
  const blankFor = (name: string) =>
    ['', null].find((blank) => shape?.[name]?.safeParse(blank).data === blank);
  return Object.fromEntries(
    Object.entries(input).map(([name, value]) => [name, value === '' ? blankFor(name) : value]),
  );
}

/** A form for one call: checked by the call's own schema, with the server's errors on its fields. */
export function useCallForm<
  C extends Call,
  Values extends FieldValues = RequestOf<C> & FieldValues,
>(call: C, { defaultValues, toInput, ...options }: FormOptions<C, Values>) {
  const inputOf = (values: Values) =>
    withoutBlanks(call.input, (toInput ? toInput(values) : values) as FieldValues) as RequestOf<C>;

  const resolver: Resolver<Values> = (values) => {
    const { error } = call.input.safeParse(inputOf(values), { reportInput: true });
    if (!error) return { values, errors: {} };
    const errors: FieldErrors<Values> = {};
    for (const issue of error.issues) {
      const name = issue.path.join('.') || 'form';
      if (!get(errors, name))
        set(errors, name, { type: 'input', message: describeIssue(issue, t) });
    }
    return { values: {}, errors };
  };

  const form = useForm<Values>({ defaultValues, resolver });
  const action = useAction(call, {
    ...options,
    inlineError: true,
    onError: (error, input) => {
      for (const [name, message] of Object.entries(error.fields ?? {})) {
        form.setError(name as Path<Values>, { type: 'server', message }, { shouldFocus: true });
      }
      options.onError?.(error, input);
    },
  });
  const submit = form.handleSubmit((values) => action.mutate(inputOf(values)));
  const formError: string | undefined = get(form.formState.errors, 'form.message');
  const refusedFields = Object.keys(action.error?.fields ?? {});
  const isShownOnFields =
    refusedFields.length > 0 &&
    refusedFields.every((name) => get(form.getValues(), name) !== undefined);

  return {
    ...form,
    submit: () => void submit(),
    isSending: action.isPending,
    error: action.error,
    /** What to show above the button: a refusal, no connection, or a check across fields. */
    reason: formError ?? (action.error && !isShownOnFields ? reasonOf(action.error) : undefined),
  };
}
