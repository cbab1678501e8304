CREATE TABLE `audit_events` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`installation_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`type` text NOT NULL,
	`outcome` text NOT NULL,
	`at` text NOT NULL,
	`user_id` text NOT NULL,
	`user_email` text NOT NULL,
	`logger_id` text,
	`session_id` text,
	`shipment_id` text,
	`mac` text,
	`app_version` text NOT NULL,
	`detail` text NOT NULL,
	`previous_hash` text NOT NULL,
	`hash` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `audit_events_id_unique` ON `audit_events` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `audit_events_sequence` ON `audit_events` (`installation_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `audit_events_logger_id` ON `audit_events` (`logger_id`);--> statement-breakpoint
CREATE INDEX `audit_events_session_id` ON `audit_events` (`session_id`);--> statement-breakpoint
CREATE INDEX `audit_events_type` ON `audit_events` (`type`);--> statement-breakpoint
CREATE INDEX `audit_events_user_email` ON `audit_events` (`user_email`);--> statement-breakpoint
CREATE INDEX `audit_events_user_email_type` ON `audit_events` (`user_email`,`type`);--> statement-breakpoint
CREATE TABLE `export_files` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`kind` text NOT NULL,
	`local_path` text NOT NULL,
	`file_name` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`previous_sha256s` text DEFAULT '[]' NOT NULL,
	`page_count` integer,
	`created_at` text NOT NULL,
	`copied_at` text,
	`copy_directory` text,
	`upload_state` text DEFAULT 'Pending' NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` text,
	`last_error` text,
	`last_error_parameters` text,
	`remote_url` text,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `export_files_session_kind` ON `export_files` (`session_id`,`kind`);--> statement-breakpoint
CREATE INDEX `export_files_upload_state` ON `export_files` (`upload_state`,`created_at`);--> statement-breakpoint
CREATE INDEX `export_files_upload_order` ON `export_files` (`attempts`,`created_at`,`kind`) WHERE upload_state NOT IN ('Uploading', 'Uploaded');--> statement-breakpoint
CREATE INDEX `export_files_copied_at` ON `export_files` (`copied_at`);--> statement-breakpoint
CREATE TABLE `installations` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`key` text NOT NULL,
	`last_sequence` integer DEFAULT 0 NOT NULL,
	`last_hash` text NOT NULL,
	`synced_sequence` integer DEFAULT 0 NOT NULL,
	`first_missing_sequence` integer,
	`logger_feed_cursor` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `installations_id_unique` ON `installations` (`id`);--> statement-breakpoint
CREATE TABLE `loggers` (
	`id` text PRIMARY KEY NOT NULL,
	`mac` text NOT NULL,
	`serial` text,
	`shipment_id` text NOT NULL,
	`interval_sec` integer NOT NULL,
	`limits` text NOT NULL,
	`status` text NOT NULL,
	`source` text NOT NULL,
	`registered_at` text NOT NULL,
	`user_id` text NOT NULL,
	`deployed_at` text,
	`deployed_by_email` text,
	`last_extracted_at` text,
	`model` text,
	`firmware` text,
	`revision` integer DEFAULT 1 NOT NULL,
	`synced_revision` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `loggers_active_mac` ON `loggers` (`mac`) WHERE status <> 'Removed';--> statement-breakpoint
CREATE INDEX `loggers_mac` ON `loggers` (`mac`);--> statement-breakpoint
CREATE INDEX `loggers_active_registered_at` ON `loggers` (`registered_at`) WHERE status <> 'Removed';--> statement-breakpoint
CREATE INDEX `loggers_unsynced` ON `loggers` (`registered_at`) WHERE synced_revision < revision;--> statement-breakpoint
CREATE TABLE `remote_loggers` (
	`mac` text PRIMARY KEY NOT NULL,
	`registration` text,
	`extraction` text
);
--> statement-breakpoint
CREATE TABLE `session_charts` (
	`session_id` text PRIMARY KEY NOT NULL,
	`series` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `session_chunks` (
	`session_id` text NOT NULL,
	`start_seq` integer NOT NULL,
	`record_count` integer NOT NULL,
	`checksum` integer NOT NULL,
	PRIMARY KEY(`session_id`, `start_seq`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`logger_id` text NOT NULL,
	`mac` text NOT NULL,
	`shipment_id` text NOT NULL,
	`user_id` text NOT NULL,
	`user_email` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`state` text NOT NULL,
	`error` text,
	`error_parameters` text,
	`interval_sec` integer NOT NULL,
	`limits` text NOT NULL,
	`deployed_at` text,
	`deployed_by_email` text,
	`report_title` text NOT NULL,
	`logo_path` text,
	`language` text NOT NULL,
	`time_zone` text NOT NULL,
	`app_version` text NOT NULL,
	`model` text,
	`firmware` text,
	`battery_percent` integer,
	`logger_clock_sec` integer,
	`phone_clock_sec` integer,
	`expected_count` integer DEFAULT 0 NOT NULL,
	`received_count` integer DEFAULT 0 NOT NULL,
	`last_record_index` integer,
	`first_record_hex` text,
	`last_record_time_sec` integer,
	`first_reading_at` text,
	`last_reading_at` text,
	`stats` text,
	`limit_status` text,
	`warnings` text DEFAULT '[]' NOT NULL,
	`excursion_totals` text,
	`longest_excursions` text DEFAULT '[]' NOT NULL,
	`unfinished_pdf_build_count` integer DEFAULT 0 NOT NULL,
	`revision` integer DEFAULT 1 NOT NULL,
	`synced_revision` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`logger_id`) REFERENCES `loggers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sessions_started_at` ON `sessions` (`started_at`,`shipment_id`,`mac`);--> statement-breakpoint
CREATE INDEX `sessions_logger_id` ON `sessions` (`logger_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_mac` ON `sessions` (`mac`);--> statement-breakpoint
CREATE INDEX `sessions_state` ON `sessions` (`state`);--> statement-breakpoint
CREATE INDEX `sessions_not_in_limits` ON `sessions` (`started_at`) WHERE limit_status <> 'withinLimits';--> statement-breakpoint
CREATE INDEX `sessions_unsynced` ON `sessions` (`started_at`) WHERE synced_revision < revision AND state NOT IN ('Connecting', 'Transferring');--> statement-breakpoint
CREATE TABLE `sync_refusals` (
	`record_id` text PRIMARY KEY NOT NULL,
	`message` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`role` text NOT NULL,
	`team` text NOT NULL,
	`is_signed_in` integer NOT NULL,
	`online_sign_in_at` text NOT NULL,
	`token_issued_at` text,
	`expires_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE UNIQUE INDEX `users_signed_in` ON `users` (`is_signed_in`) WHERE is_signed_in = 1;