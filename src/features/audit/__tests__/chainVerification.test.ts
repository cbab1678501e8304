import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { addEvents, listAllEvents, tamperWithEvents } from '@/dev/fixtures/auditTrail';
import { computeEventHash } from '@/src/domain/auditChain';

import { getChainStatusStore, verifyChain } from '../services/chainVerification';
import { ensureInstallation, markEventsMissing } from '../services/installations';

const EVENT_COUNT = 120;

let services;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
  addEvents(services, EVENT_COUNT);
});

async function findDefect() {
  return (await verifyChain(services)).defect;
}

/** Changes an event and gives it a matching hash. */
function forgeEvent(sequence) {
  const hash = computeEventHash({ ...listAllEvents(services)[sequence - 1], detail: '{}' });
  tamperWithEvents(
    services,
    `UPDATE audit_events SET detail = '{}', hash = '${hash}' WHERE sequence = ${sequence}`,
  );
}

test('an untouched chain has no defect', async () => {
  expect(await verifyChain(services)).toEqual({
    checkedCount: EVENT_COUNT,
    isComplete: true,
    defect: null,
  });
});

test.each([
  'id',
  'type',
  'outcome',
  'at',
  'user_id',
  'user_email',
  'logger_id',
  'session_id',
  'shipment_id',
  'mac',
  'app_version',
  'detail',
  'previous_hash',
  'hash',
])('an edit of %s names the edited event', async (column) => {
  tamperWithEvents(services, `UPDATE audit_events SET ${column} = 'edited' WHERE sequence = 70`);

  expect(await findDefect()).toMatchObject({ kind: 'altered', sequence: 70 });
});

test('of two edits, the first is named', async () => {
  tamperWithEvents(services, `UPDATE audit_events SET mac = NULL WHERE sequence IN (90, 20)`);

  expect(await findDefect()).toMatchObject({ sequence: 20 });
});

test('an edit with a recomputed hash breaks the link to the next event', async () => {
  forgeEvent(70);

  expect(await findDefect()).toMatchObject({ kind: 'unlinked', sequence: 71 });
});

test('an edit of the last event with a recomputed hash differs from the stored head', async () => {
  forgeEvent(EVENT_COUNT);

  expect(await findDefect()).toMatchObject({ kind: 'altered', sequence: EVENT_COUNT });
});

test.each([1, 70, EVENT_COUNT])('deleting event %i names it', async (sequence) => {
  tamperWithEvents(services, `DELETE FROM audit_events WHERE sequence = ${sequence}`);

  expect(await findDefect()).toMatchObject({ kind: 'missing', sequence });
});

test('a new event does not hide that the last ones were deleted', async () => {
  tamperWithEvents(services, 'DELETE FROM audit_events WHERE sequence > 100');
  addEvents(services, 1);

  expect(await findDefect()).toMatchObject({ kind: 'missing', sequence: 101 });
});

test('moving an event to the end of the list names it', async () => {
  tamperWithEvents(services, 'UPDATE audit_events SET position = 999 WHERE sequence = 70');

  expect(await findDefect()).toMatchObject({ kind: 'reordered', sequence: 70 });
});

test('swapping two sequence numbers names the first', async () => {
  tamperWithEvents(
    services,
    `UPDATE audit_events SET sequence = -sequence WHERE sequence IN (70, 71);
     UPDATE audit_events SET sequence = 141 + sequence WHERE sequence < 0`,
  );

  expect(await findDefect()).toMatchObject({ kind: 'reordered', sequence: 70 });
});

test('a chain that was started after a restore is verified beside the earlier one', async () => {
  markEventsMissing(services, ensureInstallation(services).id, EVENT_COUNT + 1);
  addEvents(services, 3);

  expect(await verifyChain(services)).toMatchObject({ checkedCount: 123, defect: null });
});

test('a second call checks each new event once', async () => {
  await verifyChain(services);
  addEvents(services, 2);

  expect(await verifyChain(services)).toMatchObject({ checkedCount: 122, defect: null });
});

test('an aborted verification stops after its page and is not reported as complete', async () => {
  const controller = new AbortController();
  getChainStatusStore(services).subscribe(() => controller.abort());

  const status = await verifyChain(services, controller.signal);

  expect(status).toMatchObject({ checkedCount: 50, isComplete: false });
});

test('verification lets timers run once its time slice is used up', async () => {
  const { clock } = services;
  const store = getChainStatusStore(services);
  store.subscribe(() => clock.setTimeMs(clock.getTimeMs() + 100));
  let checkedCountAtTimer;
  clock.setTimer(() => (checkedCountAtTimer = store.getState().checkedCount), 0);

  await clock.runUntilSettled(verifyChain(services));

  expect(checkedCountAtTimer).toBe(50);
});
