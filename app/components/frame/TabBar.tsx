import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import type { TabRoutes } from '../../utils/routes';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TABS = {
  CentersTab: { icon: 'location', label: 'titles.centers' },
  CheckInTab: { icon: 'qr-code', label: 'titles.checkIn' },
  MembershipsTab: { icon: 'ticket', label: 'titles.memberships' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: palette.page, paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { icon, label } = TABS[name as keyof TabRoutes];
        const chosen = index === state.index;
        const open = (): void => {
          // The chosen tab's stack hears this and goes back to its first screen.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!chosen) navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={t(label)}
            aria-selected={chosen}
            onPress={open}
            style={styles.tab}
          >
            <Icon name={chosen ? icon : `${icon}-outline`} tone={chosen ? 'text' : 'muted'} />
            <View style={[styles.underline, chosen && { backgroundColor: palette.text }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, height: 60, alignItems: 'center', gap: 5 },
  underline: { width: 32, height: 2, borderRadius: 1 },
});
