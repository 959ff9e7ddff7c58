import { sql } from 'drizzle-orm';
import { date, integer, pgTable, text } from 'drizzle-orm/pg-core';
import type { GatewayOrder } from '../../ports';
import { instant } from './columns';

/**
 * One row, which tells a restored or copied database from the original. A restore gives the row
 * another `xmin`, and a copy gives the database another oid; a restart, a failover and pg_upgrade keep
 * both. A migration that rewrote this table would hold billing.
 */
export const databaseStamp = pgTable('database_stamp', {
  databaseOid: text().notNull(),
  writtenBy: text().notNull(),
});

export const THIS_DATABASE = sql<string>`(select oid::text from pg_database where datname = current_database())`;

/** One row: how far our records have been held against the gateway's. */
export const gatewayCheck = pgTable('gateway_check', {
  checkedAt: instant().notNull(),
  /** An order of our making that the gateway has and we lack. It holds billing. */
  missingOrderId: text(),
});

/** The gateway's orders that belong to no membership here, such as purchases that a restore lost. */
export const strayOrders = pgTable('stray_orders', {
  orderId: text().primaryKey(),
  kind: text().$type<GatewayOrder['kind']>().notNull(),
  result: text().$type<GatewayOrder['result']>().notNull(),
  amountKrw: integer().notNull(),
  day: date().notNull(),
  /** For a refund that the operator recorded: the stray charge, and why. */
  refundOf: text(),
  reason: text(),
});
