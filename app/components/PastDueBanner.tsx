import type { ReactNode } from 'react';
import { useMemberships, useWatchSettling } from '../store/membershipHooks';
import { useRefetchOnReturn } from '../utils/routes';
import { PastDueNotice } from './PastDueNotice';

/** Under the title of every tab. It also keeps the list of memberships fresh for them all. */
export function PastDueBanner(): ReactNode {
  const { data = [], refetch } = useMemberships();
  useRefetchOnReturn(refetch);
  useWatchSettling(data, refetch);
  return <PastDueNotice memberships={data} />;
}
