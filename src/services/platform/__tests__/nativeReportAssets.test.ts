import { Asset } from 'expo-asset';

import { nativeReportAssets } from '../nativeReportAssets';

jest.mock('@expo-google-fonts/inter/400Regular', () => ({ Inter_400Regular: 400 }));
jest.mock('@expo-google-fonts/inter/600SemiBold', () => ({ Inter_600SemiBold: 600 }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.bytes = async () => `content of ${uri}`;
  },
}));

function mockLocalUris(getLocalUri) {
  Asset.fromModule.mockImplementation((moduleId) => ({
    downloadAsync: async () => ({ name: 'Inter', localUri: getLocalUri(moduleId) }),
  }));
}

test('loadFonts reads the local file of each weight', async () => {
  mockLocalUris((moduleId) => `file:///${moduleId}.ttf`);

  expect(await nativeReportAssets.loadFonts()).toEqual({
    regular: 'content of file:///400.ttf',
    bold: 'content of file:///600.ttf',
  });
});

test('loadFonts rejects if an asset has no local file', async () => {
  mockLocalUris(() => null);

  await expect(nativeReportAssets.loadFonts()).rejects.toThrow('has no localUri');
});
