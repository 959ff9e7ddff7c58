import { type SQL, sql } from 'drizzle-orm';

/** By the database's clock, which every server shares and the sandbox does not move. */
export function secondsFromNow(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}
