import { createHash } from 'node:crypto';
import { type SQL, sql } from 'drizzle-orm';

export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** By the database's clock, which every server shares and the sandbox does not move. */
export function secondsFromNow(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}
