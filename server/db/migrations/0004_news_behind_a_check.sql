ALTER TABLE "balance_checks" ADD COLUMN "shifts" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "balance_checks" ADD COLUMN "card_flows" jsonb DEFAULT '{"netOut":{},"onTheWayCents":0}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "balance_checks" ADD COLUMN "spent_unmoved" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "allocations" ADD COLUMN "leftover_cents" integer DEFAULT 0 NOT NULL;