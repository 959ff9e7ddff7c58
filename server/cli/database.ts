import { existsSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import type { Logger } from 'pino';
import {
  type Database,
  type OpenDatabase,
  openEmbedded,
  type OpenOptions,
  openPostgres,
} from '../db/open';
import { createLogger } from '../http/logger';
import { readSettings, type Settings } from './settings';

export interface CommandContext {
  db: Database;
  settings: Settings;
  log: Logger;
}

type Work<Result> = (context: CommandContext) => Promise<Result>;

export function openDatabase(
  settings: Settings,
  log: Logger,
  options?: OpenOptions,
): Promise<OpenDatabase> {
  const { DATABASE_URL, DATA_DIR } = settings;
  return DATABASE_URL ? openPostgres(DATABASE_URL, log, options) : openEmbedded(DATA_DIR);
}

/** Never with the password. The driver reads the address, since PGHOST and its like can fill it in. */
export function databaseName({ DATABASE_URL, DATA_DIR }: Settings): string {
  if (!DATABASE_URL) return `embedded, in ${DATA_DIR}`;
  const { database, host, port } = new pg.Client(DATABASE_URL);
  return `${database}, on PostgreSQL at ${host}:${port}`;
}

/** A forgotten DATABASE_URL must not pass for a new, empty database. */
function mayCreateEmbedded(): boolean {
  const isInCheckout = existsSync('server/cli/main.ts') && existsSync('bin/gym-finder.js');
  return isInCheckout || Boolean(process.env.DATA_DIR?.trim());
}

/**
 * Names the database on standard error, where logs go too, which leaves standard output to the result.
 * `startsEmpty` is for work that makes sense on a new database.
 */
export async function withDatabase<Result>(
  work: Work<Result>,
  { startsEmpty = false, ...options }: OpenOptions & { startsEmpty?: boolean } = {},
): Promise<Result> {
  const settings = readSettings();
  const { DATABASE_URL, DATA_DIR } = settings;
  const exists = DATABASE_URL || existsSync(join(DATA_DIR, 'database'));
  if (!exists && !(startsEmpty && mayCreateEmbedded())) {
    throw new Error(
      `DATABASE_URL is not set, and there is no embedded database in ${DATA_DIR}. ` +
        'Load your service\'s settings, or start a sandbox with "gym-finder serve --sandbox".',
    );
  }
  const log = createLogger(settings.LOG_LEVEL ?? 'warn', process.stderr);
  const { db, close } = await openDatabase(settings, log, options);
  try {
    process.stderr.write(`Database: ${databaseName(settings)}\n`);
    return await work({ db, settings, log });
  } finally {
    await close();
  }
}
