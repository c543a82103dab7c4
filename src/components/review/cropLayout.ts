import type { Size } from '@/components/scan/zoomGeometry';
import type { ImageRegion } from '@/domain/review/row';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

// In points. A line that would be illegibly small at the available width is drawn wider, and scrolls.
const MIN_LINE_HEIGHT = 6;
const MAX_LINE_HEIGHT = 72;
const PADDING = 6;

interface CropLayout {
  crop: Size;
  /** The size and position of the whole page image within the crop. */
  image: Size & { left: number; top: number };
}

/** Scales and positions a page image so that `region` is in the middle of a strip at least `availableWidth` wide. */
export function computeCropLayout(region: ImageRegion, aspectRatio: number, availableWidth: number): CropLayout {
  const fittedHeight = (availableWidth - 2 * PADDING) / region.width / aspectRatio;
  const height = Math.min(Math.max(fittedHeight, MIN_LINE_HEIGHT / region.height), MAX_LINE_HEIGHT / region.height);
  const width = height * aspectRatio;
  const crop = {
    width: Math.max(availableWidth, region.width * width + 2 * PADDING),
    height: Math.max(MIN_TARGET_SIZE, region.height * height + 2 * PADDING),
  };
  const left = crop.width / 2 - (region.x + region.width / 2) * width;
  const top = crop.height / 2 - (region.y + region.height / 2) * height;
  return { crop, image: { width, height, left, top } };
}
