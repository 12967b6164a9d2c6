CREATE TYPE "public"."check_standing" AS ENUM('start', 'recent', 'old');--> statement-breakpoint
CREATE TYPE "public"."bill_interval" AS ENUM('week', 'two_weeks', 'month', 'quarter', 'half_year', 'year');--> statement-breakpoint
CREATE TYPE "public"."bill_spread" AS ENUM('when_needed', 'always', 'never');--> statement-breakpoint
CREATE TYPE "public"."reaction" AS ENUM('heart', 'thanks', 'party', 'strong');--> statement-breakpoint
CREATE TYPE "public"."job_status" AS ENUM('active', 'paused', 'ended');--> statement-breakpoint
ALTER TYPE "public"."bank_account_status" ADD VALUE 'file';--> statement-breakpoint
ALTER TYPE "public"."bank_account_type" ADD VALUE 'card';--> statement-breakpoint
ALTER TYPE "public"."bank_account_type" ADD VALUE 'wallet';--> statement-breakpoint
ALTER TYPE "public"."bank_row_outcome" ADD VALUE 'history';--> statement-breakpoint
ALTER TYPE "public"."bank_row_outcome" ADD VALUE 'transfer';--> statement-breakpoint
ALTER TYPE "public"."pay_frequency" ADD VALUE 'varies';--> statement-breakpoint
ALTER TYPE "public"."family_news_kind" ADD VALUE 'teenLeft';--> statement-breakpoint
ALTER TYPE "public"."family_news_kind" ADD VALUE 'covered';--> statement-breakpoint
ALTER TYPE "public"."family_news_kind" ADD VALUE 'declinedToPay';--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "balance_checks" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"standing" "check_standing" NOT NULL,
	"bucket" "bucket" NOT NULL,
	"also_holds" jsonb NOT NULL,
	"stated_cents" integer NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"explained" jsonb NOT NULL,
	CONSTRAINT "balance_checks_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "balance_checks_amount_range" CHECK ("balance_checks"."stated_cents" between 0 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "shared_extras" (
	"teen_id" uuid PRIMARY KEY NOT NULL,
	"month" text NOT NULL,
	"extras" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"kind" text NOT NULL,
	"starts_on" date NOT NULL,
	"ends_on" date NOT NULL,
	"target" integer NOT NULL,
	"category" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "challenges_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"answer" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "check_ins_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "goal_fundings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"is_on" boolean NOT NULL,
	"shares" jsonb,
	CONSTRAINT "goal_fundings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"status" "job_status" NOT NULL,
	"pay_frequency" "pay_frequency" NOT NULL,
	"semimonthly_days" "semimonthly_days" NOT NULL,
	"usual_cents" integer,
	"is_allowance" boolean NOT NULL,
	"anchor_on" date,
	"set_after" date,
	"moved_paydays" jsonb NOT NULL,
	"kept_despite_days" integer,
	CONSTRAINT "jobs_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "jobs_amount_range" CHECK ("jobs"."usual_cents" between 1 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "store_downloads" (
	"key" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"since" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_sign_ins" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
ALTER TABLE "tab_items" DROP CONSTRAINT "tab_items_amount_range";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "confirmed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "row_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "forgotten_up_to" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "bank_accounts" ADD COLUMN "added_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "bank_cursors" ADD COLUMN "page_hash" text;--> statement-breakpoint
ALTER TABLE "bank_payees" ADD COLUMN "treat_as" text;--> statement-breakpoint
ALTER TABLE "bank_rows" ADD COLUMN "typed_on" date;--> statement-breakpoint
ALTER TABLE "bank_rows" ADD COLUMN "shown_on" date;--> statement-breakpoint
ALTER TABLE "bank_rows" ADD COLUMN "purpose" text DEFAULT 'ordinary' NOT NULL;--> statement-breakpoint
ALTER TABLE "bank_rows" ADD COLUMN "feeds" jsonb DEFAULT '["link"]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "bank_rows" ADD COLUMN "apart_from" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "bank_rows" ADD COLUMN "partner_id" uuid;--> statement-breakpoint
ALTER TABLE "bank_rows" ADD COLUMN "move" jsonb;--> statement-breakpoint
ALTER TABLE "bank_rows" ADD COLUMN "question" text;--> statement-breakpoint
ALTER TABLE "bank_users" ADD COLUMN "linking_since" date;--> statement-breakpoint
ALTER TABLE "bank_users" ADD COLUMN "kept_out" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "late_due_day" integer;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "every" "bill_interval" DEFAULT 'month' NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "spread" "bill_spread" DEFAULT 'when_needed' NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "added_on" date;--> statement-breakpoint
ALTER TABLE "allocations" ADD COLUMN "earlier_cents" integer;--> statement-breakpoint
ALTER TABLE "incomes" ADD COLUMN "job_id" uuid;--> statement-breakpoint
ALTER TABLE "incomes" ADD COLUMN "keeps_schedule" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "incomes" ADD COLUMN "held" jsonb;--> statement-breakpoint
ALTER TABLE "incomes" ADD COLUMN "is_in_balance" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "incomes" ADD COLUMN "is_repeat" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "incomes" ADD COLUMN "split_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "incomes" ADD COLUMN "answered_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "split_settings" ADD COLUMN "spreads_bills" boolean;--> statement-breakpoint
ALTER TABLE "split_settings" ADD COLUMN "has_no_bills" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "encouragements" ADD COLUMN "reaction" "reaction";--> statement-breakpoint
ALTER TABLE "family_links" ADD COLUMN "teen_name" text;--> statement-breakpoint
ALTER TABLE "family_links" ADD COLUMN "asked_to_pay_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "achievements" ADD COLUMN "proven_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "game_settings" ADD COLUMN "bill_reminder" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "game_settings" ADD COLUMN "check_in_reminder" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "game_settings" ADD COLUMN "flame_style" text DEFAULT 'classic' NOT NULL;--> statement-breakpoint
ALTER TABLE "game_settings" ADD COLUMN "accent" text DEFAULT 'aubergine' NOT NULL;--> statement-breakpoint
ALTER TABLE "goal_contributions" ADD COLUMN "source_id" uuid;--> statement-breakpoint
ALTER TABLE "identities" ADD COLUMN "refresh_token" text;--> statement-breakpoint
ALTER TABLE "command_outcomes" ADD COLUMN "made_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "command_outcomes" ADD COLUMN "ran_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_points" ADD COLUMN "made_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "roth_contributions" ADD COLUMN "from_invest" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "recurring_splits" ADD COLUMN "bill_id" uuid;--> statement-breakpoint
ALTER TABLE "tab_items" ADD COLUMN "is_payback" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "balance_checks" ADD CONSTRAINT "balance_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_extras" ADD CONSTRAINT "shared_extras_teen_id_users_id_fk" FOREIGN KEY ("teen_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_fundings" ADD CONSTRAINT "goal_fundings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_downloads" ADD CONSTRAINT "store_downloads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_sign_ins" ADD CONSTRAINT "review_sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "balance_checks_version_index" ON "balance_checks" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "balance_checks_standing_index" ON "balance_checks" USING btree ("user_id","standing");--> statement-breakpoint
CREATE INDEX "challenges_version_index" ON "challenges" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "check_ins_version_index" ON "check_ins" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "goal_fundings_version_index" ON "goal_fundings" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "jobs_version_index" ON "jobs" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "store_downloads_user_id_index" ON "store_downloads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bank_accounts_type_index" ON "bank_accounts" USING btree ("user_id","type");--> statement-breakpoint
CREATE INDEX "bank_rows_date_index" ON "bank_rows" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "bill_payments_due_index" ON "bill_payments" USING btree ("user_id","due_on");--> statement-breakpoint
CREATE INDEX "transfers_date_index" ON "transfers" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "goal_contributions_source_index" ON "goal_contributions" USING btree ("user_id","source_id");--> statement-breakpoint
CREATE INDEX "goals_status_index" ON "goals" USING btree ("user_id","status");--> statement-breakpoint
CREATE INDEX "command_outcomes_ran_at_index" ON "command_outcomes" USING btree ("ran_at");--> statement-breakpoint
CREATE INDEX "sync_points_made_at_index" ON "sync_points" USING btree ("made_at");--> statement-breakpoint
CREATE INDEX "recurring_splits_bill_index" ON "recurring_splits" USING btree ("user_id","bill_id");--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_late_due_day_range" CHECK ("bills"."late_due_day" between 29 and 31);--> statement-breakpoint
ALTER TABLE "tab_items" ADD CONSTRAINT "tab_items_amount_range" CHECK ("tab_items"."amount_cents" between -100000000 and 100000000);