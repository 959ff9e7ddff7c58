import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { CheckIn } from '@gym-finder/core/contract/checkins';
import type { EntryRejection } from '@gym-finder/core/contract/refusals';
import { memberId } from './accounts';
import { instant, sequence } from './columns';

/** An exclusion constraint keeps a member's successes at one center two hours apart. */
export const checkIns = pgTable(
  'check_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    profileId: memberId(),
    membershipId: uuid(),
    centerId: uuid(),
    centerName: text(),
    at: instant().notNull(),
    method: text().$type<CheckIn['method']>().notNull(),
    /** Null for a success. */
    reasonCode: text().$type<EntryRejection>(),
  },
  (table) => [index().on(table.profileId, table.seq)],
);

/** All that remains of deleted members' successful check-ins. */
export const anonymousVisits = pgTable(
  'anonymous_visits',
  {
    centerId: uuid().notNull(),
    day: date().notNull(),
    centerName: text(),
    visits: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.centerId, table.day] })],
);
