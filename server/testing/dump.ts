import { sql } from 'drizzle-orm';
import type { Database } from '../db/open';

/** Every row of every table, as text. */
export async function dumpDatabase(db: Database): Promise<Record<string, string>> {
  const tables = await db
    .select({ name: sql<string>`tablename` })
    .from(sql`pg_tables`)
    .where(sql`schemaname = 'public'`);
  const dump: Record<string, string> = {};
  for (const { name } of tables) {
    const rows = await db
      .select({ text: sql<string>`row_to_json(each_row)::text` })
      .from(sql`${sql.identifier(name)} as each_row`);
    dump[name] = rows
      .map(({ text }) => text)
      .sort()
      .join('\n');
  }
  return dump;
}

/** The names of the tables that hold this text anywhere. */
export async function tablesHolding(db: Database, text: string): Promise<string[]> {
  const dump = await dumpDatabase(db);
  return Object.keys(dump)
    .filter((name) => dump[name]!.includes(text))
    .sort();
}
