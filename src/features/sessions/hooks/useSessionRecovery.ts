import { useCallback } from 'react';

import {
  buildPartialFiles,
  buildSessionFiles,
} from '@/src/features/exports/services/buildSessionFiles';
import { getLogger } from '@/src/features/loggers/services/loggerRows';
import type { ExportFileRow } from '@/src/services/db/schema/exportFiles';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { type AsyncAction, useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { useServices } from '@/src/shared/hooks/useServices';

import { findResumableSession } from '../services/resumeSession';

type TransferAction = 'resume' | 'extractAgain';

/** What can be done about a session that did not complete. Each field is null if it cannot. */
export interface SessionRecovery {
  transferAction: TransferAction | null;
  retryBuild: AsyncAction<[]> | null;
  savePartialFiles: AsyncAction<[]> | null;
}

function findTransferAction(
  services: PlatformServices,
  session: SessionRow,
): TransferAction | null {
  if (session.state !== 'Failed' && session.state !== 'Cancelled') {
    return null;
  }
  const { status, lastExtractedAt } = getLogger(services, session.loggerId);
  if (status === 'Removed') {
    return null;
  }
  if (findResumableSession(services, session.loggerId)?.id === session.id) {
    return 'resume';
  }
  const isSuperseded = lastExtractedAt !== null && lastExtractedAt > session.startedAt;
  return isSuperseded ? null : 'extractAgain';
}

function canSavePartialFiles(session: SessionRow, files: readonly ExportFileRow[]): boolean {
  const isPartialPdfMissing =
    session.warnings.includes('partialTransfer') && !files.some(({ kind }) => kind === 'PDF');
  const hasFilesToSave = files.length === 0 || isPartialPdfMissing;
  return session.state === 'Failed' && session.receivedCount > 0 && hasFilesToSave;
}

export function useSessionRecovery(
  session: SessionRow,
  files: readonly ExportFileRow[],
): SessionRecovery {
  const services = useServices();
  const transferAction = useDatabaseQuery(
    useCallback((queryServices) => findTransferAction(queryServices, session), [session]),
  );

  // A failed build stores its error in the session, from where the screen shows it.
  const retryBuild = useAsyncAction(async () => {
    await buildSessionFiles(services, session.id);
    services.device.playHaptic('success');
  });
  const savePartialFiles = useAsyncAction(
    async () => {
      await buildPartialFiles(services, session.id);
      services.device.playHaptic('success');
    },
    { shouldToastError: true },
  );

  return {
    transferAction,
    retryBuild: session.state === 'Building' && session.error !== null ? retryBuild : null,
    savePartialFiles: canSavePartialFiles(session, files) ? savePartialFiles : null,
  };
}
