import type { Membership } from '@gym-finder/core/contract/memberships';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { type PlanPickerParams, type TabRoutes, useAppNavigation } from '../../utils/routes';
import { chose } from '../cart';
import { useAppDispatch, useProfile } from './state';

interface Journeys {
  /** Opens Plan Picker, by way of Identity Verification if that is still to do. */
  buy(params: PlanPickerParams): void;
  /** Opens Plan Picker with an ended membership's plan and add-ons. */
  buyAgain(membership: Membership): void;
  changePlan(membership: Membership): void;
  findCenter(): void;
  checkIn(): void;
  /** Closes whatever covers the tabs and shows My Memberships. */
  showMemberships(confirmedMembershipId?: string): void;
}

/** Moves that cross tabs or pass a gate, from any screen. */
export function useJourneys(): Journeys {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const verified = Boolean(useProfile()?.verifiedAt);
  const openTab = (tab: NavigatorScreenParams<TabRoutes>): void =>
    navigation.navigate('Tabs', tab, { pop: true });
  const buy: Journeys['buy'] = (params) =>
    verified
      ? navigation.navigate('PlanPicker', params)
      : navigation.navigate('VerifyIdentity', { thenPick: params });
  return {
    buy,
    buyAgain({ homeCenterId: centerId, plan, addOns }) {
      dispatch(chose({ key: centerId, plan, addOns, startDate: undefined }));
      buy({ centerId });
    },
    changePlan: ({ id, homeCenterId, pendingChange }) =>
      buy({ centerId: pendingChange?.homeCenterId ?? homeCenterId, changeMembershipId: id }),
    checkIn: () => openTab({ screen: 'CheckInTab', params: { screen: 'CheckIn', pop: true } }),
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
