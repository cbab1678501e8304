import Papa from 'papaparse';

import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { addEvents, listAllEvents } from '@/dev/fixtures/auditTrail';

import { exportAuditLog } from '../services/exportAuditLog';
import { EMPTY_FILTER } from '../services/listEvents';
import { recordAuditEvent } from '../services/recordAuditEvent';

const ACTOR = { id: 'user', email: 'user@example.com' };

let services;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
});

async function exportText(filter = EMPTY_FILTER) {
  await exportAuditLog(services, ACTOR, filter);
  const bytes = await services.files.readBytes(services.fileViewer.sharedPaths.at(-1));
  return new TextDecoder().decode(bytes);
}

async function exportRows(filter) {
  return Papa.parse(await exportText(filter), { header: true, skipEmptyLines: true }).data;
}

function recordFailedSignIn(email) {
  const actor = { id: '', email };
  recordAuditEvent(services, { type: 'signIn', outcome: 'failure', actor, detail: {} });
}

test('the CSV lists every event once, oldest first, with its detail and hash', async () => {
  addEvents(services, 450);
  const events = listAllEvents(services);

  expect(await exportRows()).toMatchObject(events.map(({ detail, hash }) => ({ detail, hash })));
});

test('the CSV lists only the events that match the filter', async () => {
  addEvents(services, 5);

  const rows = await exportRows({ ...EMPTY_FILTER, search: 'shp-3' });

  expect(rows.map((row) => row.shipment_id)).toEqual(['SHP-3']);
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '＝1+1'])(
  'the cell %j is exported as text',
  async (text) => {
    recordFailedSignIn(text);

    expect((await exportRows())[0].user_email).toBe(`'${text}`);
  },
);

test('no formula appears if a spreadsheet splits the CSV at semicolons', async () => {
  recordFailedSignIn('a;=1+1;b');

  expect((await exportText()).split(';')).toContain("'=1+1");
});

test('the export is recorded with the hash of the file', async () => {
  await exportAuditLog(services, ACTOR, EMPTY_FILTER);

  expect(JSON.parse(listAllEvents(services)[0].detail)).toMatchObject({
    fileName: 'audit-log_20260101-000000.csv',
    sha256: await services.files.computeSha256(services.fileViewer.sharedPaths[0]),
  });
});

test('a full disk records a failure and leaves no partial file', async () => {
  services.files.capacityBytes = 10;

  await expect(exportText()).rejects.toMatchObject({ code: 'fileWriteFailed' });

  expect(listAllEvents(services)).toMatchObject([{ type: 'export', outcome: 'failure' }]);
  expect(services.files.contents.size).toBe(0);
});
