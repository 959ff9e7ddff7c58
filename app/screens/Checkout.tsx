import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../components/Button';
import { usableCard } from '../components/CardChooser';
import { ChargeSchedule } from '../components/ChargeSchedule';
import {
  isOutdated,
  OutdatedNotice,
  QuoteNotices,
  RefusedNotice,
} from '../components/CheckoutNotices';
import { CardSection, ConfirmingPayment, OrderTile } from '../components/CheckoutParts';
import { CancelPreview, Terms } from '../components/CheckoutTerms';
import { OnlineButton } from '../components/OnlineButton';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { ErrorState, Loaded, Loading } from '../components/States';
import { useCardsQuery } from '../store/billingApi';
import { useCenter } from '../store/hooks';
import { useCheckout } from '../utils/checkout';
import { termsKey } from '../utils/checkoutFacts';
import type { ScreenProps } from '../utils/routes';
import { useWording } from '../utils/wording';

export function Checkout({ route, navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { centerId } = route.params;
  const { t, won } = useWording();
  const checkout = useCheckout(route.params);
  const { request, quote, quoteFailure, paying, refused, choose } = checkout;
  const center = useCenter(centerId);
  const cards = useCardsQuery();
  const card = usableCard(cards.data ?? [], checkout.wantedCardId);
  const scroller = useRef<ScrollView>(null);
  const [agreedTo, setAgreedTo] = useState<string>();
  const [consentMissed, setConsentMissed] = useState(false);
  const agreed = quote !== undefined && agreedTo === termsKey(quote);

  const addCard = useCallback(
    () => navigation.navigate('AddCard', { cartKey: centerId }),
    [navigation, centerId],
  );
  const chooseCard = (cardId: string): void => choose({ cardId });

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
    if (quote && card && agreed) return void checkout.confirm(quote, card);
    setConsentMissed(true);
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
        <Loaded query={cards}>
          {(saved) => (
            <CardSection
              cards={saved}
              chosen={card}
              firstRenewal={quote.billingDates[0]}
              onChoose={chooseCard}
              onAdd={addCard}
            />
          )}
        </Loaded>
        <Section title={t('checkout.schedule')}>
          <ChargeSchedule quote={quote} />
        </Section>
        <CancelPreview quote={quote} />
        <Terms
          quote={quote}
          agreed={agreed}
          missed={consentMissed}
          onToggle={() => setAgreedTo(agreed ? undefined : termsKey(quote))}
        />
      </>
    );
  }

  return (
    <Screen title={t('titles.checkout')} icon="bag-check" scrollRef={scroller} footer={footer()}>
      {refused && (
        <RefusedNotice
          {...refused}
          cards={cards.data ?? []}
          onUseCard={chooseCard}
          onAddCard={addCard}
        />
      )}
      {content()}
    </Screen>
  );
}
