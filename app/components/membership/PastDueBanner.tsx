import type { ReactNode } from 'react';
import { useMemberships } from '../../store/hooks/useMemberships';
import { useRefetchOnReturn } from '../../store/hooks/useRefetchOnReturn';
import { useWatchSettling } from '../../store/hooks/useWatchSettling';
import { PastDueNotice } from './PastDueNotice';

/** Under the title of every tab. It also keeps the list of memberships fresh for them all. */
export function PastDueBanner(): ReactNode {
  const { data = [], refetch } = useMemberships();
  useRefetchOnReturn(refetch);
  useWatchSettling(data, refetch);
  return <PastDueNotice memberships={data} />;
}
