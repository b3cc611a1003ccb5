CREATE TABLE `device_names` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`identities` text NOT NULL,
	`neighbor_identities` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `known_devices` (
	`id` integer PRIMARY KEY NOT NULL,
	`network_id` text NOT NULL,
	`identities` text NOT NULL,
	`ip` text NOT NULL,
	`hostname` text,
	`name` text,
	`kind` text NOT NULL,
	`is_router` integer NOT NULL,
	`is_present` integer NOT NULL,
	`first_seen_at` integer NOT NULL,
	`last_seen_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `known_devices_network_id` ON `known_devices` (`network_id`);--> statement-breakpoint
CREATE TABLE `known_networks` (
	`id` text PRIMARY KEY NOT NULL,
	`subnet` text NOT NULL,
	`scanned_ranges` text NOT NULL,
	`last_scan_at` integer NOT NULL
);
