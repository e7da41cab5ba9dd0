import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type {
  BuildingResponse,
  ContactResponse,
  DefectResponse,
  ErrorResponse,
  FirmResponse,
  JobResponse,
  LiftResponse,
  PlanResponse,
  SheetDefect,
  TemplateResponse,
  TicketResponse,
  UserResponse,
} from '@/api/generated';
import type { Mutation, MutationState } from '@/domain/mutations';
import type { ServiceAnswer } from '@/domain/sheet-outcome';

// A pulled record is stored whole in `data`. Columns for lookups are generated from it.

export const buildings = sqliteTable('buildings', {
  id: text().primaryKey(),
  data: text({ mode: 'json' }).$type<BuildingResponse>().notNull(),
});

export const contacts = sqliteTable(
  'contacts',
  {
    id: text().primaryKey(),
    data: text({ mode: 'json' }).$type<ContactResponse>().notNull(),
    buildingId: text().generatedAlwaysAs(sql`data ->> 'buildingId'`),
  },
  (table) => [index('contacts_building').on(table.buildingId)],
);

export const lifts = sqliteTable(
  'lifts',
  {
    id: text().primaryKey(),
    data: text({ mode: 'json' }).$type<LiftResponse>().notNull(),
    qrToken: text().generatedAlwaysAs(sql`data ->> 'qrToken'`),
    shortCode: text().generatedAlwaysAs(sql`data ->> 'shortCode'`),
  },
  (table) => [
    index('lifts_qr_token').on(table.qrToken),
    index('lifts_short_code').on(table.shortCode),
  ],
);

export const plans = sqliteTable(
  'plans',
  {
    id: text().primaryKey(),
    data: text({ mode: 'json' }).$type<PlanResponse>().notNull(),
    liftId: text().generatedAlwaysAs(sql`data ->> 'liftId'`),
  },
  (table) => [index('plans_lift').on(table.liftId)],
);

/** The open defects of every lift. */
export const defects = sqliteTable(
  'defects',
  {
    id: text().primaryKey(),
    data: text({ mode: 'json' }).$type<DefectResponse>().notNull(),
    liftId: text().generatedAlwaysAs(sql`data ->> 'liftId'`),
  },
  (table) => [index('defects_lift').on(table.liftId)],
);

export const templates = sqliteTable(
  'templates',
  {
    id: text().notNull(),
    version: integer().notNull(),
    data: text({ mode: 'json' }).$type<TemplateResponse>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.version] })],
);

export const jobs = sqliteTable('jobs', {
  id: text().primaryKey(),
  data: text({ mode: 'json' }).$type<JobResponse>().notNull(),
  // The server has removed the job, but the outbox still holds rows for it.
  isRemoved: integer({ mode: 'boolean' }).notNull().default(false),
});

/** The input of Job sheet review, until the submission carries it. */
export const sheetDrafts = sqliteTable('sheet_drafts', {
  jobId: text().primaryKey(),
  technicianNotes: text(),
  labourMinutes: integer(),
  // Outlives the submission, because the signature or the link comes after it.
  contactId: text(),
  // Copies instead of ids, since a defect that someone else resolves leaves the pull.
  fixedDefects: text({ mode: 'json' }).$type<SheetDefect[]>(),
  serviceAnswer: text({ mode: 'json' }).$type<ServiceAnswer>(),
});

/**
 * The sheets submitted on this phone whose effect on the lift no pull has delivered.
 * A row outlives its outbox row, because the connection can drop before that pull.
 */
export const unpulledSheets = sqliteTable('unpulled_sheets', {
  sheetId: text().primaryKey(),
  jobId: text().notNull(),
  wasInService: integer({ mode: 'boolean' }).notNull().default(true),
});

/**
 * The server's copy of each ticket that this phone changed recently. It shows an
 * acknowledged change while the query cache still holds an older copy.
 */
export const tickets = sqliteTable('tickets', {
  id: text().primaryKey(),
  data: text({ mode: 'json' }).$type<TicketResponse>().notNull(),
});

export const outbox = sqliteTable(
  'outbox',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    queueKey: text().notNull(),
    mutation: text({ mode: 'json' }).$type<Mutation>().notNull(),
    state: text().$type<MutationState>().notNull().default('pending'),
    // Set before the first request. From then on the server may hold the change.
    wasSent: integer({ mode: 'boolean' }).notNull().default(false),
    uploadFailureCount: integer().notNull().default(0),
    refusal: text({ mode: 'json' }).$type<ErrorResponse>(),
  },
  (table) => [index('outbox_queue_key').on(table.queueKey)],
);

/** One row, written as the last step of each pull. */
export const pullState = sqliteTable('pull_state', {
  id: integer().primaryKey(),
  cursor: text(),
  // The server's time minus the device's.
  clockOffsetMs: integer().notNull(),
  pulledAt: text().notNull(),
  firm: text({ mode: 'json' }).$type<FirmResponse>().notNull(),
  user: text({ mode: 'json' }).$type<UserResponse>().notNull(),
});

export const queryCache = sqliteTable('query_cache', {
  key: text().primaryKey(),
  value: text().notNull(),
});
