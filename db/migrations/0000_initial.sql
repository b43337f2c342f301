CREATE TABLE "one_time_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"language" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	CONSTRAINT "push_devices_token" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "account_states" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"memory" jsonb NOT NULL,
	"live" jsonb NOT NULL,
	"batch_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"saved_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"server" text NOT NULL,
	"login" text NOT NULL,
	"kind" text NOT NULL,
	"start_balance" numeric,
	"currency" text,
	"status" text NOT NULL,
	"failure_reason" text,
	"can_trade" boolean DEFAULT false NOT NULL,
	"history_import" jsonb,
	"engine_id" text,
	"epoch" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"ref" uuid DEFAULT gen_random_uuid() NOT NULL,
	"key_id" text NOT NULL,
	"sealed_password" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drawings" (
	"user_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"id" uuid NOT NULL,
	"tool" text NOT NULL,
	"points" jsonb NOT NULL,
	"version" integer NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "drawings_user_id_symbol_id_pk" PRIMARY KEY("user_id","symbol","id")
);
--> statement-breakpoint
CREATE TABLE "broker_servers" (
	"name" text PRIMARY KEY NOT NULL,
	"clock" jsonb
);
--> statement-breakpoint
CREATE TABLE "engines" (
	"id" text PRIMARY KEY NOT NULL,
	"run_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"url" text NOT NULL,
	"capacity" integer NOT NULL,
	"servers" text[] DEFAULT '{}' NOT NULL,
	"reserved_for_user_id" uuid,
	"heartbeat_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"key" text,
	"code" text NOT NULL,
	"params" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"latency_micros" integer,
	CONSTRAINT "events_key" UNIQUE("account_id","key")
);
--> statement-breakpoint
CREATE TABLE "exit_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"status" text NOT NULL,
	"plan" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rule_sets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"rule_set" jsonb NOT NULL,
	CONSTRAINT "rule_sets_version" UNIQUE("account_id","version")
);
--> statement-breakpoint
CREATE TABLE "deals" (
	"account_id" uuid NOT NULL,
	"ticket" text NOT NULL,
	"order" text NOT NULL,
	"position_id" text NOT NULL,
	"time" bigint NOT NULL,
	"broker_time" bigint NOT NULL,
	"type" integer NOT NULL,
	"entry" integer NOT NULL,
	"reason" integer NOT NULL,
	"magic" text NOT NULL,
	"symbol" text NOT NULL,
	"volume" numeric NOT NULL,
	"price" numeric NOT NULL,
	"profit" numeric NOT NULL,
	"commission" numeric NOT NULL,
	"swap" numeric NOT NULL,
	"fee" numeric NOT NULL,
	"comment" text NOT NULL,
	CONSTRAINT "deals_ticket_account_id_pk" PRIMARY KEY("ticket","account_id")
);
--> statement-breakpoint
CREATE TABLE "position_notes" (
	"account_id" uuid NOT NULL,
	"position_id" text NOT NULL,
	"seen_fills" jsonb NOT NULL,
	"found_fills" jsonb NOT NULL,
	"seen_extremes" jsonb NOT NULL,
	"found_extremes" jsonb NOT NULL,
	CONSTRAINT "position_notes_account_id_position_id_pk" PRIMARY KEY("account_id","position_id")
);
--> statement-breakpoint
CREATE TABLE "trade_sums" (
	"account_id" uuid NOT NULL,
	"hours" integer NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"symbol" text NOT NULL,
	"origin" text NOT NULL,
	"trades" integer NOT NULL,
	"wins" integer NOT NULL,
	"losses" integer NOT NULL,
	"won" numeric NOT NULL,
	"lost" numeric NOT NULL,
	"commission" numeric NOT NULL,
	"swap" numeric NOT NULL,
	"slippage_trades" integer NOT NULL,
	"slippage_cost" numeric NOT NULL,
	"mfe_trades" integer NOT NULL,
	"mfe_amount" numeric NOT NULL,
	"captured_amount" numeric NOT NULL,
	CONSTRAINT "trade_sums_account_id_hours_start_symbol_origin_pk" PRIMARY KEY("account_id","hours","start","symbol","origin")
);
--> statement-breakpoint
CREATE TABLE "trades" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"position_id" text NOT NULL,
	"symbol" text NOT NULL,
	"side" text NOT NULL,
	"origin" text NOT NULL,
	"volume" numeric NOT NULL,
	"digits" integer NOT NULL,
	"pip_size" numeric NOT NULL,
	"open_time" timestamp (3) with time zone,
	"close_time" timestamp (3) with time zone NOT NULL,
	"requested_open" numeric,
	"filled_open" numeric,
	"requested_close" numeric,
	"filled_close" numeric NOT NULL,
	"pips" numeric,
	"pnl" numeric NOT NULL,
	"commission" numeric NOT NULL,
	"swap" numeric NOT NULL,
	"entry_slippage_pips" numeric,
	"exit_slippage_pips" numeric,
	"slippage_cost" numeric,
	"latency_ms" integer,
	"mfe_pips" numeric,
	"mae_pips" numeric,
	"mfe_amount" numeric,
	"mae_amount" numeric,
	"left_behind_pips" numeric,
	"left_behind_amount" numeric,
	"captured_pct" numeric,
	"close_reason" text NOT NULL,
	"legs" jsonb NOT NULL,
	"estimated" jsonb NOT NULL,
	"lookups_left" integer NOT NULL,
	CONSTRAINT "trades_position_id_account_id_id_pk" PRIMARY KEY("position_id","account_id","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"biometric_lock" boolean DEFAULT false NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"push_alerts" boolean DEFAULT true NOT NULL,
	"email_alerts" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_states" ADD CONSTRAINT "account_states_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_engine_id_engines_id_fk" FOREIGN KEY ("engine_id") REFERENCES "public"."engines"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drawings" ADD CONSTRAINT "drawings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exit_plans" ADD CONSTRAINT "exit_plans_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rule_sets" ADD CONSTRAINT "rule_sets_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "position_notes" ADD CONSTRAINT "position_notes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trade_sums" ADD CONSTRAINT "trade_sums_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "push_devices_session_id_index" ON "push_devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "accounts_user_id_index" ON "accounts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "accounts_engine_id_index" ON "accounts" USING btree ("engine_id");--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_one_trader" ON "accounts" USING btree ("server","login") WHERE can_trade;--> statement-breakpoint
CREATE INDEX "events_account_id_at_sequence_index" ON "events" USING btree ("account_id","at","sequence");--> statement-breakpoint
CREATE INDEX "exit_plans_account_id_created_at_index" ON "exit_plans" USING btree ("account_id","created_at");--> statement-breakpoint
CREATE INDEX "deals_position_id_account_id_index" ON "deals" USING btree ("position_id","account_id");--> statement-breakpoint
CREATE INDEX "deals_account_id_time_index" ON "deals" USING btree ("account_id","time");--> statement-breakpoint
CREATE INDEX "trades_by_time" ON "trades" USING btree ("account_id","origin","close_time","id");--> statement-breakpoint
CREATE INDEX "trades_by_symbol" ON "trades" USING btree ("account_id","symbol","origin","close_time","id");--> statement-breakpoint
CREATE INDEX "trades_to_look_up" ON "trades" USING btree ("account_id","lookups_left","close_time") WHERE lookups_left > 0;