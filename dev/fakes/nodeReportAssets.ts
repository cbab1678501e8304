import { readFileSync } from 'node:fs';

import type { ReportAssets } from '@/src/services/platform/reportAssets';

function readFont(style: string): Uint8Array {
  const path = `node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`;
  return new Uint8Array(readFileSync(path));
}

export const nodeReportAssets: ReportAssets = {
  loadFonts: async () => ({ regular: readFont('400Regular'), bold: readFont('600SemiBold') }),
};
