import type { CardField, DeclineCause } from '../../ports';

/** How the stand-in behaves. Each is read on every call, so a test may change it at any time. */
export interface Habits {
  /** A charge gets this answer, and arrives after `afterMs` of real time or on `arrive()`. */
  lateArrival: { answer: 'unknown' | 'never'; afterMs?: number } | null;
  /** Calls of every kind in any real second. The rest are turned away at once. */
  callsPerSecond: number;
  /** Takes calls of every kind, and answers none until `release()`. */
  hangs: false | 'after_acting' | 'without_acting';
  /** Real time between acting and answering. */
  latencyMs: number;
  /** The same, and added to it, for registering a card. */
  registrationMs: number;
  /** Charges and refunds go through, but their replies are lost. */
  losesReplies: boolean;
  /** Turns every call away. */
  down: boolean;
  /** A remembered idempotency key gets its first answer again, errors included. */
  repeatsFirstAnswer: boolean;
  /** After three hours by its calendar. An order id stays unique, but a refund has none. */
  forgetsKeys: boolean;
  findsRefundsOnlyUnderCharge: boolean;
  checksBalance: boolean;
  refusesRefunds: false | 'for_now' | 'for_good';
  /** By billing key, or by the card's last four digits. */
  declines: Record<string, DeclineCause | 'no_reason'>;
  /** Billing keys or last four digits. They are declined during `nightlyWindow`, in Seoul. */
  debitCards: string[];
  nightlyWindow: { from: string; to: string };
  /** A card that lacks one of these is refused. */
  cardFields: CardField[];
  ordersPerPage: number;
}

/** Up, instant and willing, with the habits that a real gateway has on its best day. */
export function usualHabits(): Habits {
  return {
    lateArrival: null,
    callsPerSecond: Infinity,
    hangs: false,
    latencyMs: 0,
    registrationMs: 0,
    losesReplies: false,
    down: false,
    repeatsFirstAnswer: true,
    forgetsKeys: true,
    findsRefundsOnlyUnderCharge: true,
    checksBalance: true,
    refusesRefunds: false,
    declines: { '0002': 'no_reason' },
    debitCards: [],
    nightlyWindow: { from: '23:50', to: '00:30' },
    cardFields: ['cvc'],
    ordersPerPage: 500,
  };
}
