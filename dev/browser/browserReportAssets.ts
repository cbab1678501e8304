import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';

import type { ReportAssets } from '@/src/services/platform/reportAssets';

async function fetchAsset(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return new Uint8Array(await response.arrayBuffer());
}

export const browserReportAssets: ReportAssets = {
  loadFonts: async () => ({
    regular: await fetchAsset(Inter_400Regular),
    bold: await fetchAsset(Inter_600SemiBold),
  }),
};
