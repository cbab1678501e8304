import { createNodeServices, restartApp } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { addEvents, listAllEvents } from '@/dev/fixtures/auditTrail';
import { runTransaction } from '@/src/services/db/transactions';

import { EMPTY_FILTER, listEvents } from '../services/listEvents';
import { listTripEvents } from '../services/listTripEvents';
import { recordAuditEvent } from '../services/recordAuditEvent';

const EVENT = { type: 'extract', outcome: 'success', actor: { id: 'u', email: 'e' }, detail: {} };

let services;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
});

test('the chain starts at sequence 1 and continues across a restart', () => {
  addEvents(services, 1);
  addEvents(restartApp(services), 1);

  const [first, second] = listAllEvents(services);
  expect(first).toMatchObject({ sequence: 1, previousHash: '0'.repeat(64) });
  expect(second).toMatchObject({ sequence: 2, previousHash: first.hash });
});

test('an event is rolled back with its change and leaves no gap', () => {
  expect(() =>
    runTransaction(services, () => {
      addEvents(services, 1);
      throw new Error('The change failed');
    }),
  ).toThrow('The change failed');
  addEvents(services, 1);

  expect(listAllEvents(services).map(({ sequence }) => sequence)).toEqual([1]);
});

test.each([`UPDATE audit_events SET outcome = 'failure'`, 'DELETE FROM audit_events'])(
  'the database refuses %s',
  (statement) => {
    addEvents(services, 1);

    expect(() => services.sqlite.run(statement)).toThrow('append-only');
  },
);

test('a line feed in a field is escaped, so that it cannot pose as a field separator', () => {
  recordAuditEvent(services, { ...EVENT, actor: { id: '', email: 'a\nb' } });

  expect(listAllEvents(services)[0].userEmail).toBe('a\\u000ab');
});

test('events stay in recording order when the clock is set back', () => {
  addEvents(services, 1);
  services.clock.setTimeMs(0);
  addEvents(services, 1);

  expect(listEvents(services, EMPTY_FILTER, 10).map(({ sequence }) => sequence)).toEqual([2, 1]);
});

test("listTripEvents returns the logger's and the session's events, but no other session's", () => {
  for (const subject of [
    { loggerId: 'logger' },
    { loggerId: 'logger', sessionId: 'other-session' },
    { loggerId: 'other-logger' },
    { loggerId: 'logger', sessionId: 'session' },
  ]) {
    recordAuditEvent(services, { ...EVENT, subject });
  }

  const events = listTripEvents(services, { loggerId: 'logger', sessionId: 'session' });

  expect(events.map(({ sequence }) => sequence)).toEqual([1, 4]);
});
