import { z } from 'zod';

import { AppError } from '@/src/domain/errors';
import { MIME_TYPES } from '@/src/features/exports/services/exportFileRows';
import { toHttpError } from '@/src/services/api/apiErrors';
import type { components } from '@/src/services/api/generated/schema';
import type { ExportFileRow } from '@/src/services/db/schema/exportFiles';
import type { UploadRequest, UploadResponse } from '@/src/services/platform/fileTransfer';
import type { PlatformServices } from '@/src/services/platform/platformServices';

type Schemas = components['schemas'];
type TransferOptions = Pick<UploadRequest, 'sessionType' | 'signal' | 'onProgress'>;

const HTTP_CONFLICT = 409;

const successSchema: z.ZodType<Schemas['UploadResponse']> = z.object({ remoteUrl: z.string() });
const conflictSchema: z.ZodType<Pick<Schemas['UploadConflictResponse'], 'storedSha256'>> = z.object(
  { storedSha256: z.string() },
);

/** A proxy or a captive portal answers with HTML, which is returned as text. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

function getRemoteUrl(file: ExportFileRow, { status, body: text }: UploadResponse): string {
  const body = parseBody(text);

  if (status >= 200 && status < 300) {
    const success = successSchema.safeParse(body).data;
    if (success === undefined) {
      throw new AppError('invalidResponse', `The body of status ${status} has no remoteUrl`);
    }
    return success.remoteUrl;
  }

  const conflict = status === HTTP_CONFLICT ? conflictSchema.safeParse(body).data : undefined;
  if (conflict === undefined) {
    throw toHttpError(status, body);
  }
  if (!file.previousSha256s.includes(conflict.storedSha256)) {
    throw new AppError('uploadConflict', `No build of file ${file.id} has the stored SHA-256`);
  }
  return `/uploads/${file.sessionId}/${file.kind}`;
}

/** Sends `file` once and returns its `remoteUrl`. Every failure is an `AppError`. */
export async function sendFile(
  { fileTransfer, http }: PlatformServices,
  file: ExportFileRow,
  token: string,
  options: TransferOptions,
): Promise<string> {
  const fields: Omit<Schemas['UploadForm'], 'file'> & Record<string, string> = {
    sessionId: file.sessionId,
    kind: file.kind,
    sha256: file.sha256,
  };
  const response = await fileTransfer
    .upload({
      ...options,
      url: `${http.baseUrl}/uploads`,
      path: file.localPath,
      mimeType: MIME_TYPES[file.kind],
      fields,
      headers: { Authorization: `Bearer ${token}` },
    })
    .catch((cause: unknown) => {
      throw new AppError('serverUnreachable', `No response for file ${file.id}`, { cause });
    });
  return getRemoteUrl(file, response);
}
