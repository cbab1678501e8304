import { AppError } from '@/src/domain/errors';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

const getLockedMacs = defineRuntimeState(() => new Set<string>());

/** Throws `loggerInUse` while Register, Receive or Extract is running on `mac`. */
export function assertLoggerUnlocked(services: PlatformServices, mac: string): void {
  if (getLockedMacs(services).has(mac)) {
    throw new AppError('loggerInUse', `The lock for logger ${mac} is held`);
  }
}

/** Runs `work` as the only operation on `mac`. A concurrent call is rejected, not queued. */
export async function runWithLoggerLock<Result>(
  services: PlatformServices,
  mac: string,
  work: () => Promise<Result>,
): Promise<Result> {
  assertLoggerUnlocked(services, mac);
  const lockedMacs = getLockedMacs(services);
  lockedMacs.add(mac);
  try {
    return await work();
  } finally {
    lockedMacs.delete(mac);
  }
}
