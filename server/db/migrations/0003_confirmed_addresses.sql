CREATE TABLE "anonymous_visits" (
	"center_id" uuid NOT NULL,
	"day" date NOT NULL,
	"center_name" text,
	"visits" integer NOT NULL,
	CONSTRAINT "anonymous_visits_center_id_day_pk" PRIMARY KEY("center_id","day")
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "email_confirmed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "parting_email" text;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "consented_at" timestamp with time zone;