import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'coldtrail-simulate-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

/** Runs the command as a user would from `directory`, with relative paths. */
function runSimulate(readingsText, ...extraArguments) {
  writeFileSync(join(directory, 'readings.csv'), readingsText);
  const command = ['dev/tools/runTypeScript.mjs', 'dev/simulate/main.ts'];
  const paths = ['--readings-file', 'readings.csv', '--output-directory', 'result'];
  return spawnSync(process.execPath, [...command, ...paths, ...extraArguments], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory, TZ: 'Europe/Berlin' },
  });
}

const READINGS_TEXT = 'temperature_c,humidity_rh\n4,50\n9,51\n5,52\n';

test('a trip prints its summary and saves its files', () => {
  const { status, stdout } = runSimulate(READINGS_TEXT, '--shipment-label', ']C1dr5951');

  const result = JSON.parse(stdout);
  expect(status).toBe(0);
  expect(result).toMatchObject({
    shipmentId: 'DR5951',
    state: 'Complete',
    receivedCount: 3,
    stats: { minT: 4, maxT: 9, meanT: 6, outOfRangeCount: 1 },
    excursions: [{ direction: 'high', startSeq: 1 }],
    warnings: [],
    limitStatus: 'outOfLimits',
  });
  expect(readFileSync(result.csvPath, 'utf8')).toContain(',2026-01-01T00:05:00Z,9.00,51.0\n');
  expect(readFileSync(result.pdfPath, 'latin1')).toMatch(/^%PDF-/);
  expect(readFileSync(result.databasePath, 'latin1')).toMatch(/^SQLite format 3/);
});

test('a logger that stops answering exits with 1 and the reason', () => {
  const { status, stdout, stderr } = runSimulate(READINGS_TEXT, '--fault', 'response-timeout');

  expect(status).toBe(1);
  expect(JSON.parse(stdout)).toMatchObject({ state: 'Failed', csvPath: null });
  expect(stderr).toContain('The session failed');
});

test.each([
  [['--interval-seconds', '7'], '--interval-seconds is "7". Use one of 10, 30'],
  [['--mac-label', 'BC57'], 'A MAC address has 12 characters'],
])('%j exits with 1 and the rule', (extraArguments, expectedMessage) => {
  const { status, stdout, stderr } = runSimulate(READINGS_TEXT, ...extraArguments);

  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain(expectedMessage);
});
