CREATE TYPE "public"."close_policy" AS ENUM('refund', 'carry_over');--> statement-breakpoint
CREATE TYPE "public"."event_status" AS ENUM('draft', 'live', 'closed');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('admin', 'vendor');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('invited', 'active', 'removed');--> statement-breakpoint
CREATE TABLE "quota_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "revoked_tokens" (
	"id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_secret" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"currency" char(3) NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"status" "event_status" DEFAULT 'draft' NOT NULL,
	"close_policy" "close_policy",
	"practice" boolean DEFAULT false NOT NULL,
	"card_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" text NOT NULL,
	"role" "member_role" NOT NULL,
	"stall_id" uuid,
	"invited_email" text NOT NULL,
	"status" "membership_status" NOT NULL,
	"invited_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "memberships_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "vendors_have_a_stall" CHECK (("memberships"."role" = 'vendor') = ("memberships"."stall_id" is not null)),
	CONSTRAINT "removals_have_a_time" CHECK (("memberships"."status" = 'removed') = ("memberships"."removed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "practice_wristbands" (
	"uid" text PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"label" text NOT NULL,
	"image" text NOT NULL,
	"version" integer NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "practice_wristbands_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "stalls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "stalls_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"tokens_from_ms" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_stall_id_stalls_id_fk" FOREIGN KEY ("stall_id") REFERENCES "public"."stalls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_wristbands" ADD CONSTRAINT "practice_wristbands_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stalls" ADD CONSTRAINT "stalls_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "quota_counts_by_expiry" ON "quota_counts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "memberships_by_user" ON "memberships" USING btree ("user_id","event_id");--> statement-breakpoint
CREATE INDEX "memberships_by_event" ON "memberships" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "practice_wristbands_by_event" ON "practice_wristbands" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "stalls_by_event" ON "stalls" USING btree ("event_id");