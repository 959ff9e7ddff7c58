import type { Membership } from '@gym-finder/core/contract/memberships';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOnline, useToday } from './state';

const SETTLING_POLL_MS = 10_000;

/** The server cannot call the app, so a screen asks again while a charge or refund is under way. */
export function useWatchSettling(memberships: readonly Membership[], refetch: () => unknown): void {
  const today = useToday();
  const online = useOnline();
  const settling = memberships.some(
    ({ paymentInProgress, refundOwedKrw, nextCharge }) =>
      paymentInProgress || refundOwedKrw > 0 || (nextCharge && nextCharge.date <= today),
  );
  const watching = useIsFocused() && online && settling;
  useEffect(() => {
    if (!watching) return;
    const timer = setInterval(refetch, SETTLING_POLL_MS);
    return () => clearInterval(timer);
  }, [watching, refetch]);
}
