import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativeLogoPicker } from '../nativeLogoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
// A file's content is its URI, which names the size and format that were saved.
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.bytes = async () => uri;
  },
}));

function mockPickedImage(width, height) {
  let size = { width, height };
  const context = {
    resize(newSize) {
      size = newSize;
      return context;
    },
    async renderAsync() {
      const name = `${size.width}x${size.height}`;
      const saveAsync = async ({ format }) => ({ uri: `${name}.${format}` });
      return { ...size, saveAsync, release: jest.fn() };
    },
    release: jest.fn(),
  };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'logo.heic' }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  ['a 12-megapixel photo', [4000, 3000], '200x150.png'],
  ['a wide image', [3000, 200], '600x40.png'],
  ['a tall image', [300, 1500], '30x150.png'],
  ['a thin line', [6000, 1], '600x1.png'],
  ['a small image', [64, 64], '64x64.png'],
])('%s of %j pixels is saved as %s', async (_, size, expectedFile) => {
  mockPickedImage(...size);

  expect(await nativeLogoPicker.pickLogo()).toBe(expectedFile);
});

test('cancelling the picker returns null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeLogoPicker.pickLogo()).toBeNull();
});

test('an image that the phone cannot decode rejects with logoUnreadable', async () => {
  mockPickedImage(1, 1).renderAsync = () => Promise.reject(new Error('Could not load the image'));

  await expect(nativeLogoPicker.pickLogo()).rejects.toMatchObject({ code: 'logoUnreadable' });
});
