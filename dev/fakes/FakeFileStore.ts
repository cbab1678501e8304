import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';

import type { FileStore } from '@/src/services/platform/fileStore';

/** Keeps files in memory. Set `capacityBytes` to simulate a full disk. */
export class FakeFileStore implements FileStore {
  capacityBytes = 8e9;

  constructor(readonly contents = new Map<string, Uint8Array>()) {}

  async readBytes(path: string): Promise<Uint8Array> {
    return this.getContent(path).slice();
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.contents.delete(path);
    const freeBytes = this.getFreeBytes();
    this.contents.set(path, bytes.slice(0, freeBytes));
    if (bytes.length > freeBytes) {
      throw new Error(`ENOSPC: ${path} needs ${bytes.length} bytes, ${freeBytes} are free`);
    }
  }

  async move(sourcePath: string, targetPath: string): Promise<void> {
    if (this.contents.has(targetPath)) {
      throw new Error(`EEXIST: ${targetPath}`);
    }
    this.contents.set(targetPath, this.getContent(sourcePath));
    this.contents.delete(sourcePath);
  }

  deleteFile(path: string): void {
    this.contents.delete(path);
  }

  deleteDirectory(path: string): void {
    for (const filePath of this.contents.keys()) {
      if (filePath.startsWith(`${path}/`)) {
        this.contents.delete(filePath);
      }
    }
  }

  getSizeBytes(path: string): number | null {
    return this.contents.get(path)?.length ?? null;
  }

  async computeSha256(path: string): Promise<string> {
    return bytesToHex(sha256(this.getContent(path)));
  }

  getFreeBytes(): number {
    let usedBytes = 0;
    for (const content of this.contents.values()) {
      usedBytes += content.length;
    }
    return Math.max(0, this.capacityBytes - usedBytes);
  }

  getUri(path: string): string {
    return `data:image/png;base64,${fromByteArray(this.getContent(path))}`;
  }

  private getContent(path: string): Uint8Array {
    const content = this.contents.get(path);
    if (content === undefined) {
      throw new Error(`ENOENT: ${path}`);
    }
    return content;
  }
}
