import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { type Failure, failureOf } from '../../utils/failure';
import { FIELD_KINDS } from './fieldKinds';
import type { FormFieldProps } from './FormField';

type Values<Name extends string> = Record<Name, string>;

interface FormSpec<Name extends string> {
  /** Each field's kind, in the order on screen. */
  fields: Record<Name, keyof typeof FIELD_KINDS>;
  /** Fields that are not asked for this time. */
  without?: NoInfer<Name>[];
  initial?: Partial<Values<NoInfer<Name>>>;
  /** The field beside which a refusal shows, by its code or the request's field that it names. */
  fieldOf?: Record<string, NoInfer<Name>>;
  send(values: Values<NoInfer<Name>>): Promise<unknown>;
}

export interface ServerForm<Name extends string = never> {
  values: Values<Name>;
  field(name: Name): FormFieldProps;
  fill(values: Partial<Values<Name>>): void;
  /** Empties a field without calling that a mistake. */
  clear(name: Name): void;
  /** Checks the fields and sends them, once at a time. */
  submit(values?: Values<Name>): void;
  sending: boolean;
  /** Why the last send failed, until something is typed. */
  failure: Failure | undefined;
  /** The failure, if it is about no one field. */
  problem: Failure | undefined;
}

// A form library would take the phone bundles past their 4.1 MB, and the rules are core's anyway.
export function useServerForm<Name extends string>(spec: FormSpec<Name>): ServerForm<Name> {
  const words = useWording();
  const all = Object.keys(spec.fields) as Name[];
  const names = all.filter((name) => !spec.without?.includes(name));
  const [values, setValues] = useState(
    () => Object.fromEntries(all.map((name) => [name, spec.initial?.[name] ?? ''])) as Values<Name>,
  );
  const [checked, setChecked] = useState(false);
  const [sending, setSending] = useState(false);
  const [refused, setRefused] = useState<{ name?: Name; failure: Failure }>();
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
      const failure = failureOf(error);
      const about = failure.field ?? failure.code;
      const name = spec.fieldOf?.[about] ?? names.find((it) => it === about);
      setRefused({ name, failure });
      if (name) focus(name);
    });
    setSending((underWay.current = false));
  }

  function field(name: Name): FormFieldProps {
    const kind: FormFieldProps['kind'] = spec.fields[name];
    const next = names[names.indexOf(name) + 1];
    const failure = refused?.name === name ? refused.failure : undefined;
    const isMistaken = failure?.code === 'invalid_request' || (checked && isBad(name, values));
    return {
      kind,
      ref: (input) => void inputs.current.set(name, input),
      value: values[name],
      error: isMistaken ? words.t(`field.${kind}.error`) : failure && words.failure(failure),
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
    clear(name) {
      fill({ [name]: '' } as Partial<Values<Name>>);
      setChecked(false);
    },
    submit: (typed) => void submit(typed),
    sending,
    failure: refused?.failure,
    problem: refused?.name ? undefined : refused?.failure,
  };
}
