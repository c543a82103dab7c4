// The server has the same limits. Checking them here names the cause before anything is uploaded.
const MAX_PDF_BYTE_COUNT = 20 * 1024 * 1024;
const MAX_PIXEL_COUNT = 64_000_000;

/** A temporary copy of a file that the user took or chose. */
export interface PickedPage {
  uri: string;
  /** Null for a photo that has no name of its own. */
  name: string | null;
  mimeType: string;
  byteCount: number;
  /** Null when the picker does not report the image size. */
  pixelCount: number | null;
}

export function isPdf({ mimeType, name }: PickedPage): boolean {
  // Mail and chat apps can store a PDF as application/octet-stream.
  return mimeType === 'application/pdf' || /\.pdf$/i.test(name ?? '');
}

/** Returns the error code that is evident without opening the file, or null. */
export function validatePickedPage(page: PickedPage): string | null {
  if (page.byteCount === 0) return 'empty_file';
  if (isPdf(page)) return page.byteCount > MAX_PDF_BYTE_COUNT ? 'file_too_large' : null;
  if (!page.mimeType.startsWith('image/')) return 'unsupported_file_type';
  return (page.pixelCount ?? 0) > MAX_PIXEL_COUNT ? 'page_too_large' : null;
}
