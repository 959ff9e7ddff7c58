/**
 * A cycle's charges and a charge's refunds have derived ids, so that a restored database orders the
 * same thing under the same id, and can tell whose an order at the gateway is. Each is the id of its
 * membership or charge with another time in the first 48 bits. Stored orders depend on this scheme.
 */
import type { Day } from '../../contract/common';
import { DAY_MS } from '../calendar';

const TIME_LENGTH = '00000000-0000'.length;
/** A charge's own id, and room for those of its refunds. */
const IDS_PER_CHARGE = 10_000;

function timeOf(id: string): number {
  return parseInt(id.slice(0, TIME_LENGTH).replace('-', ''), 16);
}

/** The part that an order shares with its membership or charge. */
export function tailOf(id: string): string {
  return id.slice(TIME_LENGTH);
}

function withTime(id: string, time: number): string {
  const hex = time.toString(16).padStart(12, '0');
  return `${hex.slice(0, 8)}-${hex.slice(8)}${tailOf(id)}`;
}

/** Attempts and refunds count from 0. */
export function cycleOrderId(membershipId: string, dueDate: Day, attempt: number): string {
  return withTime(membershipId, Date.parse(dueDate) + attempt * IDS_PER_CHARGE);
}

export function readCycleOrderId(id: string): { dueDate: Day; attempt: number } {
  const time = timeOf(id);
  const dueDate = new Date(time).toISOString().slice(0, 10);
  return { dueDate, attempt: Math.floor((time % DAY_MS) / IDS_PER_CHARGE) };
}

export function refundOrderId(chargeId: string, refund: number): string {
  return withTime(chargeId, timeOf(chargeId) + 1 + refund);
}

/** Which of this charge's refunds the order is, or null if it is none of them. */
export function refundNumberOf(id: string, chargeId: string): number | null {
  const refund = timeOf(id) - timeOf(chargeId) - 1;
  const isOwn = tailOf(id) === tailOf(chargeId) && refund >= 0 && refund < IDS_PER_CHARGE - 1;
  return isOwn ? refund : null;
}

/** The 32 hex characters by which the gateway knows an order. */
export function gatewayOrderId(id: string): string {
  return id.replaceAll('-', '');
}

/** Our id for an order that the gateway names, or null if that cannot be one. */
export function idOfGatewayOrder(orderId: string): string | null {
  return (
    /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/
      .exec(orderId)
      ?.slice(1)
      .join('-') ?? null
  );
}

/** All of ours are version 7 UUIDs. The leading 0 holds until the year 2527. */
export function isOfOurMaking(orderId: string): boolean {
  return /^0[\da-f]{11}7[\da-f]{3}[89ab][\da-f]{15}$/.test(orderId);
}
