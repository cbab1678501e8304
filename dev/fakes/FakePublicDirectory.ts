import type { FileStore } from '@/src/services/platform/fileStore';
import type {
  PublicCopy,
  PublicDirectory,
  PublicDirectoryState,
} from '@/src/services/platform/publicDirectory';

export class FakePublicDirectory implements PublicDirectory {
  isSelectable = true;
  state: PublicDirectoryState = { status: 'available', displayName: 'Documents' };
  readonly contents = new Map<string, Uint8Array>();

  constructor(private readonly files: FileStore) {}

  async getState(): Promise<PublicDirectoryState> {
    return this.state;
  }

  async select(): Promise<void> {
    this.state = { status: 'available', displayName: 'Documents' };
  }

  async copyFile({ sourcePath, directoryName, fileName }: PublicCopy): Promise<void> {
    this.contents.set(`${directoryName}/${fileName}`, await this.files.readBytes(sourcePath));
  }
}
