import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { openNativeDatabase } from '../nativeDatabase';
import { nativeFileStore } from '../nativeFileStore';
import { nativeSecureStore } from '../nativeSecureStore';

jest.mock('expo-file-system', () => {
  const { createNodeFileSystem } = jest.requireActual('@/e2e/support/nodeFileSystem');
  const { join } = jest.requireActual('node:path');
  const os = jest.requireActual('node:os');
  const containerPath = jest.requireActual('node:fs').mkdtempSync(join(os.tmpdir(), 'coldtrail-'));
  return { ...createNodeFileSystem(containerPath), containerPath };
});
jest.mock('expo-sqlite', () => jest.requireActual('@/e2e/support/nodeSqlite'));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

const { containerPath } = jest.requireMock('expo-file-system');
const { openStatements } = jest.requireMock('expo-sqlite');
const PRIVATE_DIRECTORY = Platform.select({
  ios: 'Library/Application Support/Coldtrail',
  android: 'Documents/Coldtrail',
});
const CONTENT = new TextEncoder().encode('abc');

afterAll(() => rmSync(containerPath, { recursive: true }));

test('writeBytes creates the parent directories inside the private directory', async () => {
  await nativeFileStore.writeBytes('sessions/1/0.bin', CONTENT);

  expect(existsSync(path.join(containerPath, PRIVATE_DIRECTORY, 'sessions/1/0.bin'))).toBe(true);
});

test('move creates the target directory and keeps the content', async () => {
  await nativeFileStore.writeBytes('trip.tmp', CONTENT);

  await nativeFileStore.move('trip.tmp', 'exports/trip.csv');

  expect([...(await nativeFileStore.readBytes('exports/trip.csv'))]).toEqual([...CONTENT]);
});

test('getSizeBytes returns null for a missing file', () => {
  expect(nativeFileStore.getSizeBytes('missing.csv')).toBeNull();
});

test('deleteFile and deleteDirectory accept a missing path', () => {
  expect(() => {
    nativeFileStore.deleteFile('missing.csv');
    nativeFileStore.deleteDirectory('missing');
  }).not.toThrow();
});

test('openNativeDatabase keeps the database inside the private directory', async () => {
  await openNativeDatabase();

  expect(existsSync(path.join(containerPath, PRIVATE_DIRECTORY, 'coldtrail.db'))).toBe(true);
});

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('openNativeDatabase sets %s to %p', async (pragma, expectedValue) => {
  const database = await openNativeDatabase();

  expect(database.values(sql.raw(`PRAGMA ${pragma}`))).toEqual([[expectedValue]]);
});

test('a query leaves no native statement open', async () => {
  const database = await openNativeDatabase();

  expect(database.get(sql`SELECT ${7} AS value`)).toEqual({ value: 7 });
  expect(openStatements.size).toBe(0);
});

test('a failed query leaves no native statement open', async () => {
  const database = await openNativeDatabase();

  expect(() => database.run(sql`INSERT INTO audit_events DEFAULT VALUES`)).toThrow();
  expect(openStatements.size).toBe(0);
});

test('a secret is stored so that a locked phone can read it', async () => {
  await nativeSecureStore.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
