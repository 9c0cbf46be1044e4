CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "media_purges" (
	"directory" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"temp_unit" text,
	"main_currency" text,
	"home_city" text,
	"home_lat" double precision,
	"home_lon" double precision
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" text DEFAULT 'owner' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"user_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"insertion_order" bigserial NOT NULL,
	"kind" text NOT NULL,
	"input" jsonb NOT NULL,
	"item_id" uuid,
	"source_photo_key" text,
	"charged_month" text,
	"state" text DEFAULT 'queued' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"error" text,
	"result" jsonb,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"started_at" timestamp (3) with time zone,
	"lease_expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "jobs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_subscriptions" (
	"store" text NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid,
	"plan" text NOT NULL,
	"period_started_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"grace_ends_at" timestamp (3) with time zone,
	"grace_reported_at" timestamp (3) with time zone,
	"replaced_subscription_id" text,
	CONSTRAINT "store_subscriptions_store_subscription_id_pk" PRIMARY KEY("store","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "plan_entries" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"outfit_id" uuid NOT NULL,
	CONSTRAINT "plan_entries_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "wear_days" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"outfit_id" uuid NOT NULL,
	CONSTRAINT "wear_days_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "wear_records" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"item_id" uuid NOT NULL,
	"insertion_order" bigserial NOT NULL,
	CONSTRAINT "wear_records_user_id_date_item_id_pk" PRIMARY KEY("user_id","date","item_id")
);
--> statement-breakpoint
CREATE TABLE "catalog_decisions" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"moderator_id" uuid,
	"action" text NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"entry_id" uuid,
	"request_count" integer NOT NULL,
	"decided_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"normalized_name" text NOT NULL,
	"merged_into_id" uuid
);
--> statement-breakpoint
CREATE TABLE "catalog_requests" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"normalized_name" text NOT NULL,
	"note" text,
	"status" text NOT NULL,
	"entry_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "catalog_requests_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "collection_outfits" (
	"user_id" uuid NOT NULL,
	"collection_id" uuid NOT NULL,
	"outfit_id" uuid NOT NULL,
	"insertion_order" bigserial NOT NULL,
	CONSTRAINT "collection_outfits_user_id_collection_id_outfit_id_pk" PRIMARY KEY("user_id","collection_id","outfit_id")
);
--> statement-breakpoint
CREATE TABLE "collections" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"start_date" date,
	"end_date" date,
	"destination" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "collections_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "packed_items" (
	"user_id" uuid NOT NULL,
	"collection_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"insertion_order" bigserial NOT NULL,
	CONSTRAINT "packed_items_user_id_collection_id_item_id_pk" PRIMARY KEY("user_id","collection_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"garment_type" text,
	"colors" text[] NOT NULL,
	"seasons" text[] NOT NULL,
	"brand_id" uuid,
	"material_ids" uuid[] NOT NULL,
	"price" numeric,
	"currency" text NOT NULL,
	"purchase_date" date,
	"labels" text[] NOT NULL,
	"default_fields" text[] NOT NULL,
	"original_photo_key" text NOT NULL,
	"original_aspect_ratio" double precision NOT NULL,
	"processed_photo_key" text,
	"processed_aspect_ratio" double precision,
	"mask_key" text,
	"is_background_removed" boolean DEFAULT false NOT NULL,
	"is_enhanced" boolean DEFAULT false NOT NULL,
	"has_enhancement" boolean DEFAULT false NOT NULL,
	"needs_cutout_check" boolean DEFAULT false NOT NULL,
	"processing_state" text DEFAULT 'processing' NOT NULL,
	"processing_error" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "items_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"content_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"unreferenced_since" timestamp (3) with time zone,
	CONSTRAINT "media_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "canvas_pieces" (
	"user_id" uuid NOT NULL,
	"outfit_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"scale" double precision NOT NULL,
	"rotation" double precision NOT NULL,
	"z" integer NOT NULL,
	"insertion_order" bigserial NOT NULL,
	CONSTRAINT "canvas_pieces_user_id_outfit_id_item_id_pk" PRIMARY KEY("user_id","outfit_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "outfits" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"occasion" text NOT NULL,
	"temp_min_c" integer,
	"temp_max_c" integer,
	"inspiration_images" jsonb NOT NULL,
	"shopping_links" jsonb NOT NULL,
	"model_preview_key" text,
	"model_preview_item_ids" uuid[] NOT NULL,
	"canvas_revision" uuid NOT NULL,
	"background" jsonb NOT NULL,
	"missing_piece_count" integer DEFAULT 0 NOT NULL,
	"thumbnail_key" text,
	"thumbnail_signature" text,
	"source" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "outfits_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "sign_in_nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "processed_mutations" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "processed_mutations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_changes" (
	"user_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"row_id" text NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "sync_changes_user_id_entity_row_id_pk" PRIMARY KEY("user_id","entity","row_id")
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weather_cells" (
	"id" text PRIMARY KEY NOT NULL,
	"forecast" jsonb,
	"fetched_at" timestamp (3) with time zone,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"is_request_active" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_subscriptions" ADD CONSTRAINT "store_subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_entries" ADD CONSTRAINT "plan_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_entries" ADD CONSTRAINT "plan_entries_user_id_outfit_id_outfits_user_id_id_fk" FOREIGN KEY ("user_id","outfit_id") REFERENCES "public"."outfits"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wear_days" ADD CONSTRAINT "wear_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wear_records" ADD CONSTRAINT "wear_records_user_id_date_wear_days_user_id_date_fk" FOREIGN KEY ("user_id","date") REFERENCES "public"."wear_days"("user_id","date") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wear_records" ADD CONSTRAINT "wear_records_user_id_item_id_items_user_id_id_fk" FOREIGN KEY ("user_id","item_id") REFERENCES "public"."items"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_decisions" ADD CONSTRAINT "catalog_decisions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_decisions" ADD CONSTRAINT "catalog_decisions_entry_id_catalog_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."catalog_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_entries" ADD CONSTRAINT "catalog_entries_merged_into_id_catalog_entries_id_fk" FOREIGN KEY ("merged_into_id") REFERENCES "public"."catalog_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_requests" ADD CONSTRAINT "catalog_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_requests" ADD CONSTRAINT "catalog_requests_entry_id_catalog_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."catalog_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collection_outfits" ADD CONSTRAINT "collection_outfits_collection_fk" FOREIGN KEY ("user_id","collection_id") REFERENCES "public"."collections"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collection_outfits" ADD CONSTRAINT "collection_outfits_user_id_outfit_id_outfits_user_id_id_fk" FOREIGN KEY ("user_id","outfit_id") REFERENCES "public"."outfits"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packed_items" ADD CONSTRAINT "packed_items_collection_fk" FOREIGN KEY ("user_id","collection_id") REFERENCES "public"."collections"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packed_items" ADD CONSTRAINT "packed_items_user_id_item_id_items_user_id_id_fk" FOREIGN KEY ("user_id","item_id") REFERENCES "public"."items"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "canvas_pieces" ADD CONSTRAINT "canvas_pieces_user_id_outfit_id_outfits_user_id_id_fk" FOREIGN KEY ("user_id","outfit_id") REFERENCES "public"."outfits"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "canvas_pieces" ADD CONSTRAINT "canvas_pieces_user_id_item_id_items_user_id_id_fk" FOREIGN KEY ("user_id","item_id") REFERENCES "public"."items"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outfits" ADD CONSTRAINT "outfits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processed_mutations" ADD CONSTRAINT "processed_mutations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_changes" ADD CONSTRAINT "sync_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "jobs_unfinished_index" ON "jobs" USING btree ("user_id","item_id","insertion_order") WHERE "jobs"."state" in ('queued', 'running');--> statement-breakpoint
CREATE INDEX "jobs_user_id_started_at_index" ON "jobs" USING btree ("user_id","started_at");--> statement-breakpoint
CREATE INDEX "jobs_user_id_charged_month_index" ON "jobs" USING btree ("user_id","charged_month");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "store_subscriptions_user_id_index" ON "store_subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "plan_entries_user_id_outfit_id_index" ON "plan_entries" USING btree ("user_id","outfit_id");--> statement-breakpoint
CREATE INDEX "wear_records_user_id_item_id_index" ON "wear_records" USING btree ("user_id","item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "catalog_entries_kind_normalized_name_index" ON "catalog_entries" USING btree ("kind","normalized_name");--> statement-breakpoint
CREATE UNIQUE INDEX "catalog_requests_user_id_kind_normalized_name_index" ON "catalog_requests" USING btree ("user_id","kind","normalized_name");--> statement-breakpoint
CREATE INDEX "catalog_requests_status_kind_normalized_name_index" ON "catalog_requests" USING btree ("status","kind","normalized_name");--> statement-breakpoint
CREATE INDEX "collection_outfits_user_id_outfit_id_index" ON "collection_outfits" USING btree ("user_id","outfit_id");--> statement-breakpoint
CREATE INDEX "packed_items_user_id_item_id_index" ON "packed_items" USING btree ("user_id","item_id");--> statement-breakpoint
CREATE INDEX "items_user_id_created_at_id_index" ON "items" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "canvas_pieces_user_id_item_id_index" ON "canvas_pieces" USING btree ("user_id","item_id");--> statement-breakpoint
CREATE INDEX "outfits_user_id_canvas_revision_index" ON "outfits" USING btree ("user_id","canvas_revision");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_nonces_expires_at_index" ON "sign_in_nonces" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_changes_user_id_version_index" ON "sync_changes" USING btree ("user_id","version");