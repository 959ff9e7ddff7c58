import type { Membership } from '@gym-finder/core/contract/memberships';
import type { CycleQuote } from '@gym-finder/core/contract/quotes';
import { useState } from 'react';
import { useCycleQuoteQuery } from '../billingApi';
import { type CardChoice, useCardChoice } from './useCardChoice';
import { type Confirmation, useConfirmation } from './useConfirmation';
import { usePayment } from './usePayment';

export interface PayNow {
  confirmation: Confirmation<CycleQuote>;
  cardChoice: CardChoice;
  /** The membership, once it is paid. */
  paid: Membership | undefined;
  pay(): void;
}

/** Paying a past-due subscription, with the card that the server proposes until another is picked. */
export function usePayNow(membershipId: string): PayNow {
  const { submit } = usePayment();
  const choice = useCardChoice();
  const confirmation = useConfirmation(
    useCycleQuoteQuery({ membershipId, step: 'pay', cardId: choice.pickedId }),
  );
  const [paid, setPaid] = useState<Membership>();
  const cardId = choice.pickedId ?? confirmation.quote.data?.card?.id;

  const send = ({ plan, totalKrw, card, fingerprint }: CycleQuote): ReturnType<typeof submit> =>
    submit(
      {
        kind: 'payNow',
        membershipId,
        body: { cardId: card?.id, expectedTotalKrw: totalKrw, fingerprint },
      },
      { plan, amountKrw: totalKrw, card },
    );
  return {
    confirmation,
    cardChoice: { ...choice, card: choice.cards.data?.find(({ id }) => id === cardId) },
    paid,
    pay: () => void confirmation.confirm(send).then(setPaid),
  };
}
