import { desc, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { gatewayOrderId } from '@gym-finder/core/rules/billing/orderIds';
import { FIELDS } from '@gym-finder/core/rules/fields';
import { paymentIdOf } from '../billing/findPayment';
import type { Database } from '../db/open';
import { profiles } from '../db/schema/accounts';
import { memberships, orders } from '../db/schema/billing';
import { strayOrders } from '../db/schema/safeguards';

export type FoundProfile = Omit<typeof profiles.$inferSelect, 'passwordHash'>;

/** As the index `profiles_name` has it. */
const folded = (name: unknown): SQL => sql`lower(replace(${name}, ' ', ''))`;

/** A payment has the id of its order, and an order that is still open has no payment yet. */
async function ownersOf(db: Database, id: string): Promise<string[]> {
  const rows = await db
    .select({ profileId: orders.profileId })
    .from(orders)
    .where(eq(orders.id, id))
    .union(
      db
        .select({ profileId: memberships.profileId })
        .from(memberships)
        .where(eq(memberships.id, id)),
    );
  return rows.map(({ profileId }) => profileId);
}

async function noMatch(db: Database, clue: string, id: string | null): Promise<Refusal> {
  const isStray =
    id !== null && (await db.$count(strayOrders, eq(strayOrders.orderId, gatewayOrderId(id)))) > 0;
  const message = isStray
    ? `The order ${clue} is no member's: "reconcile" could not rebuild it. Look it up in the gateway's console.`
    : `No member matches "${clue}". Give a whole e-mail address, mobile number or legal name, or the id of a profile, membership, payment or order.`;
  return new Refusal('not_found', { message });
}

/** Every account that the clue fits in any of its readings, newest first. Refuses if there is none. */
export async function findMembers(db: Database, clue: string): Promise<FoundProfile[]> {
  const id = paymentIdOf(clue);
  const email = FIELDS.email.read(clue);
  const phone = FIELDS.phone.read(clue);
  const name = FIELDS.legalName.read(clue);
  const fits = or(
    id === null ? undefined : inArray(profiles.id, [id, ...(await ownersOf(db, id))]),
    email === null ? undefined : eq(profiles.email, email),
    phone === null ? undefined : eq(profiles.phone, phone),
    name === null ? undefined : eq(folded(profiles.legalName), folded(name)),
  );
  const rows = fits
    ? await db.select().from(profiles).where(fits).orderBy(desc(profiles.createdAt), profiles.id)
    : [];
  if (rows.length === 0) throw await noMatch(db, clue, id);
  return rows.map(({ passwordHash, ...profile }) => profile);
}
