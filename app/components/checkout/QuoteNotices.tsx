import type { Offer } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { useJourneys } from '../../store/hooks/useJourneys';
import { useWording } from '../../store/hooks/useWording';
import type { Choices } from '../../utils/planChoice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  quote: Offer;
  /** The total that the member last saw for these choices. */
  seenKrw: number | undefined;
  choose(choices: Choices): void;
}

/** What the quote says that the member may not expect. */
export function QuoteNotices({ quote, seenKrw, choose }: Props): ReactNode {
  const { t, won, day, plan } = useWording();
  const { showMemberships } = useJourneys();
  const { overlaps, startAfterOverlaps: later, totalKrw } = quote;
  const held = overlaps.map(({ plan: terms, homeCenterName: center, endDate }) =>
    endDate
      ? t('checkout.overlap.until', { plan: plan(terms), center, date: day(endDate) })
      : t('checkout.overlap.renewing', { plan: plan(terms), center }),
  );
  const startLater = later && (
    <Button
      small
      kind="outline"
      label={t('checkout.overlap.startAfter', { date: day(later) })}
      onPress={() => choose({ startDate: later })}
    />
  );

  if (quote.duplicate) {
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
  return (
    <>
      {seenKrw !== undefined && seenKrw !== totalKrw && (
        <Notice
          danger
          icon="pricetag"
          title={t('failure.price_changed')}
          text={t('checkout.newPrice', { before: won(seenKrw), now: won(totalKrw) })}
        />
      )}
      {held.length > 0 && (
        <Notice
          icon="layers"
          title={t('checkout.overlap.title')}
          text={[...held, t('checkout.overlap.both')].join('\n')}
        >
          {startLater}
        </Notice>
      )}
    </>
  );
}
