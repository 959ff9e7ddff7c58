import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { RADIUS, SPACE } from '../../utils/look';
import { AppText, Subtitle } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FrameProps {
  label: string;
  error?: string;
  hint?: string;
  focused?: boolean;
  children: ReactNode;
}

/** What is wrong, under the field or tick box that it is about. */
export function FieldError({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <AppText role="alert" aria-live="polite" variant="caption" tone="danger">
      {text}
    </AppText>
  );
}

/** A field's label, box and error. */
export function FieldFrame({ label, error, hint, focused, children }: FrameProps): ReactNode {
  const palette = usePalette();
  const borderColor = error ? palette.danger : focused ? palette.text : palette.outline;
  return (
    <View style={styles.field}>
      <AppText variant="tag">{label}</AppText>
      <View style={[styles.box, { borderColor }, focused && styles.focused]}>{children}</View>
      {error ? <FieldError text={error} /> : <Subtitle text={hint} />}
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
