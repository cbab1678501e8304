import { getCommitCountStore } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { SyncScheduler } from './syncScheduler';
import { endNetworkBackoff, grantExtraAttempts } from './uploadTransitions';

/**
 * Runs the sync worker now, and then on return to the foreground, on network return, when a backoff
 * ends, and after a commit that leaves something to send. Returns a function that stops all this.
 */
export function startSyncTriggers(services: PlatformServices): () => void {
  const scheduler = new SyncScheduler(services);
  // The system also reports changes between two networks, which are not a return.
  let wasConnected = false;

  const unsubscribers = [
    getCommitCountStore(services).subscribe(() => scheduler.scheduleCheck()),
    services.lifecycle.subscribe((isInForeground) => {
      if (isInForeground) {
        scheduler.startRun();
      }
    }),
    services.network.subscribe((isConnected) => {
      if (isConnected && !wasConnected) {
        grantExtraAttempts(services);
        endNetworkBackoff(services);
        scheduler.resetRecordBackoff();
        scheduler.startRun();
      }
      wasConnected = isConnected;
    }),
  ];
  grantExtraAttempts(services);
  scheduler.startRun();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    scheduler.stop();
  };
}
