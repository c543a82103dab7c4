import type { PickedPage } from '@/domain/review/uploads';
import { encodeJpeg } from '@/platform/jpegEncoding';
import type { PagePicker } from '@/platform/pagePicker';

import { chooseFiles } from './fileInput';

const PERMISSION_KEY = 'preview.cameraPermission';

function isCameraDenied(): boolean {
  return localStorage.getItem(PERMISSION_KEY) === 'denied';
}

async function choosePages(accept: string, multiple: boolean): Promise<PickedPage[]> {
  return (await chooseFiles({ accept, multiple })).map((file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    byteCount: file.size,
    pixelCount: null,
  }));
}

/**
 * Every source is the browser's file chooser. Set `preview.cameraPermission` to `denied` to deny the camera;
 * opening the settings grants it again.
 */
export const previewPagePicker: PagePicker = {
  isCameraDenied: async () => isCameraDenied(),
  requestCameraPermission: async () => !isCameraDenied(),
  async openSettings() {
    localStorage.removeItem(PERMISSION_KEY);
    // Imitates the return from the phone's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  takePhoto: () => choosePages('image/*', false),
  pickPhotos: () => choosePages('image/*', true),
  pickFiles: () => choosePages('application/pdf,image/*', true),
  getPendingPhotos: async () => [],
  encodeJpeg,
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
