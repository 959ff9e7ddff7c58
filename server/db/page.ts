import { type Column, lt, type SQL } from 'drizzle-orm';
import type { List, PageQuery } from '@gym-finder/core/contract/common';

export function beforeCursor(seq: Column, { cursor }: PageQuery): SQL | undefined {
  return cursor === undefined ? undefined : lt(seq, Number(cursor));
}

/** `rows` were selected newest first, with a limit one above the page's. */
export function toPage<Row extends { seq: number }>(rows: Row[], { limit }: PageQuery): List<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.seq) : null };
}
