import { addEvents, tamperWithEvents } from '@/dev/fixtures/auditTrail';
import { addLoggerRow } from '@/dev/fixtures/loggerRow';
import { verifyChain } from '@/src/features/audit/services/chainVerification';
import { getTrailSummary } from '@/src/features/audit/services/listEvents';
import { recordAuditEvent } from '@/src/features/audit/services/recordAuditEvent';
import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import {
  listRefusals,
  requestRefusalRetry,
} from '@/src/features/uploads/services/recordSyncRefusals';
import { getCommitCountStore } from '@/src/services/db/transactions';

import { FieldPhone } from './support/FieldPhone';
import { expectSameEvents, listServerEvents, verifyServerChains } from './support/serverData';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();
let phone;

beforeEach(async () => {
  phone = await FieldPhone.signIn(server);
});

test('a sync with nothing to send makes two requests and no commit', async () => {
  await phone.syncRecords();
  const paths = phone.recordRequestPaths();
  const commitCount = getCommitCountStore(phone.services).getState();

  await phone.syncRecords();

  expect(paths).toEqual(['/sync/state', '/sync/logger-feed']);
  expect(getCommitCountStore(phone.services).getState()).toBe(commitCount);
});

test('an event with control characters and lone surrogates keeps its hash on the server', async () => {
  const text = '\u0000\n\u001d\ud83e 冷链 🧊'.repeat(1000);
  const actor = { id: '', email: text };
  recordAuditEvent(phone.services, { type: 'signIn', outcome: 'failure', actor, detail: { text } });

  await phone.syncRecords();

  expectSameEvents(server, phone.services);
});

test('a batch that exceeds the size limit is sent in parts', async () => {
  const actor = getCurrentUser(phone.services);
  const detail = { labels: Array(7).fill('冷'.repeat(500)) };
  for (let eventIndex = 0; eventIndex < 150; eventIndex += 1) {
    recordAuditEvent(phone.services, { type: 'receive', outcome: 'failure', actor, detail });
  }
  const paths = phone.recordRequestPaths();

  await phone.syncRecords();

  // 100 events are refused and go as two halves, and the remaining 52 fit.
  expect(paths.filter((path) => path === '/sync/audit-events')).toHaveLength(4);
  expectSameEvents(server, phone.services);
});

describe('a record that the server refuses', () => {
  beforeEach(async () => {
    const actor = getCurrentUser(phone.services);
    const subject = { loggerId: 'not-a-uuid' };
    addLoggerRow(phone.services, { shipmentId: '!' });
    recordAuditEvent(phone.services, {
      type: 'remove',
      outcome: 'success',
      actor,
      subject,
      detail: {},
    });
    addEvents(phone.services, 1);
    await phone.syncRecords();
  });

  test('holds up no later one', () => {
    const sequences = listServerEvents(server, phone.services).map(({ sequence }) => sequence);

    expect(sequences).toEqual([1, 2, 4]);
    expect(getTrailSummary(phone.services)).toMatchObject({ unsentCount: 0, refusedCount: 1 });
  });

  test('is listed with its shipment and the reason', () => {
    expect(listRefusals(phone.services)).toMatchObject([
      { kind: 'logger', shipmentId: '!', message: expect.stringContaining('shipmentId') },
      { kind: 'event', shipmentId: null, message: expect.stringContaining('loggerId') },
    ]);
  });

  test('is sent again on request', async () => {
    const paths = phone.recordRequestPaths();
    requestRefusalRetry(phone.services);

    await phone.syncRecords();

    expect(paths).toEqual(expect.arrayContaining(['/sync/loggers', '/sync/audit-events']));
  });

  test('is not mistaken for a restore of the server', async () => {
    const paths = phone.recordRequestPaths();

    await phone.syncRecords();

    expect(paths).toEqual(['/sync/state', '/sync/logger-feed']);
  });

  test('is sent again after an app start', async () => {
    await phone.restart();
    const paths = phone.recordRequestPaths();

    await phone.syncRecords();

    expect(paths).toEqual(expect.arrayContaining(['/sync/loggers', '/sync/audit-events']));
  });
});

test('the phone and the server name the same event if it was edited before the sync', async () => {
  addEvents(phone.services, 3);
  tamperWithEvents(phone.services, `UPDATE audit_events SET shipment_id = 'X' WHERE sequence = 4`);

  await phone.syncRecords();

  const { installationId, sequence } = (await verifyChain(phone.services)).defect;
  expect(sequence).toBe(4);
  expect(await verifyServerChains(server)).toContain(`${installationId}: BROKEN at event 4`);
});

test('deleting the last synced events shows, even if the stored head is changed to match', async () => {
  addEvents(phone.services, 3);
  await phone.syncRecords();
  tamperWithEvents(
    phone.services,
    `DELETE FROM audit_events WHERE sequence > 3;
     UPDATE installations SET last_sequence = 3, synced_sequence = 3,
       last_hash = (SELECT hash FROM audit_events WHERE sequence = 3)`,
  );

  await phone.syncRecords();

  expect(getTrailSummary(phone.services).firstMissingSequence).toBe(4);
});
