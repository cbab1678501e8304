export type PublicDirectoryState =
  { status: 'available'; displayName: string } | { status: 'notSelected' } | { status: 'revoked' };

/** A file one level below the public directory. */
export interface PublicLocation {
  directoryName: string;
  fileName: string;
}

/** Where users browse their files: the Files app on iOS, a directory that they pick on Android. */
export interface PublicDirectory {
  isSelectable: boolean;
  getState(): Promise<PublicDirectoryState>;
  /** Shows the system's directory picker. The state is unchanged if the user cancels. */
  select(): Promise<void>;
  /** Returns null if the file does not exist. */
  readFile(location: PublicLocation): Promise<Uint8Array | null>;
  /** Creates the subdirectory. Replaces an existing file, so call `readFile` first. */
  writeFile(location: PublicLocation, bytes: Uint8Array, mimeType: string): Promise<void>;
}
