import { Directory, File, UploadType } from 'expo-file-system';

import { nativeFileTransfer } from '../nativeFileTransfer';

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, ...segments) {
      this.uri = [parent.uri, ...segments].join('/');
    }
    get parentDirectory() {
      return new MockDirectory({ uri: this.uri.replace(/\/[^/]+$/, '') });
    }
  }
  class MockDirectory extends Entry {}
  class MockFile extends Entry {}
  MockDirectory.prototype.create = jest.fn();
  MockFile.prototype.upload = jest.fn();
  MockFile.downloadFileAsync = jest.fn();
  return {
    Directory: MockDirectory,
    File: MockFile,
    Paths: { document: new MockDirectory({ uri: 'file:///app/Documents' }) },
    UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
  };
});

const COMMON_OPTIONS = {
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
};
const UPLOAD_REQUEST = {
  ...COMMON_OPTIONS,
  url: 'https://coldtrail.invalid/uploads',
  path: 'sessions/1/trip.csv',
  mimeType: 'text/csv',
  fields: { sessionId: '1', kind: 'CSV' },
  sessionType: 'foreground',
};

afterEach(() => jest.resetAllMocks());

test('upload streams the private file as the multipart field "file"', async () => {
  await nativeFileTransfer.upload(UPLOAD_REQUEST);

  expect(File.prototype.upload.mock.contexts[0].uri).toMatch(/Coldtrail\/sessions\/1\/trip\.csv$/);
  expect(File.prototype.upload).toHaveBeenCalledWith(UPLOAD_REQUEST.url, {
    ...COMMON_OPTIONS,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'text/csv',
    parameters: { sessionId: '1', kind: 'CSV' },
    sessionType: 'foreground',
    onProgress: expect.any(Function),
  });
});

test('upload resolves with an error status', async () => {
  File.prototype.upload.mockResolvedValue({ status: 507, body: 'Full', headers: {} });

  const response = await nativeFileTransfer.upload(UPLOAD_REQUEST);

  expect(response).toMatchObject({ status: 507, body: 'Full' });
});

test('upload reports the sent and the total bytes', async () => {
  const onProgress = jest.fn();
  File.prototype.upload.mockImplementation(async (_, options) =>
    options.onProgress({ bytesSent: 30, totalBytes: 100 }),
  );

  await nativeFileTransfer.upload({ ...UPLOAD_REQUEST, onProgress });

  expect(onProgress).toHaveBeenCalledWith(30, 100);
});

test('download creates the directory and replaces an existing file', async () => {
  const url = 'https://coldtrail.invalid/uploads/1/CSV';
  const onProgress = jest.fn();

  await nativeFileTransfer.download({
    ...COMMON_OPTIONS,
    url,
    path: 'downloads/a.csv',
    onProgress,
  });

  expect(Directory.prototype.create.mock.contexts[0].uri).toMatch(/Coldtrail\/downloads$/);
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    url,
    expect.objectContaining({ uri: expect.stringMatching(/Coldtrail\/downloads\/a\.csv$/) }),
    { ...COMMON_OPTIONS, onProgress, idempotent: true },
  );
});
