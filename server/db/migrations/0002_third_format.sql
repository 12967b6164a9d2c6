CREATE TYPE "public"."reaction" AS ENUM('heart', 'thanks', 'party', 'strong');--> statement-breakpoint
ALTER TYPE "public"."family_news_kind" ADD VALUE 'teenLeft';--> statement-breakpoint
ALTER TYPE "public"."family_news_kind" ADD VALUE 'covered';--> statement-breakpoint
ALTER TYPE "public"."family_news_kind" ADD VALUE 'declinedToPay';--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_extras" (
	"teen_id" uuid PRIMARY KEY NOT NULL,
	"month" text NOT NULL,
	"extras" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "confirmed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "bank_cursors" ADD COLUMN "page_hash" text;--> statement-breakpoint
ALTER TABLE "encouragements" ADD COLUMN "reaction" "reaction";--> statement-breakpoint
ALTER TABLE "family_links" ADD COLUMN "teen_name" text;--> statement-breakpoint
ALTER TABLE "family_links" ADD COLUMN "asked_to_pay_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "identities" ADD COLUMN "refresh_token" text;--> statement-breakpoint
ALTER TABLE "shared_extras" ADD CONSTRAINT "shared_extras_teen_id_users_id_fk" FOREIGN KEY ("teen_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;