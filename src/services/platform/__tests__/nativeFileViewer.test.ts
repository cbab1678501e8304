import { shareAsync } from 'expo-sharing';

import { nativeFileViewer } from '../nativeFileViewer';

const mockFile = { uri: 'file:///private/trip.csv', canPreview: jest.fn(), preview: jest.fn() };

jest.mock('expo-file-system', () => ({
  Paths: { document: {} },
  Directory: jest.fn(),
  File: jest.fn(() => mockFile),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
});

test('open previews the file where the phone has a viewer', async () => {
  mockFile.canPreview.mockResolvedValue(true);

  await nativeFileViewer.open('trip.csv', 'text/csv');

  expect(mockFile.preview).toHaveBeenCalledWith({ mimeType: 'text/csv' });
  expect(shareAsync).not.toHaveBeenCalled();
});

test('open falls back to the share sheet where it has none', async () => {
  mockFile.canPreview.mockResolvedValue(false);

  await nativeFileViewer.open('trip.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith(mockFile.uri, { mimeType: 'text/csv' });
  expect(mockFile.preview).not.toHaveBeenCalled();
});

test('share passes the file’s URI and type', async () => {
  await nativeFileViewer.share('trip.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith(mockFile.uri, { mimeType: 'text/csv' });
});
