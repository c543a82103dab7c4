CREATE TABLE `ai_requests` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`subject_id` text NOT NULL,
	`member_id` text NOT NULL,
	`report_id` text,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `ai_requests_by_subject` ON `ai_requests` (`kind`,`subject_id`);--> statement-breakpoint
CREATE TABLE `marker_explanations` (
	`marker_id` text PRIMARY KEY NOT NULL,
	`report_id` text NOT NULL,
	`member_id` text NOT NULL,
	`status` text NOT NULL,
	`request_key` text NOT NULL,
	`parts` text
);
--> statement-breakpoint
CREATE TABLE `pending_questions` (
	`id` text PRIMARY KEY NOT NULL,
	`member_id` text NOT NULL,
	`text` text NOT NULL,
	`status` text NOT NULL,
	`error_code` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`remote_version` integer NOT NULL,
	`sync_error_code` text,
	`member_id` text NOT NULL,
	`role` text NOT NULL,
	`source` text NOT NULL,
	`text` text NOT NULL,
	`context_summary` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `chat_messages_by_time` ON `chat_messages` (`member_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `chat_messages_dirty` ON `chat_messages` (`id`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE TABLE `daily_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`remote_version` integer NOT NULL,
	`sync_error_code` text,
	`member_id` text NOT NULL,
	`date` text NOT NULL,
	`sleep_hours` real,
	`water_ml` integer,
	`steps` integer,
	`weight_kg` real
);
--> statement-breakpoint
CREATE INDEX `daily_logs_by_date` ON `daily_logs` (`member_id`,`date`);--> statement-breakpoint
CREATE INDEX `daily_logs_with_weight` ON `daily_logs` (`member_id`,`date`) WHERE weight_kg is not null;--> statement-breakpoint
CREATE INDEX `daily_logs_dirty` ON `daily_logs` (`id`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE TABLE `markers` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`remote_version` integer NOT NULL,
	`sync_error_code` text,
	`member_id` text NOT NULL,
	`report_id` text NOT NULL,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`value` real,
	`fraction_digit_count` integer NOT NULL,
	`comparator` text,
	`text_value` text,
	`unit` text NOT NULL,
	`ref_low` real,
	`ref_high` real,
	`range_sex` text,
	`other_sex_ref_low` real,
	`other_sex_ref_high` real,
	`expected_text` text,
	`sort_index` integer NOT NULL,
	`recency_key` text
);
--> statement-breakpoint
CREATE INDEX `markers_by_report` ON `markers` (`report_id`);--> statement-breakpoint
CREATE INDEX `markers_by_code` ON `markers` (`member_id`,`code`,`recency_key`);--> statement-breakpoint
CREATE INDEX `markers_dirty` ON `markers` (`id`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`remote_version` integer NOT NULL,
	`sync_error_code` text,
	`name` text NOT NULL,
	`birth_date` text NOT NULL,
	`sex` text NOT NULL,
	`relation` text NOT NULL,
	`height_cm` real,
	`color` text NOT NULL,
	`sleep_goal_hours` real,
	`water_goal_ml` integer,
	`steps_goal` integer,
	`has_water_goal` integer NOT NULL,
	`has_steps_goal` integer NOT NULL,
	`next_checkup_date` text,
	`doctor_questions` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `nudges` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`remote_version` integer NOT NULL,
	`sync_error_code` text,
	`member_id` text NOT NULL,
	`from_member_id` text NOT NULL,
	`kind` text NOT NULL,
	`created_at` integer NOT NULL,
	`delivered_at` integer
);
--> statement-breakpoint
CREATE INDEX `nudges_by_time` ON `nudges` (`member_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`remote_version` integer NOT NULL,
	`sync_error_code` text,
	`member_id` text NOT NULL,
	`kind` text NOT NULL,
	`report_date` text NOT NULL,
	`page_count` integer NOT NULL,
	`acknowledged_at` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reports_by_date` ON `reports` (`member_id`,`kind`,`report_date`,`created_at`);--> statement-breakpoint
CREATE INDEX `reports_dirty` ON `reports` (`id`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`remote_version` integer NOT NULL,
	`sync_error_code` text,
	`type` text NOT NULL,
	`member_id` text NOT NULL,
	`moved_to_member_id` text
);
--> statement-breakpoint
CREATE INDEX `tombstones_by_member` ON `tombstones` (`member_id`);--> statement-breakpoint
CREATE INDEX `tombstones_dirty` ON `tombstones` (`id`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`member_id` text NOT NULL,
	`kind` text NOT NULL,
	`date` text,
	`time` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `report_drafts` (
	`report_id` text PRIMARY KEY NOT NULL,
	`member_id` text NOT NULL,
	`report_date` text,
	`status` text NOT NULL,
	`error_code` text,
	`date_candidates` text DEFAULT '[]' NOT NULL,
	`rows` text DEFAULT '[]' NOT NULL,
	`scanned_at` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `report_pages` (
	`file_name` text PRIMARY KEY NOT NULL,
	`report_id` text NOT NULL,
	`member_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`is_image` integer DEFAULT true NOT NULL,
	`upload_file_name` text,
	`display_name` text,
	`error_code` text
);
--> statement-breakpoint
CREATE INDEX `report_pages_by_report` ON `report_pages` (`report_id`);--> statement-breakpoint
CREATE TABLE `member_access` (
	`member_id` text PRIMARY KEY NOT NULL,
	`organizer_user_id` text,
	`linked_user_id` text
);
--> statement-breakpoint
CREATE TABLE `restored_records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`member_id` text NOT NULL,
	`remote_deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `sync_cursors` (
	`member_id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`user_id` text,
	`sync_epoch` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`last_sync_at` integer,
	`deletion_requested_at` integer,
	`is_reconciled` integer DEFAULT false NOT NULL
);
