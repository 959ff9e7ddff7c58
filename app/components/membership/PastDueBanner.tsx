import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMemberships } from '../../store/hooks/useMemberships';
import { useRefetchOnReturn } from '../../store/hooks/useRefetchOnReturn';
import { useWatchSettling } from '../../store/hooks/useWatchSettling';
import { PastDueNotice } from './PastDueNotice';

/** Below this many points of height, at the member's text size, the screen needs the room. */
const ROOM_FOR_ALL = 740;

/** Under the title of every tab. It also keeps the list of memberships fresh for them all. */
export function PastDueBanner(): ReactNode {
  const { data = [], refetch } = useMemberships();
  const { height, fontScale } = useWindowDimensions();
  useRefetchOnReturn(refetch);
  useWatchSettling(data, refetch);
  return <PastDueNotice memberships={data} slim={height / fontScale < ROOM_FOR_ALL} />;
}
