CREATE TABLE "database_stamp" (
	"database_oid" text NOT NULL,
	"written_by" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gateway_check" (
	"checked_at" timestamp with time zone NOT NULL,
	"missing_order_id" text
);
--> statement-breakpoint
CREATE TABLE "stray_orders" (
	"order_id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"result" text NOT NULL,
	"amount_krw" integer NOT NULL,
	"day" date NOT NULL,
	"refund_of" text,
	"reason" text
);
--> statement-breakpoint
DROP INDEX "billing_accounts_due_on_profile_id_index";--> statement-breakpoint
ALTER TABLE "billing_accounts" ADD COLUMN "tried_at" timestamp with time zone DEFAULT 'epoch'::timestamptz NOT NULL;--> statement-breakpoint
ALTER TABLE "billing_accounts" ADD COLUMN "declined_at" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "unusable" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "attempts" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "closure_told" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "ended_by" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "stops_renewal_of" uuid;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "refunded_elsewhere_krw" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "refund_orders" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "billing_accounts_due_on_tried_at_profile_id_index" ON "billing_accounts" USING btree ("due_on","tried_at","profile_id") WHERE due_on is not null;--> statement-breakpoint
CREATE INDEX "orders_refunds" ON "orders" USING btree ("gateway_ref") WHERE purpose = 'refund';--> statement-breakpoint
CREATE INDEX "notices_profile_id_seq_index" ON "notices" USING btree ("profile_id","seq");