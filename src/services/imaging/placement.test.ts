import fc from 'fast-check';

import { DEFAULT_PLACEMENT } from './framing';
import { computePhotoRect, resolvePlacement, scalePlacement, translatePlacement } from './placement';

const FRAME_SIZE = { width: 320, height: 256 };
const LANDSCAPE = { photoSize: { width: 1000, height: 400 }, frameSize: FRAME_SIZE };
const PANORAMA = { photoSize: { width: 4000, height: 400 }, frameSize: FRAME_SIZE };
const CENTER = { x: 160, y: 128 };
const FIT = { ...DEFAULT_PLACEMENT, fit: 'fit' };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

const createFractionArbitrary = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const sideArbitrary = fc.integer({ min: 1, max: 4096 });
const photoSizeArbitrary = fc.record({ width: sideArbitrary, height: sideArbitrary });
const placementArbitrary = fc.record({
  fit: fc.constantFrom('fit', 'fill', 'free'),
  scale: createFractionArbitrary(0.01, 9),
  offsetX: createFractionArbitrary(-9, 9),
  offsetY: createFractionArbitrary(-9, 9),
});

it('centres the whole photo inside the frame with Fit', () => {
  expect(computePhotoRect(FIT, LANDSCAPE)).toEqual({ x: 0, y: 64, width: 320, height: 128 });
});

it('covers the frame with Fill', () => {
  expect(computePhotoRect(DEFAULT_PLACEMENT, LANDSCAPE)).toEqual({ x: -160, y: 0, width: 640, height: 256 });
});

it('moves the photo by the distance of a drag', () => {
  const placement = translatePlacement(DEFAULT_PLACEMENT, LANDSCAPE, { x: 40, y: 0 });

  expect(computePhotoRect(placement, LANDSCAPE).x).toBe(-120);
});

it('keeps the point under the fingers still during a pinch', () => {
  const placement = scalePlacement(DEFAULT_PLACEMENT, LANDSCAPE, 2, { x: 80, y: 64 });

  expect(computePhotoRect(placement, LANDSCAPE)).toEqual({ x: 80 - 2 * 240, y: 64 - 2 * 64, width: 1280, height: 512 });
});

it.each([
  [100, 4],
  [0.01, 0.5],
])('limits a pinch by %d to a scale of %d', (factor, expectedScale) => {
  expect(scalePlacement(DEFAULT_PLACEMENT, LANDSCAPE, factor, CENTER).scale).toBe(expectedScale);
});

it('keeps the scale of a fitted panorama when a drag selects Free', () => {
  const placement = translatePlacement(FIT, PANORAMA, { x: 0, y: 10 });

  expect(placement).toMatchObject({ fit: 'free', scale: resolvePlacement(FIT, PANORAMA).scale });
});

it('never crops one side of an axis while it leaves a gap on the other', () => {
  const property = fc.property(placementArbitrary, photoSizeArbitrary, (placement, photoSize) => {
    const { x, y, width, height } = computePhotoRect(placement, { photoSize, frameSize: FRAME_SIZE });

    expect(x * (FRAME_SIZE.width - x - width)).toBeGreaterThan(-0.001);
    expect(y * (FRAME_SIZE.height - y - height)).toBeGreaterThan(-0.001);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('gives the editor and the bitmap the same crop', () => {
  const property = fc.property(placementArbitrary, photoSizeArbitrary, (placement, photoSize) => {
    const bitmapRect = computePhotoRect(placement, { photoSize, frameSize: FRAME_SIZE });
    const editorRect = computePhotoRect(placement, { photoSize, frameSize: { width: 330, height: 264 } });

    for (const key of ['x', 'y', 'width', 'height'])
      expect(editorRect[key] / 330).toBeCloseTo(bitmapRect[key] / 320, 6);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
