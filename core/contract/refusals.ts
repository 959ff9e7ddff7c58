/** Every refusal's HTTP status and English message. Free of Zod, so the app may import it. */
export const REFUSALS = {
  invalid_request: [400, 'The request is not valid'],
  session_required: [401, 'Sign in to continue'],
  card_declined: [402, 'Card was declined'],
  card_refused: [402, 'This card could not be registered'],
  verification_required: [403, 'Verify your identity first'],
  card_required: [403, 'Add a card first'],
  wrong_credentials: [403, 'The e-mail address or password is wrong'],
  wrong_password: [403, 'The password is wrong'],
  wrong_key: [403, 'The key is missing or wrong'],
  not_found: [404, 'Not found'],
  email_taken: [409, 'An account with this e-mail address already exists'],
  already_verified: [409, 'Your identity is already verified'],
  quote_changed: [409, 'Something has changed since this was shown. Nothing was done'],
  update_required: [409, 'Update the app to see the current terms before you buy'],
  price_changed: [409, 'The price has changed. Nothing was charged'],
  refund_changed: [409, 'The refund has changed. Nothing was done'],
  date_changed: [409, 'The day on which the change starts has moved. Check the new dates'],
  duplicate_purchase: [409, 'You already have this plan'],
  card_in_use: [409, 'A subscription uses this card. Choose another card for it first'],
  nothing_due: [409, 'Nothing is due'],
  no_pending_change: [409, 'This change is no longer pending. It has been applied or cleared'],
  resume_required: [409, 'This subscription is canceled. Keep it to change its plan'],
  payment_in_progress: [409, 'A payment is still being confirmed. Try again in a moment'],
  request_in_progress: [409, 'This request is still being handled. Repeat it in a moment'],
  payment_lapsed: [409, 'The payment could not be completed in time. Nothing was charged'],
  membership_ended: [409, 'This membership has ended'],
  not_a_subscription: [409, 'Only a subscription has a card that can be changed'],
  request_too_large: [413, 'The request is too large'],
  start_date_out_of_range: [422, 'The start date must be from today to 30 days ahead'],
  plan_unavailable: [422, 'This plan is not available at this center'],
  add_on_unavailable: [422, 'An add-on is not available at this center'],
  card_expired: [422, 'This card has expired'],
  card_unusable: [422, 'This card can no longer be used. Choose another card'],
  too_many_cards: [422, 'You have too many saved cards. Remove one first'],
  refund_too_large: [422, 'The refund is more than what is left of the charge'],
  idempotency_key_reused: [422, 'This Idempotency-Key was used for another request'],
  wrong_code: [422, 'The code is wrong or has expired'],
  under_age: [422, 'Members must be 14 or older'],
  too_many_attempts: [429, 'Too many attempts. Try again later'],
  internal_error: [500, 'Something went wrong on our side'],
  gateway_unavailable: [503, 'Payments are unavailable right now. Nothing was charged'],
  service_unavailable: [503, 'The service is unavailable right now. Try again in a moment'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export interface RefusalDetails {
  /** `invalid_request`: the field at fault. */
  field?: string;
  /** `price_changed`: the total now. */
  totalKrw?: number;
  /** `refund_changed` and `refund_too_large`: the refund that is possible now. */
  refundKrw?: number;
  /** `start_date_out_of_range`: the server's date. */
  today?: string;
  /** `date_changed`: the day on which the change would start now. */
  startDate?: string;
  /** `add_on_unavailable`: the add-ons at fault. */
  addOnIds?: string[];
  /** `card_declined`: why, where the gateway said. */
  reason?: string;
  /** The card that the refusal is about. */
  card?: { brand: string; last4: string };
  /** `too_many_attempts` */
  retryAfterSeconds?: number;
}

export interface RefusalBody extends RefusalDetails {
  code: RefusalCode;
  message: string;
}

export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(code: RefusalCode, details: RefusalDetails & { message?: string } = {}) {
    const [status, message] = REFUSALS[code];
    super(details.message ?? message);
    this.status = status;
    this.body = { code, ...details, message: this.message };
  }
}

export const ENTRY_REJECTIONS = {
  verification_required: REFUSALS.verification_required[1],
  card_required: REFUSALS.card_required[1],
  invalid_code: 'This code is not valid',
  no_membership: 'You have no active membership',
  ended_by_declines: 'Your subscription ended because its payment was declined',
  not_started: 'Your membership has not started yet',
  past_due: 'Your payment is past due',
  premium_not_covered: 'Plan does not cover premium centers',
  region_not_covered: 'Plan does not cover this region',
  plan_type_not_accepted: 'This center does not accept your plan type',
  center_closed: 'This center is closed now',
  too_soon: 'You checked in here less than 2 hours ago',
} as const;

export type EntryRejection = keyof typeof ENTRY_REJECTIONS;
