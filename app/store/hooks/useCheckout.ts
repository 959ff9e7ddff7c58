import type { Card } from '@gym-finder/core/contract/cards';
import type { Quote, QuoteRequest } from '@gym-finder/core/contract/quotes';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { type Failure, failureOf } from '../../utils/failure';
import type { Choices } from '../../utils/planChoice';
import { type RootRoutes, useAppNavigation } from '../../utils/routes';
import { api } from '../api';
import { useCardsQuery, useQuoteQuery } from '../billingApi';
import { cartEmptied, chose } from '../cart';
import { useAppDispatch, useAppSelector, useOnline } from './state';
import { type CardChoice, usableCard } from './useCardChoice';
import { useJourneys } from './useJourneys';
import { usePayment } from './usePayment';

interface Checkout {
  request: QuoteRequest | undefined;
  cardChoice: CardChoice;
  /** Never an outdated one, except offline, where nothing can be confirmed. */
  quote: Quote | undefined;
  quoteFailure: Failure | undefined;
  requote(): void;
  /** The total that the member last saw for these choices. */
  seenKrw: number | undefined;
  /** Set while a payment is unconfirmed; empty if that is one from an earlier checkout. */
  paying: { amountKrw?: number; card?: Card } | undefined;
  refused: { failure: Failure; card: Card } | undefined;
  choose(choices: Choices): void;
  confirm(quote: Quote, card: Card): Promise<void>;
}

/** The state of buying what is in the cart for one center. */
export function useCheckout({ centerId, seenTotalKrw }: RootRoutes['Checkout']): Checkout {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const cards = useCardsQuery();
  const online = useOnline();
  const { submit, confirming } = usePayment();
  const { showMemberships } = useJourneys();
  const {
    planId,
    addOnIds = [],
    startDate,
    cardId,
  } = useAppSelector((state) => state.cart[centerId]) ?? {};
  const [seenKrw, setSeenKrw] = useState<number | undefined>(seenTotalKrw);
  const [ownPayment, setPaying] = useState<Checkout['paying']>();
  const paying = ownPayment ?? (confirming ? {} : undefined);
  const [refused, setRefused] = useState<Checkout['refused']>();

  const request =
    planId && startDate ? { planId, homeCenterId: centerId, addOnIds, startDate } : undefined;
  // No quote is held during a payment, so whatever follows a refusal is priced afresh.
  const { currentData, error, isFetching, refetch } = useQuoteQuery(
    request && !paying ? request : skipToken,
  );
  const quoteFailure =
    error && !isFetching && (online || !currentData) ? failureOf(error) : undefined;
  const quote = quoteFailure ? undefined : currentData;

  // Plan Picker, underneath, must not go on showing what the server has just contradicted.
  const contradicted = quoteFailure?.status === 422 || (quote && quote.totalKrw !== seenKrw);
  useEffect(() => {
    if (contradicted) dispatch(api.util.invalidateTags(['Catalog', 'Today']));
  }, [contradicted, dispatch]);

  function choose(choices: Choices): void {
    if (choices.addOnIds) setSeenKrw(undefined);
    setRefused(undefined);
    dispatch(chose({ key: centerId, ...choices }));
  }

  async function confirm({ totalKrw, endDate }: Quote, card: Card): Promise<void> {
    if (!request) return;
    setSeenKrw(totalKrw);
    setRefused(undefined);
    setPaying({ amountKrw: totalKrw, card });
    const body = { ...request, cardId: card.id, expectedTotalKrw: totalKrw };
    const outcome = await submit({ kind: endDate ? 'pass' : 'subscription', body });
    if (outcome?.membership) {
      dispatch(cartEmptied());
      showMemberships(outcome.membership.id);
    } else if (outcome) {
      dispatch(chose({ key: centerId, cardId: card.id }));
      setRefused({ failure: outcome.failure, card });
      setPaying(undefined);
    }
  }

  return {
    request,
    cardChoice: {
      cards,
      card: usableCard(cards.data ?? [], cardId),
      choose: (chosenId) => choose({ cardId: chosenId }),
      add: () => navigation.navigate('AddCard', { cartKey: centerId }),
    },
    quote,
    quoteFailure,
    requote: () => void refetch(),
    seenKrw,
    paying,
    // Once another card is chosen, the refusal of this one is old news.
    refused: refused?.card.id === cardId ? refused : undefined,
    choose,
    confirm,
  };
}
