import type { FileStore } from '@/src/services/platform/fileStore';
import type { FileViewer } from '@/src/services/platform/fileViewer';
import type { LogoPicker } from '@/src/services/platform/logoPicker';

const LOGO_WIDTH_PX = 300;

/** Open and Share both download the file. */
export function createBrowserFileViewer(files: FileStore): FileViewer {
  async function downloadFile(path: string, mimeType: string): Promise<void> {
    const bytes = new Uint8Array(await files.readBytes(path));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }
  return { open: downloadFile, share: downloadFile };
}

function pickImageFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.click();
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
  });
}

export const browserLogoPicker: LogoPicker = {
  async pickLogo() {
    const file = await pickImageFile();
    if (file === undefined) {
      return null;
    }
    const image = await createImageBitmap(file, {
      resizeWidth: LOGO_WIDTH_PX,
      resizeQuality: 'high',
    });
    const canvas = new OffscreenCanvas(image.width, image.height);
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    const png = await canvas.convertToBlob();
    return new Uint8Array(await png.arrayBuffer());
  },
};
