import type { Day } from '@gym-finder/core/contract/common';
import type { PlanScope } from '@gym-finder/core/rules/coverage';
import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export interface PlanPickerParams {
  centerId: string;
  startDate?: Day;
  /** Change this membership's plan, rather than buy another. */
  changeMembershipId?: string;
}

/** The screens inside the tabs. Each tab's stack has its own first screen and all the others. */
export type TabStackRoutes = {
  /** With `admitting`, only the centers that this plan admits to. */
  Home: { admitting?: PlanScope } | undefined;
  CheckIn: undefined;
  MyMemberships: { confirmedMembershipId?: string } | undefined;
  CenterDetail: { centerId: string; startDate?: Day };
  MembershipDetail: { membershipId: string };
  Account: undefined;
  Payments: undefined;
  Receipt: { paymentId: string };
  Cards: undefined;
};

export type TabRoutes = Record<
  'CentersTab' | 'CheckInTab' | 'MembershipsTab',
  NavigatorScreenParams<TabStackRoutes> | undefined
>;

/** Forms and the steps of a purchase cover the tab bar. */
export type RootRoutes = {
  SignIn: undefined;
  SignUp: { email: string } | undefined;
  ResetPassword: { email: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  VerifyIdentity: { thenPick?: PlanPickerParams } | undefined;
  /** `cartKey` names the purchase that the new card is to pay for. */
  AddCard: { thenPick?: PlanPickerParams; cartKey?: string } | undefined;
  ConfirmEmail: undefined;
  ChangeEmail: undefined;
  ChangePhone: undefined;
  PlanPicker: PlanPickerParams;
  /** `stopsRenewalOf` is a subscription that the purchase is to stop renewing. */
  Checkout: { centerId: string; stopsRenewalOf?: string };
};

export type Routes = RootRoutes & TabStackRoutes;
export type AppNavigation = NativeStackNavigationProp<Routes>;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
  navigation: AppNavigation;
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Shows where a plan admits, over the current screen, so that Back finds that as it was left. */
export function useShowAdmitting(): (plan: PlanScope) => void {
  const navigation = useAppNavigation();
  return ({ tier, type, regionId }) =>
    navigation.push('Home', { admitting: { tier, type, regionId } });
}

/** Leaves Identity Verification or Add Card for wherever the member was, or was going. */
export function endDetour(navigation: AppNavigation, thenPick?: PlanPickerParams): void {
  if (thenPick) navigation.replace('PlanPicker', thenPick);
  else if (navigation.canGoBack()) navigation.goBack();
  else navigation.replace('Tabs');
}
