import { inArray, sql } from 'drizzle-orm';
import type { Database } from '../db/open';
import { checkIns } from '../db/schema/checkins';

/** Erases these members' check-ins. Each success still counts for its center and day. */
export async function anonymizeCheckIns(db: Database, profileIds: string[]): Promise<void> {
  // The order keeps two deletions from deadlocking.
  await db.execute(sql`
    with erased as (delete from check_ins where ${inArray(checkIns.profileId, profileIds)} returning *)
    insert into anonymous_visits as counted (center_id, day, center_name, visits)
    select center_id, (at at time zone 'Asia/Seoul')::date, max(center_name), count(*)
    from erased where reason_code is null group by 1, 2 order by 1, 2
    on conflict (center_id, day) do update set visits = counted.visits + excluded.visits`);
}
