CREATE TYPE "public"."plan" AS ENUM('free', 'solo', 'family');--> statement-breakpoint
CREATE TYPE "public"."bank_account_status" AS ENUM('active', 'needs_reauth', 'unlinked');--> statement-breakpoint
CREATE TYPE "public"."bank_account_type" AS ENUM('checking', 'savings');--> statement-breakpoint
CREATE TYPE "public"."bank_direction" AS ENUM('debit', 'credit');--> statement-breakpoint
CREATE TYPE "public"."bank_row_outcome" AS ENUM('imported', 'joined', 'separated', 'waiting', 'left_out', 'replaced', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."bank_sync_problem" AS ENUM('refused', 'slow');--> statement-breakpoint
CREATE TYPE "public"."detection_state" AS ENUM('new', 'kept', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."sample_bank_behaviour" AS ENUM('normal', 'refuse', 'stall', 'needs_reauth');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('paid', 'skipped', 'undone');--> statement-breakpoint
CREATE TYPE "public"."income_kind" AS ENUM('paycheck', 'gift', 'side_gig', 'refund');--> statement-breakpoint
CREATE TYPE "public"."income_status" AS ENUM('pending_split', 'split');--> statement-breakpoint
CREATE TYPE "public"."leftover_choice" AS ENUM('spend', 'save', 'goals');--> statement-breakpoint
CREATE TYPE "public"."origin" AS ENUM('manual', 'bank');--> statement-breakpoint
CREATE TYPE "public"."overspend_choice" AS ENUM('spend', 'save');--> statement-breakpoint
CREATE TYPE "public"."pay_frequency" AS ENUM('weekly', 'biweekly', 'semimonthly', 'monthly');--> statement-breakpoint
CREATE TYPE "public"."personality" AS ENUM('spender', 'saver', 'balanced', 'goal_getter', 'custom');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('solo', 'teen', 'parent');--> statement-breakpoint
CREATE TYPE "public"."semimonthly_days" AS ENUM('15_and_last', '1_and_15');--> statement-breakpoint
CREATE TYPE "public"."theme" AS ENUM('system', 'light', 'dark');--> statement-breakpoint
CREATE TYPE "public"."family_news_kind" AS ENUM('joined', 'left', 'split');--> statement-breakpoint
CREATE TYPE "public"."link_status" AS ENUM('pending', 'active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."celebration_style" AS ENUM('full', 'still', 'off');--> statement-breakpoint
CREATE TYPE "public"."goal_starting_source" AS ENUM('bucket', 'outside');--> statement-breakpoint
CREATE TYPE "public"."goal_status" AS ENUM('active', 'completed', 'archived');--> statement-breakpoint
CREATE TYPE "public"."identity_provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."billing_store" AS ENUM('app_store', 'play', 'test');--> statement-breakpoint
CREATE TYPE "public"."bucket" AS ENUM('spend', 'save', 'invest', 'goals');--> statement-breakpoint
CREATE TYPE "public"."payment_app" AS ENUM('venmo', 'cashapp', 'none');--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"network_hash" text NOT NULL,
	"tries_from_network" integer DEFAULT 0 NOT NULL,
	"tries_from_elsewhere" integer DEFAULT 0 NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"plan_expires_at" timestamp with time zone,
	"is_sample" boolean DEFAULT false NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "bank_accounts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"provider_item_id" text NOT NULL,
	"bank_name" text NOT NULL,
	"type" "bank_account_type" NOT NULL,
	"mask" varchar(4) NOT NULL,
	"balance_cents" bigint NOT NULL,
	"linked_on" date NOT NULL,
	"last_synced_at" timestamp(3) with time zone,
	"status" "bank_account_status" NOT NULL,
	"problem" "bank_sync_problem",
	CONSTRAINT "bank_accounts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "bank_cursors" (
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"provider_account_id" text NOT NULL,
	"cursor" text,
	CONSTRAINT "bank_cursors_user_id_account_id_pk" PRIMARY KEY("user_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "bank_payees" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"sightings" jsonb NOT NULL,
	"not_paycheck" boolean NOT NULL,
	"last_entry_id" uuid,
	CONSTRAINT "bank_payees_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "bank_rows" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"bank_txn_id" text NOT NULL,
	"account_id" uuid NOT NULL,
	"direction" "bank_direction" NOT NULL,
	"amount_cents" integer NOT NULL,
	"date" date NOT NULL,
	"merchant" text NOT NULL,
	"merchant_key" text NOT NULL,
	"category" text NOT NULL,
	"pending" boolean NOT NULL,
	"outcome" "bank_row_outcome" NOT NULL,
	"entry_id" uuid,
	"typed_cents" integer,
	CONSTRAINT "bank_rows_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "bank_rows_amount_range" CHECK ("bank_rows"."amount_cents" between 1 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "bank_users" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"time_zone" text NOT NULL,
	"unlinks" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "detected_subscriptions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"merchant" text NOT NULL,
	"merchant_key" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"interval_days" integer NOT NULL,
	"last_seen" date NOT NULL,
	"state" "detection_state" NOT NULL,
	"bill_id" uuid,
	CONSTRAINT "detected_subscriptions_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "detected_subscriptions_amount_range" CHECK ("detected_subscriptions"."amount_cents" between 1 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "sample_bank_customers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"first_connected_on" date,
	"shared_accounts" text[] DEFAULT '{}' NOT NULL,
	"behaviour" "sample_bank_behaviour" DEFAULT 'normal' NOT NULL,
	"session_hash" text,
	"session_expires_at" timestamp with time zone,
	"return_url" text,
	CONSTRAINT "sample_bank_customers_sessionHash_unique" UNIQUE("session_hash")
);
--> statement-breakpoint
CREATE TABLE "bill_payments" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"bill_id" uuid NOT NULL,
	"due_on" date NOT NULL,
	"status" "payment_status" NOT NULL,
	"paid_on" date,
	"transaction_id" uuid,
	CONSTRAINT "bill_payments_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "bills" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"due_day" integer NOT NULL,
	"recurring" boolean NOT NULL,
	"first_due_on" date NOT NULL,
	"last_paid_on" date,
	"match_merchant" text,
	CONSTRAINT "bills_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "bills_amount_range" CHECK ("bills"."amount_cents" between 1 and 100000000),
	CONSTRAINT "bills_due_day_range" CHECK ("bills"."due_day" between 1 and 28)
);
--> statement-breakpoint
CREATE TABLE "allocations" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"income_id" uuid NOT NULL,
	"bucket" "bucket" NOT NULL,
	"amount_cents" integer NOT NULL,
	"moved" boolean NOT NULL,
	"moved_at" timestamp(3) with time zone,
	"moved_on" date,
	CONSTRAINT "allocations_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "allocations_amount_range" CHECK ("allocations"."amount_cents" between 0 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "incomes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"spend_pct" integer NOT NULL,
	"save_pct" integer NOT NULL,
	"invest_pct" integer NOT NULL,
	"goals_pct" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	"date" date NOT NULL,
	"kind" "income_kind" NOT NULL,
	"source" text NOT NULL,
	"bank_txn_id" text,
	"status" "income_status" NOT NULL,
	"returned_to" "bucket",
	"leftover_choice" "leftover_choice",
	"overspend_choice" "overspend_choice",
	"logged_on" date NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "incomes_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "incomes_amount_range" CHECK ("incomes"."amount_cents" between 1 and 100000000),
	CONSTRAINT "incomes_split" CHECK ("incomes"."spend_pct" + "incomes"."save_pct" + "incomes"."invest_pct" + "incomes"."goals_pct" = 100 and least("incomes"."spend_pct", "incomes"."save_pct", "incomes"."invest_pct", "incomes"."goals_pct") >= 0)
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"role" "user_role" NOT NULL,
	"display_name" text NOT NULL,
	"theme" "theme" NOT NULL,
	"hide_amounts" boolean NOT NULL,
	CONSTRAINT "profiles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "split_settings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"spend_pct" integer NOT NULL,
	"save_pct" integer NOT NULL,
	"invest_pct" integer NOT NULL,
	"goals_pct" integer NOT NULL,
	"personality" "personality" NOT NULL,
	"set_by" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"pay_frequency" "pay_frequency" NOT NULL,
	"semimonthly_days" "semimonthly_days" NOT NULL,
	"corrected_payday" date,
	"corrected_after" date,
	"leftover_default" "leftover_choice",
	"overspend_default" "overspend_choice",
	CONSTRAINT "split_settings_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "split_settings_split" CHECK ("split_settings"."spend_pct" + "split_settings"."save_pct" + "split_settings"."invest_pct" + "split_settings"."goals_pct" = 100 and least("split_settings"."spend_pct", "split_settings"."save_pct", "split_settings"."invest_pct", "split_settings"."goals_pct") >= 0)
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"amount_cents" integer NOT NULL,
	"merchant" text NOT NULL,
	"date" date NOT NULL,
	"bucket" "bucket" NOT NULL,
	"category" text NOT NULL,
	"origin" "origin" NOT NULL,
	"bank_txn_id" text,
	"bank_account_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "transactions_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "transactions_amount_range" CHECK ("transactions"."amount_cents" between 1 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"from_bucket" "bucket",
	"to_bucket" "bucket" NOT NULL,
	"amount_cents" integer NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "transfers_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "transfers_amount_range" CHECK ("transfers"."amount_cents" between 1 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "encouragements" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"from_id" uuid NOT NULL,
	"from_name" text NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"read" boolean NOT NULL,
	"message" varchar(280) NOT NULL,
	CONSTRAINT "encouragements_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "family_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"teen_id" uuid NOT NULL,
	"parent_id" uuid,
	"status" "link_status" NOT NULL,
	"invite_code" varchar(8) NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"linked_at" timestamp with time zone,
	CONSTRAINT "family_links_inviteCode_unique" UNIQUE("invite_code"),
	CONSTRAINT "family_links_active_parent" CHECK (status <> 'active' or (parent_id is not null and parent_id <> teen_id))
);
--> statement-breakpoint
CREATE TABLE "family_news" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"from_id" uuid NOT NULL,
	"from_name" text NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"read" boolean NOT NULL,
	"kind" "family_news_kind" NOT NULL,
	"change" jsonb,
	CONSTRAINT "family_news_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "achievements" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"code" text NOT NULL,
	"earned_on" date NOT NULL,
	"earned_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "achievements_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "game_settings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"celebrations" "celebration_style" NOT NULL,
	"haptics" boolean NOT NULL,
	"payday_reminder" boolean NOT NULL,
	"deadline_reminder" boolean NOT NULL,
	CONSTRAINT "game_settings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "played_celebrations" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"played_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "played_celebrations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "goal_contributions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"goal_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "goal_contributions_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "goal_contributions_amount_range" CHECK ("goal_contributions"."amount_cents" between -100000000 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"target_cents" integer NOT NULL,
	"starting_cents" integer NOT NULL,
	"starting_source" "goal_starting_source" NOT NULL,
	"target_date" date,
	"icon" text NOT NULL,
	"status" "goal_status" NOT NULL,
	"completed_at" timestamp(3) with time zone,
	"completed_on" date,
	"created_on" date NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "goals_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "goals_target_amount_range" CHECK ("goals"."target_cents" between 1 and 100000000),
	CONSTRAINT "goals_starting_amount_range" CHECK ("goals"."starting_cents" between 0 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" "identity_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "command_outcomes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"refusal" jsonb,
	CONSTRAINT "command_outcomes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_points" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "sync_points_user_id_version_pk" PRIMARY KEY("user_id","version")
);
--> statement-breakpoint
CREATE TABLE "plan_statuses" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"subscription" jsonb,
	"request" jsonb,
	"trial_used" boolean NOT NULL,
	"covers" jsonb NOT NULL,
	"teens" jsonb NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "plan_statuses_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "store_subscriptions" (
	"key" text PRIMARY KEY NOT NULL,
	"store" "billing_store" NOT NULL,
	"report" jsonb NOT NULL,
	"first_trial_at" text,
	"is_replaced" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscription_owners" (
	"key" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"trial_counts" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "test_store_shoppers" (
	"key" text PRIMARY KEY NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"shopper" jsonb NOT NULL,
	"signed_at" text NOT NULL,
	"renews_at" timestamp(3) with time zone,
	CONSTRAINT "test_store_shoppers_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "test_store_signers" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"signer" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "annual_limits" (
	"tax_year" integer PRIMARY KEY NOT NULL,
	"roth_limit_cents" integer NOT NULL,
	CONSTRAINT "annual_limits_amount_range" CHECK ("annual_limits"."roth_limit_cents" between 1 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "gross_incomes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"tax_year" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	CONSTRAINT "gross_incomes_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "gross_incomes_amount_range" CHECK ("gross_incomes"."amount_cents" between 0 and 100000000),
	CONSTRAINT "gross_incomes_year_range" CHECK ("gross_incomes"."tax_year" between 1999 and 2099)
);
--> statement-breakpoint
CREATE TABLE "roth_contributions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"amount_cents" integer NOT NULL,
	"date" date NOT NULL,
	"tax_year" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "roth_contributions_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "roth_contributions_amount_range" CHECK ("roth_contributions"."amount_cents" between 1 and 100000000),
	CONSTRAINT "roth_contributions_year_range" CHECK ("roth_contributions"."tax_year" between 1999 and 2099)
);
--> statement-breakpoint
CREATE TABLE "own_handles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"venmo" text,
	"cashapp" text,
	CONSTRAINT "own_handles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "people" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"payment_app" "payment_app" NOT NULL,
	"payment_handle" text,
	CONSTRAINT "people_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "recurring_splits" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"total_cents" integer NOT NULL,
	"day_of_month" integer NOT NULL,
	"shares" jsonb NOT NULL,
	"started_on" date NOT NULL,
	"last_run_on" date,
	"ended_on" date,
	CONSTRAINT "recurring_splits_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "recurring_splits_amount_range" CHECK ("recurring_splits"."total_cents" between 1 and 100000000),
	CONSTRAINT "recurring_splits_day_range" CHECK ("recurring_splits"."day_of_month" between 1 and 31)
);
--> statement-breakpoint
CREATE TABLE "repayments" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"person_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"date" date NOT NULL,
	"routed_to_buckets" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "repayments_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "repayments_amount_range" CHECK ("repayments"."amount_cents" between 1 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "tab_items" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"person_id" uuid NOT NULL,
	"description" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"date" date NOT NULL,
	"source_txn_id" uuid,
	"recurring_bill_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "tab_items_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "tab_items_amount_range" CHECK ("tab_items"."amount_cents" between 1 and 100000000)
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_accounts" ADD CONSTRAINT "bank_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_cursors" ADD CONSTRAINT "bank_cursors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_payees" ADD CONSTRAINT "bank_payees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_rows" ADD CONSTRAINT "bank_rows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_users" ADD CONSTRAINT "bank_users_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "detected_subscriptions" ADD CONSTRAINT "detected_subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sample_bank_customers" ADD CONSTRAINT "sample_bank_customers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_payments" ADD CONSTRAINT "bill_payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_payments" ADD CONSTRAINT "bill_payments_bill_key" FOREIGN KEY ("user_id","bill_id") REFERENCES "public"."bills"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_income_key" FOREIGN KEY ("user_id","income_id") REFERENCES "public"."incomes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incomes" ADD CONSTRAINT "incomes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "split_settings" ADD CONSTRAINT "split_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "encouragements" ADD CONSTRAINT "encouragements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_links" ADD CONSTRAINT "family_links_teen_id_users_id_fk" FOREIGN KEY ("teen_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_links" ADD CONSTRAINT "family_links_parent_id_users_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_news" ADD CONSTRAINT "family_news_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "achievements" ADD CONSTRAINT "achievements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_settings" ADD CONSTRAINT "game_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "played_celebrations" ADD CONSTRAINT "played_celebrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_contributions" ADD CONSTRAINT "goal_contributions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_contributions" ADD CONSTRAINT "goal_contributions_goal_key" FOREIGN KEY ("user_id","goal_id") REFERENCES "public"."goals"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "command_outcomes" ADD CONSTRAINT "command_outcomes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_points" ADD CONSTRAINT "sync_points_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_statuses" ADD CONSTRAINT "plan_statuses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_owners" ADD CONSTRAINT "subscription_owners_key_store_subscriptions_key_fk" FOREIGN KEY ("key") REFERENCES "public"."store_subscriptions"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_owners" ADD CONSTRAINT "subscription_owners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gross_incomes" ADD CONSTRAINT "gross_incomes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roth_contributions" ADD CONSTRAINT "roth_contributions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "own_handles" ADD CONSTRAINT "own_handles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_splits" ADD CONSTRAINT "recurring_splits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repayments" ADD CONSTRAINT "repayments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repayments" ADD CONSTRAINT "repayments_person_key" FOREIGN KEY ("user_id","person_id") REFERENCES "public"."people"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tab_items" ADD CONSTRAINT "tab_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tab_items" ADD CONSTRAINT "tab_items_person_key" FOREIGN KEY ("user_id","person_id") REFERENCES "public"."people"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_hash_index" ON "sign_in_codes" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "users_samples_index" ON "users" USING btree ("created_at") WHERE "users"."is_sample";--> statement-breakpoint
CREATE INDEX "bank_accounts_version_index" ON "bank_accounts" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "bank_payees_version_index" ON "bank_payees" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "bank_rows_version_index" ON "bank_rows" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "detected_subscriptions_version_index" ON "detected_subscriptions" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "detected_subscriptions_merchant_index" ON "detected_subscriptions" USING btree ("user_id","merchant_key");--> statement-breakpoint
CREATE INDEX "bill_payments_version_index" ON "bill_payments" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "bill_payments_bill_index" ON "bill_payments" USING btree ("user_id","bill_id");--> statement-breakpoint
CREATE INDEX "bill_payments_transaction_index" ON "bill_payments" USING btree ("user_id","transaction_id");--> statement-breakpoint
CREATE INDEX "bills_version_index" ON "bills" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "allocations_version_index" ON "allocations" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "allocations_income_index" ON "allocations" USING btree ("user_id","income_id");--> statement-breakpoint
CREATE INDEX "incomes_version_index" ON "incomes" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "incomes_date_index" ON "incomes" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "profiles_version_index" ON "profiles" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "split_settings_version_index" ON "split_settings" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "transactions_version_index" ON "transactions" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "transactions_date_index" ON "transactions" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "transfers_version_index" ON "transfers" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "encouragements_version_index" ON "encouragements" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "encouragements_from_index" ON "encouragements" USING btree ("user_id","from_id");--> statement-breakpoint
CREATE INDEX "family_links_teen_id_index" ON "family_links" USING btree ("teen_id");--> statement-breakpoint
CREATE INDEX "family_links_parent_id_index" ON "family_links" USING btree ("parent_id");--> statement-breakpoint
CREATE UNIQUE INDEX "family_links_one_active" ON "family_links" USING btree ("teen_id","parent_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "family_news_version_index" ON "family_news" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "family_news_from_index" ON "family_news" USING btree ("user_id","from_id");--> statement-breakpoint
CREATE INDEX "achievements_version_index" ON "achievements" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "game_settings_version_index" ON "game_settings" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "played_celebrations_version_index" ON "played_celebrations" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "goal_contributions_version_index" ON "goal_contributions" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "goal_contributions_goal_index" ON "goal_contributions" USING btree ("user_id","goal_id");--> statement-breakpoint
CREATE INDEX "goals_version_index" ON "goals" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "plan_statuses_version_index" ON "plan_statuses" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "subscription_owners_user_id_index" ON "subscription_owners" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "gross_incomes_version_index" ON "gross_incomes" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "roth_contributions_version_index" ON "roth_contributions" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "own_handles_version_index" ON "own_handles" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "people_version_index" ON "people" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "recurring_splits_version_index" ON "recurring_splits" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "repayments_version_index" ON "repayments" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "repayments_person_index" ON "repayments" USING btree ("user_id","person_id");--> statement-breakpoint
CREATE INDEX "tab_items_version_index" ON "tab_items" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "tab_items_person_index" ON "tab_items" USING btree ("user_id","person_id");--> statement-breakpoint
CREATE INDEX "tab_items_source_index" ON "tab_items" USING btree ("user_id","source_txn_id");--> statement-breakpoint
CREATE INDEX "tab_items_recurring_index" ON "tab_items" USING btree ("user_id","recurring_bill_id");