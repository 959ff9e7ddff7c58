import type { Membership } from '@gym-finder/core/contract/memberships';
import { isUsable } from '@gym-finder/core/rules/billing/statuses';
import type { ReactNode } from 'react';
import { useWording } from '../../store/hooks/useWording';
import { Notice } from '../ui/Notice';

/** What the member's plans that cover a center mean there today. */
export function HeldPlanNotice({ covering }: { covering: Membership[] }): ReactNode {
  const { t, day, plan } = useWording();
  const usable = covering.find(isUsable);
  const pastDue = covering.find(({ status }) => status === 'past_due');
  const [scheduled] = covering
    .filter(({ status }) => status === 'scheduled')
    .sort((one, other) => one.startDate.localeCompare(other.startDate));
  if (usable) {
    return <Notice icon="checkmark-circle" title={t('center.held.now')} text={plan(usable.plan)} />;
  }
  if (pastDue) return <Notice title={t('center.held.pastDue')} text={plan(pastDue.plan)} />;
  if (!scheduled) return null;
  const title = t('center.held.later', { date: day(scheduled.startDate) });
  return <Notice title={title} text={plan(scheduled.plan)} />;
}
