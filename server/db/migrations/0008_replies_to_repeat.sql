CREATE TABLE "write_replies" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_hash" text NOT NULL,
	"sealed" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "write_replies_expires_at_index" ON "write_replies" USING btree ("expires_at");