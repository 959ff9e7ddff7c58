import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { SPACE } from '../../utils/look';

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: usePalette().border }]} />;
}

const styles = StyleSheet.create({ divider: { height: 1, marginVertical: SPACE.xs } });
