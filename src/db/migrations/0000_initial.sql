CREATE TABLE `ai_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`request` text NOT NULL,
	`item_id` text,
	`state` text NOT NULL,
	`progress` real DEFAULT 0 NOT NULL,
	`error` text,
	`result` text,
	`created_at` text NOT NULL
);

CREATE INDEX `ai_jobs_state` ON `ai_jobs` (`state`);
CREATE INDEX `ai_jobs_item_id` ON `ai_jobs` (`item_id`);
CREATE TABLE `catalog_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`alias_ids` text NOT NULL
);

CREATE TABLE `catalog_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`note` text,
	`status` text NOT NULL,
	`entry_id` text,
	`created_at` text NOT NULL
);

CREATE TABLE `collections` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`start_date` text,
	`end_date` text,
	`destination` text,
	`outfit_ids` text NOT NULL,
	`packed_item_ids` text NOT NULL,
	`created_at` text NOT NULL
);

CREATE TABLE `downloads` (
	`media_key` text NOT NULL,
	`size` text NOT NULL,
	PRIMARY KEY(`size`, `media_key`)
);

CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`garment_type` text,
	`colors` text NOT NULL,
	`color_names` text NOT NULL,
	`seasons` text NOT NULL,
	`brand_id` text,
	`material_ids` text NOT NULL,
	`price` text,
	`currency` text NOT NULL,
	`purchase_date` text,
	`labels` text NOT NULL,
	`default_fields` text NOT NULL,
	`original_photo_key` text NOT NULL,
	`original_aspect_ratio` real NOT NULL,
	`processed_photo_key` text,
	`processed_aspect_ratio` real,
	`mask_key` text,
	`is_background_removed` integer NOT NULL,
	`is_enhanced` integer NOT NULL,
	`has_enhancement` integer NOT NULL,
	`needs_cutout_check` integer NOT NULL,
	`processing_state` text NOT NULL,
	`processing_error` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`search_text` text NOT NULL
);

CREATE INDEX `items_created_at` ON `items` (`created_at`,`id`);
CREATE INDEX `items_category` ON `items` (`category`,`created_at`,`id`);
CREATE INDEX `items_processing_state` ON `items` (`processing_state`);
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);

CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity` text NOT NULL,
	`row_id` text NOT NULL,
	`mutation` text NOT NULL,
	`media_keys` text NOT NULL,
	`referenced_ids` text NOT NULL,
	`row_name` text,
	`state` text NOT NULL,
	`rejection_code` text,
	`has_repeated_upload` integer DEFAULT false NOT NULL,
	`applied_at` text
);

CREATE INDEX `outbox_state` ON `outbox` (`state`,`applied_at`);
CREATE INDEX `outbox_row_id` ON `outbox` (`row_id`,`state`);
CREATE TABLE `outfits` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`occasion` text NOT NULL,
	`temp_min_c` integer,
	`temp_max_c` integer,
	`canvas_revision` text NOT NULL,
	`background` text NOT NULL,
	`pieces` text NOT NULL,
	`missing_piece_count` integer NOT NULL,
	`inspiration_images` text NOT NULL,
	`shopping_links` text NOT NULL,
	`thumbnail_key` text,
	`thumbnail_signature` text,
	`model_preview_key` text,
	`model_preview_item_ids` text NOT NULL,
	`source` text NOT NULL,
	`created_at` text NOT NULL
);

CREATE INDEX `outfits_created_at` ON `outfits` (`created_at`,`id`);
CREATE TABLE `plan_entries` (
	`date` text PRIMARY KEY NOT NULL,
	`outfit_id` text NOT NULL
);

CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`temp_unit` text,
	`main_currency` text,
	`home_city` text,
	`home_lat` real,
	`home_lon` real
);

CREATE TABLE `uploads` (
	`media_key` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`error_code` text
);

CREATE TABLE `wear_days` (
	`date` text PRIMARY KEY NOT NULL,
	`outfit_id` text NOT NULL,
	`item_ids` text NOT NULL
);

CREATE INDEX `wear_days_outfit_id` ON `wear_days` (`outfit_id`,`date`);
CREATE TABLE `wear_records` (
	`date` text NOT NULL,
	`item_id` text NOT NULL,
	PRIMARY KEY(`item_id`, `date`)
);

CREATE INDEX `wear_records_date` ON `wear_records` (`date`);