export type PublicDirectoryState =
  { status: 'available'; displayName: string } | { status: 'notSelected' } | { status: 'revoked' };

export interface PublicCopy {
  /** Relative to the file store. */
  sourcePath: string;
  directoryName: string;
  fileName: string;
  mimeType: string;
}

/** Where users browse their files: the Files app on iOS, a directory that they pick on Android. */
export interface PublicDirectory {
  isSelectable: boolean;
  getState(): Promise<PublicDirectoryState>;
  /** Shows the system's directory picker. The state is unchanged if the user cancels. */
  select(): Promise<void>;
  /** Never overwrites a file. */
  copyFile(copy: PublicCopy): Promise<void>;
}
