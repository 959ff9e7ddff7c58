import { randomUUID } from 'node:crypto';
import { gatewayOrderId } from '@gym-finder/core/rules/billing/orderIds';

const PREFIX = 'c4ec4ec4';

/** An order id of `check-gateway`: a version-4 UUID, which billing never makes, with a fixed start. */
export function newTrialOrderId(): string {
  return PREFIX + gatewayOrderId(randomUUID()).slice(PREFIX.length);
}

export function isTrialOrderId(orderId: string): boolean {
  return orderId.startsWith(PREFIX) && orderId[12] === '4';
}
