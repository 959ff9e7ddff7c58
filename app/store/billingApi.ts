import type { Card, CardInput } from '@gym-finder/core/contract/cards';
import type { List } from '@gym-finder/core/contract/common';
import type { Canceled, Membership, MembershipDetail } from '@gym-finder/core/contract/memberships';
import type {
  CancelQuote,
  CancelRequest,
  ChangeQuote,
  ChangeQuoteRequest,
  Confirmation,
  CycleQuote,
  Quote,
  QuoteRequest,
  ResumeRequest,
} from '@gym-finder/core/contract/quotes';
import type { OwedRefund, Payment } from '@gym-finder/core/contract/payments';
import type { BillingService, CycleStep, OneMembership } from '../billing/BillingService';
import { api, BY_CURSOR, type Services } from './api';

type Of<Request> = Request & { membershipId: string };

const ask =
  (call: (billing: BillingService) => Promise<unknown>) =>
  ({ billing }: Services) =>
    call(billing);

// Cards, memberships and payments all affect each other, so any write refreshes all on screen.
const READS = { providesTags: ['Billing'] } as const;
const WRITES = { invalidatesTags: ['Billing'] } as const;
// An old quote is never shown again.
const QUOTES = { ...READS, keepUnusedDataFor: 0 } as const;

/** Calls that may move money are not here: they all go through `usePayment`. */
export const billingApi = api.injectEndpoints({
  endpoints: (build) => ({
    cards: build.query<Card[], void>({ query: () => ask((it) => it.listCards()), ...READS }),
    addCard: build.mutation<Card, CardInput>({
      query: (input) => ask((it) => it.addCard(input)),
      ...WRITES,
    }),
    setDefaultCard: build.mutation<Card, string>({
      query: (cardId) => ask((it) => it.setDefaultCard(cardId)),
      ...WRITES,
    }),
    removeCard: build.mutation<null, string>({
      query: (cardId) => ask((it) => it.removeCard(cardId)),
      ...WRITES,
    }),

    quote: build.query<Quote, QuoteRequest>({
      query: (request) => ask((it) => it.quote(request)),
      ...QUOTES,
    }),

    memberships: build.infiniteQuery<List<Membership>, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ask((it) => it.listMemberships({}, pageParam || undefined)),
      ...READS,
    }),
    membership: build.query<MembershipDetail, string>({
      query: (membershipId) => ask((it) => it.getMembership(membershipId)),
      ...READS,
    }),
    cancelQuote: build.query<CancelQuote, string>({
      query: (membershipId) => ask((it) => it.quoteCancel(membershipId)),
      ...QUOTES,
    }),
    cancel: build.mutation<Canceled, Of<CancelRequest>>({
      query: ({ membershipId, ...request }) => ask((it) => it.cancel(membershipId, request)),
      ...WRITES,
    }),
    cycleQuote: build.query<CycleQuote, Of<{ step: CycleStep; cardId?: string }>>({
      query: ({ membershipId, step, cardId }) =>
        ask((it) => it.quoteCycle(membershipId, step, cardId)),
      ...QUOTES,
    }),
    resume: build.mutation<OneMembership, Of<ResumeRequest>>({
      query: ({ membershipId, ...request }) => ask((it) => it.resume(membershipId, request)),
      ...WRITES,
    }),
    switchCard: build.mutation<OneMembership, Of<{ cardId: string }>>({
      query: ({ membershipId, cardId }) => ask((it) => it.switchCard(membershipId, cardId)),
      ...WRITES,
    }),
    changeQuote: build.query<ChangeQuote, Of<ChangeQuoteRequest>>({
      query: ({ membershipId, ...request }) => ask((it) => it.quoteChange(membershipId, request)),
      ...QUOTES,
    }),
    withdrawChange: build.mutation<OneMembership, Of<Confirmation>>({
      query: ({ membershipId, ...request }) =>
        ask((it) => it.withdrawChange(membershipId, request)),
      ...WRITES,
    }),

    payments: build.infiniteQuery<List<Payment>, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ask((it) => it.listPayments(pageParam || undefined)),
      ...READS,
    }),
    payment: build.query<Payment, string>({
      query: (paymentId) => ask((it) => it.getPayment(paymentId)),
      ...READS,
    }),
    owedRefunds: build.query<List<OwedRefund>, void>({
      query: () => ask((it) => it.listOwedRefunds()),
      ...READS,
    }),
  }),
});

export const {
  useCardsQuery,
  useAddCardMutation,
  useSetDefaultCardMutation,
  useRemoveCardMutation,
  useQuoteQuery,
  useMembershipsInfiniteQuery,
  useMembershipQuery,
  useCancelQuoteQuery,
  useCancelMutation,
  useCycleQuoteQuery,
  useResumeMutation,
  useSwitchCardMutation,
  useChangeQuoteQuery,
  useWithdrawChangeMutation,
  usePaymentsInfiniteQuery,
  usePaymentQuery,
  useOwedRefundsQuery,
} = billingApi;
