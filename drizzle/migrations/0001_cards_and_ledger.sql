CREATE TYPE "public"."block_reason" AS ENUM('blocked', 'copied', 'refunded', 'replaced');--> statement-breakpoint
CREATE TYPE "public"."card_status" AS ENUM('active', 'blocked', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."conflict_reason" AS ENUM('duplicate', 'blocked', 'gap', 'mismatch');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('cash', 'external');--> statement-breakpoint
CREATE TYPE "public"."transaction_status" AS ENUM('approved', 'declined', 'conflict');--> statement-breakpoint
CREATE TYPE "public"."transaction_type" AS ENUM('payment', 'topup', 'refund', 'carry_over', 'adjustment');--> statement-breakpoint
CREATE TABLE "card_accounts" (
	"event_id" uuid NOT NULL,
	"uid" text COLLATE "C" NOT NULL,
	"id" uuid,
	"holder_label" text,
	"search_text" text,
	"created_at" timestamp (3) with time zone,
	"status" "card_status" DEFAULT 'active' NOT NULL,
	"server_balance_minor" integer DEFAULT 0 NOT NULL,
	"card_seq" integer DEFAULT 0 NOT NULL,
	"holding_money" boolean DEFAULT false NOT NULL,
	"block_reason" "block_reason",
	"blocked_at" timestamp (3) with time zone,
	"change_number" bigint,
	"has_findings" boolean DEFAULT false NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	"reviewer_email" text,
	"review_note" text,
	"standing" json,
	"tally" json,
	CONSTRAINT "card_accounts_uid_event_id_pk" PRIMARY KEY("uid","event_id")
);
--> statement-breakpoint
CREATE TABLE "desk_actions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"card_uid" text COLLATE "C" NOT NULL,
	"other_event_id" uuid,
	"other_uid" text COLLATE "C",
	"action" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "menu_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"stall_id" uuid NOT NULL,
	"name" text NOT NULL,
	"price_minor" integer NOT NULL,
	"category" text NOT NULL,
	"position" integer NOT NULL,
	"hidden" boolean NOT NULL,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_number" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"stall_id" uuid NOT NULL,
	"vendor_user_id" text NOT NULL,
	"device_id" text NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"note" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_changes" (
	"event_id" uuid NOT NULL,
	"number" bigint NOT NULL,
	"token" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "event_changes_event_id_number_pk" PRIMARY KEY("event_id","number")
);
--> statement-breakpoint
CREATE TABLE "tills" (
	"event_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"user_id" text NOT NULL,
	"stall_id" uuid,
	"held_through" bigint NOT NULL,
	"pending_count" integer NOT NULL,
	"last_sync_at" timestamp (3) with time zone NOT NULL,
	"last_sale_at" timestamp (3) with time zone,
	CONSTRAINT "tills_event_id_device_id_user_id_pk" PRIMARY KEY("event_id","device_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "event_totals" (
	"event_id" uuid NOT NULL,
	"lane" smallint NOT NULL,
	"sales_minor" bigint NOT NULL,
	"sales_count" bigint NOT NULL,
	"conflict_minor" bigint NOT NULL,
	"taken_count" bigint NOT NULL,
	"declined_count" bigint NOT NULL,
	"topups_minor" bigint NOT NULL,
	"paid_in_minor" bigint NOT NULL,
	"paid_out_minor" bigint NOT NULL,
	"on_cards_minor" bigint NOT NULL,
	"owed_minor" bigint NOT NULL,
	"waiting_for_till_minor" bigint NOT NULL,
	"copied_card_minor" bigint NOT NULL,
	"paid_after_block_minor" bigint NOT NULL,
	"mismatch_minor" bigint NOT NULL,
	"closed_without_card_minor" bigint NOT NULL,
	CONSTRAINT "event_totals_event_id_lane_pk" PRIMARY KEY("event_id","lane")
);
--> statement-breakpoint
CREATE TABLE "quarter_totals" (
	"event_id" uuid NOT NULL,
	"lane" smallint NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"sales_minor" bigint NOT NULL,
	"sales_count" bigint NOT NULL,
	CONSTRAINT "quarter_totals_event_id_starts_at_lane_pk" PRIMARY KEY("event_id","starts_at","lane")
);
--> statement-breakpoint
CREATE TABLE "stall_totals" (
	"event_id" uuid NOT NULL,
	"lane" smallint NOT NULL,
	"stall_id" uuid NOT NULL,
	"sales_minor" bigint NOT NULL,
	"sales_count" bigint NOT NULL,
	"conflict_minor" bigint NOT NULL,
	CONSTRAINT "stall_totals_event_id_stall_id_lane_pk" PRIMARY KEY("event_id","stall_id","lane")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"card_uid" text COLLATE "C" NOT NULL,
	"type" "transaction_type" NOT NULL,
	"amount_minor" bigint NOT NULL,
	"settles_minor" bigint NOT NULL,
	"balance_before" bigint NOT NULL,
	"balance_after" bigint NOT NULL,
	"card_seq" integer,
	"prev_mark" text,
	"stall_id" uuid,
	"shift_id" uuid,
	"device_id" text NOT NULL,
	"actor_user_id" text NOT NULL,
	"items" jsonb NOT NULL,
	"method" "payment_method",
	"reverses_id" uuid,
	"unconfirmed" boolean NOT NULL,
	"attempted_type" "transaction_type",
	"status" "transaction_status",
	"conflict_reason" "conflict_reason",
	"decline_reason" text,
	"created_at_device" timestamp (3) with time zone NOT NULL,
	"synced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transactions_id_unconfirmed_pk" PRIMARY KEY("id","unconfirmed")
);
--> statement-breakpoint
ALTER TABLE "card_accounts" ADD CONSTRAINT "card_accounts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "desk_actions" ADD CONSTRAINT "desk_actions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_items" ADD CONSTRAINT "menu_items_stall_id_stalls_id_fk" FOREIGN KEY ("stall_id") REFERENCES "public"."stalls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_stall_id_stalls_id_fk" FOREIGN KEY ("stall_id") REFERENCES "public"."stalls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_changes" ADD CONSTRAINT "event_changes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tills" ADD CONSTRAINT "tills_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "card_accounts_by_link_time" ON "card_accounts" USING btree ("event_id","created_at","uid") WHERE created_at is not null;--> statement-breakpoint
CREATE INDEX "card_accounts_by_change" ON "card_accounts" USING btree ("event_id","change_number") WHERE change_number is not null;--> statement-breakpoint
CREATE INDEX "card_accounts_with_findings" ON "card_accounts" USING btree ("event_id",(reviewed_at is not null),"uid") WHERE has_findings;--> statement-breakpoint
CREATE INDEX "desk_actions_by_card" ON "desk_actions" USING btree ("card_uid","event_id");--> statement-breakpoint
CREATE INDEX "desk_actions_by_other_card" ON "desk_actions" USING btree ("other_uid","other_event_id") WHERE other_uid is not null;--> statement-breakpoint
CREATE INDEX "menu_items_by_change" ON "menu_items" USING btree ("stall_id","change_number");--> statement-breakpoint
CREATE INDEX "shifts_by_stall" ON "shifts" USING btree ("stall_id","opened_at","id");--> statement-breakpoint
CREATE INDEX "transactions_by_chain" ON "transactions" USING btree ("card_uid","event_id","card_seq");--> statement-breakpoint
CREATE INDEX "transactions_by_time" ON "transactions" USING btree ("event_id","created_at_device","id");--> statement-breakpoint
CREATE INDEX "transactions_by_stall" ON "transactions" USING btree ("stall_id","created_at_device");--> statement-breakpoint
CREATE INDEX "transactions_by_shift" ON "transactions" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "transactions_by_rare_type" ON "transactions" USING btree ("event_id","type","created_at_device") WHERE type <> 'payment';--> statement-breakpoint
CREATE INDEX "transactions_by_rare_status" ON "transactions" USING btree ("event_id","status","created_at_device") WHERE status <> 'approved';--> statement-breakpoint
-- Room on each page lets a sale rewrite its account in place, without touching an index.
ALTER TABLE "card_accounts" SET (fillfactor = 70);
