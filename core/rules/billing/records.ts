import type { CardFace, CardLabel } from '../../contract/cards';
import type { PlanTerms } from '../../contract/catalog';
import type { Day, Instant } from '../../contract/common';
import type { Agreement, MembershipStatus } from '../../contract/memberships';
import type { DeclineReason, LineItem, Payment, PaymentPurpose } from '../../contract/payments';
import type { CancelCause, MailedEvent, MembershipEvent } from '../../contract/timeline';

export interface CardRecord extends CardFace {
  id: string;
  /** Null once the gateway has revoked it. */
  gatewayToken: string | null;
  isDefault: boolean;
  removed: boolean;
  /** The gateway has said that it can no longer be charged. */
  unusable: boolean;
  /** When its token was issued. */
  createdAt: Instant;
}

/** A past-due subscription's declines. */
export interface Dunning {
  declines: number;
  /** The day on which the member was locked out. */
  since: Day;
  retryOn: Day;
  /** The card that was last declined, and why. */
  card: CardLabel;
  reason: DeclineReason;
}

export interface MembershipRecord {
  id: string;
  status: MembershipStatus;
  agreement: Agreement;
  pendingChange: Agreement | null;
  cardId: string;
  startDate: Day;
  endDate: Day | null;
  /** `anchor` plus `cycle` months, while a subscription lives. */
  nextBillingDate: Day | null;
  anchor: Day;
  cycle: number;
  periodStart: Day;
  periodEnd: Day;
  /** The order that paid for the period. */
  chargeId: string;
  /** The plan and start date as first ordered; unique among a member's live memberships. */
  purchaseKey: string | null;
  /** How many charges have been ordered for the coming cycle. */
  attempts: number;
  dunning: Dunning | null;
  /**
   * Set once the reminder of the next renewal, or of a pass's end, is queued. Add-ons that it called
   * dropped stay dropped.
   */
  reminder: { droppedAddOnIds: string[] } | null;
  /** The member has been told that the home center is closed. */
  closureTold: boolean;
  endedBy: CancelCause | null;
  /** What a cancel returned, so that a repeat gives the same answer. */
  cancelRefundKrw: number | null;
  createdAt: Instant;
}

/**
 * `waiting`: the gateway has not seen it. `unknown`: it may have; only a look-up can tell.
 * `not_attempted` and `lapsed` closed without moving money; a lapsed one is no longer wanted.
 * `late`: the gateway took the money after we had closed the order, so it bought nothing.
 */
export type OrderState =
  'waiting' | 'unknown' | 'approved' | 'declined' | 'not_attempted' | 'lapsed' | 'late';

/** What a refund's order knows of its charge, and of the earlier orders for the same refund. */
export interface RefundOf {
  chargeId: string;
  chargeRef: string;
  owedSince: Instant;
  refusals: number;
  /** When it may next be sent; null if the gateway has said that it never can be made. */
  sendFrom: Instant | null;
}

/** One attempt to move money. Its id is the gateway's idempotency key, and its payment's id. */
export interface OrderRecord {
  id: string;
  purpose: PaymentPurpose;
  state: OrderState;
  /** For a purchase, the id that its membership will have. */
  membershipId: string | null;
  cardId: string;
  amountKrw: number;
  items: LineItem[];
  agreement: Agreement;
  /** A purchase's start date, a renewal's billing date, or the day on which a refund was ordered. */
  dueDate: Day;
  /** The membership that a purchase ends, and the refund that the member saw for it. */
  replaces: { membershipId: string; refundItems: LineItem[] } | null;
  /** The subscription that a purchase cancels once it is paid. */
  stopsRenewalOf: string | null;
  refundOf: RefundOf | null;
  /** For a charge: the sum of its refunds, made or owed. */
  refundedKrw: number;
  /** The part of `refundedKrw` that the gateway knows nothing of, such as a bank transfer. */
  refundedElsewhereKrw: number;
  /** How many refund orders a charge has had. */
  refundOrders: number;
  gatewayRef: string | null;
  declineReason: DeclineReason | null;
  /** The gateway was down or silent for this order at least once. */
  delayed: boolean;
  createdAt: Instant;
  /** The latest sending, and the first of those whose fate was not known by then. */
  sentAt: Instant | null;
  firstSentAt: Instant | null;
  settledAt: Instant | null;
}

export type PaymentRecord = Omit<Payment, 'profileId' | 'vatKrw' | 'orderId'>;

export interface EventRecord {
  id: string;
  membershipId: string;
  at: Instant;
  emailed: boolean;
  event: MembershipEvent;
}

/** An e-mail to write. */
export interface NoticeFacts {
  /** The event, under the key that queued rows have for it. */
  happening: MailedEvent;
  membershipId: string | null;
  plan: PlanTerms;
  centerName: string;
}

/** A request with an Idempotency-Key that was acted on. */
export interface RequestRecord {
  key: string;
  fingerprint: string;
  membershipId: string;
  orderId: string | null;
  /** The member has been told that the gateway was down, so the key may be tried again. */
  released: boolean;
  createdAt: Instant;
}

/**
 * The part of one member's books that a decision needs: their cards, live memberships, open
 * orders, the charge behind each membership and refund, and whatever else the request names.
 */
export interface Account {
  profileId: string;
  verified: boolean;
  /** The member asked for deletion. */
  closed: boolean;
  cards: readonly CardRecord[];
  memberships: readonly MembershipRecord[];
  orders: readonly OrderRecord[];
  payments: readonly PaymentRecord[];
  requests: readonly RequestRecord[];
}
