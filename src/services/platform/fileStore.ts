/**
 * The app's private files. Paths are relative, because the iOS container moves on update.
 * Writes are neither atomic nor synced to disk.
 */
export interface FileStore {
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates parent directories and replaces an existing file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if `targetPath` exists. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): void;
  /** Deletes recursively. Does nothing if the directory does not exist. */
  deleteDirectory(path: string): void;
  /** Returns null if the file does not exist. */
  getSizeBytes(path: string): number | null;
  /** Returns lower-case hex digits. */
  computeSha256(path: string): Promise<string>;
  getFreeBytes(): number;
  /** Returns a URI that an `Image` can show. */
  getUri(path: string): string;
}
