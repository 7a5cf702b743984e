CREATE TABLE `appointment_series` (
	`id` text PRIMARY KEY NOT NULL,
	`first_date` text NOT NULL,
	`unit` text NOT NULL,
	`interval` integer NOT NULL,
	CONSTRAINT "appointment_series_unit_check" CHECK(unit in ('week', 'month')),
	CONSTRAINT "appointment_series_interval_check" CHECK(interval between 1 and 12)
);
--> statement-breakpoint
CREATE TABLE `appointment_services` (
	`appointment_id` text NOT NULL,
	`service_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`name_at_booking` text NOT NULL,
	`price_at_booking` integer NOT NULL,
	`duration_at_booking` integer NOT NULL,
	PRIMARY KEY(`appointment_id`, `service_id`),
	FOREIGN KEY (`appointment_id`) REFERENCES `appointments`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "appointment_services_price_check" CHECK(price_at_booking >= 0),
	CONSTRAINT "appointment_services_duration_check" CHECK(duration_at_booking between 5 and 600)
);
--> statement-breakpoint
CREATE TABLE `appointments` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text NOT NULL,
	`start` text NOT NULL,
	`duration_min` integer NOT NULL,
	`status` text NOT NULL,
	`price` integer NOT NULL,
	`reminder_min` integer,
	`comment` text NOT NULL,
	`series_id` text,
	`reminded_start` text,
	`notification_id` text,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`series_id`) REFERENCES `appointment_series`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "appointments_duration_check" CHECK(duration_min between 5 and 1440),
	CONSTRAINT "appointments_status_check" CHECK(status in ('scheduled', 'completed', 'cancelled', 'noShow')),
	CONSTRAINT "appointments_price_check" CHECK(price >= 0),
	CONSTRAINT "appointments_reminder_check" CHECK(reminder_min >= 0)
);
--> statement-breakpoint
CREATE INDEX `appointments_start_index` ON `appointments` (`start`);--> statement-breakpoint
CREATE INDEX `appointments_status_index` ON `appointments` (`status`,`start`);--> statement-breakpoint
CREATE INDEX `appointments_client_index` ON `appointments` (`client_id`,`status`,`start`);--> statement-breakpoint
CREATE INDEX `appointments_series_index` ON `appointments` (`series_id`,`start`) WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX `appointments_notification_index` ON `appointments` (`notification_id`) WHERE notification_id is not null;--> statement-breakpoint
CREATE TABLE `material_uses` (
	`appointment_id` text NOT NULL,
	`material_id` text NOT NULL,
	`name_at_use` text NOT NULL,
	`unit_at_use` text NOT NULL,
	`quantity` integer NOT NULL,
	`cost_at_use` integer NOT NULL,
	`line_cost` integer NOT NULL,
	PRIMARY KEY(`appointment_id`, `material_id`),
	FOREIGN KEY (`appointment_id`) REFERENCES `appointments`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "material_uses_quantity_check" CHECK(quantity > 0),
	CONSTRAINT "material_uses_cost_check" CHECK(cost_at_use >= 0)
);
--> statement-breakpoint
CREATE TABLE `materials` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`unit_cost` integer NOT NULL,
	`archived` integer NOT NULL,
	CONSTRAINT "materials_name_check" CHECK(length(name) between 1 and 80),
	CONSTRAINT "materials_unit_cost_check" CHECK(unit_cost >= 0)
);
--> statement-breakpoint
CREATE TABLE `service_materials` (
	`service_id` text NOT NULL,
	`material_id` text NOT NULL,
	`quantity` integer NOT NULL,
	PRIMARY KEY(`service_id`, `material_id`),
	FOREIGN KEY (`service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "service_materials_quantity_check" CHECK(quantity > 0)
);
--> statement-breakpoint
CREATE TABLE `services` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`duration_min` integer NOT NULL,
	`price` integer NOT NULL,
	`color` text NOT NULL,
	`archived` integer NOT NULL,
	CONSTRAINT "services_name_check" CHECK(length(name) between 1 and 80),
	CONSTRAINT "services_duration_check" CHECK(duration_min between 5 and 600),
	CONSTRAINT "services_price_check" CHECK(price >= 0)
);
--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`birthday` text,
	`notes` text NOT NULL,
	`alert` text NOT NULL,
	`channel` text NOT NULL,
	`mailing_opt_out` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`erased` integer NOT NULL,
	`search_name` text NOT NULL,
	`search_phone` text NOT NULL,
	CONSTRAINT "clients_name_check" CHECK(length(name) between 1 and 80),
	CONSTRAINT "clients_channel_check" CHECK(channel in ('sms', 'whatsapp'))
);
--> statement-breakpoint
CREATE INDEX `clients_search_index` ON `clients` (`deleted`,`search_name`,`id`,`search_phone`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`category` text NOT NULL,
	`note` text NOT NULL,
	CONSTRAINT "expenses_amount_check" CHECK(amount > 0)
);
--> statement-breakpoint
CREATE INDEX `expenses_date_index` ON `expenses` (`date`);--> statement-breakpoint
CREATE TABLE `mailing_recipients` (
	`mailing_id` text NOT NULL,
	`client_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`state` text NOT NULL,
	PRIMARY KEY(`mailing_id`, `client_id`),
	FOREIGN KEY (`mailing_id`) REFERENCES `mailings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "mailing_recipients_state_check" CHECK(state in ('pending', 'sent', 'unknown', 'skipped'))
);
--> statement-breakpoint
CREATE INDEX `mailing_recipients_client_index` ON `mailing_recipients` (`client_id`);--> statement-breakpoint
CREATE TABLE `mailings` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`filter` text NOT NULL,
	`created_at` text NOT NULL,
	`sent_at` text,
	CONSTRAINT "mailings_text_check" CHECK(length(text) between 1 and 1000)
);
--> statement-breakpoint
CREATE TABLE `message_templates` (
	`kind` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	CONSTRAINT "message_templates_text_check" CHECK(length(text) between 1 and 1000)
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`due_at` text,
	`remind` integer NOT NULL,
	`reminder_min` integer NOT NULL,
	`done` integer NOT NULL,
	`notification_id` text,
	`updated_at` text NOT NULL,
	CONSTRAINT "notes_title_check" CHECK(length(title) between 1 and 120),
	CONSTRAINT "notes_reminder_check" CHECK(reminder_min >= 0)
);
--> statement-breakpoint
CREATE INDEX `notes_due_index` ON `notes` (`done`,`due_at`);--> statement-breakpoint
CREATE INDEX `notes_notification_index` ON `notes` (`notification_id`) WHERE notification_id is not null;--> statement-breakpoint
CREATE TABLE `schedule_overrides` (
	`date` text PRIMARY KEY NOT NULL,
	`is_workday` integer NOT NULL,
	`start_min` integer NOT NULL,
	`end_min` integer NOT NULL,
	`breaks` text NOT NULL,
	CONSTRAINT "schedule_overrides_hours_check" CHECK(start_min >= 0 and start_min < end_min and end_min <= 1440)
);
--> statement-breakpoint
CREATE TABLE `schedule_templates` (
	`weekday` integer PRIMARY KEY NOT NULL,
	`is_workday` integer NOT NULL,
	`start_min` integer NOT NULL,
	`end_min` integer NOT NULL,
	`breaks` text NOT NULL,
	CONSTRAINT "schedule_templates_weekday_check" CHECK(weekday between 0 and 6),
	CONSTRAINT "schedule_templates_hours_check" CHECK(start_min >= 0 and start_min < end_min and end_min <= 1440)
);
--> statement-breakpoint
CREATE TABLE `entitlements` (
	`id` integer PRIMARY KEY NOT NULL,
	`active` integer NOT NULL,
	`expires_at` text,
	`source` text NOT NULL,
	`checked_at` text NOT NULL,
	CONSTRAINT "entitlements_singleton_check" CHECK(id = 1),
	CONSTRAINT "entitlements_source_check" CHECK(source in ('store', 'none'))
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`phone_country` text NOT NULL,
	`default_reminder_min` integer,
	`last_backup_at` text,
	`account_user_id` text,
	`data_revision` integer DEFAULT 0 NOT NULL,
	CONSTRAINT "settings_singleton_check" CHECK(id = 1)
);
