import { ensureFileIntact } from '@/src/features/exports/services/ensureFileIntact';
import { hasEarlierBuild } from '@/src/features/exports/services/exportFileRows';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

import { reportUnexpectedError } from './reportUnexpectedError';
import { listFilesInState } from './uploadQueue';
import { sendFile } from './uploadRequest';
import { markUploaded } from './uploadTransitions';

/** iOS copies each file into a request body in the cache directory, so the count is bounded. */
const MAX_BACKGROUND_UPLOAD_COUNT = 20;

/** Keyed by file id. An entry outlives a failed upload, so that a file is handed over only once. */
const getControllers = defineRuntimeState(() => new Map<string, AbortController>());

async function startBackgroundUpload(
  services: PlatformServices,
  fileId: string,
  token: string,
): Promise<void> {
  const controller = new AbortController();
  getControllers(services).set(fileId, controller);
  const file = await ensureFileIntact(services, fileId);
  if (hasEarlierBuild(file)) {
    // Its updated session record must arrive first, and only the worker sends records.
    return;
  }

  // Not awaited, because it settles only once there is a network.
  sendFile(services, file, token, { sessionType: 'background', signal: controller.signal })
    .then((remoteUrl) => markUploaded(services, fileId, remoteUrl))
    .catch((error: unknown) => reportUnexpectedError(services, error));
}

/**
 * Hands Pending files to an iOS background session, which sends them even if the app is suspended.
 * Failures there are not counted: the worker sends the same files, and the server stores each once.
 */
export async function startBackgroundUploads(
  services: PlatformServices,
  token: string,
): Promise<void> {
  for (const { id } of listFilesInState(services, 'Pending', MAX_BACKGROUND_UPLOAD_COUNT)) {
    if (!getControllers(services).has(id)) {
      await startBackgroundUpload(services, id, token).catch((error: unknown) =>
        reportUnexpectedError(services, error),
      );
    }
  }
}

export function cancelBackgroundUpload(services: PlatformServices, fileId: string): void {
  getControllers(services).get(fileId)?.abort();
  getControllers(services).delete(fileId);
}

export function cancelAllBackgroundUploads(services: PlatformServices): void {
  getControllers(services).forEach((controller) => controller.abort());
  getControllers(services).clear();
}
