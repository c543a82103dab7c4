export function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    deleteItem: async (key: string) => void items.delete(key),
  };
}

export function createFakePageFiles() {
  const fileNames = new Set<string>();
  return {
    importFile: async (_sourceUri: string, fileName: string) => void fileNames.add(fileName),
    writeBase64: async (fileName: string) => void fileNames.add(fileName),
    getUri: (fileName: string) => `file:///pages/${fileName}`,
    getUploadPart: (fileName: string) => new Blob([fileName]),
    listFileNames: async () => [...fileNames],
    deleteFile: async (fileName: string) => void fileNames.delete(fileName),
  };
}
