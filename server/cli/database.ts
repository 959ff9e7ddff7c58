import { existsSync } from 'node:fs';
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

/** Logs go to standard error, which leaves standard output to the command's result. */
export async function withDatabase<Result>(
  work: Work<Result>,
  options?: OpenOptions,
): Promise<Result> {
  const settings = readSettings();
  const log = createLogger(settings.LOG_LEVEL ?? 'warn', process.stderr);
  const { db, close } = await openDatabase(settings, log, options);
  try {
    return await work({ db, settings, log });
  } finally {
    await close();
  }
}

/** For commands on which a forgotten DATABASE_URL must not pass for an empty catalogue. */
export async function withExistingDatabase<Result>(
  work: Work<Result>,
  options?: OpenOptions,
): Promise<Result> {
  const { DATABASE_URL, DATA_DIR } = readSettings();
  if (!DATABASE_URL && !existsSync(DATA_DIR)) {
    throw new Error(`DATABASE_URL is not set, and there is no embedded database in ${DATA_DIR}.`);
  }
  return withDatabase(work, options);
}
