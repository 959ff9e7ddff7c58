CREATE TABLE "catalog_edits" (
	"table_name" text NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "catalog_edits_table_name_id_pk" PRIMARY KEY("table_name","id")
);
--> statement-breakpoint
CREATE TABLE "center_closures" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "center_closures_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"center_id" uuid NOT NULL,
	"region_id" uuid NOT NULL,
	"tier" "tier" NOT NULL,
	"accepted_plan_types" "plan_type"[] NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"announced" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "centers" ADD COLUMN "register_key" text;--> statement-breakpoint
CREATE INDEX "catalog_edits_version_index" ON "catalog_edits" USING btree ("version");--> statement-breakpoint
CREATE INDEX "center_closures_unannounced" ON "center_closures" USING btree ("seq") WHERE not announced;--> statement-breakpoint
-- An empty list used to mean everywhere.
update add_ons set center_ids = null where center_ids = '{}';
--> statement-breakpoint
create function log_catalog_edits() returns trigger language plpgsql as $$
begin
  execute format(
    'insert into catalog_edits select %L, id, (select version from catalog_version) from %I
     on conflict (table_name, id) do update set version = excluded.version
     where catalog_edits.version <> excluded.version',
    tg_table_name, case tg_op when 'TRUNCATE' then tg_table_name else 'touched' end);
  return null;
end $$;
--> statement-breakpoint
-- The version is now raised first. Its lock then keeps edits and closures in the order of their commits.
do $$
declare
  catalog_table text;
begin
  foreach catalog_table in array array['regions', 'centers', 'plans', 'add_ons'] loop
    execute format('
      drop trigger edited on %1$I;
      create trigger edited before insert or update or delete or truncate on %1$I for each statement execute function raise_catalog_version();
      create trigger log_insert after insert on %1$I referencing new table as touched for each statement execute function log_catalog_edits();
      create trigger log_update_from after update on %1$I referencing old table as touched for each statement execute function log_catalog_edits();
      create trigger log_update_to after update on %1$I referencing new table as touched for each statement execute function log_catalog_edits();
      create trigger log_delete after delete on %1$I referencing old table as touched for each statement execute function log_catalog_edits();
      create trigger log_truncate before truncate on %1$I for each statement execute function log_catalog_edits()',
      catalog_table);
  end loop;
end $$;
--> statement-breakpoint
create function record_center_closure() returns trigger language plpgsql as $$
declare
  closed_at timestamptz := now() + coalesce((select clock_offset_ms from sandbox_state), 0) * interval '1 millisecond';
begin
  if tg_op = 'TRUNCATE' then
    insert into center_closures (center_id, region_id, tier, accepted_plan_types, at)
    select id, region_id, tier, accepted_plan_types, closed_at from centers where active;
  else
    insert into center_closures (center_id, region_id, tier, accepted_plan_types, at)
    values (old.id, old.region_id, old.tier, old.accepted_plan_types, closed_at);
  end if;
  return null;
end $$;
--> statement-breakpoint
create trigger record_change after update on centers for each row when (
  old.active and not (
    new.active and (new.id, new.region_id, new.tier) = (old.id, old.region_id, old.tier)
    and new.accepted_plan_types @> old.accepted_plan_types and new.accepted_plan_types <@ old.accepted_plan_types
  )
) execute function record_center_closure();
--> statement-breakpoint
create trigger record_delete after delete on centers for each row when (old.active) execute function record_center_closure();
--> statement-breakpoint
create trigger record_truncate before truncate on centers for each statement execute function record_center_closure();
