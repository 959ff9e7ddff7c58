import type { Card } from '@gym-finder/core/contract/cards';
import type { Quote, QuoteRequest } from '@gym-finder/core/contract/memberships';
import type { ReactNode } from 'react';
import type { Choices } from '../store/cart';
import { catalogApi } from '../store/catalogApi';
import { useToday } from '../store/hooks';
import type { Failure } from '../utils/failure';
import { useAppNavigation, useJourneys } from '../utils/routes';
import { useWording } from '../utils/wording';
import { Button } from './Button';
import { Notice } from './Notice';

const NO_LONGER_VALID = ['start_date_out_of_range', 'plan_unavailable', 'add_on_unavailable'];

/** Whether the server refused the choices themselves, so that asking again would not help. */
export function isOutdated({ code }: Failure): boolean {
  return NO_LONGER_VALID.includes(code);
}

interface OutdatedProps {
  failure: Failure;
  request: QuoteRequest;
  choose(choices: Choices): void;
}

/** The date, the plan or an add-on has gone since it was picked. One tap mends it. */
export function OutdatedNotice({ failure, request, choose }: OutdatedProps): ReactNode {
  const { t, day, name } = useWording();
  const navigation = useAppNavigation();
  const knownDay = useToday();
  const addOns = catalogApi.endpoints.addOns.useQueryState().data ?? [];
  const { code, today = knownDay, addOnIds: gone = [] } = failure;

  if (code === 'start_date_out_of_range') {
    return (
      <Notice
        icon="calendar"
        title={t('checkout.stale.title', { date: day(request.startDate) })}
        text={t('checkout.stale.text')}
      >
        <Button
          small
          label={t('checkout.stale.fix', { date: day(today) })}
          onPress={() => choose({ startDate: today })}
        />
        <Button
          small
          kind="outline"
          label={t('checkout.stale.other')}
          onPress={navigation.goBack}
        />
      </Notice>
    );
  }
  if (code === 'add_on_unavailable') {
    const names = addOns.filter(({ id }) => gone.includes(id)).map((addOn) => name(addOn.name));
    const addOnIds = request.addOnIds.filter((id) => !gone.includes(id));
    return (
      <Notice
        title={t('failure.add_on_unavailable')}
        text={[names.join(', '), t('checkout.notCharged')].filter(Boolean).join('. ')}
      >
        <Button small label={t('checkout.withoutAddOn')} onPress={() => choose({ addOnIds })} />
      </Notice>
    );
  }
  return (
    <Notice title={t('checkout.planGone')} text={t('checkout.notCharged')}>
      <Button small label={t('checkout.otherPlan')} onPress={navigation.goBack} />
    </Notice>
  );
}

interface RefusedProps {
  failure: Failure;
  /** The card that the refused payment named. */
  card: Card;
  cards: readonly Card[];
  onUseCard(cardId: string): void;
  onAddCard(): void;
}

/** A payment was turned down, and nothing was charged. */
export function RefusedNotice({
  failure,
  card,
  cards,
  onUseCard,
  onAddCard,
}: RefusedProps): ReactNode {
  const words = useWording();
  const { t } = words;
  const removed = failure.code === 'not_found' || failure.code === 'card_required';
  if (removed || failure.code === 'card_declined' || failure.code === 'card_expired') {
    const others = cards.filter((other) => other.id !== card.id && !other.expired).slice(0, 3);
    return (
      <Notice
        danger
        title={removed ? t('checkout.cardGone') : words.failure(failure)}
        text={t('checkout.cardFailed', { card: words.card(card) })}
      >
        {others.map((other) => (
          <Button
            key={other.id}
            small
            kind="outline"
            label={t('checkout.useCard', { card: words.card(other) })}
            onPress={() => onUseCard(other.id)}
          />
        ))}
        <Button small kind="outline" icon="add" label={t('card.add')} onPress={onAddCard} />
      </Notice>
    );
  }
  // The fresh quote explains these itself.
  if (isOutdated(failure) || ['price_changed', 'duplicate_purchase'].includes(failure.code))
    return null;
  return <Notice danger title={words.failure(failure)} text={t('checkout.tryAgain')} />;
}

interface QuoteProps {
  quote: Quote;
  /** The total that the member last saw for these choices. */
  seenKrw: number | undefined;
  choose(choices: Choices): void;
}

/** What the quote says that the member may not expect. */
export function QuoteNotices({ quote, seenKrw, choose }: QuoteProps): ReactNode {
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
