import type { SignedIn } from '@gym-finder/core/contract/accounts';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi } from './accountApi';
import type { AppThunk } from './store';

interface Session {
  member: SignedIn | null;
  /** Signed in during this run, rather than restored from an earlier one. */
  fresh: boolean;
  /** The server ended the last session, which the sign-in screen then explains. */
  expired: boolean;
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
      .addMatcher(deleteAccount.matchFulfilled, () => SIGNED_OUT),
});

export const { sessionRestored, sessionExpired, signedOut } = session.actions;

/** Signs out on this device at once, whether or not the server can be told. */
export const signOut =
  (): AppThunk =>
  (dispatch, _, { http }) => {
    http('POST', '/auth/sign-out').catch(() => {});
    dispatch(signedOut());
  };
