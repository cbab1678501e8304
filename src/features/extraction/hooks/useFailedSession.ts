import { router } from 'expo-router';
import { useCallback } from 'react';

import { buildPartialFiles } from '@/src/features/exports/services/buildSessionFiles';
import { findResumableSession } from '@/src/features/sessions/services/resumeSession';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { type AsyncAction, useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { useServices } from '@/src/shared/hooks/useServices';

interface FailedSessionAccess {
  /** The session whose transfer can be resumed, with the readings that reached the disk. */
  failedSession: SessionRow | null;
  savePartialFiles: AsyncAction<[sessionId: string]>;
}

export function useFailedSession(loggerId: string): FailedSessionAccess {
  const services = useServices();
  const session = useDatabaseQuery(
    useCallback((current: PlatformServices) => findResumableSession(current, loggerId), [loggerId]),
  );
  const savePartialFiles = useAsyncAction(
    async (sessionId: string) => {
      await buildPartialFiles(services, sessionId);
      services.device.playHaptic('success');
      router.replace(`/session/${sessionId}`);
    },
    { shouldToastError: true },
  );
  const failedSession = session?.state === 'Failed' ? session : null;
  return { failedSession, savePartialFiles };
}
