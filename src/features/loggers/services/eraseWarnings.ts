import { AppError } from '@/src/domain/errors';
import type { LoggerInfo } from '@/src/services/logger/logger';

import type { UnsavedReadings } from './eraseGuard';

const LOW_BATTERY_BELOW_PERCENT = 20;

/** Register stopped before changing the logger, because the operator must decide first. */
export class EraseWarningError extends AppError {
  constructor(
    readonly unsavedReadings: UnsavedReadings | null,
    readonly lowBatteryPercent: number | null,
  ) {
    super(
      'eraseNotConfirmed',
      `isEraseConfirmed is false with unsavedRecordCount ${unsavedReadings?.count ?? 0} and lowBatteryPercent ${lowBatteryPercent}`,
    );
  }
}

export function assertNoEraseWarnings(
  { batteryPercent }: LoggerInfo,
  unsavedReadings: UnsavedReadings | null,
): void {
  const isBatteryLow = batteryPercent !== null && batteryPercent < LOW_BATTERY_BELOW_PERCENT;
  if (unsavedReadings !== null || isBatteryLow) {
    throw new EraseWarningError(unsavedReadings, isBatteryLow ? batteryPercent : null);
  }
}
