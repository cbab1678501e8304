import type {
  PublicDirectory,
  PublicDirectoryState,
  PublicLocation,
} from '@/src/services/platform/publicDirectory';

export class FakePublicDirectory implements PublicDirectory {
  isSelectable = true;
  state: PublicDirectoryState = { status: 'available', displayName: 'Documents' };
  /** The directory that the user picks. Null cancels the picker. */
  pickedName: string | null = 'Documents';
  isWritable = true;
  /** Keyed by `<directoryName>/<fileName>`. */
  readonly contents = new Map<string, Uint8Array>();

  async getState(): Promise<PublicDirectoryState> {
    return this.state;
  }

  async select(): Promise<void> {
    if (this.pickedName !== null) {
      this.state = { status: 'available', displayName: this.pickedName };
    }
  }

  async readFile({ directoryName, fileName }: PublicLocation): Promise<Uint8Array | null> {
    return this.contents.get(`${directoryName}/${fileName}`) ?? null;
  }

  async writeFile({ directoryName, fileName }: PublicLocation, bytes: Uint8Array): Promise<void> {
    if (!this.isWritable) {
      throw new Error(`EACCES: ${directoryName}/${fileName}`);
    }
    this.contents.set(`${directoryName}/${fileName}`, bytes);
  }
}
