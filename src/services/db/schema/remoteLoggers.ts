import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Limits } from '@/src/domain/limits';

export interface RemoteRegistration {
  shipmentId: string;
  registeredAt: string;
  registeredByEmail: string | null;
  intervalSec: number;
  limits: Limits;
}

export interface RemoteExtraction {
  shipmentId: string;
  firstRecordHex: string;
  lastRecordTimeSec: number;
}

/** Each logger's latest registration and complete extraction, as the server last reported them. */
export const remoteLoggers = sqliteTable('remote_loggers', {
  mac: text('mac').primaryKey(),
  registration: text('registration', { mode: 'json' }).$type<RemoteRegistration>(),
  extraction: text('extraction', { mode: 'json' }).$type<RemoteExtraction>(),
});

export type RemoteLoggerRow = typeof remoteLoggers.$inferSelect;
