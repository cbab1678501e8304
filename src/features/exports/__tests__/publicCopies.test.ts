import { createNodeServices } from '@/dev/fakes/createNodeServices';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { addBuildingSession, addCompletedSession } from '@/dev/fixtures/completedSession';

import { finishPendingExports } from '../services/buildSessionFiles';
import { countUncopiedFiles, listSessionFiles } from '../services/exportFileRows';
import {
  copyPendingFiles,
  getCopyStatusStore,
  refreshPublicDirectory,
  selectPublicDirectory,
} from '../services/publicCopies';

const AVAILABLE = { status: 'available', displayName: 'Documents' };

let services;
let copies;

beforeEach(async () => {
  services = await createNodeServices(new FakeClock());
  copies = services.publicDirectory.contents;
});

test('both files, and nothing else, are copied to the shipment’s directory', async () => {
  const session = await addCompletedSession(services);

  const expectedCopies = listSessionFiles(services, session.id).map((file) => [
    `SHP-20418/${file.fileName}`,
    services.files.contents.get(file.localPath),
  ]);
  expect([...copies]).toEqual(expectedCopies);
});

test('a copy that the user deleted does not come back', async () => {
  await addCompletedSession(services);
  copies.clear();

  await finishPendingExports(services);

  expect(copies.size).toBe(0);
});

test('a failed copy leaves the session Complete and the copies pending', async () => {
  services.publicDirectory.isWritable = false;

  const session = await addCompletedSession(services);

  expect(session.state).toBe('Complete');
  expect(countUncopiedFiles(services)).toBe(2);
  expect(getCopyStatusStore(services).getState().hasFailed).toBe(true);
});

test('copies wait while a build waits for free space', async () => {
  await addBuildingSession(services, { session: { error: 'storageFull' } });

  await addCompletedSession(services);

  expect(copies.size).toBe(0);
});

describe('pending copies', () => {
  let copyPath;
  let csvBytes;

  beforeEach(async () => {
    services.publicDirectory.state = { status: 'revoked' };
    const session = await addCompletedSession(services);
    const [csvFile] = listSessionFiles(services, session.id);
    copyPath = `SHP-20418/${csvFile.fileName}`;
    csvBytes = services.files.contents.get(csvFile.localPath);
  });

  test('are made when the user picks a directory', async () => {
    await selectPublicDirectory(services);

    expect(copies.size).toBe(2);
  });

  test('stay pending if the user cancels the picker', async () => {
    services.publicDirectory.pickedName = null;

    await selectPublicDirectory(services);

    expect(countUncopiedFiles(services)).toBe(2);
  });

  test('are made when the directory comes back', async () => {
    services.publicDirectory.state = AVAILABLE;

    await refreshPublicDirectory(services);

    expect(copies.size).toBe(2);
  });

  test('never overwrite a different file of the same name', async () => {
    const editedBytes = new TextEncoder().encode('edited by the user');
    copies.set(copyPath, editedBytes);
    services.publicDirectory.state = AVAILABLE;

    await copyPendingFiles(services);

    expect(copies.get(copyPath)).toBe(editedBytes);
    expect(copies.get(copyPath.replace('.csv', ' (2).csv'))).toEqual(csvBytes);
  });

  test.each([
    ['an interrupted copy', 1000],
    ['a finished copy whose commit was lost', Infinity],
  ])('make no duplicate of %s', async (_name, writtenByteCount) => {
    copies.set(copyPath, csvBytes.slice(0, writtenByteCount));
    services.publicDirectory.state = AVAILABLE;

    await copyPendingFiles(services);

    expect(copies.size).toBe(2);
    expect(copies.get(copyPath)).toEqual(csvBytes);
  });
});
