CREATE TYPE "public"."add_on_kind" AS ENUM('program', 'locker', 'uniform', 'towel');--> statement-breakpoint
CREATE TYPE "public"."plan_type" AS ENUM('monthly', 'period');--> statement-breakpoint
CREATE TYPE "public"."tier" AS ENUM('standard', 'premium');--> statement-breakpoint
CREATE TABLE "attempts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"profile_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"identity" jsonb,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "one_time_codes_profile_id_purpose_pk" PRIMARY KEY("profile_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"legal_name" text,
	"birth_date" date,
	"phone" text,
	"language" text DEFAULT 'en' NOT NULL,
	"verified_at" timestamp with time zone,
	"deletion_requested_at" timestamp with time zone,
	"erased" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "billing_accounts" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"due_on" date,
	"lease_holder" uuid,
	"lease_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"gateway_token" text,
	"brand" text NOT NULL,
	"last4" text NOT NULL,
	"exp_month" integer NOT NULL,
	"exp_year" integer NOT NULL,
	"is_default" boolean NOT NULL,
	"removed" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "keyed_requests" (
	"profile_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"membership_id" uuid NOT NULL,
	"order_id" uuid,
	"released" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "keyed_requests_profile_id_key_pk" PRIMARY KEY("profile_id","key")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "memberships_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"profile_id" uuid NOT NULL,
	"status" text NOT NULL,
	"agreement" jsonb NOT NULL,
	"pending_change" jsonb,
	"card_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"next_billing_date" date,
	"anchor" date NOT NULL,
	"cycle" integer NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"charge_id" uuid NOT NULL,
	"purchase_key" text,
	"dunning" jsonb,
	"reminder" jsonb,
	"cancel_refund_krw" integer,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"state" text NOT NULL,
	"membership_id" uuid,
	"card_id" uuid NOT NULL,
	"amount_krw" integer NOT NULL,
	"items" jsonb NOT NULL,
	"agreement" jsonb NOT NULL,
	"due_date" date NOT NULL,
	"replaces" jsonb,
	"refund_of" jsonb,
	"refunded_krw" integer NOT NULL,
	"gateway_ref" text,
	"decline_reason" text,
	"delayed" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone,
	"settled_at" timestamp with time zone,
	CONSTRAINT "orders_amount" CHECK (amount_krw > 0 and refunded_krw between 0 and amount_krw)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"profile_id" uuid NOT NULL,
	"membership_id" uuid,
	"amount_krw" integer NOT NULL,
	"status" text NOT NULL,
	"purpose" text NOT NULL,
	"gateway_ref" text,
	"paid_at" timestamp with time zone NOT NULL,
	"items" jsonb NOT NULL,
	"plan" jsonb NOT NULL,
	"center_name" text NOT NULL,
	"card" jsonb NOT NULL,
	"period" jsonb,
	"refund_of" uuid,
	"decline_reason" text
);
--> statement-breakpoint
CREATE TABLE "timeline_events" (
	"id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "timeline_events_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"profile_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"emailed" boolean NOT NULL,
	"happening" jsonb NOT NULL,
	CONSTRAINT "timeline_events_profile_id_membership_id_seq_pk" PRIMARY KEY("profile_id","membership_id","seq")
);
--> statement-breakpoint
CREATE TABLE "add_ons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "add_on_kind" NOT NULL,
	"name" text NOT NULL,
	"monthly_price_krw" integer NOT NULL,
	"center_ids" uuid[],
	CONSTRAINT "add_ons_kind_name_unique" UNIQUE("kind","name"),
	CONSTRAINT "add_ons_price" CHECK (monthly_price_krw between 0 and 1000000),
	CONSTRAINT "add_ons_lists" CHECK (array_position(center_ids, null) is null)
);
--> statement-breakpoint
CREATE TABLE "catalog_version" (
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "centers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"region_id" uuid NOT NULL,
	"name" text NOT NULL,
	"tier" "tier" NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" jsonb NOT NULL,
	"facilities" text[] DEFAULT '{}' NOT NULL,
	"photos" text[] DEFAULT '{}' NOT NULL,
	"accepted_plan_types" "plan_type"[] DEFAULT '{"monthly","period"}' NOT NULL,
	"programs" text[] DEFAULT '{}' NOT NULL,
	"qr_secret" text DEFAULT replace(gen_random_uuid()::text || gen_random_uuid()::text, '-', '') NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "centers_name_address_unique" UNIQUE("name","address"),
	CONSTRAINT "centers_coordinates" CHECK (lat between -90 and 90 and lng between -180 and 180),
	CONSTRAINT "centers_hours_list_all_seven_days" CHECK (hours::text ~ '^[{]("(mon|tue|wed|thu|fri|sat|sun)": [[]([{]"open": "([01][0-9]|2[0-3]):[0-5][0-9]", "close": "(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)"[}](, )?)*[]](, )?){7}[}]$'),
	CONSTRAINT "centers_lists" CHECK (array_position(facilities, null) is null and array_position(photos, null) is null and array_position(programs, null) is null and array_position(accepted_plan_types, null) is null)
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"region_id" uuid NOT NULL,
	"type" "plan_type" NOT NULL,
	"months" integer NOT NULL,
	"tier" "tier" NOT NULL,
	"price_krw" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "plans_regionId_type_months_tier_unique" UNIQUE("region_id","type","months","tier"),
	CONSTRAINT "plans_months" CHECK (months = 1 or (type = 'period' and months in (3, 6))),
	CONSTRAINT "plans_price" CHECK (price_krw between 1 and 10000000)
);
--> statement-breakpoint
CREATE TABLE "regions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"centroid_lat" double precision NOT NULL,
	"centroid_lng" double precision NOT NULL,
	CONSTRAINT "regions_name_unique" UNIQUE("name"),
	CONSTRAINT "regions_coordinates" CHECK (centroid_lat between -90 and 90 and centroid_lng between -180 and 180)
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "check_ins_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"profile_id" uuid NOT NULL,
	"membership_id" uuid,
	"center_id" uuid,
	"center_name" text,
	"at" timestamp with time zone NOT NULL,
	"method" text NOT NULL,
	"reason_code" text
);
--> statement-breakpoint
CREATE TABLE "deployment" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	CONSTRAINT "deployment_one_row" CHECK ("only")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notices_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"profile_id" uuid NOT NULL,
	"recipient" text NOT NULL,
	"language" text NOT NULL,
	"facts" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"not_before" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "sandbox_ledger" (
	"order_id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sandbox_ledger_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"result" text NOT NULL,
	"profile_id" uuid NOT NULL,
	"last4" text NOT NULL,
	"amount_krw" integer NOT NULL,
	"refunded_krw" integer DEFAULT 0 NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox_outbox" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sandbox_outbox_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"profile_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"to" text NOT NULL,
	"kind" text NOT NULL,
	"subject" text,
	"text" text NOT NULL,
	"code" text
);
--> statement-breakpoint
CREATE TABLE "sandbox_revoked_tokens" (
	"token" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox_state" (
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"mode" text DEFAULT 'approve' NOT NULL,
	"latency_ms" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "billing_accounts" ADD CONSTRAINT "billing_accounts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "keyed_requests" ADD CONSTRAINT "keyed_requests_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timeline_events" ADD CONSTRAINT "timeline_events_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "centers" ADD CONSTRAINT "centers_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempts_expires_at_index" ON "attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "one_time_codes_expires_at_index" ON "one_time_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "profiles_being_erased" ON "profiles" USING btree ("id") WHERE deletion_requested_at is not null and not erased;--> statement-breakpoint
CREATE INDEX "profiles_erased" ON "profiles" USING btree ("deletion_requested_at") WHERE erased;--> statement-breakpoint
CREATE INDEX "sessions_profile_id_index" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "billing_accounts_due_on_profile_id_index" ON "billing_accounts" USING btree ("due_on","profile_id") WHERE due_on is not null;--> statement-breakpoint
CREATE INDEX "cards_profile_id_index" ON "cards" USING btree ("profile_id");--> statement-breakpoint
CREATE UNIQUE INDEX "cards_one_default" ON "cards" USING btree ("profile_id") WHERE is_default;--> statement-breakpoint
CREATE INDEX "memberships_profile_id_seq_index" ON "memberships" USING btree ("profile_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_purchase" ON "memberships" USING btree ("profile_id","purchase_key") WHERE status in ('scheduled', 'active', 'past_due', 'cancel_pending');--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_renewing" ON "memberships" USING btree ("profile_id",(coalesce(pending_change, agreement) #>> '{plan,id}')) WHERE status in ('scheduled', 'active', 'past_due')
          and coalesce(pending_change, agreement) #>> '{plan,type}' = 'monthly';--> statement-breakpoint
CREATE INDEX "orders_profile_id_state_index" ON "orders" USING btree ("profile_id","state");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_open_purchase" ON "orders" USING btree ("profile_id",(agreement #>> '{plan,id}'),"due_date") WHERE purpose = 'purchase' and state in ('waiting', 'unknown');--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_charge_per_cycle" ON "orders" USING btree ("membership_id","due_date") WHERE purpose <> 'refund' and state in ('waiting', 'unknown', 'approved');--> statement-breakpoint
CREATE INDEX "payments_profile_id_seq_index" ON "payments" USING btree ("profile_id","seq");--> statement-breakpoint
CREATE INDEX "check_ins_profile_id_seq_index" ON "check_ins" USING btree ("profile_id","seq");--> statement-breakpoint
CREATE INDEX "sandbox_ledger_profile_id_index" ON "sandbox_ledger" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "sandbox_outbox_profile_id_index" ON "sandbox_outbox" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "sandbox_outbox_to_index" ON "sandbox_outbox" USING btree ("to");