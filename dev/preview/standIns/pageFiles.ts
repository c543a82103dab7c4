import type { PageFiles } from '@/platform/pageFiles';

/** Keeps pages in the browser's Cache Storage, so that they survive a reload. */
export async function openPreviewPageFiles(): Promise<PageFiles> {
  const cache = await caches.open('pages');
  const entries = new Map<string, { file: File; uri: string }>();

  function addEntry(fileName: string, blob: Blob): void {
    const file = new File([blob], fileName, { type: blob.type });
    entries.set(fileName, { file, uri: URL.createObjectURL(file) });
  }

  async function importFile(sourceUri: string, fileName: string): Promise<void> {
    const blob = await (await fetch(sourceUri)).blob();
    await cache.put(`/${fileName}`, new Response(blob));
    addEntry(fileName, blob);
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) addEntry(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    importFile,
    writeBase64: (fileName, base64) => importFile(`data:image/jpeg;base64,${base64}`, fileName),
    getUri: (fileName) => entries.get(fileName)?.uri ?? '',
    getUploadPart: (fileName) => entries.get(fileName)?.file ?? new Blob(),
    listFileNames: async () => [...entries.keys()],
    async deleteFile(fileName) {
      entries.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
  };
}
