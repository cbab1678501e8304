import { FakeClock } from '@/dev/fakes/FakeClock';
import { OPERATOR } from '@/dev/fixtures/loginHandler';
import { verifyChain } from '@/src/features/audit/services/chainVerification';
import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import { signIn } from '@/src/features/auth/services/signIn';
import { signOut } from '@/src/features/auth/services/signOut';
import { buildPartialFiles } from '@/src/features/exports/services/buildSessionFiles';
import { ensureFileIntact } from '@/src/features/exports/services/ensureFileIntact';
import { getSessionCsv, listSessionFiles } from '@/src/features/exports/services/exportFileRows';
import { listActiveLoggers } from '@/src/features/loggers/services/loggerRows';
import { listSessions } from '@/src/features/sessions/services/listSessions';
import { loadSettings } from '@/src/features/settings/services/settingsStore';
import { countUnsent } from '@/src/features/uploads/services/uploadQueue';

import { loadPhone } from '../storedPhone';

let services;

beforeEach(async () => {
  const clock = new FakeClock(Date.parse('2027-01-11T08:00:00Z'));
  services = await loadPhone(clock, 'dev/releases/1.0.0');
});

function getSessionOfShipment(search) {
  return listSessions(services, { search, filter: 'all', limit: 1 })[0];
}

test('the user is still signed in', () => {
  expect(getCurrentUser(services).email).toBe(OPERATOR.email);
});

test('the user can sign in offline', async () => {
  await signOut(services, { unsentFileCount: 2 });

  expect(await signIn(services, OPERATOR)).toMatchObject({ email: OPERATOR.email });
});

test('the settings are kept', async () => {
  expect(await loadSettings(services)).toMatchObject({
    reportTitle: 'Kühlkette Łódź',
    tempHighC: 7.5,
  });
});

test('both loggers are listed', () => {
  expect(listActiveLoggers(services, { search: '', limit: 20 })).toMatchObject([
    { shipmentId: 'SHP-INTERRUPTED', status: 'Deployed' },
    { shipmentId: 'SHP-COMPLETE', status: 'Extracted' },
  ]);
});

test('the complete session keeps its result', () => {
  expect(getSessionOfShipment('SHP-COMPLETE')).toMatchObject({
    state: 'Complete',
    receivedCount: 600,
    limitStatus: 'outOfLimits',
  });
});

test('both files match their hashes and wait for upload', async () => {
  const files = listSessionFiles(services, getSessionOfShipment('SHP-COMPLETE').id);

  const hashes = await Promise.all(
    files.map((file) => services.files.computeSha256(file.localPath)),
  );

  expect(hashes).toEqual(files.map((file) => file.sha256));
  expect(countUnsent(services).fileCount).toBe(2);
});

test('a lost CSV is rebuilt from the readings with the same bytes', async () => {
  const csv = getSessionCsv(services, getSessionOfShipment('SHP-COMPLETE').id);
  services.files.deleteFile(csv.localPath);

  await services.clock.runUntilSettled(ensureFileIntact(services, csv.id));

  expect(await services.files.computeSha256(csv.localPath)).toBe(csv.sha256);
});

test('the interrupted session still gives partial files', async () => {
  const { id } = getSessionOfShipment('SHP-INTERRUPTED');

  await services.clock.runUntilSettled(buildPartialFiles(services, id));

  expect(listSessionFiles(services, id).map((file) => file.kind)).toEqual(['CSV', 'PDF']);
});

test('the audit trail verifies', async () => {
  const status = await services.clock.runUntilSettled(verifyChain(services));

  expect(status).toEqual({ checkedCount: expect.any(Number), isComplete: true, defect: null });
  expect(status.checkedCount).toBeGreaterThan(20);
});
