import type { CardLabel } from '@gym-finder/core/contract/cards';
import type { PlanTerms } from '@gym-finder/core/contract/catalog';
import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ChangeRequest, PayRequest, PurchaseRequest } from '@gym-finder/core/contract/quotes';
import { MEMBER_WAITS_MS } from '@gym-finder/core/rules/billing/term';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BillingService, OneMembership, Processing } from '../billing/BillingService';
import { type Failure, failureOf } from '../utils/failure';
import { newKey } from '../utils/newKey';
import { api } from './api';
import type { AppThunk } from './store';

/** Every request that may move money. */
export type PaymentRequest =
  | { kind: 'pass' | 'subscription'; body: PurchaseRequest }
  | { kind: 'payNow'; membershipId: string; body: PayRequest }
  | { kind: 'change'; membershipId: string; body: ChangeRequest };

type PaymentOutcome =
  { membership: Membership; failure?: undefined } | { membership?: undefined; failure: Failure };

/** What the member confirmed, for telling of it later. A change that charges nothing has 0 won. */
export interface PaymentSubject {
  plan: PlanTerms;
  amountKrw: number;
  card: CardLabel | null;
}

type LateOutcome = PaymentOutcome & Pick<Attempt, 'about'>;

interface Attempt {
  idempotencyKey: string;
  /** By the phone's clock. */
  confirmedAt: number;
  request: PaymentRequest;
  /** Missing from an attempt that version 0.1 saved. */
  about?: PaymentSubject;
}

interface PaymentState {
  /** The one payment whose outcome is not known yet. It is on the device's storage too. */
  unconfirmed: Attempt | null;
  /** An outcome that arrived after the member had left the screen that asked. */
  unseen: LateOutcome | null;
}

export const payment = createSlice({
  name: 'payment',
  initialState: { unconfirmed: null, unseen: null } as PaymentState,
  reducers: {
    began(state, { payload }: PayloadAction<Attempt>) {
      state.unconfirmed = payload;
    },
    concluded(state) {
      state.unconfirmed = null;
    },
    outcomeMissed(state, { payload }: PayloadAction<LateOutcome>) {
      state.unseen = payload;
    },
    outcomeSeen(state) {
      state.unseen = null;
    },
  },
});

const { began, concluded } = payment.actions;
export const { outcomeMissed, outcomeSeen } = payment.actions;

const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 5_000;

const storageKey = (profileId: string): string => `payment/${profileId}`;

function send(
  billing: BillingService,
  { request, idempotencyKey, confirmedAt }: Attempt,
): Promise<OneMembership | Processing> {
  // If the server never got it, a tap from long ago must not charge the member now.
  const late = Math.abs(Date.now() - confirmedAt) > MEMBER_WAITS_MS && { repeatOnly: true };
  if (request.kind === 'payNow') {
    return billing.payNow(request.membershipId, { ...request.body, ...late }, idempotencyKey);
  }
  if (request.kind === 'change') {
    return billing.change(request.membershipId, { ...request.body, ...late }, idempotencyKey);
  }
  const { planId, addOnIds, startDate, cardId, ...seen } = request.body;
  const buy = request.kind === 'pass' ? billing.charge : billing.startSubscription;
  return buy(planId, addOnIds, startDate, cardId, { ...seen, ...late, idempotencyKey });
}

/** Whether a failure proves that no money moved. */
function isFinal({ code, status }: Failure, isRepeat: boolean): boolean {
  if (code === 'gateway_unavailable') return true;
  // These turn a request away unread, so they say nothing of an earlier copy of it.
  if (status === 401 || status === 429) return !isRepeat;
  return status !== undefined && status < 500;
}

/** Repeats an attempt until its outcome is known. Null if the member signs out first. */
const pursue =
  (
    attempt: Attempt,
    profileId: string,
    sentBefore: boolean,
  ): AppThunk<Promise<PaymentOutcome | null>> =>
  async (dispatch, getState, { billing }) => {
    const isCurrent = (): boolean => getState().payment.unconfirmed === attempt;
    for (let round = 0; isCurrent(); round++) {
      const outcome: PaymentOutcome | null = await send(billing, attempt).then(
        (reply) => ('membership' in reply ? { membership: reply.membership } : null),
        (error: unknown) => {
          const failure = failureOf(error);
          return isFinal(failure, sentBefore || round > 0) ? { failure } : null;
        },
      );
      // A Confirm that ended the session is over too, and must not be sent after the next sign-in.
      if (outcome && (isCurrent() || outcome.failure?.status === 401)) {
        // If this fails, the next launch only hears the same outcome again.
        await AsyncStorage.removeItem(storageKey(profileId)).catch(() => {});
        if (!isCurrent()) break;
        dispatch(concluded());
        dispatch(api.util.invalidateTags(['Billing']));
        return outcome;
      }
      const pause = Math.min(FIRST_PAUSE_MS * 2 ** round, LONGEST_PAUSE_MS);
      await new Promise((resume) => setTimeout(resume, pause));
    }
    return null;
  };

/** Null if another payment is unconfirmed, as on the second tap of a double tap. */
export const pay =
  (request: PaymentRequest, about?: PaymentSubject): AppThunk<Promise<PaymentOutcome | null>> =>
  async (dispatch, getState) => {
    const { session, payment } = getState();
    if (!session.member || payment.unconfirmed) return null;
    const profileId = session.member.profile.id;
    const attempt = { idempotencyKey: newKey(), confirmedAt: Date.now(), request, about };
    dispatch(began(attempt));
    try {
      await AsyncStorage.setItem(storageKey(profileId), JSON.stringify(attempt));
    } catch {
      dispatch(concluded());
      return { failure: { code: 'storage_full', message: 'The payment could not be saved' } };
    }
    return dispatch(pursue(attempt, profileId, false));
  };

/** Finishes the payment that this member left unconfirmed on this device, if there is one. */
export const resumePayment =
  (profileId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const kept = await AsyncStorage.getItem(storageKey(profileId));
    if (!kept || getState().session.member?.profile.id !== profileId) return;
    const attempt = JSON.parse(kept) as Attempt;
    dispatch(began(attempt));
    const outcome = await dispatch(pursue(attempt, profileId, true));
    if (outcome) dispatch(outcomeMissed({ ...outcome, about: attempt.about }));
  };

export function forgetPayment(profileId: string): Promise<void> {
  return AsyncStorage.removeItem(storageKey(profileId));
}
