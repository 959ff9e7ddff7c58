insert into catalog_version values (1);
--> statement-breakpoint
create function raise_catalog_version() returns trigger language plpgsql as $$
begin
  update catalog_version set version = version + 1;
  return null;
end $$;
--> statement-breakpoint
create trigger edited after insert or update or delete or truncate on regions for each statement execute function raise_catalog_version();
--> statement-breakpoint
create trigger edited after insert or update or delete or truncate on centers for each statement execute function raise_catalog_version();
--> statement-breakpoint
create trigger edited after insert or update or delete or truncate on plans for each statement execute function raise_catalog_version();
--> statement-breakpoint
create trigger edited after insert or update or delete or truncate on add_ons for each statement execute function raise_catalog_version();
--> statement-breakpoint
create function open_billing_accounts() returns trigger language plpgsql as $$
begin
  insert into billing_accounts (profile_id) select id from added;
  return null;
end $$;
--> statement-breakpoint
create trigger signed_up after insert on profiles referencing new table as added for each statement execute function open_billing_accounts();
--> statement-breakpoint
create function refuse_update() returns trigger language plpgsql as $$
begin
  raise exception '% are only ever added to', tg_table_name;
end $$;
--> statement-breakpoint
create trigger append_only before update on payments for each statement execute function refuse_update();
--> statement-breakpoint
create trigger append_only before update on timeline_events for each statement execute function refuse_update();
--> statement-breakpoint
insert into sandbox_state default values;
--> statement-breakpoint
create extension if not exists btree_gist;
--> statement-breakpoint
alter table check_ins add constraint check_ins_two_hours_apart exclude using gist (
  profile_id with =,
  center_id with =,
  tsrange(at at time zone 'UTC', (at at time zone 'UTC') + interval '2 hours') with &&
) where (reason_code is null);
