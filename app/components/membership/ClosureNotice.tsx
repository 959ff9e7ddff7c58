import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ReactNode } from 'react';
import { useJourneys } from '../../store/hooks/useJourneys';
import { useWording } from '../../store/hooks/useWording';
import { closureOf, closureWords } from '../../utils/text/places';
import { Notice } from '../ui/Notice';
import { OnlineButton } from '../ui/OnlineButton';

/** The home center no longer admits the plan: what is left, and what leaving costs meanwhile. */
export function ClosureNotice({ membership }: { membership: Membership }): ReactNode {
  const words = useWording();
  const { t } = words;
  const { changePlan } = useJourneys();
  const closure = closureOf(membership);
  if (!closure) return null;

  const { centerCount, ofChange } = closure;
  const [title, left] = closureWords(words, closure);
  const leaving =
    centerCount === 0
      ? t('closure.refund')
      : membership.plan.type === 'period' && t('closure.noFee');
  return (
    <Notice icon="business" title={title} text={[left, leaving].filter(Boolean).join(' ')}>
      {centerCount > 0 && !ofChange && (
        <OnlineButton small label={t('move.choose')} onPress={() => changePlan(membership)} />
      )}
    </Notice>
  );
}
