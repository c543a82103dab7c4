import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { pickDocuments } from './documentPicker';
import { deleteTemporaryFiles, getTemporaryFile } from './temporaryFiles';

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

/** The share sheet and the system file picker. */
export interface FileSharing {
  shareMessage(message: string): Promise<void>;
  shareJson(fileName: string, json: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that exports and pickers left in the cache directory, or only those older than a timestamp. */
  deleteTemporaryFiles(modifiedBefore?: number): Promise<void>;
}

// iOS ignores the CSS page margin, and Android ignores this option.
const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

// A shared file outlives the share sheet, because on Android the receiving app reads it later.
export const expoFileSharing: FileSharing = {
  async shareMessage(message) {
    await Share.share({ message });
  },
  async shareJson(fileName, json) {
    const file = getTemporaryFile(fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async sharePdf(fileName, html) {
    // Expo Go on Android does not let the app move or share the file that expo-print writes.
    const { base64 } = await printToFileAsync({ html, margins: PDF_MARGINS, base64: true });
    if (!base64) throw new Error('printToFileAsync returned no content with base64=true');
    const file = getTemporaryFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async pickFile() {
    // No type filter: mail and chat apps store a JSON attachment under arbitrary MIME types.
    const [asset] = await pickDocuments();
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
  deleteTemporaryFiles,
};
