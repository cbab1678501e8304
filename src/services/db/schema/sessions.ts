import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ChartSeries } from '@/src/domain/chartSeries';
import type { ErrorCode, ErrorParameters } from '@/src/domain/errors';
import type { Limits } from '@/src/domain/limits';
import type { Language } from '@/src/domain/settings';
import type {
  Excursion,
  ExcursionTotals,
  LimitStatus,
  Quantity,
  Statistics,
  WarningCode,
} from '@/src/domain/tripSummary';

import { loggers } from './loggers';

/** A session copies everything that its files depend on, so that a rebuild gives the same bytes. */
export const sessions = sqliteTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    loggerId: text('logger_id')
      .notNull()
      .references(() => loggers.id),
    mac: text('mac').notNull(),
    shipmentId: text('shipment_id').notNull(),
    userId: text('user_id').notNull(),
    userEmail: text('user_email').notNull(),
    startedAt: text('started_at').notNull(),
    endedAt: text('ended_at'),
    state: text('state', {
      enum: ['Connecting', 'Transferring', 'Building', 'Complete', 'Failed', 'Cancelled'],
    }).notNull(),
    error: text('error').$type<ErrorCode>(),
    errorParameters: text('error_parameters', { mode: 'json' }).$type<ErrorParameters>(),

    intervalSec: integer('interval_sec').notNull(),
    limits: text('limits', { mode: 'json' }).$type<Limits>().notNull(),
    deployedAt: text('deployed_at'),
    deployedByEmail: text('deployed_by_email'),
    reportTitle: text('report_title').notNull(),
    logoPath: text('logo_path'),
    language: text('language').$type<Language>().notNull(),
    timeZone: text('time_zone').notNull(),
    appVersion: text('app_version').notNull(),

    model: text('model'),
    firmware: text('firmware'),
    batteryPercent: integer('battery_percent'),
    /** Both clocks at the moment when `expectedCount` was read. Null until then. */
    loggerClockSec: integer('logger_clock_sec'),
    phoneClockSec: integer('phone_clock_sec'),
    expectedCount: integer('expected_count').notNull().default(0),
    receivedCount: integer('received_count').notNull().default(0),
    /** The logger's index of the last stored record, where a resumed transfer starts. */
    lastRecordIndex: integer('last_record_index'),
    /** Identify the extracted records to the erase guard. */
    firstRecordHex: text('first_record_hex'),
    lastRecordTimeSec: integer('last_record_time_sec'),

    firstReadingAt: text('first_reading_at'),
    lastReadingAt: text('last_reading_at'),
    stats: text('stats', { mode: 'json' }).$type<Statistics>(),
    limitStatus: text('limit_status').$type<LimitStatus>(),
    warnings: text('warnings', { mode: 'json' }).$type<WarningCode[]>().notNull().default([]),
    excursionTotals: text('excursion_totals', { mode: 'json' }).$type<ExcursionTotals>(),
    longestExcursions: text('longest_excursions', { mode: 'json' })
      .$type<Excursion[]>()
      .notNull()
      .default([]),
    /** Raised before each PDF build and cleared after it, so that it also counts crashes. */
    unfinishedPdfBuildCount: integer('unfinished_pdf_build_count').notNull().default(0),

    revision: integer('revision').notNull().default(1),
    syncedRevision: integer('synced_revision').notNull().default(0),
  },
  (table) => [
    // Includes the searched columns, so that a search reads only the rows that match.
    index('sessions_started_at').on(table.startedAt, table.shipmentId, table.mac),
    index('sessions_logger_id').on(table.loggerId, table.startedAt),
    index('sessions_mac').on(table.mac),
    index('sessions_state').on(table.state),
    index('sessions_not_in_limits')
      .on(table.startedAt)
      .where(sql`limit_status <> 'withinLimits'`),
    index('sessions_unsynced')
      .on(table.startedAt)
      .where(sql`synced_revision < revision AND state NOT IN ('Connecting', 'Transferring')`),
  ],
);

/** One row per chunk file, committed after the file is written. */
export const sessionChunks = sqliteTable(
  'session_chunks',
  {
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id),
    startSeq: integer('start_seq').notNull(),
    recordCount: integer('record_count').notNull(),
    checksum: integer('checksum').notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.startSeq] })],
);

/** Downsampled once, so that a chart opens without reading the chunk files. */
export const sessionCharts = sqliteTable('session_charts', {
  sessionId: text('session_id')
    .primaryKey()
    .references(() => sessions.id),
  series: text('series', { mode: 'json' }).$type<Record<Quantity, ChartSeries>>().notNull(),
});

export type SessionRow = typeof sessions.$inferSelect;
