import type { Offer, Quote } from '@gym-finder/core/contract/quotes';
import { RENEWING_STATUSES } from '@gym-finder/core/rules/billing/statuses';
import type { ReactNode } from 'react';
import { useJourneys } from '../../store/hooks/useJourneys';
import { useWording } from '../../store/hooks/useWording';
import type { Choices } from '../../store/planChoice';
import { heldSentence, overlapDays, stopSentence } from '../../utils/text/overlapWords';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Each membership that a quote overlaps: how it stands, and on which days. */
export function OverlapNotice({
  quote,
  children,
}: {
  quote: Offer;
  children?: ReactNode;
}): ReactNode {
  const words = useWording();
  const { t } = words;
  if (quote.overlaps.length === 0) return null;
  const lines = quote.overlaps.map(
    (overlap) =>
      `${heldSentence(words, overlap)} ${t('checkout.overlap.days', { days: overlapDays(words, overlap) })}`,
  );
  return (
    <Notice icon="layers" title={t('checkout.overlap.title')} text={lines.join('\n')}>
      {children}
    </Notice>
  );
}

interface Props {
  quote: Quote;
  choose(choices: Choices): void;
  /** Names the subscription that this purchase is to stop, or none. */
  onStop(membershipId?: string): void;
}

/** What a purchase means for the memberships that the member has, and the ways to mend that. */
export function QuoteNotices({ quote, choose, onStop }: Props): ReactNode {
  const words = useWording();
  const { t, day, plan } = words;
  const { showMemberships } = useJourneys();
  const { overlaps, stops, startAfterOverlaps: later } = quote;
  const startLater = later && (
    <Button
      small
      kind="outline"
      label={t('checkout.overlap.startAfter', { date: day(later) })}
      onPress={() => choose({ startDate: later })}
    />
  );

  if (quote.duplicate) {
    const held = overlaps.map((overlap) => heldSentence(words, overlap));
    return (
      <Notice
        title={t('failure.duplicate_purchase')}
        text={[...held, t('checkout.duplicate')].join('\n')}
      >
        <Button small label={t('checkout.viewMemberships')} onPress={() => showMemberships()} />
        {startLater}
      </Notice>
    );
  }
  const stoppable = stops
    ? []
    : overlaps.filter(
        (it) =>
          it.plan.type === 'monthly' && RENEWING_STATUSES.some((status) => status === it.status),
      );
  return (
    <>
      {stops && (
        <Notice
          icon="swap-horizontal"
          title={t('checkout.stops.title', { plan: plan(stops.plan) })}
          text={`${stopSentence(words, stops)} ${t('checkout.stops.oncePaid')}`}
        >
          <Button small kind="outline" label={t('checkout.stops.undo')} onPress={() => onStop()} />
        </Notice>
      )}
      <OverlapNotice quote={quote}>
        {startLater}
        {stoppable.map(({ membershipId, plan: terms }) => (
          <Button
            key={membershipId}
            small
            kind="outline"
            label={t('checkout.stops.action', { plan: plan(terms) })}
            onPress={() => onStop(membershipId)}
          />
        ))}
      </OverlapNotice>
    </>
  );
}
