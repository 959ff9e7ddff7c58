import { randomUUID } from 'node:crypto';
import type { NoticeFacts } from '@gym-finder/core/rules/billing/records';
import type { Database } from '../db/open';
import { notices } from '../db/schema/notices';

const facts: NoticeFacts = {
  centerName: '튼튼 헬스\r\nBcc: someone@example.com',
  plan: { id: '', regionId: '', type: 'monthly', months: 1, tier: 'standard', priceKrw: 59_000 },
  membershipId: null,
  happening: {
    kind: 'refunded',
    paymentId: '',
    amountKrw: 59_000,
    card: { brand: 'Visa', last4: '4242' },
  },
};

export const addresses = (name: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${name}-${index}@example.com`);

/** Queues a Korean e-mail for each address, as for so many members. */
export async function queueNotices(db: Database, recipients: string[]) {
  const row = { facts, language: 'ko', createdAt: '2027-04-07T00:00:00Z' } as const;
  await db
    .insert(notices)
    .values(recipients.map((recipient) => ({ ...row, recipient, profileId: randomUUID() })));
}
