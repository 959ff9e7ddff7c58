import type { Card, CardInput } from '@gym-finder/core/contract/cards';
import type { Day, List } from '@gym-finder/core/contract/common';
import type {
  Canceled,
  Membership,
  MembershipDetail,
  MembershipStatus,
  PaidMembership,
} from '@gym-finder/core/contract/memberships';
import type {
  CancelQuote,
  CancelRequest,
  ChangeQuote,
  ChangeQuoteRequest,
  ChangeRequest,
  Confirmation,
  CycleQuote,
  PayRequest,
  PurchaseRequest,
  Quote,
  QuoteRequest,
  ResumeRequest,
} from '@gym-finder/core/contract/quotes';
import type { OwedRefund, Payment } from '@gym-finder/core/contract/payments';

/** The outcome is not known yet: make the same call again, with the same key. */
export interface Processing {
  state: 'processing';
}

export interface OneMembership {
  membership: Membership;
}

export interface MembershipFilter {
  status?: MembershipStatus;
  startDate?: Day;
}

/** What the member saw and agreed to, and the key that makes repeating the call harmless. */
type Agreed = Omit<PurchaseRequest, 'planId' | 'addOnIds' | 'startDate' | 'cardId'> & {
  idempotencyKey: string;
};

/** The steps that decide a subscription's next charge. */
export type CycleStep = 'pay' | 'resume' | 'withdraw';

type Buy = (
  planId: string,
  addOnIds: string[],
  startDate: Day,
  cardId: string,
  agreed: Agreed,
) => Promise<PaidMembership | Processing>;

/** Cards, memberships and payments. A refusal is thrown; `failureOf` reads it. */
export interface BillingService {
  listCards(): Promise<Card[]>;
  addCard(input: CardInput): Promise<Card>;
  setDefaultCard(cardId: string): Promise<Card>;
  removeCard(cardId: string): Promise<null>;

  quote(request: QuoteRequest): Promise<Quote>;
  /** Buys a pass. */
  charge: Buy;
  startSubscription: Buy;

  listMemberships(filter: MembershipFilter, cursor?: string): Promise<List<Membership>>;
  getMembership(membershipId: string): Promise<MembershipDetail>;
  quoteCancel(membershipId: string): Promise<CancelQuote>;
  cancel(membershipId: string, request?: CancelRequest): Promise<Canceled>;
  quoteCycle(membershipId: string, step: CycleStep, cardId?: string): Promise<CycleQuote>;
  resume(membershipId: string, request: ResumeRequest): Promise<OneMembership>;
  switchCard(membershipId: string, cardId: string): Promise<OneMembership>;
  payNow(
    membershipId: string,
    request: PayRequest,
    idempotencyKey: string,
  ): Promise<PaidMembership | Processing>;
  quoteChange(membershipId: string, request: ChangeQuoteRequest): Promise<ChangeQuote>;
  change(
    membershipId: string,
    request: ChangeRequest,
    idempotencyKey: string,
  ): Promise<OneMembership | Processing>;
  withdrawChange(membershipId: string, request?: Confirmation): Promise<OneMembership>;

  listPayments(cursor?: string): Promise<List<Payment>>;
  getPayment(paymentId: string): Promise<Payment>;
  listOwedRefunds(): Promise<List<OwedRefund>>;
}
