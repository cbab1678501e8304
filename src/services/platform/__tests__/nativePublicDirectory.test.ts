import { Directory, File, storage } from 'expo-file-system';
import { Platform } from 'react-native';

import { FakeKeyValueStore } from '@/dev/fakes/FakeKeyValueStore';

import { createNativePublicDirectory } from '../nativePublicDirectory';

// As in the library, `name` is the last segment of the decoded URI, a content URI cannot be joined
// with a name, and the provider chooses the URI of a new document.
jest.mock('expo-file-system', () => {
  const storage = new Map();

  class Entry {
    constructor(parent, ...names) {
      this.uri = [parent.uri ?? parent, ...names].join('/');
    }
    get name() {
      return decodeURIComponent(this.uri).split('/').at(-1);
    }
    get exists() {
      return storage.has(this.uri);
    }
    get parentDirectory() {
      return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }
  }

  class File extends Entry {
    async bytes() {
      return storage.get(this.uri).bytes;
    }
    async write(bytes) {
      storage.set(this.uri, { ...storage.get(this.uri), bytes });
    }
    async move(target) {
      storage.set(target.uri, storage.get(this.uri));
      this.delete();
    }
    delete() {
      storage.delete(this.uri);
    }
  }

  class Directory extends Entry {
    static pickDirectoryAsync = jest.fn();
    create() {}
    list() {
      return [...storage.values()]
        .filter(({ parentUri }) => parentUri === this.uri)
        .map(({ entry }) => entry);
    }
    info() {
      return { files: this.list().map(({ uri }) => storage.get(uri).displayName) };
    }
    createDirectory(name) {
      return this.addChild(Directory, name);
    }
    createFile(name, mimeType) {
      return this.addChild(File, name, mimeType);
    }
    addChild(EntryClass, displayName, mimeType) {
      const id = this.uri.includes('externalstorage') ? displayName : storage.size;
      const entry = new EntryClass(`${this.uri}%2F${id}`);
      storage.set(entry.uri, { entry, parentUri: this.uri, displayName, mimeType });
      return entry;
    }
  }

  return { Directory, File, storage, Paths: { document: new Directory('file:///app/Documents') } };
});

const LOCATION = { directoryName: 'SHP-1', fileName: 'trip.csv' };
const BYTES = Uint8Array.of(1, 2, 3);
const LOCAL_URI = 'content://com.android.externalstorage.documents/tree/primary%3ADocuments';
const CLOUD_URI = 'content://com.example.cloud.documents/tree/84';

let preferences;
let directory;

function createDirectoryFor(platform) {
  storage.clear();
  jest.replaceProperty(Platform, 'OS', platform);
  preferences = new FakeKeyValueStore();
  directory = createNativePublicDirectory(preferences);
}

async function pickDirectory(uri) {
  storage.set(uri, {});
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(uri));
  await directory.select();
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('on iOS', () => {
  beforeEach(() => createDirectoryFor('ios'));

  test('the directory is available without a choice', async () => {
    expect(await directory.getState()).toEqual({ status: 'available', displayName: 'Coldtrail' });
  });

  test('a copy ends up under Documents and leaves no temporary file', async () => {
    await directory.writeFile(LOCATION, BYTES, 'text/csv');

    expect([...storage.keys()]).toEqual(['file:///app/Documents/SHP-1/trip.csv']);
    expect(await directory.readFile(LOCATION)).toEqual(BYTES);
  });

  test('a failed write never reaches Documents', async () => {
    jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left'));

    await expect(directory.writeFile(LOCATION, BYTES, 'text/csv')).rejects.toThrow('No space left');
    expect(await directory.readFile(LOCATION)).toBeNull();
  });
});

describe('on Android', () => {
  beforeEach(() => createDirectoryFor('android'));

  test('the picked directory outlasts a restart and is named without its volume', async () => {
    await pickDirectory(LOCAL_URI);

    const state = await createNativePublicDirectory(preferences).getState();

    expect(state).toEqual({ status: 'available', displayName: 'Documents' });
  });

  test('a cancelled picker selects nothing', async () => {
    const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    Directory.pickDirectoryAsync.mockRejectedValue(error);

    await directory.select();

    expect(await directory.getState()).toEqual({ status: 'notSelected' });
  });

  test('a directory that can no longer be read counts as revoked', async () => {
    await pickDirectory(LOCAL_URI);
    storage.delete(LOCAL_URI);

    expect(await directory.getState()).toEqual({ status: 'revoked' });
  });

  test.each([LOCAL_URI, CLOUD_URI])('copies in %s share one shipment directory', async (uri) => {
    await pickDirectory(uri);

    await directory.writeFile(LOCATION, BYTES, 'text/csv');
    await directory.writeFile({ ...LOCATION, fileName: 'trip.pdf' }, BYTES, 'application/pdf');

    expect(new Directory(uri).info().files).toEqual(['SHP-1']);
    expect(await directory.readFile(LOCATION)).toEqual(BYTES);
  });

  test('a failed write leaves no file', async () => {
    await pickDirectory(LOCAL_URI);
    jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left'));

    await expect(directory.writeFile(LOCATION, BYTES, 'text/csv')).rejects.toThrow('No space left');
    expect(await directory.readFile(LOCATION)).toBeNull();
  });
});
