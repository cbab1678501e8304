import { File, UploadType } from 'expo-file-system';

import type { FileTransfer } from './fileTransfer';
import { resolvePrivateFile } from './nativeFileStore';

export const nativeFileTransfer: FileTransfer = {
  upload: ({ url, path, mimeType, fields, headers, sessionType, signal, onProgress }) =>
    resolvePrivateFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType,
      parameters: fields,
      headers,
      sessionType,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent, totalBytes),
    }),

  async download({ url, path, headers, signal, onProgress }) {
    const file = resolvePrivateFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, file, { headers, signal, onProgress, idempotent: true });
  },
};
