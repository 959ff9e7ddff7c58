import type { Database } from '../db/open';
import { deployment } from '../db/schema/deployment';

export type Mode = typeof deployment.$inferSelect.mode;

export async function readMode(db: Database): Promise<Mode | undefined> {
  const [mark] = await db.select().from(deployment);
  return mark?.mode;
}

/** Marks an unmarked database for good, and refuses one with the other mark. */
export async function claimMode(db: Database, mode: Mode): Promise<void> {
  await db.insert(deployment).values({ mode }).onConflictDoNothing();
  if ((await readMode(db)) === mode) return;
  throw new Error(
    mode === 'live'
      ? 'This database is marked as a sandbox, for good. Add --sandbox, or name a new database.'
      : 'This database is marked as live, for good. Leave out --sandbox, or name another database.',
  );
}
