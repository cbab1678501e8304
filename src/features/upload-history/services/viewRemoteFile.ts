import { AppError } from '@/src/domain/errors';
import { getToken } from '@/src/features/auth/services/token';
import { MIME_TYPES } from '@/src/features/exports/services/exportFileRows';
import { startInactivityTimeout } from '@/src/features/uploads/services/inactivityTimeout';
import type { FileViewer } from '@/src/services/platform/fileViewer';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { DOWNLOAD_DIRECTORY } from './historyCache';
import type { RemoteFile } from './historyTypes';

/** The name comes from another phone, so it is reduced to one safe path segment. */
function getDownloadPath({ sessionId, kind, fileName }: RemoteFile): string {
  const baseName = fileName.replace(/\.\w*$/, '').replace(/[^\w-]/g, '_');
  return `${DOWNLOAD_DIRECTORY}/${sessionId}/${baseName}.${kind.toLowerCase()}`;
}

async function hasContent(
  { files }: PlatformServices,
  path: string,
  file: RemoteFile,
): Promise<boolean> {
  return (
    files.getSizeBytes(path) === file.sizeBytes && (await files.computeSha256(path)) === file.sha256
  );
}

async function transferFile(
  services: PlatformServices,
  path: string,
  { remoteUrl }: RemoteFile,
): Promise<void> {
  const token = await getToken(services);
  if (token === null) {
    throw new AppError('signInRequired', 'There is no usable token');
  }
  const timeout = startInactivityTimeout(services.clock);
  try {
    await services.fileTransfer.download({
      url: services.http.baseUrl + remoteUrl,
      path,
      headers: { Authorization: `Bearer ${token}` },
      signal: timeout.signal,
      onProgress: timeout.restart,
    });
  } catch (cause) {
    throw new AppError('downloadFailed', `GET ${remoteUrl} failed`, { cause });
  } finally {
    timeout.cancel();
  }
}

/** Returns the path of a local copy with the listed SHA-256. An earlier download is used again. */
async function downloadFile(services: PlatformServices, file: RemoteFile): Promise<string> {
  const path = getDownloadPath(file);
  if (await hasContent(services, path, file)) {
    return path;
  }
  await transferFile(services, path, file);
  if (!(await hasContent(services, path, file))) {
    services.files.deleteFile(path);
    throw new AppError('downloadFailed', `${file.remoteUrl} does not have SHA-256 ${file.sha256}`);
  }
  return path;
}

/** Downloads `file`, then opens or shares it. */
export async function viewRemoteFile(
  services: PlatformServices,
  file: RemoteFile,
  action: keyof FileViewer,
): Promise<void> {
  const path = await downloadFile(services, file);
  await services.fileViewer[action](path, MIME_TYPES[file.kind]).catch((cause: unknown) => {
    throw new AppError('fileOpenFailed', `Could not ${action} ${path}`, { cause });
  });
}
