import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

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
  /** Deletes the copies that exports and pickers left in the cache directory. */
  deleteTemporaryFiles(): Promise<void>;
}

const EXPORT_DIRECTORY_NAME = 'exports';
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

// iOS ignores the CSS page margin, and Android ignores this option.
const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

// The file outlives the share sheet, because on Android the receiving app reads it later.
function getExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const expoFileSharing: FileSharing = {
  async shareMessage(message) {
    await Share.share({ message });
  },
  async shareJson(fileName, json) {
    const file = getExportFile(fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
    const file = getExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async pickFile() {
    // No type filter: mail and chat apps store a JSON attachment under arbitrary MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
