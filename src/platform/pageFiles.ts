import { Directory, File, Paths } from 'expo-file-system';

/** The directory of report pages. Files are addressed by name. */
export interface PageFiles {
  /** Moves the temporary file at `sourceUri` into the directory. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  writeBase64(fileName: string, base64: string): Promise<void>;
  getUri(fileName: string): string;
  /** Returns the file as a part that `FormData` can upload. */
  getUploadPart(fileName: string): Blob;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
}

function getPageDirectory(): Directory {
  const directory = new Directory(Paths.document, 'pages');
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function getPageFile(fileName: string): File {
  return new File(getPageDirectory(), fileName);
}

export const expoPageFiles: PageFiles = {
  importFile: (sourceUri, fileName) => new File(sourceUri).move(getPageFile(fileName)),
  writeBase64: async (fileName, base64) => getPageFile(fileName).write(base64, { encoding: 'base64' }),
  getUri: (fileName) => getPageFile(fileName).uri,
  getUploadPart: getPageFile,
  listFileNames: async () =>
    getPageDirectory()
      .list()
      .map(({ name }) => name),
  deleteFile: async (fileName) => getPageFile(fileName).delete(),
};
