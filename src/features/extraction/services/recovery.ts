import { AppError } from '@/src/domain/errors';
import { finishPendingExports } from '@/src/features/exports/services/buildSessionFiles';
import { listSessionsInStates } from '@/src/features/sessions/services/sessionRows';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

import { markSessionFailed } from './sessionTransitions';

/** The screens and the background task share a runtime, and a second pass would fail a live transfer. */
const getRecovery = defineRuntimeState(async (services) => {
  for (const session of listSessionsInStates(services, ['Connecting', 'Transferring'])) {
    const error = new AppError('transferInterrupted', `Session was ${session.state} at app start`);
    markSessionFailed(
      services,
      session.id,
      { id: session.userId, email: session.userEmail },
      error,
    );
  }
  await finishPendingExports(services);
});

/**
 * Marks the transfers of an earlier run as Failed, before it returns, so that they offer Resume.
 * The promise resolves once their pending files are built. Later calls return the same promise.
 */
export function recoverInterruptedWork(services: PlatformServices): Promise<void> {
  return getRecovery(services);
}
