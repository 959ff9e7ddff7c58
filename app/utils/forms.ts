import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { failureOf } from './failure';
import { useWording } from './wording';

interface ServerForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Checks the fields and sends them, once at a time. */
  submit(): void;
  /** A refusal that is about no one field. */
  problem: string | undefined;
  /** Makes a field's return key lead to another field. */
  leadsTo(name: Path<Values>): TextInputProps;
}

/** A form whose refusals show beside the field that `fieldOf` gives for their code. */
export function useServerForm<Values extends FieldValues>(
  defaultValues: Values,
  send: (values: Values) => Promise<unknown>,
  fieldOf: Record<string, Path<NoInfer<Values>>> = {},
): ServerForm<Values> {
  const { failure } = useWording();
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> });
  const { isSubmitting, errors } = form.formState;
  const checkAndSend = form.handleSubmit((values) =>
    send(values).catch((error: unknown) => {
      const name = fieldOf[failureOf(error).code];
      form.setError(name ?? 'root', { message: failure(error) }, { shouldFocus: true });
    }),
  );
  return {
    ...form,
    submit: () => void (isSubmitting || checkAndSend()),
    problem: errors.root?.message,
    leadsTo: (name) => ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }),
  };
}
