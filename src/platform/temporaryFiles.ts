import { Directory, File, Paths } from 'expo-file-system';

const OWN_DIRECTORY_NAME = 'transfers';
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

export function getTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, OWN_DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName);
}

export async function deleteTemporaryFiles(modifiedBefore = Infinity): Promise<void> {
  for (const name of [OWN_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (!directory.exists) continue;
    for (const entry of directory.list()) {
      if ((entry.info().modificationTime ?? 0) < modifiedBefore) entry.delete();
    }
  }
}
