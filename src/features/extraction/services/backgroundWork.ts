import { runSync } from '@/src/features/uploads/services/syncWorker';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { recoverInterruptedWork } from './recovery';

/** The periodic job. It needs no screen, and resolves only when all its work has ended. */
export async function runBackgroundWork(services: PlatformServices): Promise<void> {
  try {
    await recoverInterruptedWork(services);
  } finally {
    // A build that fails must not hold up the files that are already queued.
    await runSync(services);
  }
}
