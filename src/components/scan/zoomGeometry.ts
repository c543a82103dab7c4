import type { ImageRegion } from '@/domain/review/row';

export interface Size {
  width: number;
  height: number;
}

/** A position in points, relative to the centre of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** The position of the image's centre, and its magnification. */
export interface Zoom extends Point {
  scale: number;
}

/** `image` is the size at which the whole image fits `frame`. */
export interface ZoomLayout {
  frame: Size;
  image: Size;
}

const MAX_SCALE = 6;
const REGION_SCALE = 1.8;
const REGION_MARGIN = 16;

export function createZoomLayout(frame: Size, aspectRatio: number): ZoomLayout {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { frame, image: { width, height: width / aspectRatio } };
}

function clampOffset(offset: number, imageLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (imageLength - frameLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the image by `offset`, without opening a gap between its edge and the frame. */
export function panImage({ x, y, scale }: Zoom, offset: Point, { frame, image }: ZoomLayout): Zoom {
  'worklet';
  return {
    scale,
    x: clampOffset(x + offset.x, image.width * scale, frame.width),
    y: clampOffset(y + offset.y, image.height * scale, frame.height),
  };
}

/** Multiplies the scale by `factor`, and keeps the part of the image at `focus` fixed. */
export function scaleImage(zoom: Zoom, factor: number, focus: Point, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  return panImage({ ...zoom, scale }, { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth }, layout);
}

/** Returns the zoom that shows the whole image or, with a `region`, magnifies the start of that region. */
export function getInitialZoom(layout: ZoomLayout, region?: ImageRegion): Zoom {
  if (!region) return { x: 0, y: 0, scale: 1 };
  const offset = {
    x: (0.5 - region.x) * layout.image.width * REGION_SCALE - layout.frame.width / 2 + REGION_MARGIN,
    y: (0.5 - region.y - region.height / 2) * layout.image.height * REGION_SCALE,
  };
  return panImage({ x: 0, y: 0, scale: REGION_SCALE }, offset, layout);
}
