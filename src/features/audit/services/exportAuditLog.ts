import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { and, lt } from 'drizzle-orm';
import Papa from 'papaparse';

import type { Actor } from '@/src/domain/auditEvent';
import { AppError, toAppError } from '@/src/domain/errors';
import { auditEvents } from '@/src/services/db/schema/auditEvents';
import { getIsoTime } from '@/src/services/platform/clock';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { createYieldPoint } from '@/src/services/platform/yieldPoint';

import {
  buildFilterCondition,
  type EventFilter,
  type ListedEvent,
  selectEvents,
} from './listEvents';
import { recordAuditEvent } from './recordAuditEvent';

const EXPORT_DIRECTORY = 'audit-log';
const PAGE_SIZE = 200;

/** Has every hashed field, so that a reader can recompute the chain. */
const FIELDS_BY_HEADER = {
  sequence: 'sequence',
  time: 'at',
  type: 'type',
  outcome: 'outcome',
  user_email: 'userEmail',
  shipment_id: 'shipmentId',
  mac: 'mac',
  detail: 'detail',
  sync_state: 'syncState',
  user_id: 'userId',
  logger_id: 'loggerId',
  session_id: 'sessionId',
  app_version: 'appVersion',
  installation_id: 'installationId',
  id: 'id',
  previous_hash: 'previousHash',
  hash: 'hash',
} as const satisfies Record<string, keyof ListedEvent>;

/** A spreadsheet also accepts leading white space and the full-width forms of these signs. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
/** In many locales a spreadsheet splits at semicolons, even inside a quoted field. */
const SEMICOLON_BEFORE_FORMULA = /;(?=[\s"\\]*[=+\-@＝＋－＠])/g;

function encodeRows(rows: unknown[][]): Uint8Array {
  const text = Papa.unparse(rows, { newline: '\n', escapeFormulae: FORMULA_START });
  return utf8ToBytes(`${text.replace(SEMICOLON_BEFORE_FORMULA, ";'")}\n`);
}

/** Lists the oldest event first. */
async function buildCsv(services: PlatformServices, filter: EventFilter): Promise<Uint8Array> {
  const yieldIfDue = createYieldPoint(services);
  const fields = Object.values(FIELDS_BY_HEADER);
  const condition = buildFilterCondition(filter);
  const pages: Uint8Array[] = [];

  let events = selectEvents(services, condition, PAGE_SIZE).reverse();
  while (events[0] !== undefined) {
    pages.unshift(encodeRows(events.map((event) => fields.map((field) => event[field]))));
    await yieldIfDue();
    const isOlder = lt(auditEvents.position, events[0].position);
    events = selectEvents(services, and(condition, isOlder), PAGE_SIZE).reverse();
  }
  return concatBytes(encodeRows([Object.keys(FIELDS_BY_HEADER)]), ...pages);
}

async function writeCsv(
  services: PlatformServices,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  // An export exists only to be shared, so the one before it is not kept.
  services.files.deleteDirectory(EXPORT_DIRECTORY);
  await services.files.writeBytes(path, bytes).catch((cause: unknown) => {
    services.files.deleteDirectory(EXPORT_DIRECTORY);
    throw new AppError('fileWriteFailed', `Writing ${bytes.length} bytes to ${path} failed`, {
      cause,
    });
  });
}

/** Writes the events that match `filter` to a CSV file and opens the share sheet for it. */
export async function exportAuditLog(
  services: PlatformServices,
  actor: Actor,
  filter: EventFilter,
): Promise<void> {
  const timestamp = getIsoTime(services.clock).slice(0, 19).replace(/[-:]/g, '').replace('T', '-');
  const fileName = `audit-log_${timestamp}.csv`;
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  const event = { type: 'export', actor } as const;
  const detail = { action: 'auditLog', kind: 'CSV', fileName } as const;

  try {
    await writeCsv(services, path, await buildCsv(services, filter));
    const sha256 = await services.files.computeSha256(path);
    recordAuditEvent(services, { ...event, outcome: 'success', detail: { ...detail, sha256 } });
  } catch (error) {
    const errorCode = toAppError(error).code;
    recordAuditEvent(services, { ...event, outcome: 'failure', detail: { ...detail, errorCode } });
    throw error;
  }
  await services.fileViewer.share(path, 'text/csv');
}
