import type { Quote } from '@gym-finder/core/contract/quotes';
import { type ReactNode, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { ReceiptAddress } from '../components/account/ReceiptAddress';
import { SellerDetails } from '../components/account/SellerDetails';
import { CardPicker } from '../components/cards/CardPicker';
import { CancelPreview } from '../components/checkout/CancelPreview';
import { ChargeSchedule } from '../components/checkout/ChargeSchedule';
import { ConfirmingPayment } from '../components/checkout/ConfirmingPayment';
import { OrderTile } from '../components/checkout/OrderTile';
import { OutdatedNotice } from '../components/checkout/OutdatedNotice';
import { QuoteNotices } from '../components/checkout/QuoteNotices';
import { RefusedNotice } from '../components/checkout/RefusedNotice';
import { Terms } from '../components/checkout/Terms';
import { ConfirmationNotice } from '../components/confirm/ConfirmationNotice';
import { Screen } from '../components/frame/Screen';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { OnlineButton } from '../components/ui/OnlineButton';
import { Section } from '../components/ui/Section';
import { Loaded } from '../components/ui/States';
import { SHOWN_TERMS_VERSION } from '../locales/termsVersion';
import { useCheckout } from '../store/hooks/useCheckout';
import { useWording } from '../store/hooks/useWording';
import type { ScreenProps } from '../utils/routes';

export function Checkout({ route, navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { t, won } = useWording();
  const { picks, confirmation, cardChoice, paying, refused, choose, pay } = useCheckout(
    route.params,
  );
  const { obstacle, consent, ready, quote: query } = confirmation;
  const { cards, card, add: addCard } = cardChoice;
  const quote = query.data;
  const needsUpdate = quote && quote.termsVersion !== SHOWN_TERMS_VERSION;
  const scroller = useRef<ScrollView>(null);
  const stop = (stopsRenewalOf?: string): void => navigation.setParams({ stopsRenewalOf });

  // Asked once: a member who answers "Later" can still read the quote.
  const askedForCard = useRef(false);
  const hasNoCard = cards.data?.length === 0 && !cards.isFetching;
  useEffect(() => {
    if (!hasNoCard || askedForCard.current) return;
    askedForCard.current = true;
    addCard();
  }, [hasNoCard, addCard]);

  // New terms are read from the top, where their notice is.
  const fingerprint = quote?.fingerprint;
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [fingerprint]);

  function confirm(): void {
    if (card && consent.agreed) return void pay(card);
    consent.miss();
    requestAnimationFrame(() => scroller.current?.scrollToEnd());
  }

  function footer(): ReactNode {
    if (paying || !quote || !cards.data || needsUpdate) return null;
    if (quote.duplicate)
      return <Button kind="outline" label={t('checkout.otherPlan')} onPress={navigation.goBack} />;
    if (!card) return <Button icon="add" label={t('card.add')} onPress={addCard} />;
    const label = t('checkout.confirm', { amount: won(quote.totalKrw) });
    return <OnlineButton label={label} disabled={!ready} onPress={confirm} />;
  }

  function order(shown: Quote): ReactNode {
    const notices = <QuoteNotices quote={shown} choose={choose} onStop={stop} />;
    if (shown.duplicate) return notices;
    return (
      <>
        {refused && <RefusedNotice {...refused} choice={cardChoice} />}
        <ConfirmationNotice confirmation={confirmation} />
        {notices}
        <OrderTile quote={shown} />
        <Section title={t('card.choose')}>
          <CardPicker choice={cardChoice} renewsOn={shown.billingDates[0]} addsElsewhere />
          <ReceiptAddress />
        </Section>
        <Section title={t('checkout.schedule')}>
          <ChargeSchedule quote={shown} />
        </Section>
        <CancelPreview quote={shown} />
        <SellerDetails />
        <Terms quote={shown} consent={consent} />
      </>
    );
  }

  function content(): ReactNode {
    if (paying) return <ConfirmingPayment />;
    if (obstacle)
      return (
        <OutdatedNotice failure={obstacle} picks={picks} choose={choose} onStopNothing={stop} />
      );
    if (needsUpdate)
      return <Notice title={t('failure.update_required')} text={t('checkout.updateText')} />;
    return <Loaded query={query}>{order}</Loaded>;
  }

  return (
    <Screen title={t('titles.checkout')} icon="bag-check" scrollRef={scroller} footer={footer()}>
      {content()}
    </Screen>
  );
}
