import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { found } from '@gym-finder/core/rules/billing/books';
import type { Database } from '../db/open';
import { profiles } from '../db/schema/accounts';
import type { Customer } from '../ports';

/** The shortest limit that a gateway is known to set. */
const ID_LENGTH = 20;

export function customerOf(
  profileId: string,
  { legalName, phone, email }: Record<'legalName' | 'phone' | 'email', string | null>,
): Customer {
  // Gateways keep this id beside the billing key, so its derivation must never change.
  const id = createHash('sha256').update(profileId).digest('hex').slice(0, ID_LENGTH);
  return { id, name: legalName, phone, email };
}

export async function readCustomer(db: Database, profileId: string): Promise<Customer> {
  const { legalName, phone, email } = profiles;
  const [contact] = await db
    .select({ legalName, phone, email })
    .from(profiles)
    .where(eq(profiles.id, profileId));
  return customerOf(profileId, found(contact));
}
