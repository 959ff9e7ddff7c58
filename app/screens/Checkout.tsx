import { type ReactNode, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { CardPicker } from '../components/cards/CardPicker';
import { CancelPreview } from '../components/checkout/CancelPreview';
import { ChargeSchedule } from '../components/checkout/ChargeSchedule';
import { ConfirmingPayment } from '../components/checkout/ConfirmingPayment';
import { OrderTile } from '../components/checkout/OrderTile';
import { isOutdated, OutdatedNotice } from '../components/checkout/OutdatedNotice';
import { QuoteNotices } from '../components/checkout/QuoteNotices';
import { RefusedNotice } from '../components/checkout/RefusedNotice';
import { Terms } from '../components/checkout/Terms';
import { useConsent } from '../components/checkout/useConsent';
import { Screen } from '../components/frame/Screen';
import { Button } from '../components/ui/Button';
import { OnlineButton } from '../components/ui/OnlineButton';
import { Section } from '../components/ui/Section';
import { ErrorState, Loading } from '../components/ui/States';
import { useCenter } from '../store/hooks/useCenter';
import { useCheckout } from '../store/hooks/useCheckout';
import { useWording } from '../store/hooks/useWording';
import { termsKey } from '../utils/quoteFacts';
import type { ScreenProps } from '../utils/routes';

export function Checkout({ route, navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { centerId } = route.params;
  const { t, won } = useWording();
  const checkout = useCheckout(route.params);
  const { request, quote, quoteFailure, paying, refused, choose, cardChoice } = checkout;
  const center = useCenter(centerId);
  const { cards, card, add: addCard } = cardChoice;
  const consent = useConsent(quote);
  const scroller = useRef<ScrollView>(null);

  // Asked once: a member who answers "Later" can still read the quote.
  const askedForCard = useRef(false);
  const hasNoCard = cards.data?.length === 0 && !cards.isFetching;
  useEffect(() => {
    if (!hasNoCard || askedForCard.current) return;
    askedForCard.current = true;
    addCard();
  }, [hasNoCard, addCard]);

  // New terms are read from the top, where their notice is.
  const shownTerms = quote && termsKey(quote);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [shownTerms]);

  function confirm(): void {
    if (quote && card && consent.agreed) return void checkout.confirm(quote, card);
    consent.miss();
    requestAnimationFrame(() => scroller.current?.scrollToEnd());
  }

  function footer(): ReactNode {
    if (paying || !quote || !cards.data) return null;
    if (quote.duplicate)
      return <Button kind="outline" label={t('checkout.otherPlan')} onPress={navigation.goBack} />;
    if (!card) return <Button icon="add" label={t('card.add')} onPress={addCard} />;
    const label = t('checkout.confirm', { amount: won(quote.totalKrw) });
    return <OnlineButton label={label} onPress={confirm} />;
  }

  function content(): ReactNode {
    if (paying) return <ConfirmingPayment {...paying} />;
    if (quoteFailure && request && isOutdated(quoteFailure)) {
      return <OutdatedNotice failure={quoteFailure} request={request} choose={choose} />;
    }
    if (quoteFailure) return <ErrorState error={quoteFailure} onRetry={checkout.requote} />;
    if (!quote) return <Loading />;
    const notices = <QuoteNotices quote={quote} seenKrw={checkout.seenKrw} choose={choose} />;
    if (quote.duplicate) return notices;
    return (
      <>
        {notices}
        <OrderTile quote={quote} centerName={center.data?.name} />
        <Section title={t('card.choose')}>
          <CardPicker choice={cardChoice} renewsOn={quote.billingDates[0]} addsElsewhere />
        </Section>
        <Section title={t('checkout.schedule')}>
          <ChargeSchedule quote={quote} />
        </Section>
        <CancelPreview quote={quote} />
        <Terms quote={quote} consent={consent} />
      </>
    );
  }

  return (
    <Screen title={t('titles.checkout')} icon="bag-check" scrollRef={scroller} footer={footer()}>
      {refused && (
        <RefusedNotice
          {...refused}
          cards={cards.data ?? []}
          onUseCard={cardChoice.choose}
          onAddCard={addCard}
        />
      )}
      {content()}
    </Screen>
  );
}
