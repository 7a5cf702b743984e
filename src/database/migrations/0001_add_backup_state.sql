CREATE TABLE `recovery_copies` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`updated_at` text NOT NULL,
	`counts` text NOT NULL,
	`expires_at` text NOT NULL,
	`snapshot_json` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `settings` ADD `account_email` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `is_sign_in_expired` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `backup_user_id` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `is_upload_approved` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `backup_etag` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `has_backup_conflict` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `pending_upload_times` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `last_backup_attempt_at` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `changed_since` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `last_change_at` text;