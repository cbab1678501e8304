import { AppError } from '@/src/domain/errors';
import type { FileViewer } from '@/src/services/platform/fileViewer';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { ensureFileIntact } from './ensureFileIntact';
import { MIME_TYPES } from './exportFileRows';

async function viewFile(
  services: PlatformServices,
  fileId: string,
  action: keyof FileViewer,
): Promise<void> {
  const { localPath, kind } = await ensureFileIntact(services, fileId);
  try {
    await services.fileViewer[action](localPath, MIME_TYPES[kind]);
  } catch (error) {
    throw new AppError('fileOpenFailed', `Could not ${action} ${localPath}`, { cause: error });
  }
}

export function openExportFile(services: PlatformServices, fileId: string): Promise<void> {
  return viewFile(services, fileId, 'open');
}

export function shareExportFile(services: PlatformServices, fileId: string): Promise<void> {
  return viewFile(services, fileId, 'share');
}
