import fc from 'fast-check';

import { computeCb, computeCr, computeY, createRgbMatrix, FULL_RANGE, STUDIO_RANGE } from './color';

const convertToYCbCr = (rgb) => [computeY(...rgb), computeCb(...rgb), computeCr(...rgb)];
const convertToRgb = ([y, cb, cr], range) =>
  createRgbMatrix(range).map((weights) => weights[0] * y + weights[1] * cb + weights[2] * cr + weights[3]);

it.each([
  ['black', [0, 0, 0], [16, 128, 128]],
  ['white', [255, 255, 255], [235, 128, 128]],
  ['red', [255, 0, 0], [81, 90, 240]],
  ['green', [0, 255, 0], [145, 54, 34]],
  ['blue', [0, 0, 255], [41, 240, 110]],
])('gives %s its BT.601 studio levels', (_, rgb, expected) => {
  expect(convertToYCbCr(rgb).map(Math.round)).toEqual(expected);
});

it('restores any colour from its studio levels', () => {
  const level = fc.integer({ min: 0, max: 255 });
  const property = fc.property(fc.tuple(level, level, level), (rgb) => {
    expect(convertToRgb(convertToYCbCr(rgb), STUDIO_RANGE)).toEqual(rgb.map((value) => expect.closeTo(value)));
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});

it('keeps the level of a grey in the full range', () => {
  expect(convertToRgb([10, 128, 128], FULL_RANGE).map(Math.round)).toEqual([10, 10, 10]);
});
