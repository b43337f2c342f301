import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useEdit } from './data';

interface EditForm<Input, Output> {
  schema: z.ZodType<Output, Input>;
  /** In the order of the fields on screen. */
  defaultValues: NoInfer<DefaultValues<Input>>;
  send: (values: Output) => Promise<unknown>;
}

export interface Submission {
  submit: () => void;
  busy: boolean;
  disabled: boolean;
  /** Why the form cannot be sent, or why it failed. */
  error: string | undefined;
}

/** A flat form that the server's own schema checks, and whose fields also show what the server refuses. */
export function useEditForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  send,
}: EditForm<Input, Output>) {
  const { control, handleSubmit, setError, setFocus } = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { run, reset, busy, disabledReason, error, fields } = useEdit(send);

  const checkAndSend = handleSubmit(async (values) => {
    const result = await run(values);
    if (result.ok) return;
    for (const [name, code] of Object.entries(result.error.fieldCodes)) {
      setError(name as FieldPath<Input>, { message: code }, { shouldFocus: true });
    }
  }, reset);

  // The Enter key gets here even while the button is disabled.
  const submit = () => (busy || disabledReason ? undefined : checkAndSend());

  const names = Object.keys(defaultValues) as FieldPath<Input>[];

  /** Props for a `FormField`. Enter moves on to the next field, and sends the form from the last. */
  function field(name: FieldPath<Input>) {
    const next = names[names.indexOf(name) + 1];
    return next
      ? ({
          control,
          name,
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => setFocus(next),
        } as const)
      : ({ control, name, enterKeyHint: 'done', onSubmitEditing: submit } as const);
  }

  const shownBesideAField = names.some((name) => name in fields);
  return {
    field,
    submit,
    busy,
    disabled: disabledReason !== undefined,
    error: disabledReason ?? (shownBesideAField ? undefined : error),
  };
}
