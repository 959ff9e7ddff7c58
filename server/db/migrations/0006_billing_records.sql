insert into database_stamp
select oid::text, pg_current_xact_id()::xid::text from pg_database where datname = current_database();
--> statement-breakpoint
-- Our records are whole up to their newest order, whenever this is run on them.
insert into gateway_check (checked_at) select coalesce(max(created_at), now()) from orders;
--> statement-breakpoint
update memberships set dunning = dunning || coalesce(
  (select jsonb_build_object('card', card, 'reason', decline_reason) from payments
    where profile_id = memberships.profile_id and membership_id = memberships.id
      and status = 'failed' and purpose = 'renewal'
    order by seq desc limit 1),
  (select jsonb_build_object('card', jsonb_build_object('brand', brand, 'last4', last4), 'reason', 'declined')
    from cards where id = memberships.card_id))
where jsonb_typeof(dunning) = 'object';
--> statement-breakpoint
update memberships set ended_by = (
  select happening ->> 'cause' from timeline_events
  where profile_id = memberships.profile_id and membership_id = memberships.id
    and happening ->> 'kind' = 'canceled'
  order by seq desc limit 1)
where status in ('cancel_pending', 'canceled');
--> statement-breakpoint
update orders set refund_of = refund_of || jsonb_build_object(
  'owedSince', to_char(
    (select min(created_at) from orders tries
      where tries.profile_id = orders.profile_id and tries.items = orders.items
        and tries.refund_of -> 'chargeId' = orders.refund_of -> 'chargeId') at time zone 'UTC',
    'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'sendFrom', to_char(due_date - interval '9 hours', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
where purpose = 'refund';
--> statement-breakpoint
-- A queued reminder or warning is now checked against its membership before it is sent.
update notices set facts = facts || jsonb_build_object('membershipId', (
  select membership_id from timeline_events
  where profile_id = notices.profile_id and happening = notices.facts -> 'happening'
  order by seq desc limit 1));
--> statement-breakpoint
-- Passes now get a reminder, and closed home centers a notice, so billing looks at these afresh.
update billing_accounts set due_on = '2000-01-01' where profile_id in (
  select profile_id from memberships
  left join centers on centers.id = (agreement ->> 'homeCenterId')::uuid
  where status in ('scheduled', 'active', 'past_due', 'cancel_pending')
    and (next_billing_date is null or centers.active is not true
      or agreement #>> '{plan,tier}' = 'standard' and (centers.tier <> 'standard'
        or centers.region_id::text <> agreement #>> '{plan,regionId}'
        or agreement #>> '{plan,type}' <> all(centers.accepted_plan_types::text[]))));
