import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FIELD_KINDS, type FieldKind } from '../utils/fieldKinds';
import { IconButton } from './Button';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues> extends Omit<TextFieldProps, 'label'> {
  control: Control<Values>;
  name: Path<Values>;
  kind: keyof typeof FIELD_KINDS;
}

/** A field of a form, with its kind's label, keypad, rule and error. */
export function FormField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { control, name, kind, ...input } = props;
  const { t } = useTranslation();
  const { read, group, secret, keyboard }: FieldKind = FIELD_KINDS[kind];
  const [revealed, setRevealed] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { validate: (typed: string) => read(typed) !== null || t(`field.${kind}.error`) },
  });
  return (
    <TextField
      ref={ref}
      label={t(`field.${kind}.label`)}
      error={error?.message}
      value={value}
      // Only what is added at the end is grouped, so that a correction never moves the caret.
      onChangeText={(typed) => onChange(group && typed.startsWith(value) ? group(typed) : typed)}
      onBlur={onBlur}
      secureTextEntry={secret && !revealed}
      accessory={
        secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'field.hide' : 'field.show')}
            onPress={() => setRevealed(!revealed)}
          />
        )
      }
      {...keyboard}
      {...input}
    />
  );
}
