import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, written by the first `serve`, so that sandbox and live records never mix. */
export const deployment = pgTable(
  'deployment',
  {
    only: boolean().primaryKey().default(true),
    mode: text({ enum: ['sandbox', 'live'] }).notNull(),
  },
  () => [check('deployment_one_row', sql`"only"`)],
);
