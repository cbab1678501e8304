import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { KeyValueStore } from './keyValueStore';
import { resolvePrivateFile } from './nativeFileStore';
import type { PublicDirectory, PublicLocation } from './publicDirectory';

const DIRECTORY_URI_KEY = 'publicDirectoryUri';
const TEMPORARY_COPY_PATH = 'public-copy.tmp';
/** The provider of the phone's own storage and SD cards. Its URIs end with the file's path. */
const LOCAL_STORAGE_URI_PREFIX = 'content://com.android.externalstorage.documents/';

function resolveDocumentsFile({ directoryName, fileName }: PublicLocation): File {
  return new File(Paths.document, directoryName, fileName);
}

/** The Files app shows the app's Documents directory under the app's name. */
const documentsDirectory: PublicDirectory = {
  isSelectable: false,
  getState: async () => ({ status: 'available', displayName: 'Coldtrail' }),
  select: () => Promise.reject(new Error('The public directory is not selectable on iOS')),

  async readFile(location) {
    const file = resolveDocumentsFile(location);
    return file.exists ? file.bytes() : null;
  },

  async writeFile(location, bytes) {
    const temporaryFile = resolvePrivateFile(TEMPORARY_COPY_PATH);
    await temporaryFile.write(bytes);
    const target = resolveDocumentsFile(location);
    target.parentDirectory.create({ idempotent: true });
    await temporaryFile.move(target, { overwrite: true });
  },
};

/** A content URI cannot be built from a name, so the child is looked up in the listing. */
function findChild(parent: Directory, name: string): Directory | File | undefined {
  const children = parent.list();
  // Only `info` knows the names behind other providers' opaque ids, but it walks the whole tree.
  const names = parent.uri.startsWith(LOCAL_STORAGE_URI_PREFIX)
    ? children.map(getDisplayName)
    : (parent.info().files ?? []);
  return children[names.indexOf(name)];
}

/** Drops the volume, which precedes a top-level name as in `primary:Documents`. */
function getDisplayName(entry: Directory | File): string {
  return entry.name.replace(/^[^:]+:(?=.)/, '');
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

/** Uses the Storage Access Framework, whose grant outlasts restarts until the user revokes it. */
function createPickedDirectory(preferences: KeyValueStore): PublicDirectory {
  async function findRoot(): Promise<Directory | null> {
    const uri = await preferences.getItem(DIRECTORY_URI_KEY);
    return uri === null ? null : new Directory(uri);
  }

  async function getRoot(): Promise<Directory> {
    const root = await findRoot();
    if (root === null) {
      throw new Error('No public directory is selected');
    }
    return root;
  }

  return {
    isSelectable: true,

    async getState() {
      const root = await findRoot();
      if (root === null) {
        return { status: 'notSelected' };
      }
      // `exists` is false both for a deleted directory and for a revoked grant.
      return root.exists
        ? { status: 'available', displayName: getDisplayName(root) }
        : { status: 'revoked' };
    },

    async select() {
      try {
        const { uri } = await Directory.pickDirectoryAsync();
        await preferences.setItem(DIRECTORY_URI_KEY, uri);
      } catch (error) {
        if (!isPickerCancellation(error)) {
          throw error;
        }
      }
    },

    async readFile({ directoryName, fileName }) {
      const directory = findChild(await getRoot(), directoryName);
      const file = directory instanceof Directory ? findChild(directory, fileName) : undefined;
      return file instanceof File ? file.bytes() : null;
    },

    // expo-file-system cannot rename a picked file, so it is written under its final name.
    async writeFile({ directoryName, fileName }, bytes, mimeType) {
      const root = await getRoot();
      const existingDirectory = findChild(root, directoryName);
      const directory =
        existingDirectory instanceof Directory
          ? existingDirectory
          : root.createDirectory(directoryName);
      const existingFile = findChild(directory, fileName);
      const file =
        existingFile instanceof File ? existingFile : directory.createFile(fileName, mimeType);
      try {
        await file.write(bytes);
      } catch (error) {
        file.delete();
        throw error;
      }
    },
  };
}

export function createNativePublicDirectory(preferences: KeyValueStore): PublicDirectory {
  return Platform.OS === 'ios' ? documentsDirectory : createPickedDirectory(preferences);
}
