import { recordAuditEvent } from '@/src/features/audit/services/recordAuditEvent';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { discardPendingAuthResponses } from './authRevision';
import { getCurrentUser } from './currentUser';
import { deleteUnusedToken } from './token';
import { NO_TOKEN, updateUser } from './userRows';

/** Needs no network. Field data and the user's offline verifier stay on the phone. */
export async function signOut(
  services: PlatformServices,
  { unsentFileCount }: { unsentFileCount: number },
): Promise<void> {
  discardPendingAuthResponses(services);
  const user = getCurrentUser(services);
  if (user !== null) {
    runTransaction(services, () => {
      updateUser(services, user.id, { isSignedIn: false, ...NO_TOKEN });
      recordAuditEvent(services, {
        type: 'signOut',
        outcome: 'success',
        actor: user,
        detail: { unsentFileCount },
      });
    });
  }
  await deleteUnusedToken(services);
}
