import { useEffect, useRef } from 'react';
import { outcomeMissed, pay, type PaymentOutcome, type PaymentRequest } from '../payment';
import { useAppDispatch, useAppSelector } from './state';

interface Payer {
  /** Some payment's outcome is not known yet, so no other may start. */
  confirming: boolean;
  /**
   * Resolves once the outcome is known, however long that takes. Null means there is nothing to
   * do: it was a second tap, or the caller is gone and the app tells the member itself.
   */
  submit(request: PaymentRequest): Promise<PaymentOutcome | null>;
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
  const submit: Payer['submit'] = async (request) => {
    const outcome = await dispatch(pay(request));
    if (!outcome || present.current) return outcome;
    dispatch(outcomeMissed(outcome));
    return null;
  };
  return { confirming, submit };
}
