import { sql } from 'drizzle-orm';
import { dateAndTime, dateOf, during, type Export, overlaps, type RowOf, streamed } from './stream';

const COLUMNS = [
  'date',
  'time',
  'region',
  'centerName',
  'visits',
  'result',
  'reasonCode',
  'method',
  'centerId',
  'membershipId',
  'profileId',
] as const;

/** A row for each attempt, and for each visit of a deleted member. A center has today's name in all. */
export const checkInRows: Export = (tx, range) => {
  const query = sql`
    select date, time, regions.name as region, coalesce(centers.name, center_name) as "centerName",
      (reason_code is null)::int as visits,
      case when reason_code is null then 'ok' else 'rejected' end as result,
      reason_code as "reasonCode", method, center_id as "centerId",
      membership_id as "membershipId", profile_id as "profileId"
    from (
      select ${dateAndTime(sql`at`)}, seq, center_id, center_name, reason_code, method, membership_id, profile_id
      from check_ins where ${during(range, sql`at`)}
      union all
      select ${dateOf(sql`day`)}, null, null, center_id, center_name, null, null, null, null
      from anonymous_visits, generate_series(1, visits) where ${overlaps(range, sql`day`)}
    ) attempts
    left join centers on centers.id = center_id
    left join regions on regions.id = region_id
    order by date, time, seq, center_id`;
  return {
    columns: [...COLUMNS],
    batches: streamed(tx, query, (row: RowOf<typeof COLUMNS>) => row),
  };
};
