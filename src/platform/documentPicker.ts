import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset, type DocumentPickerOptions } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { getTemporaryFile } from './temporaryFiles';

async function copyToCache(asset: DocumentPickerAsset): Promise<DocumentPickerAsset> {
  const copy = getTemporaryFile(randomUUID());
  await new File(asset.uri).copy(copy);
  return { ...asset, uri: copy.uri };
}

/** Returns temporary copies of the chosen files, or none when the user cancels. */
export async function pickDocuments(
  options: Pick<DocumentPickerOptions, 'type' | 'multiple'> = {},
): Promise<DocumentPickerAsset[]> {
  // On Android the picker copies on the main thread, and to a directory that Expo Go does not let the app read.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const assets = (await getDocumentAsync({ ...options, copyToCacheDirectory })).assets ?? [];
  return copyToCacheDirectory ? assets : Promise.all(assets.map(copyToCache));
}
