import { File, Paths } from 'expo-file-system';

import { expoPageFiles } from './pageFiles';

afterEach(async () => {
  await Promise.all((await expoPageFiles.listFileNames()).map(expoPageFiles.deleteFile));
});

test('lists no page on a new installation', async () => {
  expect(await expoPageFiles.listFileNames()).toEqual([]);
});

test('moves an imported file out of the cache directory', async () => {
  const source = new File(Paths.cache, 'photo.jpg');
  source.write('pixels');

  await expoPageFiles.importFile(source.uri, 'page.jpg');

  expect([source.exists, await new File(expoPageFiles.getUri('page.jpg')).text()]).toEqual([false, 'pixels']);
});

test('lists pages by name, because the absolute path changes between iOS updates', async () => {
  await expoPageFiles.writeBase64('page.jpg', btoa('pixels'));

  expect(await expoPageFiles.listFileNames()).toEqual(['page.jpg']);
});

test('returns an upload part with the name and bytes that expo/fetch reads', async () => {
  await expoPageFiles.writeBase64('page.jpg', btoa('pixels'));

  const part = expoPageFiles.getUploadPart('page.jpg');

  expect([part.name, String.fromCharCode(...(await part.bytes()))]).toEqual(['page.jpg', 'pixels']);
});

test('deletes only the named page', async () => {
  await expoPageFiles.writeBase64('first.jpg', btoa('pixels'));
  await expoPageFiles.writeBase64('second.jpg', btoa('pixels'));

  await expoPageFiles.deleteFile('first.jpg');

  expect(await expoPageFiles.listFileNames()).toEqual(['second.jpg']);
});
