import { eq } from 'drizzle-orm';
import { id as idSchema, type List, type PageQuery } from '@gym-finder/core/contract/common';
import type { MembershipDetail } from '@gym-finder/core/contract/memberships';
import type { Payment } from '@gym-finder/core/contract/payments';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { FIELDS } from '@gym-finder/core/rules/fields';
import { profiles } from '../db/schema/accounts';
import type { Services } from '../services';
import { getMembership } from './getMembership';
import { listMemberships } from './listMemberships';
import { listPayments } from './readPayments';

export interface MemberReport {
  profile: Omit<typeof profiles.$inferSelect, 'passwordHash'>;
  memberships: MembershipDetail[];
  payments: Payment[];
}

async function everyPage<Item>(
  list: (query: PageQuery) => Promise<List<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await list({ limit: 200, cursor });
  return nextCursor === null ? items : [...items, ...(await everyPage(list, nextCursor))];
}

export async function memberReport(services: Services, emailOrId: string): Promise<MemberReport> {
  const id = idSchema.safeParse(emailOrId.trim()).data;
  const [row] = await services.db
    .select()
    .from(profiles)
    .where(id ? eq(profiles.id, id) : eq(profiles.email, FIELDS.email.read(emailOrId) ?? ''));
  if (!row)
    throw new Refusal('not_found', { message: `No member has the e-mail or id ${emailOrId}` });

  const { passwordHash, ...profile } = row;
  const held = await everyPage((query) => listMemberships(services, profile.id, query));
  return {
    profile,
    memberships: await Promise.all(held.map(({ id }) => getMembership(services, profile.id, id))),
    payments: await everyPage((query) => listPayments(services, profile.id, query)),
  };
}
