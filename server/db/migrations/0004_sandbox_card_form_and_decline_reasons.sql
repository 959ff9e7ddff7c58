ALTER TABLE "sandbox_ledger" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "sandbox_state" ADD COLUMN "card_form" text DEFAULT 'cvc' NOT NULL;--> statement-breakpoint
CREATE INDEX "sandbox_ledger_at_order_id_index" ON "sandbox_ledger" USING btree ("at","order_id");