import type { FileSharing } from '@/platform/fileSharing';

import { chooseFiles } from './fileInput';

async function downloadText(fileName: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Whatever the app shares is downloaded. A PDF is downloaded as the HTML that the phone would print. */
export const previewFileSharing: FileSharing = {
  shareMessage: (message) => downloadText('message.txt', message),
  shareJson: downloadText,
  sharePdf: (fileName, html) => downloadText(`${fileName}.html`, html),
  async pickFile() {
    const [file] = await chooseFiles();
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
  deleteTemporaryFiles: async () => undefined,
};
