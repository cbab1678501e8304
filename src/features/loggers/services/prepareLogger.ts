import type { Actor, AuditDetail, AuditSubject } from '@/src/domain/auditEvent';
import type { DeviceStep } from '@/src/domain/deviceSteps';
import { AppError } from '@/src/domain/errors';
import type { LoggerLabel } from '@/src/domain/labels';
import { MS_PER_SECOND } from '@/src/domain/units';
import { recordAuditEvent } from '@/src/features/audit/services/recordAuditEvent';
import type { Logger, LoggerInfo, SearchProgress } from '@/src/services/logger/logger';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { toAuditFailure } from './auditFailure';
import { findUnsavedReadings } from './eraseGuard';
import { assertNoEraseWarnings } from './eraseWarnings';
import { connectToLogger } from './loggerConnection';

export interface RegisterProgress {
  /** The running step. All earlier steps have succeeded. */
  step: DeviceStep;
  search?: SearchProgress;
  info?: LoggerInfo;
}

interface Preparation {
  label: LoggerLabel;
  intervalSec: number;
  isEraseConfirmed: boolean;
  actor: Actor;
  subject: AuditSubject;
  signal: AbortSignal;
  onProgress: (progress: RegisterProgress) => void;
}

const MAX_CLOCK_OFFSET_SEC = 10;

/** Runs the device steps in order and stops at the first that fails. It saves no logger row. */
export async function prepareLogger(
  services: PlatformServices,
  preparation: Preparation,
): Promise<LoggerInfo> {
  const info = await resetLogger(services, preparation);
  const { label, intervalSec, signal, onProgress } = preparation;

  onProgress({ step: 'erase', info });
  // The logger takes the time only during authentication.
  const logger = await connectToLogger(services, label, { signal, shouldSetClock: true });
  const eraseRecords = (): Promise<void> =>
    runAuditedCommand(services, preparation, { command: 'erase' }, () => logger.eraseRecords());
  try {
    await eraseRecords();

    onProgress({ step: 'interval', info });
    await logger.writeInterval(intervalSec);
    // Records that were written with the factory interval would read as a logging gap.
    if ((await logger.readStatus()).recordCount > 0) {
      await eraseRecords();
    }
    await logger.disablePowerButton();
    await logger.advertiseMac();

    onProgress({ step: 'clock', info });
    await verifyClock(services, logger);
    return info;
  } finally {
    await logger.disconnect();
  }
}

/** Connects without the time, so that a logger whose erase is declined is left unchanged. */
async function resetLogger(
  services: PlatformServices,
  preparation: Preparation,
): Promise<LoggerInfo> {
  const { label, isEraseConfirmed, signal, onProgress } = preparation;
  onProgress({ step: 'connect' });
  const logger = await connectToLogger(services, label, {
    signal,
    onSearchProgress: (search) => onProgress({ step: 'connect', search }),
  });
  try {
    const { info } = logger;
    onProgress({ step: 'connect', info });
    const unsavedReadings = await findUnsavedReadings(services, logger, label.mac);
    if (!isEraseConfirmed) {
      assertNoEraseWarnings(info, unsavedReadings);
    }

    onProgress({ step: 'factoryReset', info });
    await runAuditedCommand(
      services,
      preparation,
      { command: 'factoryReset', unsavedRecordCount: unsavedReadings?.count },
      () => logger.factoryReset(),
    );
    return info;
  } finally {
    await logger.disconnect();
  }
}

/** Commits the `started` event before `sendCommand` runs, so that a crash cannot hide an erase. */
async function runAuditedCommand(
  services: PlatformServices,
  { actor, subject }: Preparation,
  detail: AuditDetail<'reset'>,
  sendCommand: () => Promise<void>,
): Promise<void> {
  const event = { type: 'reset', actor, subject, detail } as const;
  recordAuditEvent(services, { ...event, outcome: 'started' });
  try {
    await sendCommand();
  } catch (error) {
    const { outcome, errorDetail } = toAuditFailure(error);
    recordAuditEvent(services, { ...event, outcome, detail: { ...detail, ...errorDetail } });
    throw error;
  }
  recordAuditEvent(services, { ...event, outcome: 'success' });
}

async function verifyClock({ clock }: PlatformServices, logger: Logger): Promise<void> {
  const { loggerClockSec } = await logger.readStatus();
  const offsetSec = Math.round(loggerClockSec - clock.getTimeMs() / MS_PER_SECOND);
  if (Math.abs(offsetSec) > MAX_CLOCK_OFFSET_SEC) {
    throw new AppError('loggerClockNotSet', `The logger's clock is off by ${offsetSec} s`);
  }
}
