import * as fc from 'fast-check';

import { computeCropLayout } from './cropLayout';

const fraction = fc.double({ min: 0.005, max: 1, noNaN: true });

test('the crop always contains the whole region', () => {
  const regions = fc.record({ x: fraction, y: fraction, width: fraction, height: fraction });
  fc.assert(
    fc.property(regions, fc.double({ min: 0.1, max: 4, noNaN: true }), (region, aspectRatio) => {
      const { crop, image } = computeCropLayout(region, aspectRatio, 320);
      expect(image.left + region.x * image.width).toBeGreaterThan(0);
      expect(image.top + region.y * image.height).toBeGreaterThan(0);
      expect(image.left + (region.x + region.width) * image.width).toBeLessThan(crop.width);
      expect(image.top + (region.y + region.height) * image.height).toBeLessThan(crop.height);
    }),
    { seed: 1 },
  );
});

test('a line of large print fits the available width', () => {
  expect(computeCropLayout({ x: 0.1, y: 0.5, width: 0.6, height: 0.03 }, 0.7, 320).crop.width).toBeCloseTo(320);
});

test('a line of small print is drawn wider than the available width', () => {
  expect(computeCropLayout({ x: 0.05, y: 0.5, width: 0.9, height: 0.008 }, 0.7, 320).crop.width).toBeGreaterThan(320);
});
