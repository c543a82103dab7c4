import { createZoomLayout, getInitialZoom, panImage, scaleImage } from './zoomGeometry';

const LAYOUT = createZoomLayout({ width: 300, height: 600 }, 0.5);
const WHOLE_PAGE = getInitialZoom(LAYOUT);

test('fits a tall image by its height', () => {
  expect(createZoomLayout({ width: 300, height: 600 }, 0.25).image).toEqual({ width: 150, height: 600 });
});

test('keeps the focal point fixed while scaling', () => {
  expect(scaleImage(WHOLE_PAGE, 2, { x: 100, y: -50 }, LAYOUT)).toEqual({ scale: 2, x: -100, y: 50 });
});

test('never scales below the whole page', () => {
  expect(scaleImage(WHOLE_PAGE, 0.5, { x: 0, y: 0 }, LAYOUT).scale).toBe(1);
});

test('stops panning at the edge of the image', () => {
  expect(panImage({ x: 0, y: 0, scale: 2 }, { x: 999, y: -999 }, LAYOUT)).toEqual({ scale: 2, x: 150, y: -300 });
});

test('opens with the start of a region at the left edge, halfway down the frame', () => {
  const { x, y, scale } = getInitialZoom(LAYOUT, { x: 0.25, y: 0.35, width: 0.5, height: 0.1 });
  expect(150 + x + (0.25 - 0.5) * 300 * scale).toBeCloseTo(16);
  expect(300 + y + (0.4 - 0.5) * 600 * scale).toBeCloseTo(300);
});
