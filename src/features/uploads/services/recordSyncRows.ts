import { listSessionFiles } from '@/src/features/exports/services/exportFileRows';
import {
  listUnsyncedLoggers,
  markLoggerSynced,
  raiseLoggerRevision,
} from '@/src/features/loggers/services/loggerRows';
import {
  listUnsyncedSessions,
  markSessionSynced,
  raiseSessionRevision,
} from '@/src/features/sessions/services/sessionRows';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { BATCH_SIZE, sendBatch } from './recordSyncBatch';
import { toLoggerRecord, toSessionRecord } from './recordSyncPayloads';

// The server keeps the highest revision. After a restore from a backup, this phone counts from an
// earlier one, so a row that it has changed is sent again above the stored revision.

export async function sendLoggers(services: PlatformServices, signal: AbortSignal): Promise<void> {
  let loggers = listUnsyncedLoggers(services, BATCH_SIZE);
  while (loggers.length > 0) {
    await sendBatch(services, {
      items: loggers.map(toLoggerRecord),
      post: (client, body) => client.POST('/sync/loggers', { body, signal }),
      applyResult({ id, revision }, { storedRevision }) {
        if (storedRevision !== null && storedRevision > revision) {
          raiseLoggerRevision(services, id, storedRevision + 1);
        } else {
          markLoggerSynced(services, id, revision);
        }
      },
    });
    loggers = listUnsyncedLoggers(services, BATCH_SIZE);
  }
}

export async function sendSessions(services: PlatformServices, signal: AbortSignal): Promise<void> {
  let sessions = listUnsyncedSessions(services, BATCH_SIZE);
  while (sessions.length > 0) {
    await sendBatch(services, {
      items: sessions.map((row) => toSessionRecord(row, listSessionFiles(services, row.id))),
      post: (client, body) => client.POST('/sync/sessions', { body, signal }),
      applyResult({ id, revision }, { storedRevision }) {
        if (storedRevision !== null && storedRevision > revision) {
          raiseSessionRevision(services, id, storedRevision + 1);
        } else {
          markSessionSynced(services, id, revision);
        }
      },
    });
    sessions = listUnsyncedSessions(services, BATCH_SIZE);
  }
}
