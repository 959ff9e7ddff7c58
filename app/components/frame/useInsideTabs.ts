import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';

/** Whether the tab bar, which keeps clear of the home bar itself, is under this screen. */
export function useInsideTabs(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}
