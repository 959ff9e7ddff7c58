import type {
  CodeSent,
  EmailChangeRequest,
  PhoneChangeRequest,
  Me,
  Profile,
  ResetConfirmRequest,
  SignedIn,
  SignInRequest,
  SignUpRequest,
  VerifyRequest,
} from '@gym-finder/core/contract/accounts';
import type { CheckIn, CheckInRequest, CheckInResult } from '@gym-finder/core/contract/checkins';
import type { Language, List } from '@gym-finder/core/contract/common';
import type { DeletionQuote } from '@gym-finder/core/contract/quotes';
import type { Service } from '@gym-finder/core/contract/service';
import { api, BY_CURSOR, type Services } from './api';

const get =
  (path: string, query?: Record<string, string | undefined>) =>
  ({ http }: Services) =>
    http('GET', path, { query });
const post =
  (path: string, body?: object) =>
  ({ http }: Services) =>
    http('POST', path, { body });

export interface Deletion {
  member: SignedIn;
  quote: DeletionQuote;
}

/** Where the code for each purpose is entered. */
const CONFIRMS_AT = {
  identity: '/verify/confirm',
  address: '/verify/email/confirm',
  email: '/me/email/confirm',
  phone: '/me/phone/confirm',
};

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    service: build.query<Service, void>({
      query: () => get('/service'),
      keepUnusedDataFor: Infinity,
    }),
    signIn: build.mutation<SignedIn, SignInRequest>({
      query: (body) => post('/auth/sign-in', body),
    }),
    signUp: build.mutation<SignedIn, SignUpRequest>({
      query: (body) => post('/auth/sign-up', body),
    }),
    requestReset: build.mutation<CodeSent, { email: string }>({
      query: (body) => post('/auth/reset', body),
    }),
    confirmReset: build.mutation<null, ResetConfirmRequest>({
      query: (body) => post('/auth/reset/confirm', body),
    }),
    sendSms: build.mutation<CodeSent, VerifyRequest>({
      query: (body) => post('/verify/sms', body),
      invalidatesTags: (_, error) => (error?.code === 'already_verified' ? ['Profile'] : []),
    }),
    sendEmailCode: build.mutation<CodeSent, void>({ query: () => post('/verify/email') }),
    changeContact: build.mutation<CodeSent, EmailChangeRequest | PhoneChangeRequest>({
      query: (body) => post('email' in body ? '/me/email' : '/me/phone', body),
    }),
    confirmCode: build.mutation<
      { profile: Profile },
      { of: keyof typeof CONFIRMS_AT; code: string }
    >({
      query: ({ of, code }) => post(CONFIRMS_AT[of], { code }),
      invalidatesTags: ['Profile'],
    }),
    me: build.query<Me, void>({ query: () => get('/me'), providesTags: ['Profile'] }),
    setLanguage: build.mutation<unknown, Language>({
      query:
        (language) =>
        ({ http }) =>
          http('PUT', '/me/language', { body: { language } }),
      invalidatesTags: ['Profile'],
    }),
    deletionQuote: build.query<DeletionQuote, void>({
      query: () => get('/account/delete-quote'),
      keepUnusedDataFor: 0,
      providesTags: ['Billing'],
    }),
    deleteAccount: build.mutation<null, Deletion>({
      query:
        ({ member, quote }) =>
        ({ http }) =>
          http('POST', '/account/delete', {
            token: member.token,
            body: { fingerprint: quote.fingerprint },
          }),
    }),

    checkIn: build.mutation<CheckInResult, CheckInRequest>({
      query: (body) => post('/checkin', body),
      // A refusal may be the first news that a payment has failed.
      invalidatesTags: (entry) => (entry?.reasonCode ? ['CheckIns', 'Billing'] : ['CheckIns']),
    }),
    checkIns: build.infiniteQuery<List<CheckIn>, { membershipId?: string }, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) =>
        get('/checkins', { ...queryArg, cursor: pageParam || undefined }),
      providesTags: ['CheckIns'],
    }),
  }),
});

export const {
  useServiceQuery,
  useSignInMutation,
  useSignUpMutation,
  useRequestResetMutation,
  useConfirmResetMutation,
  useSendSmsMutation,
  useSendEmailCodeMutation,
  useChangeContactMutation,
  useConfirmCodeMutation,
  useMeQuery,
  useSetLanguageMutation,
  useDeletionQuoteQuery,
  useDeleteAccountMutation,
  useCheckInMutation,
  useCheckInsInfiniteQuery,
} = accountApi;
