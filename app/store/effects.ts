import type { SignedIn } from '@gym-finder/core/contract/accounts';
import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { setReportedMember } from '../utils/crashReports';
import { secrets } from '../utils/device/secrets';
import { accountApi } from './accountApi';
import { api } from './api';
import { catalogApi } from './catalogApi';
import { forgetPayment, resumePayment } from './payment';
import type { AppDispatch, AppState } from './store';

const SESSION_KEY = 'session';

const memberId = (state: AppState): string | undefined => state.session.member?.profile.id;
const selectHealth = catalogApi.endpoints.health.select();
const serverDay = (state: AppState): string | undefined => selectHealth(state).data?.today;

/** An unreadable keychain counts as signed out. */
export function keptSession(): Promise<SignedIn | null> {
  return secrets
    .read(SESSION_KEY)
    .then((kept) => (kept ? (JSON.parse(kept) as SignedIn) : null))
    .catch(() => null);
}

/** What follows from a change of member or of day. */
export function createEffects(): Middleware {
  const effects = createListenerMiddleware<AppState, AppDispatch>();

  effects.startListening({
    predicate: (_, now, before) => now.session.member !== before.session.member,
    effect(_, { getState }) {
      const { member } = getState().session;
      return member
        ? secrets.write(SESSION_KEY, JSON.stringify(member))
        : secrets.erase(SESSION_KEY);
    },
  });

  effects.startListening({
    predicate: (_, now, before) => memberId(now) !== memberId(before),
    async effect(action, { dispatch, getState, getOriginalState }) {
      const left = memberId(getOriginalState());
      const arrived = memberId(getState());
      setReportedMember(arrived);
      if (left) {
        const { online } = getState().api.config;
        dispatch(api.util.resetApiState());
        // The reset forgets the connection too.
        if (!online) dispatch(api.internalActions.onOffline());
      }
      if (left && accountApi.endpoints.deleteAccount.matchFulfilled(action))
        await forgetPayment(left);
      if (arrived) await dispatch(resumePayment(arrived));
    },
  });

  // Statuses, quotes and refunds all turn over at midnight.
  effects.startListening({
    predicate: (_, now, before) =>
      serverDay(now) !== serverDay(before) && Boolean(serverDay(now) && serverDay(before)),
    effect: (_, { dispatch }) => void dispatch(api.util.invalidateTags(['Billing'])),
  });

  return effects.middleware as Middleware;
}
