import type { PickedPage } from '@/domain/review/uploads';

export function createFakePagePicker() {
  return {
    isCameraDenied: jest.fn(async () => false),
    requestCameraPermission: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
    takePhoto: jest.fn(async (): Promise<PickedPage[]> => []),
    pickPhotos: jest.fn(async (_maxCount: number): Promise<PickedPage[]> => []),
    pickFiles: jest.fn(async (): Promise<PickedPage[]> => []),
    getPendingPhotos: jest.fn(async (): Promise<PickedPage[]> => []),
    encodeJpeg: jest.fn(async (uri: string) => `${uri}.encoded.jpg`),
    deleteTemporaryFile: jest.fn(),
  };
}
