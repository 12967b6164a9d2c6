CREATE TABLE "store_checks" (
	"name" text PRIMARY KEY NOT NULL,
	"checked_up_to" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "encouragements_from_index";--> statement-breakpoint
ALTER TABLE "deleted_sessions" ADD COLUMN "is_account_deleted" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "time_zone" text;--> statement-breakpoint
ALTER TABLE "shared_extras" ADD COLUMN "past" jsonb;--> statement-breakpoint
ALTER TABLE "sync_points" ADD COLUMN "commands" text;--> statement-breakpoint
ALTER TABLE "subscription_owners" ADD COLUMN "play_token" text;--> statement-breakpoint
CREATE INDEX "goal_contributions_date_index" ON "goal_contributions" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "sync_points_with_commands_index" ON "sync_points" USING btree ("made_at") WHERE commands is not null;--> statement-breakpoint
CREATE INDEX "encouragements_from_index" ON "encouragements" USING btree ("user_id","from_id","sent_at");