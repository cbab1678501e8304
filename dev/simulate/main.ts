// Runs the app's Register, Extract and export code against the logger simulator.
// See docs/simulate.md.
import { readFile } from 'node:fs/promises';

import { AppError } from '@/src/domain/errors';
import { i18n } from '@/src/i18n';
import { systemClock } from '@/src/services/platform/clock';
import { describeError, describeErrorCode } from '@/src/utils/describeError';

import { parseCommandOptions } from './commandOptions';
import { InputError } from './InputError';
import { parseReadings } from './parseReadings';
import { saveResult } from './saveResult';
import { simulateTrip } from './simulateTrip';

const t = i18n.getFixedT('en');

function getTimeZone(): string {
  const timeZone = systemClock.getTimeZone();
  if (!timeZone || timeZone === 'Etc/Unknown') {
    throw new InputError(`TZ is "${process.env.TZ}". Use an IANA name, such as Europe/Berlin.`);
  }
  return timeZone;
}

function printFailure(message: unknown): void {
  console.error(message);
  process.exitCode = 1;
}

async function runSimulation(): Promise<void> {
  // npm runs a script in the repository's root and passes the caller's directory as INIT_CWD.
  const options = parseCommandOptions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  const readings = parseReadings(await readFile(options.readingsFile, 'utf8'), options.intervalSec);
  const trip = await simulateTrip(readings, { ...options, timeZone: getTimeZone() });
  console.log(JSON.stringify(await saveResult(trip, options.outputDirectory), null, 2));

  const { error, errorParameters } = trip.session;
  if (error !== null) {
    printFailure(`The session failed (${error}): ${describeErrorCode(t, error, errorParameters)}`);
  }
}

function isFileSystemError(error: unknown): error is Error {
  return error instanceof Error && 'syscall' in error;
}

try {
  await runSimulation();
} catch (error) {
  if (error instanceof AppError) {
    printFailure(`${describeError(t, error)} (${error.message})`);
  } else {
    printFailure(error instanceof InputError || isFileSystemError(error) ? error.message : error);
  }
}
