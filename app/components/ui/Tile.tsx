import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { PaletteContext, usePalette } from '../../context/AppearanceContext';
import { PALETTES, RADIUS, SPACE } from '../../utils/look';
import { Touchable } from './Touchable';

interface Props {
  /** On `ink`, text, badges and buttons turn light by themselves. */
  shade?: 'ink' | 'grey' | 'card';
  children: ReactNode;
  /** Makes the whole tile one button, so it must then hold no other. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Tile({ shade = 'ink', children, onPress, style, testID }: Props): ReactNode {
  const palette = usePalette();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      testID={testID}
      {...(onPress && { onPress: () => onPress() })}
      style={[styles.tile, { backgroundColor: palette[shade] }, style]}
    >
      <PaletteContext value={shade === 'ink' ? PALETTES.dark : palette}>{children}</PaletteContext>
    </Frame>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile, padding: 20, gap: SPACE.sm },
});
