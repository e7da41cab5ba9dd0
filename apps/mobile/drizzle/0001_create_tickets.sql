CREATE TABLE `tickets` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL
);
