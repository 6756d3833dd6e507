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
ALTER TABLE "apple_identities" ADD CONSTRAINT "apple_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expense_lines" ADD CONSTRAINT "expense_lines_user_id_shift_id_shifts_user_id_id_fk" FOREIGN KEY ("user_id","shift_id") REFERENCES "public"."shifts"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "income_lines" ADD CONSTRAINT "income_lines_user_id_shift_id_shifts_user_id_id_fk" FOREIGN KEY ("user_id","shift_id") REFERENCES "public"."shifts"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_identities_user" ON "apple_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bookings_changes" ON "bookings" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE UNIQUE INDEX "income_lines_one_live" ON "income_lines" USING btree ("id","user_id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "shifts_changes" ON "shifts" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_one_open" ON "shifts" USING btree ("user_id") WHERE end_at is null;