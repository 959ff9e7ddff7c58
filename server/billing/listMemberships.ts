import { and, desc, eq, inArray, notInArray, or, type SQL } from 'drizzle-orm';
import type { List } from '@gym-finder/core/contract/common';
import type {
  Membership,
  MembershipsQuery,
  MembershipStatus,
} from '@gym-finder/core/contract/memberships';
import { type Books, byId } from '@gym-finder/core/rules/billing/books';
import { membershipView } from '@gym-finder/core/rules/billing/views';
import { beforeCursor, toPage } from '../db/page';
import { memberships } from '../db/schema/billing';
import type { Services } from '../services';
import { readBooks } from './engine/readBooks';

/** A live row's stored status may be a midnight behind, so for those the books decide. */
function hasStatus(books: Books, status: MembershipStatus): SQL | undefined {
  const idsOf = (held: Books['memberships']): string[] => held.map(({ id }) => id);
  return or(
    inArray(memberships.id, idsOf(books.memberships.filter((held) => held.status === status))),
    and(eq(memberships.status, status), notInArray(memberships.id, idsOf(books.memberships))),
  );
}

export async function listMemberships(
  services: Services,
  profileId: string,
  query: MembershipsQuery,
): Promise<List<Membership>> {
  const live = query.status && (await readBooks(services, profileId));
  const rows = await services.db
    .select({ id: memberships.id, seq: memberships.seq })
    .from(memberships)
    .where(
      and(
        eq(memberships.profileId, profileId),
        live && query.status && hasStatus(live, query.status),
        query.startDate ? eq(memberships.startDate, query.startDate) : undefined,
        beforeCursor(memberships.seq, query),
      ),
    )
    .orderBy(desc(memberships.seq))
    .limit(query.limit + 1);

  const { items, nextCursor } = toPage(rows, query);
  const ids = items.map(({ id }) => id);
  const complete = live && ids.every((id) => byId(live.memberships, id));
  const books = complete ? live : await readBooks(services, profileId, ids);
  return { items: ids.map((id) => membershipView(books, id)), nextCursor };
}
