import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Language } from '@gym-finder/core/contract/common';
import { instant } from './columns';

/** Personal fields are null once a deletion has erased them. */
export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  passwordHash: text(),
  legalName: text(),
  birthDate: date(),
  phone: text(),
  language: text().$type<Language>().notNull().default('en'),
  verifiedAt: instant(),
  deletionRequestedAt: instant(),
  createdAt: instant().notNull(),
});

export const memberId = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    profileId: memberId(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.profileId)],
);
