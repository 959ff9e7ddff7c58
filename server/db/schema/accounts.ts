import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Profile } from '@gym-finder/core/contract/accounts';
import type { Language } from '@gym-finder/core/contract/common';
import { instant } from './columns';

export const IS_BEING_ERASED = sql`deletion_requested_at is not null and not erased`;

/** Personal fields are null once a deletion has erased them. */
export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    emailConfirmedAt: instant(),
    /** A deleted member's address, kept only while a refund may still have to be reported. */
    partingEmail: text(),
    passwordHash: text(),
    legalName: text(),
    birthDate: date(),
    phone: text(),
    language: text().$type<Language>().notNull().default('en'),
    verifiedAt: instant(),
    consentedAt: instant(),
    deletionRequestedAt: instant(),
    /** The deletion is complete: no payment or e-mail is left that could leave a new trace. */
    erased: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('profiles_being_erased').on(table.id).where(IS_BEING_ERASED),
    index('profiles_erased')
      .on(table.deletionRequestedAt)
      .where(sql`erased`),
  ],
);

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
  (table) => [index().on(table.profileId), index().on(table.expiresAt)],
);

export type CodePurpose = 'verify' | 'reset' | 'confirm_email' | 'change_email' | 'change_phone';

/** Where a code was sent, and what else it would confirm. */
export type CodeFacts =
  | { email: string }
  | ({ phone: string } & Partial<Pick<Profile, 'legalName' | 'birthDate' | 'consentedAt'>>);

/** The latest six-digit code that a member was sent for each purpose. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    profileId: memberId(),
    purpose: text().$type<CodePurpose>().notNull(),
    codeHash: text().notNull(),
    facts: jsonb('identity').$type<CodeFacts>(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.purpose] }),
    index().on(table.expiresAt),
  ],
);

export const attempts = pgTable(
  'attempts',
  {
    keyHash: text().primaryKey(),
    count: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

/** The reply to each recent keyed write, which only the same request can open. */
export const writeReplies = pgTable(
  'write_replies',
  {
    keyHash: text().primaryKey(),
    requestHash: text().notNull(),
    /** Null while the write is under way. */
    sealed: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
