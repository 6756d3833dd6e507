CREATE TABLE "banners" (
	"id" uuid PRIMARY KEY NOT NULL,
	"text_zh" text NOT NULL,
	"text_en" text NOT NULL,
	"url" text,
	"published_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"category" text NOT NULL,
	"text" text NOT NULL,
	"app_version" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "feedback_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"active" boolean NOT NULL,
	"product_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "alert_deliveries" (
	"push_token_id" bigint NOT NULL,
	"alert_id" uuid NOT NULL,
	"is_pushed" boolean NOT NULL,
	CONSTRAINT "alert_deliveries_push_token_id_alert_id_pk" PRIMARY KEY("push_token_id","alert_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subject_key" text,
	"topic" text NOT NULL,
	"title" json NOT NULL,
	"body" json NOT NULL,
	"path" text NOT NULL,
	"item_id" text,
	"source" text,
	"source_version" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"is_dispatched" boolean DEFAULT false NOT NULL,
	CONSTRAINT "alerts_subject_key" UNIQUE("subject_key")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "push_tokens_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"session_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"topics" text[] NOT NULL,
	"locale" text,
	CONSTRAINT "push_tokens_session" UNIQUE("session_hash"),
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "apple_identities" (
	"subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"change_counter" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "database_epoch" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fare_tables" (
	"taxi_type" text NOT NULL,
	"version" text NOT NULL,
	"effective_from" timestamp (3) with time zone NOT NULL,
	"flag_fall_hkd" numeric(10, 1) NOT NULL,
	"flag_km" double precision NOT NULL,
	"step_meters" integer NOT NULL,
	"wait_step_min" integer NOT NULL,
	"step1_hkd" numeric(10, 1) NOT NULL,
	"threshold_hkd" numeric(10, 1) NOT NULL,
	"step2_hkd" numeric(10, 1) NOT NULL,
	"baggage_hkd" numeric(10, 1) NOT NULL,
	"animal_hkd" numeric(10, 1) NOT NULL,
	"booking_hkd" numeric(10, 1) NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "fare_tables_taxi_type_version_pk" PRIMARY KEY("taxi_type","version")
);
--> statement-breakpoint
CREATE TABLE "feed_errors" (
	"source" text PRIMARY KEY NOT NULL,
	"message" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "info_imports" (
	"source" text NOT NULL,
	"version" integer NOT NULL,
	"kind" text NOT NULL,
	"items" json NOT NULL,
	"item_count" integer NOT NULL,
	"credit" json,
	"content_hash" text NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"quiet_at" timestamp (3) with time zone,
	"is_rolled_back" boolean DEFAULT false NOT NULL,
	CONSTRAINT "info_imports_source_version_pk" PRIMARY KEY("source","version")
);
--> statement-breakpoint
CREATE TABLE "info_lists" (
	"kind" text PRIMARY KEY NOT NULL,
	"content" json NOT NULL,
	"content_hash" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"fetched_at" timestamp (3) with time zone,
	"quiet_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"user_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"id" uuid NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"passenger_name" text,
	"passenger_phone" text,
	"pickup_at" timestamp (3) with time zone,
	"pickup_address" text,
	"dropoff_address" text,
	"price_hkd" numeric(10, 1),
	"price_mode" text,
	"flight_no" text,
	"flight_arrival_at" timestamp (3) with time zone,
	"note" text,
	"reminder_min" smallint,
	"status" text,
	"status_updated_at" timestamp (3) with time zone,
	CONSTRAINT "bookings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "expense_lines" (
	"user_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"amount_hkd" numeric(10, 1) NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"kind" text NOT NULL,
	CONSTRAINT "expense_lines_user_id_shift_id_id_pk" PRIMARY KEY("user_id","shift_id","id")
);
--> statement-breakpoint
CREATE TABLE "income_lines" (
	"user_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"amount_hkd" numeric(10, 1) NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"method" text NOT NULL,
	CONSTRAINT "income_lines_user_id_shift_id_id_pk" PRIMARY KEY("user_id","shift_id","id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"display_name" text NOT NULL,
	"driver_type" text NOT NULL,
	"licence_last4" text,
	"phone" text,
	"locale" text NOT NULL,
	"theme" text NOT NULL,
	CONSTRAINT "profiles_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"user_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"id" uuid NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"vehicle_id" uuid,
	"vehicle_plate" text NOT NULL,
	"note" text,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone,
	"end_updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shifts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"user_id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"id" uuid NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"plate" text NOT NULL,
	"type" text NOT NULL,
	"seats" smallint NOT NULL,
	"fuel" text NOT NULL,
	"fleet_name" text,
	"shift_rent_hkd" numeric(10, 1),
	"is_default" boolean NOT NULL,
	CONSTRAINT "vehicles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_deliveries" ADD CONSTRAINT "alert_deliveries_push_token_id_push_tokens_id_fk" FOREIGN KEY ("push_token_id") REFERENCES "public"."push_tokens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_deliveries" ADD CONSTRAINT "alert_deliveries_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apple_identities" ADD CONSTRAINT "apple_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_lines" ADD CONSTRAINT "expense_lines_user_id_shift_id_shifts_user_id_id_fk" FOREIGN KEY ("user_id","shift_id") REFERENCES "public"."shifts"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "income_lines" ADD CONSTRAINT "income_lines_user_id_shift_id_shifts_user_id_id_fk" FOREIGN KEY ("user_id","shift_id") REFERENCES "public"."shifts"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_deliveries_alert" ON "alert_deliveries" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "push_tokens_user" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "apple_identities_user" ON "apple_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bookings_changes" ON "bookings" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE UNIQUE INDEX "income_lines_one_live" ON "income_lines" USING btree ("id","user_id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "shifts_changes" ON "shifts" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_one_open" ON "shifts" USING btree ("user_id") WHERE end_at is null;