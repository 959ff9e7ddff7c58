import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Language } from '@gym-finder/core/contract/common';
import type { NoticeFacts } from '@gym-finder/core/rules/billing/records';
import { instant, sequence } from './columns';

/** E-mails still to send, queued by the write that causes them and deleted once sent. */
export const notices = pgTable(
  'notices',
  {
    seq: sequence().primaryKey(),
    profileId: uuid().notNull(),
    recipient: text().notNull(),
    language: text().$type<Language>().notNull(),
    facts: jsonb().$type<NoticeFacts>().notNull(),
    createdAt: instant().notNull(),
    failures: integer().notNull().default(0),
    /** Real time: a sender's lease, or the wait after a failure. */
    notBefore: instant(),
  },
  (table) => [index().on(table.profileId, table.seq)],
);
