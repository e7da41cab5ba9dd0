CREATE TABLE `defects` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`liftId` text GENERATED ALWAYS AS (data ->> 'liftId') VIRTUAL
);
--> statement-breakpoint
CREATE INDEX `defects_lift` ON `defects` (`liftId`);--> statement-breakpoint
CREATE TABLE `unpulled_sheets` (
	`sheetId` text PRIMARY KEY NOT NULL,
	`jobId` text NOT NULL,
	`wasInService` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
ALTER TABLE `sheet_drafts` ADD `fixedDefects` text;--> statement-breakpoint
ALTER TABLE `sheet_drafts` ADD `serviceAnswer` text;--> statement-breakpoint
-- Stored records need the new fields before the phone is next online.
UPDATE `lifts` SET `data` = json_insert(
	`data`,
	'$.outOfServiceAt', NULL,
	'$.hasUnsafeDefect', json('false'),
	'$.registrationNumber', '',
	'$.certificateExpiresAt', NULL
);--> statement-breakpoint
UPDATE `jobs` SET `data` = json_insert(`data`, '$.defectId', NULL, '$.sheetOutcome', NULL);--> statement-breakpoint
INSERT INTO `unpulled_sheets` (`sheetId`, `jobId`)
SELECT `mutation` ->> '$.submission.sheetId', `queueKey` FROM `outbox`
WHERE `mutation` ->> 'type' = 'submitJob';--> statement-breakpoint
-- Only a snapshot delivers the defects that are older than the cursor.
UPDATE `pull_state` SET `cursor` = NULL;
