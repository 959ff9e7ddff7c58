import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { setReportedMember } from '../utils/crashReports';
import type { Http } from '../utils/http';
import { accountApi } from './accountApi';
import { api } from './api';
import { catalogApi } from './catalogApi';
import { endLeftSessions, keepSession } from './keptSession';
import { forgetPayment, resumePayment } from './payment';
import { sessionExpired } from './session';
import type { AppDispatch, AppState } from './store';

const { deleteAccount } = accountApi.endpoints;

const memberId = (state: AppState): string | undefined => state.session.member?.profile.id;
const selectHealth = catalogApi.endpoints.health.select();
const serverDay = (state: AppState): string | undefined => selectHealth(state).data?.today;

/** What follows from a change of member, connection or day. */
export function createEffects(http: Http): Middleware {
  const effects = createListenerMiddleware<AppState, AppDispatch>();

  effects.startListening({
    predicate: (_, now, before) => now.session.member !== before.session.member,
    effect: (_, { getState }) => keepSession(getState().session.member),
  });

  effects.startListening({
    predicate: (_, now, before) => memberId(now) !== memberId(before),
    async effect(_, { dispatch, getState, getOriginalState }) {
      const left = memberId(getOriginalState());
      const arrived = memberId(getState());
      setReportedMember(arrived);
      if (left) {
        const { online } = getState().api.config;
        dispatch(api.util.resetApiState());
        // The reset forgets the connection too.
        if (!online) dispatch(api.internalActions.onOffline());
      }
      if (arrived) await dispatch(resumePayment(arrived));
    },
  });

  effects.startListening({
    matcher: deleteAccount.matchFulfilled,
    effect: ({ meta }) => forgetPayment(meta.arg.originalArgs.member.profile.id),
  });

  // Perhaps the unanswered deletion ended it. Without a session, a repeat can only tell.
  effects.startListening({
    actionCreator: sessionExpired,
    effect(_, { dispatch, getOriginalState }) {
      const { deleting } = getOriginalState().session;
      if (deleting) void dispatch(deleteAccount.initiate(deleting));
    },
  });

  effects.startListening({
    actionCreator: api.internalActions.onOnline,
    effect: () => endLeftSessions(http),
  });

  // Statuses, quotes and refunds all turn over at midnight.
  effects.startListening({
    predicate: (_, now, before) =>
      serverDay(now) !== serverDay(before) && Boolean(serverDay(now) && serverDay(before)),
    effect: (_, { dispatch }) => void dispatch(api.util.invalidateTags(['Billing'])),
  });

  return effects.middleware as Middleware;
}
