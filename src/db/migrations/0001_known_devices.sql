CREATE TABLE `device_names` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`identities` text NOT NULL,
	`neighbor_identities` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `known_networks` (
	`id` text PRIMARY KEY NOT NULL,
	`subnet` text NOT NULL,
	`scanned_ranges` text NOT NULL,
	`last_scan_at` integer NOT NULL,
	`devices` text NOT NULL
);
