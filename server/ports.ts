/** The three things outside the product. Live mode loads adapters; the sandbox has stand-ins. */

export interface Clock {
  now(): Promise<Date>;
}

/**
 * What a gateway may need beside the number and expiry. `passwordDigits` are the first two of the
 * card's password. `birthOrBusinessNumber` is YYMMDD, or the ten digits of a company card's owner.
 */
export type CardField = 'cvc' | 'passwordDigits' | 'birthOrBusinessNumber';

/** Holds the fields that the adapter's `cardFields` asks for, and no others. */
export type CardDetails<Asked extends CardField = 'cvc'> = {
  number: string;
  expMonth: number;
  expYear: number;
} & Record<Asked, string> &
  Partial<Record<CardField, string>>;

/** Name and phone are null until the member is verified, and all three once they have left. */
export interface Customer {
  /** At most 20 letters and digits, and always the same for one member. */
  id: string;
  name: string | null;
  phone: string | null;
  email: string | null;
}

export type RegisterResult =
  { result: 'registered'; token: string; brand: string } | { result: 'refused' | 'unavailable' };

export interface ChargeOrder {
  /** 32 hex characters, and the idempotency key. */
  orderId: string;
  profileId: string;
  token: string;
  amountKrw: number;
  /** At most 40 bytes. */
  orderName: string;
  customer: Customer;
}

export interface RefundOrder {
  orderId: string;
  profileId: string;
  /** The `reference` of the charge to return. */
  chargeReference: string;
  amountKrw: number;
  /** What we hold to be left of the charge before this refund. */
  expectedBalanceKrw: number;
}

/** `card_unusable`: lost, closed, or its billing key is gone. */
export type DeclineCause = 'insufficient_funds' | 'over_limit' | 'card_unusable';

/** `not_attempted` promises that no money moved. When in doubt, say `unknown` or throw. */
export type ChargeResult =
  | { result: 'approved'; reference: string }
  | { result: 'declined'; reason?: DeclineCause }
  | { result: 'not_attempted' | 'unknown' };

/** `forGood`: no later try can succeed, as when the charge is too old to refund. */
export type RefundResult =
  | { result: 'refunded'; reference: string }
  | { result: 'refused'; forGood?: boolean }
  | { result: 'not_attempted' | 'unknown' };

export type LookUpResult =
  | { result: 'done'; reference: string }
  | { result: 'declined'; reason?: DeclineCause; forGood?: boolean }
  | { result: 'pending' | 'not_found' | 'unavailable' };

export interface GatewayOrder {
  orderId: string;
  kind: 'charge' | 'refund';
  result: 'approved' | 'declined';
  amountKrw: number;
}

export interface PaymentGateway<Asked extends CardField = 'cvc'> {
  /** What Add Card asks for; just the CVC if left out. A function is asked each time. */
  cardFields?: readonly CardField[] | (() => Promise<readonly CardField[]>);
  registerCard(
    card: CardDetails<Asked>,
    profileId: string,
    customer: Customer,
  ): Promise<RegisterResult>;
  charge(order: ChargeOrder): Promise<ChargeResult>;
  refund(order: RefundOrder): Promise<RefundResult>;
  /** `refund` is given for a refund's order id, which a gateway may keep only under its charge. */
  lookUp(
    orderId: string,
    refund?: Pick<RefundOrder, 'chargeReference' | 'amountKrw'>,
  ): Promise<LookUpResult>;
  /** Pages of the orders made from `from` until before `to`. */
  listOrders(from: Date, to: Date): AsyncIterable<GatewayOrder[]>;
  removeCard(token: string): Promise<{ result: 'removed' | 'unavailable' }>;
}

export interface Message {
  channel: 'sms' | 'email';
  to: string;
  profileId: string;
  kind: string;
  subject?: string;
  /** Where an answer to an e-mail should go. */
  replyTo?: string;
  text: string;
  /** The one-time code that `text` holds, if any. */
  code?: string;
}

export interface Messenger {
  /** Throws if the message was not handed over. */
  send(message: Message): Promise<void>;
}
