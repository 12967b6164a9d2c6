ALTER TABLE "bank_cursors" ADD COLUMN "page_hash" text;--> statement-breakpoint
ALTER TABLE "identities" ADD COLUMN "refresh_token" text;