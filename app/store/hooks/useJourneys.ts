import type { NavigatorScreenParams } from '@react-navigation/native';
import { type PlanPickerParams, type TabRoutes, useAppNavigation } from '../../utils/routes';
import { useProfile } from './state';

interface Journeys {
  /** Opens Plan Picker, by way of Identity Verification if that is still to do. */
  buy(params: PlanPickerParams): void;
  findCenter(): void;
  /** Closes whatever covers the tabs and shows My Memberships. */
  showMemberships(confirmedMembershipId?: string): void;
}

/** Moves that cross tabs or pass a gate, from any screen. */
export function useJourneys(): Journeys {
  const navigation = useAppNavigation();
  const verified = Boolean(useProfile()?.verifiedAt);
  const openTab = (tab: NavigatorScreenParams<TabRoutes>): void =>
    navigation.navigate('Tabs', tab, { pop: true });
  return {
    buy: (params) =>
      verified
        ? navigation.navigate('PlanPicker', params)
        : navigation.navigate('VerifyIdentity', { thenPick: params }),
    findCenter: () => openTab({ screen: 'CentersTab', params: { screen: 'Home', pop: true } }),
    showMemberships: (confirmedMembershipId) =>
      openTab({
        screen: 'MembershipsTab',
        params: {
          screen: 'MyMemberships',
          params: { confirmedMembershipId },
          pop: true,
        },
      }),
  };
}
