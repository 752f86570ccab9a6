CREATE TABLE `dates_to_split` (
	`date` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `declared_hours` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`period` text GENERATED ALWAYS AS (json_extract(content, '$.period')) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `declared_hours_period` ON `declared_hours` (`period`);--> statement-breakpoint
CREATE TABLE `employer_aliases` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`date` text GENERATED ALWAYS AS (json_extract(content, '$.date')) STORED NOT NULL,
	`start_time` text GENERATED ALWAYS AS (json_extract(content, '$.start')) STORED NOT NULL,
	`end_time` text GENERATED ALWAYS AS (json_extract(content, '$.end')) STORED NOT NULL,
	`site_id` text GENERATED ALWAYS AS (json_extract(content, '$.siteId')) STORED NOT NULL,
	`site_name` text GENERATED ALWAYS AS (json_extract(content, '$.siteName')) STORED NOT NULL,
	`employer` text GENERATED ALWAYS AS (json_extract(content, '$.employer')) STORED NOT NULL,
	`employer_key` text GENERATED ALWAYS AS (json_extract(content, '$.employerKey')) STORED NOT NULL,
	`regular_hours` real GENERATED ALWAYS AS (json_extract(content, '$.regularHours')) STORED NOT NULL,
	`overtime_hours` real GENERATED ALWAYS AS (json_extract(content, '$.overtimeHours')) STORED NOT NULL,
	`km` real GENERATED ALWAYS AS (json_extract(content, '$.km')) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_date` ON `entries` (`date`,`start_time`,`end_time`,`employer_key`,`employer`,`site_name`,`regular_hours`,`overtime_hours`,`km`);--> statement-breakpoint
CREATE INDEX `entries_site` ON `entries` (`site_id`,`date`);--> statement-breakpoint
CREATE INDEX `entries_employer` ON `entries` (`employer_key`,`date`);--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`status` text NOT NULL,
	`has_unsent_edit` integer NOT NULL,
	`sent_mutation` text,
	`base_content` text,
	`remote_version` text,
	`revision_before_restore` integer,
	`failure_code` text,
	`failure_field` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`taken_at` text NOT NULL,
	`status` text NOT NULL,
	`remote_key` text,
	`failure_code` text
);
--> statement-breakpoint
CREATE INDEX `photos_status` ON `photos` (`status`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `punch_corrections` (
	`punch_id` text PRIMARY KEY NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `punches` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`status` text GENERATED ALWAYS AS (json_extract(content, '$.status')) STORED NOT NULL,
	`is_from_this_phone` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `punches_status` ON `punches` (`status`);--> statement-breakpoint
CREATE UNIQUE INDEX `punches_one_open` ON `punches` (`is_from_this_phone`) WHERE status = 'open' and is_from_this_phone = 1;--> statement-breakpoint
CREATE TABLE `revisions` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`revision` integer NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
