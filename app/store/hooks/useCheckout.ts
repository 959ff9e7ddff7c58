import type { Card } from '@gym-finder/core/contract/cards';
import type { Quote } from '@gym-finder/core/contract/quotes';
import { itemsOf } from '@gym-finder/core/rules/billing/price';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { SHOWN_TERMS_VERSION } from '../../locales/termsVersion';
import type { Failure } from '../../utils/failure';
import { type RootRoutes, useAppNavigation } from '../../utils/routes';
import { api } from '../api';
import { useCardsQuery, useQuoteQuery } from '../billingApi';
import { cartEmptied, chose } from '../cart';
import { type Choices, idsOf, type Picks } from '../planChoice';
import { useAppDispatch, useAppSelector } from './state';
import { type CardChoice, usableCard } from './useCardChoice';
import { type Confirmation, useConfirmation } from './useConfirmation';
import { useJourneys } from './useJourneys';
import { usePayment } from './usePayment';

interface Checkout {
  picks: Picks;
  confirmation: Confirmation<Quote>;
  cardChoice: CardChoice;
  /** A payment is unconfirmed, from this checkout or an earlier one. */
  paying: boolean;
  refused: { failure: Failure; card: Card } | undefined;
  choose(choices: Choices): void;
  pay(card: Card): Promise<void>;
}

/** The state of buying what is in the cart for one center. */
export function useCheckout({ centerId, stopsRenewalOf }: RootRoutes['Checkout']): Checkout {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const cards = useCardsQuery();
  const { submit, confirming } = usePayment();
  const { showMemberships } = useJourneys();
  const {
    plan,
    addOns = [],
    startDate,
    cardId,
  } = useAppSelector((state) => state.cart[centerId]) ?? {};
  const [tried, setTried] = useState<Card>();

  const request = plan &&
    startDate && {
      planId: plan.id,
      homeCenterId: centerId,
      addOnIds: idsOf(addOns),
      startDate,
      stopsRenewalOf,
    };
  // During an earlier checkout's payment, a quote would only call this one its duplicate.
  const query = useQuoteQuery(request && (tried || !confirming) ? request : skipToken);
  const confirmation = useConfirmation(query, plan && itemsOf({ plan, addOns }));
  const choose = (choices: Choices): void => void dispatch(chose({ key: centerId, ...choices }));

  // Plan Picker, underneath, must not go on showing what the server has just contradicted.
  const contradicted = Boolean(confirmation.obstacle ?? confirmation.before);
  useEffect(() => {
    if (contradicted) dispatch(api.util.invalidateTags(['Catalog', 'Today']));
  }, [contradicted, dispatch]);

  async function pay(card: Card): Promise<void> {
    if (!request) return;
    setTried(card);
    choose({ cardId: card.id });
    const bought = await confirmation.confirm((quote) => {
      const { totalKrw, fingerprint } = quote;
      const seen = { expectedTotalKrw: totalKrw, termsVersion: SHOWN_TERMS_VERSION, fingerprint };
      return submit(
        {
          kind: quote.endDate ? 'pass' : 'subscription',
          body: { ...request, cardId: card.id, ...seen },
        },
        { plan: quote.plan, amountKrw: totalKrw, card },
      );
    });
    if (!bought) return;
    dispatch(cartEmptied());
    showMemberships(bought.id);
  }

  const { refused: failure } = confirmation;
  return {
    picks: { plan, addOns, startDate },
    confirmation,
    cardChoice: {
      cards,
      card: usableCard(cards.data ?? [], cardId),
      choose: (chosenId) => choose({ cardId: chosenId }),
      add: () => navigation.navigate('AddCard', { cartKey: centerId }),
    },
    paying: confirming || confirmation.sending,
    // Once another card is chosen, the refusal of this one is old news.
    refused: failure && tried && tried.id === cardId ? { failure, card: tried } : undefined,
    choose,
    pay,
  };
}
