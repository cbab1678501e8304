import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { ReportAssets } from './reportAssets';

/** In a release build `downloadAsync` copies the asset out of the app, without a network. */
async function readAsset(moduleId: number): Promise<Uint8Array> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) {
    throw new Error(`The asset ${name} has no localUri`);
  }
  return new File(localUri).bytes();
}

export const nativeReportAssets: ReportAssets = {
  loadFonts: async () => ({
    regular: await readAsset(Inter_400Regular),
    bold: await readAsset(Inter_600SemiBold),
  }),
};
