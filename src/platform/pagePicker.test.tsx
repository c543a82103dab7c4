import { ImageManipulator } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { pickDocuments } from './documentPicker';
import { expoPagePicker } from './pagePicker';

const mockFileSizes = new Map<string, number>();

jest.mock('./documentPicker', () => ({ pickDocuments: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    size: mockFileSizes.get(uri) ?? 0,
    exists: mockFileSizes.has(uri),
    delete: () => mockFileSizes.delete(uri),
  })),
}));

const CANCELLED = { canceled: true, assets: null };
const HEIC_ASSET = { uri: 'file:///cache/photo.heic', mimeType: 'image/heic', width: 3000, height: 4000 };
const HEIC_PAGE = { uri: HEIC_ASSET.uri, name: null, mimeType: 'image/heic', byteCount: 2000, pixelCount: 12e6 };

function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/page.jpg' })),
  };
  const context = { renderAsync: jest.fn(async () => image), resize: jest.fn(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { image, context };
}

beforeEach(() => {
  mockFileSizes.clear();
  mockFileSizes.set(HEIC_ASSET.uri, 2000);
});

test.each([
  ['denied', true],
  ['undetermined', false],
  ['granted', false],
])('with camera permission %s, isCameraDenied is %s', async (status, expected) => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue({ status });
  expect(await expoPagePicker.isCameraDenied()).toBe(expected);
});

test.each([
  ['camera', launchCameraAsync, () => expoPagePicker.takePhoto()],
  ['photo library', launchImageLibraryAsync, () => expoPagePicker.pickPhotos(10)],
])('a cancelled %s gives no pages', async (_name, launchPicker, pickPages) => {
  jest.mocked(launchPicker).mockResolvedValue(CANCELLED);
  expect(await pickPages()).toEqual([]);
});

test('returns a photo with its file size and pixel count', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [HEIC_ASSET] });
  expect(await expoPagePicker.takePhoto()).toEqual([HEIC_PAGE]);
});

test('limits the library selection to the free pages, in the order of selection', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);
  await expoPagePicker.pickPhotos(3);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 3, orderedSelection: true }),
  );
});

test('measures the cached copy of a file whose provider reports no size or type', async () => {
  const asset = { uri: 'file:///cache/1.pdf', name: 'lab.pdf' };
  mockFileSizes.set(asset.uri, 900);
  jest.mocked(pickDocuments).mockResolvedValue([{ ...asset, size: null, mimeType: null }]);
  expect(await expoPagePicker.pickFiles()).toEqual([{ ...asset, mimeType: '', byteCount: 900, pixelCount: null }]);
});

test.each([
  ['a photo', { canceled: false, assets: [HEIC_ASSET] }, [HEIC_PAGE]],
  ['nothing', null, []],
  ['an error', { code: 'ERR_PICKER', message: 'failed' }, []],
])('converts a pending result of %s', async (_description, result, expectedPages) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);
  expect(await expoPagePicker.getPendingPhotos()).toEqual(expectedPages);
});

test('deletes a cached copy, but never the original behind a content URI', () => {
  mockFileSizes.set('content://media/1', 2000);
  [...mockFileSizes.keys()].forEach(expoPagePicker.deleteTemporaryFile);
  expect([...mockFileSizes.keys()]).toEqual(['content://media/1']);
});

describe('encodeJpeg', () => {
  test('writes a JPEG', async () => {
    const { image } = mockImage(1200, 1600);
    expect(await expoPagePicker.encodeJpeg(HEIC_ASSET.uri)).toBe('file:///cache/page.jpg');
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  test('reduces a 48-megapixel photo to the area of A4 at 300 dpi', async () => {
    const { context } = mockImage(6000, 8000);
    await expoPagePicker.encodeJpeg(HEIC_ASSET.uri);
    expect(context.resize).toHaveBeenCalledWith({ width: 2554, height: 3406 });
  });

  test('keeps the size of a tall screenshot', async () => {
    const { context } = mockImage(1080, 7000);
    await expoPagePicker.encodeJpeg(HEIC_ASSET.uri);
    expect(context.resize).not.toHaveBeenCalled();
  });

  test('releases native memory when the image cannot be decoded', async () => {
    const { context } = mockImage(0, 0);
    context.renderAsync.mockRejectedValue(new Error('cannot decode image'));
    await expect(expoPagePicker.encodeJpeg(HEIC_ASSET.uri)).rejects.toThrow('cannot decode image');
    expect(context.release).toHaveBeenCalled();
  });
});
