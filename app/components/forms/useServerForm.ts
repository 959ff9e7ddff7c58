import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { failureOf } from '../../utils/failure';
import { FIELD_KINDS } from './fieldKinds';
import type { FormFieldProps } from './FormField';

type Values<Name extends string> = Record<Name, string>;

interface FormSpec<Name extends string> {
  /** Each field's kind, in the order on screen. */
  fields: Record<Name, keyof typeof FIELD_KINDS>;
  initial?: Partial<Values<NoInfer<Name>>>;
  /** The field beside which a refusal with this code shows. */
  fieldOf?: Record<string, NoInfer<Name>>;
  send(values: Values<NoInfer<Name>>): Promise<unknown>;
}

export interface ServerForm<Name extends string = never> {
  values: Values<Name>;
  field(name: Name): FormFieldProps;
  fill(values: Partial<Values<Name>>): void;
  /** Checks the fields and sends them, once at a time. */
  submit(values?: Values<Name>): void;
  sending: boolean;
  /** A refusal that is about no one field. */
  problem: string | undefined;
}

// A form library would take the phone bundles past their 4.1 MB, and the rules are core's anyway.
export function useServerForm<Name extends string>(spec: FormSpec<Name>): ServerForm<Name> {
  const { t, failure } = useWording();
  const names = Object.keys(spec.fields) as Name[];
  const [values, setValues] = useState(
    () =>
      Object.fromEntries(names.map((name) => [name, spec.initial?.[name] ?? ''])) as Values<Name>,
  );
  const [checked, setChecked] = useState(false);
  const [sending, setSending] = useState(false);
  const [refused, setRefused] = useState<{ name?: Name; text: string }>();
  const inputs = useRef(new Map<Name, TextInput | null>());
  const underWay = useRef(false);

  const isBad = (name: Name, typed: Values<Name>): boolean =>
    FIELD_KINDS[spec.fields[name]].read(typed[name]) === null;
  const focus = (name: Name): void => inputs.current.get(name)?.focus();

  function fill(changed: Partial<Values<Name>>): void {
    setValues((before) => ({ ...before, ...changed }));
    setRefused(undefined);
  }

  async function submit(typed = values): Promise<void> {
    if (underWay.current) return;
    fill(typed);
    setChecked(true);
    const bad = names.find((name) => isBad(name, typed));
    if (bad) return focus(bad);
    setSending((underWay.current = true));
    await spec.send(typed).catch((error: unknown) => {
      const name = spec.fieldOf?.[failureOf(error).code];
      setRefused({ name, text: failure(error) });
      if (name) focus(name);
    });
    setSending((underWay.current = false));
  }

  function field(name: Name): FormFieldProps {
    const kind: FormFieldProps['kind'] = spec.fields[name];
    const next = names[names.indexOf(name) + 1];
    const mistake = checked && isBad(name, values) ? t(`field.${kind}.error`) : undefined;
    return {
      kind,
      ref: (input) => void inputs.current.set(name, input),
      value: values[name],
      error: refused?.name === name ? refused.text : mistake,
      onChangeText: (typed) => fill({ [name]: typed } as Partial<Values<Name>>),
      enterKeyHint: next ? 'next' : 'done',
      submitBehavior: next ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => (next ? focus(next) : void submit()),
    };
  }

  return {
    values,
    field,
    fill,
    submit: (typed) => void submit(typed),
    sending,
    problem: refused?.name ? undefined : refused?.text,
  };
}
