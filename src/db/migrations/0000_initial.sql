CREATE TABLE `daily_usage` (
	`date` text NOT NULL,
	`tool` text NOT NULL,
	`runs` integer NOT NULL,
	PRIMARY KEY(`date`, `tool`)
);
--> statement-breakpoint
CREATE TABLE `entitlements` (
	`id` integer PRIMARY KEY NOT NULL,
	`premium` integer NOT NULL,
	`plan` text NOT NULL,
	`expires_at` integer,
	`in_trial` integer NOT NULL,
	`last_checked_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `favourites` (
	`id` text PRIMARY KEY NOT NULL,
	`tool` text NOT NULL,
	`target` text NOT NULL,
	`params` text NOT NULL,
	`label` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `favourites_tool_target` ON `favourites` (`tool`,`target`);--> statement-breakpoint
CREATE TABLE `history_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`tool` text NOT NULL,
	`target` text NOT NULL,
	`params` text NOT NULL,
	`status` text NOT NULL,
	`started_at` integer NOT NULL,
	`duration_ms` integer NOT NULL,
	`result_summary` text NOT NULL,
	`result_tone` text NOT NULL,
	`failure_message` text,
	`failure_advice` text,
	`result_json` text
);
--> statement-breakpoint
CREATE INDEX `history_entries_started_at` ON `history_entries` (`started_at`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`goals` text NOT NULL,
	`onboarded_at` integer NOT NULL,
	`notice_accepted_at` integer NOT NULL,
	`theme` text NOT NULL,
	`ping_interval_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `wol_targets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`mac` text NOT NULL,
	`broadcast_ip` text NOT NULL,
	`port` integer DEFAULT 9 NOT NULL,
	`device_ip` text
);
