import { clearLastNotificationResponse, useLastNotificationResponse } from 'expo-notifications';
import { useEffect } from 'react';
import { useProfile } from '../../store/hooks/state';
import { useMemberships } from '../../store/hooks/useMemberships';
import { useWording } from '../../store/hooks/useWording';
import { useReminderStateQuery } from '../../store/reminderApi';
import { clearReminders, replaceReminders } from '../../utils/device/phoneReminders';
import { useAppNavigation } from '../../utils/routes';
import { plannedReminders } from '../../utils/text/renewalReminders';

/** A tapped reminder opens its membership, where Cancel is. */
function useTappedReminder(signedIn: boolean): void {
  const navigation = useAppNavigation();
  const membershipId =
    useLastNotificationResponse()?.notification.request.content.data?.membershipId;
  useEffect(() => {
    if (!signedIn || typeof membershipId !== 'string') return;
    clearLastNotificationResponse();
    navigation.navigate(
      'Tabs',
      {
        screen: 'MembershipsTab',
        params: { screen: 'MembershipDetail', params: { membershipId }, initial: false },
      },
      { pop: true },
    );
  }, [signedIn, membershipId, navigation]);
}

/** Keeps the phone's reminders in step with the member's subscriptions, language and session. */
export function RenewalReminders(): null {
  const words = useWording();
  const signedIn = useProfile() !== undefined;
  const { data: state } = useReminderStateQuery();
  const unwanted = !signedIn || state === 'off' || state === 'blocked';
  const { data: memberships } = useMemberships(signedIn && state === 'on');

  useEffect(() => {
    if (unwanted) void clearReminders();
  }, [unwanted]);

  // Until the memberships are known, as when offline, the last reminders stand.
  useEffect(() => {
    if (unwanted || !memberships) return;
    const reminders = plannedReminders(words, memberships, new Date());
    void replaceReminders(reminders, words.t('reminder.channel'));
  }, [unwanted, memberships, words]);

  useTappedReminder(signedIn);
  return null;
}
