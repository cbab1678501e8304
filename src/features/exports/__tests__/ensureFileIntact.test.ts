import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { addCompletedSession } from '@/dev/fixtures/completedSession';
import { discardCorruptChunks } from '@/src/features/sessions/services/chunks';
import { updateSession } from '@/src/features/sessions/services/sessionRows';

import { finishPendingExports } from '../services/buildSessionFiles';
import { ensureFileIntact } from '../services/ensureFileIntact';
import { listSessionFiles, updateExportFile } from '../services/exportFileRows';
import { openExportFile, shareExportFile } from '../services/viewExportFile';

let services;
let session;
let files;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
  session = await addCompletedSession(services);
  const [CSV, PDF] = listSessionFiles(services, session.id);
  files = { CSV, PDF };
});

describe.each(['CSV', 'PDF'])('a %s', (kind) => {
  test.each([
    ['missing', (path) => services.files.deleteFile(path)],
    ['altered', (path) => (services.files.contents.get(path)[100] ^= 1)],
  ])('that is %s is rebuilt with the same bytes', async (_name, damageFile) => {
    const { id, localPath, sha256 } = files[kind];
    damageFile(localPath);
    await services.clock.advance(86_400_000);

    await ensureFileIntact(services, id);

    expect(await services.files.computeSha256(localPath)).toBe(sha256);
  });
});

test('a PDF that now builds differently keeps its earlier hash', async () => {
  services.files.deleteFile(files.PDF.localPath);
  updateSession(services, session.id, { reportTitle: 'A newer layout' });

  const rebuilt = await ensureFileIntact(services, files.PDF.id);

  expect(rebuilt.previousSha256s).toEqual([files.PDF.sha256]);
});

test('a CSV that does not rebuild to its stored hash is refused', async () => {
  updateExportFile(services, files.CSV.id, { sha256: '0'.repeat(64) });

  await expect(ensureFileIntact(services, files.CSV.id)).rejects.toMatchObject({
    code: 'csvMismatch',
  });
});

test('a damaged file whose readings are damaged too is not opened', async () => {
  services.files.contents.forEach((bytes) => bytes.fill(0));

  await expect(openExportFile(services, files.CSV.id)).rejects.toMatchObject({
    code: 'readingsCorrupt',
  });
  expect(services.fileViewer.openedPaths).toEqual([]);
});

test('a PDF is not rebuilt from fewer readings than it had', async () => {
  services.files.deleteFile(files.PDF.localPath);
  services.files.deleteFile(`sessions/${session.id}/chunks/200.bin`);
  await discardCorruptChunks(services, session.id);

  await expect(ensureFileIntact(services, files.PDF.id)).rejects.toMatchObject({
    code: 'readingsCorrupt',
  });
});

test('the latest session’s files are repaired at start', async () => {
  services.files.contents.get(files.CSV.localPath).fill(0);

  await finishPendingExports(services);

  expect(await services.files.computeSha256(files.CSV.localPath)).toBe(files.CSV.sha256);
});

test('Share rebuilds a missing file first', async () => {
  services.files.deleteFile(files.CSV.localPath);

  await shareExportFile(services, files.CSV.id);

  expect(services.fileViewer.sharedPaths).toEqual([files.CSV.localPath]);
  expect(services.files.getSizeBytes(files.CSV.localPath)).toBe(files.CSV.sizeBytes);
});
