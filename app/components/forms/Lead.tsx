import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../utils/look';
import { AppText } from '../ui/AppText';

/** What a form is for, under its title. */
export function Lead({ children }: { children: string }): ReactNode {
  return (
    <AppText tone="muted" centered style={styles.lead}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ lead: { marginBottom: SPACE.sm } });
