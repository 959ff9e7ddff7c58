import type { Membership } from '@gym-finder/core/contract/memberships';
import { useEffect, useRef } from 'react';
import type { Failure } from '../../utils/failure';
import { outcomeMissed, pay, type PaymentRequest, type PaymentSubject } from '../payment';
import { useAppDispatch, useAppSelector } from './state';

interface Payer {
  /** Some payment's outcome is not known yet, so no other may start. */
  confirming: boolean;
  /**
   * Resolves once the outcome is known, however long that takes. Null means there is nothing to
   * do: it was a second tap, or the caller is gone and the app tells the member itself.
   */
  submit(
    request: PaymentRequest,
    about: PaymentSubject,
  ): Promise<{ data?: Membership; error?: Failure } | null>;
}

export function usePayment(): Payer {
  const dispatch = useAppDispatch();
  const confirming = useAppSelector((state) => state.payment.unconfirmed !== null);
  const present = useRef(true);
  useEffect(() => {
    present.current = true;
    return () => {
      present.current = false;
    };
  }, []);
  const submit: Payer['submit'] = async (request, { plan, amountKrw, card }) => {
    const about = { plan, amountKrw, card: card && { brand: card.brand, last4: card.last4 } };
    const outcome = await dispatch(pay(request, about));
    if (!outcome) return null;
    if (present.current) return { data: outcome.membership, error: outcome.failure };
    dispatch(outcomeMissed({ ...outcome, about }));
    return null;
  };
  return { confirming, submit };
}
