import { listAllEvents } from '@/dev/fixtures/auditTrail';
import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import { loadSettings } from '@/src/features/settings/services/settingsStore';
import { exportFiles } from '@/src/services/db/schema/exportFiles';
import { loggers } from '@/src/services/db/schema/loggers';
import { sessions } from '@/src/services/db/schema/sessions';

const OUTCOMES_BY_SESSION_STATE = {
  Building: 'success',
  Complete: 'success',
  Failed: 'failure',
  Cancelled: 'cancelled',
};

/** Reads all that an action can change, on the phone and on `nearbyLoggers`. */
export async function readPhoneState(services, nearbyLoggers) {
  const { database } = services;
  return {
    events: listAllEvents(services).map((row) => ({ ...row, detail: JSON.parse(row.detail) })),
    loggers: database.select().from(loggers).all(),
    sessions: database.select().from(sessions).all(),
    files: database.select().from(exportFiles).all(),
    settings: await loadSettings(services),
    userId: getCurrentUser(services)?.id,
    commands: nearbyLoggers.flatMap(({ commandLog }) => commandLog),
  };
}

function filterEvents(events, type, outcome) {
  return events.filter((event) => event.type === type && event.outcome === outcome);
}

function listSorted(rows, getKey) {
  return rows.map(getKey).sort();
}

/** Rows and their events commit together, so each must have exactly one of the other. */
function expectEventsForRows({ events, loggers: loggerRows, files }) {
  const getId = ({ id }) => id;
  const getLoggerId = ({ loggerId }) => loggerId;
  const getFileKey = (row) => `${row.sessionId} ${row.kind ?? row.detail.kind}`;
  const registered = loggerRows.filter(({ source }) => source === 'register');
  const received = loggerRows.filter(({ source }) => source === 'receive');
  const removed = loggerRows.filter(({ status }) => status === 'Removed');
  const uploaded = files.filter(({ uploadState }) => uploadState === 'Uploaded');
  const saves = filterEvents(events, 'export', 'success').filter(
    ({ detail }) => detail.action === 'save',
  );

  expect({
    registered: listSorted(registered, getId),
    received: listSorted(received, getId),
    removed: listSorted(removed, getId),
    saved: listSorted(files, getFileKey),
    uploaded: listSorted(uploaded, getFileKey),
  }).toEqual({
    registered: listSorted(filterEvents(events, 'register', 'success'), getLoggerId),
    // Receiving a listed logger again records an event and adds no row.
    received: [...new Set(listSorted(filterEvents(events, 'receive', 'success'), getLoggerId))],
    removed: listSorted(filterEvents(events, 'remove', 'success'), getLoggerId),
    saved: listSorted(saves, getFileKey),
    uploaded: listSorted(filterEvents(events, 'upload', 'success'), getFileKey),
  });
}

function expectEventsForSessions({ events, sessions: sessionRows }) {
  for (const { id, state } of sessionRows) {
    const extractions = events.filter(
      (event) => event.type === 'extract' && event.sessionId === id,
    );
    expect(extractions[0]?.outcome).toBe('started');
    expect(extractions.at(-1).outcome).toBe(OUTCOMES_BY_SESSION_STATE[state]);
  }
}

/** A change outside SQLite cannot share a transaction, so its event must come first. */
function expectEventsForExternalChanges(before, after) {
  const newEvents = after.events.slice(before.events.length);
  const countDestructive = ({ commands }) =>
    commands.filter((command) => command === 'reset' || command === 'erase').length;

  expect(filterEvents(newEvents, 'reset', 'started').length).toBeGreaterThanOrEqual(
    countDestructive(after) - countDestructive(before),
  );
  if (after.settings.tempHighC !== before.settings.tempHighC) {
    expect(filterEvents(newEvents, 'settings', 'started').at(-1)?.detail.changes).toEqual([
      { key: 'tempHighC', oldValue: before.settings.tempHighC, newValue: after.settings.tempHighC },
    ]);
  }
}

function expectEventForUser({ events, userId }) {
  const lastChange = events.findLast(
    ({ type, outcome }) => outcome === 'success' && (type === 'signIn' || type === 'signOut'),
  );
  expect(userId).toBe(lastChange.type === 'signIn' ? lastChange.userId : undefined);
}

/** Compares two results of `readPhoneState`, each read after an app start. */
export function expectEventsForChanges(before, after) {
  expect(after.events.slice(0, before.events.length)).toEqual(before.events);
  expectEventsForRows(after);
  expectEventsForSessions(after);
  expectEventsForExternalChanges(before, after);
  expectEventForUser(after);
}
