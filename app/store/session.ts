import type { SignedIn } from '@gym-finder/core/contract/accounts';
import type { DeletionQuote } from '@gym-finder/core/contract/quotes';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { isUnconfirmed } from '../utils/failure';
import { accountApi, type Deletion } from './accountApi';
import { endLeftSessions } from './keptSession';
import type { AppThunk } from './store';

interface Session {
  member: SignedIn | null;
  /** Signed in during this run, rather than restored from an earlier one. */
  fresh: boolean;
  /** The server ended the last session, which the sign-in screen then explains. */
  expired: boolean;
  /** A deletion that was sent and never answered. */
  deleting?: Deletion;
  /** What the member confirmed in deleting their account, until they have read that it is done. */
  deleted?: DeletionQuote;
}

const SIGNED_OUT: Session = { member: null, fresh: false, expired: false };
const { signIn, signUp, me, confirmCode, deleteAccount } = accountApi.endpoints;

export const session = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    sessionRestored: (_, { payload }: PayloadAction<SignedIn>) => ({
      ...SIGNED_OUT,
      member: payload,
    }),
    sessionExpired: () => ({ ...SIGNED_OUT, expired: true }),
    signedOut: () => SIGNED_OUT,
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isAnyOf(signIn.matchFulfilled, signUp.matchFulfilled), (_, { payload }) => ({
        ...SIGNED_OUT,
        member: payload,
        fresh: true,
      }))
      .addMatcher(isAnyOf(me.matchFulfilled, confirmCode.matchFulfilled), (state, { payload }) => {
        if (state.member?.profile.id === payload.profile.id) state.member.profile = payload.profile;
      })
      .addMatcher(deleteAccount.matchRejected, (state, { payload, meta }) => {
        state.deleting = isUnconfirmed(payload) ? meta.arg.originalArgs : undefined;
      })
      .addMatcher(deleteAccount.matchFulfilled, (_, { meta }) => ({
        ...SIGNED_OUT,
        deleted: meta.arg.originalArgs.quote,
      })),
});

export const { sessionRestored, sessionExpired, signedOut } = session.actions;

/** Signs out on this device at once. The server is told now, or once it can be reached. */
export const signOut =
  (): AppThunk =>
  (dispatch, getState, { http }) => {
    void endLeftSessions(http, getState().session.member?.token);
    dispatch(signedOut());
  };
