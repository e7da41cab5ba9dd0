CREATE TABLE `buildings` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`buildingId` text GENERATED ALWAYS AS (data ->> 'buildingId') VIRTUAL
);
--> statement-breakpoint
CREATE INDEX `contacts_building` ON `contacts` (`buildingId`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`isRemoved` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lifts` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`qrToken` text GENERATED ALWAYS AS (data ->> 'qrToken') VIRTUAL,
	`shortCode` text GENERATED ALWAYS AS (data ->> 'shortCode') VIRTUAL
);
--> statement-breakpoint
CREATE INDEX `lifts_qr_token` ON `lifts` (`qrToken`);--> statement-breakpoint
CREATE INDEX `lifts_short_code` ON `lifts` (`shortCode`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`queueKey` text NOT NULL,
	`mutation` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`wasSent` integer DEFAULT false NOT NULL,
	`uploadFailureCount` integer DEFAULT 0 NOT NULL,
	`refusal` text
);
--> statement-breakpoint
CREATE INDEX `outbox_queue_key` ON `outbox` (`queueKey`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`liftId` text GENERATED ALWAYS AS (data ->> 'liftId') VIRTUAL
);
--> statement-breakpoint
CREATE INDEX `plans_lift` ON `plans` (`liftId`);--> statement-breakpoint
CREATE TABLE `pull_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`clockOffsetMs` integer NOT NULL,
	`pulledAt` text NOT NULL,
	`firm` text NOT NULL,
	`user` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `query_cache` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sheet_drafts` (
	`jobId` text PRIMARY KEY NOT NULL,
	`technicianNotes` text,
	`labourMinutes` integer,
	`contactId` text
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text NOT NULL,
	`version` integer NOT NULL,
	`data` text NOT NULL,
	PRIMARY KEY(`id`, `version`)
);
