import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pickDocuments } from './documentPicker';
import { expoFileSharing } from './fileSharing';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

function writeCacheFile(filePath: string, text = '{}') {
  const file = new File(Paths.cache, filePath);
  file.parentDirectory.create({ idempotent: true });
  file.write(text);
  return file;
}

function mockSelection(file: File) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: file.name }] });
}

test('shares JSON under its file name', async () => {
  await expoFileSharing.shareJson('backup.json', '{"name":"Zoë"}');

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['backup.json', '{"name":"Zoë"}']);
});

test('shares the printed PDF under its file name', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///unreadable.pdf', base64: btoa('%PDF-1.4') });

  await expoFileSharing.sharePdf('summary.pdf', '<p>Summary</p>');

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['summary.pdf', '%PDF-1.4']);
});

test('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFileSharing.pickFile()).toBeNull();
});

test('reads the size and text of the picked file', async () => {
  mockSelection(writeCacheFile('DocumentPicker/backup.json', '[1]'));

  const file = await expoFileSharing.pickFile();

  expect([file.byteCount, await file.readText()]).toEqual([3, '[1]']);
});

if (Platform.OS === 'android') {
  test('copies a picked file and leaves the original', async () => {
    const original = writeCacheFile('Download/report.pdf');
    mockSelection(original);

    const [{ uri }] = await pickDocuments();
    new File(uri).delete();

    expect(original.exists).toBe(true);
  });
}

test('deletes the files of exports and pickers', async () => {
  const photo = writeCacheFile('ImagePicker/photo.jpg');
  await expoFileSharing.shareJson('backup.json', '{}');

  await expoFileSharing.deleteTemporaryFiles();

  expect([photo.exists, getSharedFile().exists]).toEqual([false, false]);
});

test('keeps a temporary file that is not older than the given time', async () => {
  const olderPhoto = writeCacheFile('ImagePicker/older.jpg');
  const newerPhoto = writeCacheFile('ImagePicker/newer.jpg');

  await expoFileSharing.deleteTemporaryFiles(newerPhoto.lastModified);

  expect([olderPhoto.exists, newerPhoto.exists]).toEqual([false, true]);
});
