import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/Button';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { FIELD_KINDS, type FieldKind } from './fieldKinds';

export interface FormFieldProps extends Omit<TextFieldProps, 'label'> {
  /** In place of the kind's own. */
  label?: string;
  kind: keyof typeof FIELD_KINDS;
  value: string;
  onChangeText(typed: string): void;
}

/** A field of a form, with its kind's label and keypad. */
export function FormField({ kind, value, onChangeText, ...input }: FormFieldProps): ReactNode {
  const { t } = useTranslation();
  const { group, secret, keyboard }: FieldKind = FIELD_KINDS[kind];
  const [revealed, setRevealed] = useState(false);
  return (
    <TextField
      label={t(`field.${kind}.label`)}
      value={value}
      // Only what is added at the end is grouped, so that a correction never moves the caret.
      onChangeText={(typed) =>
        onChangeText(group && typed.startsWith(value) ? group(typed) : typed)
      }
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
