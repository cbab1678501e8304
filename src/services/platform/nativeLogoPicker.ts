import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '@/src/domain/errors';

import type { LogoPicker } from './logoPicker';

/** In pixels. This gives the report's logo box of 120 by 30 points 360 dpi. */
const MAX_LOGO_SIZE = { width: 600, height: 150 };

/** The size comes from the decoded image, because the picker may report it as 0 or unrotated. */
async function convertToSmallPng(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const scale = Math.min(1, MAX_LOGO_SIZE.width / width, MAX_LOGO_SIZE.height / height);
  const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));

  const resized = await context
    .resize({ width: scaleLength(width), height: scaleLength(height) })
    .renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.PNG });
  // A decoded 12-megapixel photo holds 48 MB until it is released.
  for (const sharedObject of [original, resized, context]) {
    sharedObject.release();
  }
  return new File(result.uri).bytes();
}

export const nativeLogoPicker: LogoPicker = {
  async pickLogo() {
    // The system's photo picker needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      return null;
    }
    return convertToSmallPng(uri).catch((cause: unknown) => {
      throw new AppError('logoUnreadable', `Converting ${uri} to PNG failed`, { cause });
    });
  },
};
