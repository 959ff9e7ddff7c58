import type { Profile } from '@gym-finder/core/contract/accounts';
import type { Center } from '@gym-finder/core/contract/catalog';
import type { Day } from '@gym-finder/core/contract/common';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { catalogApi, useCenterQuery } from './catalogApi';
import { outcomeMissed, pay, type PaymentOutcome, type PaymentRequest } from './payment';
import type { AppDispatch, AppState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

const selectHealth = catalogApi.endpoints.health.select();

export function useProfile(): Profile | undefined {
  return useAppSelector((state) => state.session.member?.profile);
}

export function useOnline(): boolean {
  return useAppSelector((state) => state.api.config.online);
}

export function useSandbox(): boolean {
  return useAppSelector((state) => selectHealth(state).data?.sandbox ?? false);
}

/** The server's date. The phone's clock stands in only until the server has been heard. */
export function useToday(): Day {
  return useAppSelector((state) => selectHealth(state).data?.today) ?? seoulDay(new Date());
}

/** What a screen needs of a query to show its data, its error or a spinner. */
export interface Loadable<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** A center, shown at once (and offline) if a loaded region has it. */
export function useCenter(centerId: string): Loadable<Center> {
  const store = useStore<AppState>();
  const listed = useMemo(() => {
    const state = store.getState();
    return catalogApi.util
      .selectCachedArgsForQuery(state, 'centers')
      .flatMap((regionId) => catalogApi.endpoints.centers.select(regionId)(state).data ?? [])
      .find((center) => center.id === centerId);
  }, [store, centerId]);
  const { currentData, error, isFetching, refetch } = useCenterQuery(centerId);
  return { data: currentData ?? listed, error, isFetching, refetch };
}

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
  const submit = useCallback(
    async (request: PaymentRequest) => {
      const outcome = await dispatch(pay(request));
      if (!outcome || present.current) return outcome;
      dispatch(outcomeMissed(outcome));
      return null;
    },
    [dispatch],
  );
  return { confirming, submit };
}
