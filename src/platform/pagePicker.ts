import { File } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PickedPage } from '@/domain/review/uploads';

import { pickDocuments } from './documentPicker';
import { encodeJpeg } from './jpegEncoding';

/** The camera, photo library and file picker. Each returns no pages when the user cancels. */
export interface PagePicker {
  /** Never shows the permission prompt. */
  isCameraDenied(): Promise<boolean>;
  /** Returns whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  takePhoto(): Promise<PickedPage[]>;
  pickPhotos(maxCount: number): Promise<PickedPage[]>;
  pickFiles(): Promise<PickedPage[]>;
  /** Returns, once, the photos that were taken or chosen while Android had ended the app to free memory. */
  getPendingPhotos(): Promise<PickedPage[]>;
  /** Returns the URI of a temporary upright JPEG without EXIF data. */
  encodeJpeg(uri: string): Promise<string>;
  /** Does nothing for a file that has been moved. */
  deleteTemporaryFile(uri: string): void;
}

// The image picker copies a content:// or ph:// selection into the cache directory and returns its file:// URI.
function convertPhotos({ assets }: ImagePickerResult): PickedPage[] {
  return (assets ?? []).map(({ uri, mimeType, width, height }) => ({
    uri,
    name: null,
    mimeType: mimeType ?? 'image/jpeg',
    byteCount: new File(uri).size,
    pixelCount: width * height,
  }));
}

export const expoPagePicker: PagePicker = {
  isCameraDenied: async () => (await getCameraPermissionsAsync()).status === PermissionStatus.DENIED,
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  takePhoto: async () => convertPhotos(await launchCameraAsync({ mediaTypes: 'images' })),
  async pickPhotos(maxCount) {
    // The system photo picker needs no permission.
    const options = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: maxCount };
    return convertPhotos(await launchImageLibraryAsync({ mediaTypes: 'images', ...options }));
  },
  async pickFiles() {
    const assets = await pickDocuments({ type: ['application/pdf', 'image/*'], multiple: true });
    return assets.map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mimeType: mimeType ?? '',
      byteCount: new File(uri).size,
      pixelCount: null,
    }));
  },
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? convertPhotos(result) : [];
  },
  encodeJpeg,
  deleteTemporaryFile(uri) {
    // For a selection of unknown type, Android's image picker returns the content:// URI of the user's original.
    if (!uri.startsWith('file:')) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
