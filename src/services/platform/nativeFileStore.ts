import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileStore } from './fileStore';

/** The Files app shows all of Documents on iOS, so private data lives under Library there. */
export function getPrivateDirectory(): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'Coldtrail')
    : new Directory(Paths.document, 'Coldtrail');
}

export function resolvePrivateFile(path: string): File {
  return new File(getPrivateDirectory(), path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const nativeFileStore: FileStore = {
  readBytes: (path) => resolvePrivateFile(path).bytes(),

  async writeBytes(path, bytes) {
    const file = resolvePrivateFile(path);
    createParentDirectory(file);
    await file.write(bytes);
  },

  async move(sourcePath, targetPath) {
    const target = resolvePrivateFile(targetPath);
    createParentDirectory(target);
    await resolvePrivateFile(sourcePath).move(target);
  },

  deleteFile: (path) => deleteIfExists(resolvePrivateFile(path)),
  deleteDirectory: (path) => deleteIfExists(new Directory(getPrivateDirectory(), path)),

  getSizeBytes(path) {
    const file = resolvePrivateFile(path);
    return file.exists ? file.size : null;
  },

  computeSha256: (path) => resolvePrivateFile(path).digest('SHA-256'),
  getFreeBytes: () => Paths.availableDiskSpace,
  getUri: (path) => resolvePrivateFile(path).uri,
};
