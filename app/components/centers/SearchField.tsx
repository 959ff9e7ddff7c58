import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../utils/look';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';

interface Props {
  text: string;
  onChange(text: string): void;
  onSubmit?(): void;
}

const MAX_LETTERS = 100;

/** Takes the keyboard as it appears. */
export function SearchField({ text, onChange, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.box, { borderColor: palette.text }]}>
      <Icon name="search" size={18} />
      <TextInput
        autoFocus
        aria-label={t('home.search.field')}
        placeholder={t('home.search.field')}
        value={text}
        maxLength={MAX_LETTERS}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        keyboardAppearance={palette.scheme}
        placeholderTextColor={palette.muted}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[styles.input, { color: palette.text }]}
      />
      {text ? (
        <IconButton
          icon="close-circle"
          size={20}
          label={t('home.search.erase')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
