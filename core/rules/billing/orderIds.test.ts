import { expect, it } from 'vitest';
import {
  cycleOrderId,
  gatewayOrderId,
  idOfGatewayOrder,
  isOfOurMaking,
  readCycleOrderId,
  refundNumberOf,
  refundOrderId,
} from './orderIds';

const MEMBERSHIP = '01a2eaa7-f6d9-773c-84c7-2d950ca30a12';

// A restored database must derive the very ids that an earlier release sent.
it('derives the ids that stored orders have', () => {
  const charge = cycleOrderId(MEMBERSHIP, '2027-04-10', 2);
  expect([charge, refundOrderId(charge, 0)]).toEqual([
    '01a4cc61-b620-773c-84c7-2d950ca30a12',
    '01a4cc61-b621-773c-84c7-2d950ca30a12',
  ]);
});

it('reads an id back, and tells whose refund it is', () => {
  const [first, second] = [0, 1].map((attempt) =>
    cycleOrderId(MEMBERSHIP, '2027-04-10', attempt),
  ) as [string, string];
  expect(readCycleOrderId(second)).toEqual({ dueDate: '2027-04-10', attempt: 1 });
  const refund = refundOrderId(second, 3);
  expect([
    refundNumberOf(refund, second),
    refundNumberOf(refund, first),
    refundNumberOf(second, first),
  ]).toEqual([3, null, null]);
  expect(idOfGatewayOrder(gatewayOrderId(refund))).toBe(refund);
});

it.each([
  [gatewayOrderId(MEMBERSHIP), true],
  ['01a2eaa7f6d9473c84c72d950ca30a12', false],
  ['console-refund-17', false],
])('%s is of our making: %s', (orderId, isOurs) => {
  expect(isOfOurMaking(orderId)).toBe(isOurs);
});
