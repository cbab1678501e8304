import { shareAsync } from 'expo-sharing';

import type { FileViewer } from './fileViewer';
import { resolvePrivateFile } from './nativeFileStore';

function shareFile(path: string, mimeType: string): Promise<void> {
  return shareAsync(resolvePrivateFile(path).uri, { mimeType });
}

export const nativeFileViewer: FileViewer = {
  async open(path, mimeType) {
    const file = resolvePrivateFile(path);
    // Many Android phones have no viewer for CSV files.
    if (await file.canPreview({ mimeType })) {
      await file.preview({ mimeType });
    } else {
      await shareFile(path, mimeType);
    }
  },

  share: shareFile,
};
