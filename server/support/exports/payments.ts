import { sql } from 'drizzle-orm';
import type { Payment } from '@gym-finder/core/contract/payments';
import { vatIn } from '@gym-finder/core/rules/billing/price';
import { WORDING } from '@gym-finder/core/wording/wording';
import { dateAndTime, dateOf, during, type Export, overlaps, type RowOf, streamed } from './stream';

const COLUMNS = [
  'date',
  'time',
  'status',
  'amountKrw',
  'vatKrw',
  'netKrw',
  'declinedKrw',
  'viaGateway',
  'purpose',
  'plan',
  'centerName',
  'items',
  'card',
  'declineReason',
  'orderId',
  'refundOf',
  'gatewayRef',
  'id',
  'membershipId',
  'profileId',
] as const;

interface Stored extends Omit<RowOf<typeof COLUMNS>, 'amountKrw' | 'plan' | 'items'> {
  amountKrw: number;
  plan: Payment['plan'] | null;
  items: string[];
}

const SIGNS = { succeeded: 1, refunded: -1, failed: 0 };

function toRow(stored: Stored): RowOf<typeof COLUMNS> {
  const sign = SIGNS[stored.status as Payment['status']];
  const amountKrw = sign * stored.amountKrw;
  const vatKrw = sign * vatIn(stored.amountKrw);
  // In place, since copying each row slows a long export.
  return Object.assign(stored, {
    amountKrw,
    vatKrw,
    netKrw: amountKrw - vatKrw,
    declinedKrw: sign === 0 ? stored.amountKrw : 0,
    plan: stored.plan && WORDING.en.plan(stored.plan),
    items: stored.items.join(' | '),
  });
}

/** Every movement of money, signed so that any selection of rows sums to what was taken. */
export const paymentRows: Export = (tx, range) => {
  // A payment is never updated, so only its order knows of a later tie to the gateway's record.
  const query = sql`
    select ${dateAndTime(sql`paid_at`)}, status, payments.amount_krw as "amountKrw",
      outside.id is null or outside.gateway_ref is not null as "viaGateway",
      purpose, plan, center_name as "centerName", jsonb_path_query_array(items, '$[*].name') as items,
      concat(card ->> 'brand', ' ', card ->> 'last4') as card, decline_reason as "declineReason",
      replace(payments.id::text, '-', '') as "orderId", replace(refund_of::text, '-', '') as "refundOf",
      coalesce(outside.gateway_ref, payments.gateway_ref) as "gatewayRef",
      payments.id, membership_id as "membershipId", profile_id as "profileId"
    from payments
    left join (
      select id, gateway_ref from orders
      where purpose = 'refund' and items -> 0 ->> 'kind' = 'outside_refund'
    ) outside on outside.id = payments.id
    where ${during(range, sql`paid_at`)}
    union all
    select ${dateOf(sql`day`)}, null, case kind when 'charge' then 'succeeded' else 'refunded' end,
      amount_krw, true, 'stray', null, null, to_jsonb(array_remove(array[reason], null)), null, null,
      order_id, refund_of, null, null, null, null
    from stray_orders where result = 'approved' and ${overlaps(range, sql`day`)}
    order by date, time, "orderId"`;
  return { columns: [...COLUMNS], batches: streamed(tx, query, toRow) };
};
