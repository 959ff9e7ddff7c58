import { z } from 'zod';
import { cardFace } from './cards';
import { addOnTerms, planTerms } from './catalog';
import { day, id, instant, krw, pageQuery } from './common';
import { lineItem, payment, period } from './payments';
import { timelineEntry } from './timeline';

export const membershipStatus = z.enum([
  'scheduled',
  'active',
  'past_due',
  'cancel_pending',
  'ended',
  'canceled',
]);

/** What the member agreed to, at the prices of that moment. */
export const agreement = z.object({
  plan: planTerms,
  addOns: z.array(addOnTerms),
  homeCenterId: id,
  homeCenterName: z.string(),
  termsVersion: z.string(),
});

export const membership = agreement.extend({
  id,
  profileId: id,
  planId: id,
  addOnIds: z.array(id),
  status: membershipStatus,
  startDate: day,
  /** The last day of access; null while a subscription renews, and if it never started. */
  endDate: day.nullable(),
  nextBillingDate: day.nullable(),
  cardId: id,
  createdAt: instant,
  /** The agreed price of one cycle, or of the whole pass. */
  totalKrw: krw,
  /** The latest days that were paid for. */
  period,
  card: cardFace.extend({ removed: z.boolean() }),
  /** The next automatic charge. While `cancel_pending`, see `chargeIfKept`. */
  nextCharge: z
    .object({
      date: day,
      amountKrw: krw,
      items: z.array(lineItem),
      droppedAddOns: z.array(z.string()),
      cardWillHaveExpired: z.boolean(),
    })
    .nullable(),
  /** The days of the next 12 automatic charges, if none is declined. */
  billingDates: z.array(day),
  /** While `cancel_pending`: what "Keep subscription" would charge on `nextBillingDate`. */
  chargeIfKept: krw.nullable(),
  pastDue: z.object({ amountKrw: krw, retryDates: z.array(day), cancelsOn: day }).nullable(),
  pendingChange: agreement.extend({ planId: id, totalKrw: krw, date: day }).nullable(),
  refundOwedKrw: krw,
  paymentInProgress: z.boolean(),
});

/** The timeline is oldest first. */
export const membershipDetail = membership.extend({ timeline: z.array(timelineEntry) });

export const membershipsQuery = pageQuery.extend({
  status: membershipStatus.optional(),
  startDate: day.optional(),
});

export const quoteRequest = z.object({
  planId: id,
  homeCenterId: id,
  addOnIds: z.array(id).max(50).default([]),
  startDate: day,
});

export const quote = z.object({
  items: z.array(lineItem),
  totalKrw: krw,
  vatKrw: krw,
  startDate: day,
  /** A pass's last day; null for a subscription. */
  endDate: day.nullable(),
  /** A subscription's next 12 renewals. */
  billingDates: z.array(day),
  /** `endDate` is null for a subscription that is still renewing. */
  overlaps: z.array(
    z.object({
      membershipId: id,
      plan: planTerms,
      homeCenterName: z.string(),
      endDate: day.nullable(),
    }),
  ),
  /** The day after the overlaps end, when that is a valid start date. */
  startAfterOverlaps: day.nullable(),
  /** Confirming would be refused with `duplicate_purchase`. */
  duplicate: z.boolean(),
  termsVersion: z.string(),
  today: day,
});

/** Only reports an earlier request with the same key, and starts nothing if none arrived. */
const repeatOnly = z.boolean().optional();

export const purchaseRequest = quoteRequest.extend({
  cardId: id,
  expectedTotalKrw: krw,
  repeatOnly,
});
export const paidMembership = z.object({ membership, payment });
export const oneMembership = z.object({ membership });
export const processing = z.object({ state: z.literal('processing') });

export const cancelQuote = z.object({
  refundKrw: krw,
  /** The last day that counts as used; null if the membership never started. */
  lastDay: day.nullable(),
  /** Access stops on confirming, rather than after `lastDay`. */
  endsNow: z.boolean(),
  paidKrw: krw,
  /** The refund's arithmetic; empty where a cancel refunds nothing. */
  items: z.array(lineItem),
});
export const cancelRequest = z.object({ expectedRefundKrw: krw.optional() });
export const canceled = z.object({ membership, refundKrw: krw });

export const resumeRequest = z.object({ cardId: id.optional(), expectedTotalKrw: krw.optional() });
export const payRequest = resumeRequest.extend({ repeatOnly });
export const cardChoice = z.object({ cardId: id });

export const changeQuoteRequest = quoteRequest.partial({ homeCenterId: true, startDate: true });
export const changeQuote = quote.extend({
  /** `new_purchase` charges now and then refunds; `next_cycle` charges nothing before `startDate`. */
  applies: z.enum(['new_purchase', 'next_cycle']),
  refundKrw: krw,
  refundItems: z.array(lineItem),
  needsResume: z.boolean(),
});
export const changeRequest = changeQuoteRequest.extend({
  expectedTotalKrw: krw,
  cardId: id.optional(),
  resume: z.boolean().optional(),
  expectedRefundKrw: krw.optional(),
  expectedStartDate: day.optional(),
  repeatOnly,
});

/** What "Delete my data" would do to each live membership. */
export const deletionQuote = z.object({
  memberships: z.array(
    z.object({ membershipId: id, plan: planTerms, homeCenterName: z.string(), refundKrw: krw }),
  ),
  refundKrw: krw,
});

export type MembershipStatus = z.infer<typeof membershipStatus>;
export type Agreement = z.infer<typeof agreement>;
export type Membership = z.infer<typeof membership>;
export type MembershipDetail = z.infer<typeof membershipDetail>;
export type MembershipsQuery = z.infer<typeof membershipsQuery>;
export type QuoteRequest = z.infer<typeof quoteRequest>;
export type Quote = z.infer<typeof quote>;
export type PurchaseRequest = z.infer<typeof purchaseRequest>;
export type PaidMembership = z.infer<typeof paidMembership>;
export type CancelQuote = z.infer<typeof cancelQuote>;
export type CancelRequest = z.infer<typeof cancelRequest>;
export type Canceled = z.infer<typeof canceled>;
export type ResumeRequest = z.infer<typeof resumeRequest>;
export type PayRequest = z.infer<typeof payRequest>;
export type ChangeQuoteRequest = z.infer<typeof changeQuoteRequest>;
export type ChangeQuote = z.infer<typeof changeQuote>;
export type ChangeRequest = z.infer<typeof changeRequest>;
export type DeletionQuote = z.infer<typeof deletionQuote>;
