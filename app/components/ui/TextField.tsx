import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { RADIUS, SPACE } from '../../utils/look';
import { AppText } from './AppText';

interface FrameProps {
  label: string;
  error?: string;
  hint?: string;
  focused?: boolean;
  children: ReactNode;
}

/** A field's label, box and error. */
export function FieldFrame({ label, error, hint, focused, children }: FrameProps): ReactNode {
  const palette = usePalette();
  const borderColor = error ? palette.danger : focused ? palette.text : palette.outline;
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="tag">{label}</AppText>
      <View style={[styles.box, { borderColor }, focused && styles.focused]}>{children}</View>
      {note ? (
        <AppText
          variant="caption"
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** At the end of the box, such as a button that shows the password. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, error, hint, accessory, style, onFocus, onBlur, ...input } = props;
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} focused={focused}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        keyboardAppearance={palette.scheme}
        placeholderTextColor={palette.muted}
        style={[styles.input, { color: palette.text }, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {accessory}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.option,
    padding: 1,
  },
  focused: { borderWidth: 2, padding: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    fontSize: 17,
    // The box shows the focus, in place of a browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
