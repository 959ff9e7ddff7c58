/** The world outside the product, as the sandbox plays it. Nothing here refers to our own tables. */
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { CardForm, GatewayMode, LedgerEntry } from '@gym-finder/core/contract/sandbox';
import type { DeclineCause, Message } from '../../ports';
import { instant, sequence } from './columns';

/** One row. */
export const sandboxState = pgTable('sandbox_state', {
  clockOffsetMs: bigint({ mode: 'number' }).notNull().default(0),
  mode: text().$type<GatewayMode>().notNull().default('approve'),
  latencyMs: integer().notNull().default(0),
  cardForm: text().$type<CardForm>().notNull().default('cvc'),
});

export const sandboxLedger = pgTable(
  'sandbox_ledger',
  {
    orderId: text().primaryKey(),
    seq: sequence(),
    kind: text().$type<LedgerEntry['kind']>().notNull(),
    result: text().$type<LedgerEntry['result']>().notNull(),
    reason: text().$type<DeclineCause>(),
    profileId: uuid().notNull(),
    last4: text().notNull(),
    amountKrw: integer().notNull(),
    refundedKrw: integer().notNull().default(0),
    at: instant().notNull(),
  },
  (table) => [index().on(table.profileId), index().on(table.at, table.orderId)],
);

export const sandboxRevokedTokens = pgTable('sandbox_revoked_tokens', {
  token: text().primaryKey(),
});

export const sandboxOutbox = pgTable(
  'sandbox_outbox',
  {
    seq: sequence().primaryKey(),
    profileId: uuid().notNull(),
    channel: text().$type<Message['channel']>().notNull(),
    to: text().notNull(),
    kind: text().notNull(),
    subject: text(),
    text: text().notNull(),
    code: text(),
  },
  (table) => [index().on(table.profileId), index().on(table.to)],
);
