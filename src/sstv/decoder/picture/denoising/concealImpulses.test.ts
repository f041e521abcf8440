import { createFlatRow } from '../../../../../test/signals/renderLines';
import { createNoisyRow } from '../noisyRow';
import { concealImpulses } from './concealImpulses';

/** Each scan is one pixel, given as its level and error power. Returns the level of the second scan. */
function concealMiddle(...scans) {
  const output = createNoisyRow(1);
  const plane = scans.map((scan) => scan && createFlatRow(1, ...scan));
  concealImpulses(plane, 1, output);
  return Math.round(output.levels[0]);
}

it('replaces a pixel hit by a crash with the mean of those above and below', () => {
  expect(concealMiddle([100, 0.01], [255, 5], [120, 0.01])).toBe(110);
});

it('ignores a neighbour that was hit too', () => {
  expect(concealMiddle([100, 0.01], [255, 5], [0, 5])).toBe(100);
});

it.each([0.001, 0.5])('keeps a thin line at a steady error power of %d', (errorPower) => {
  expect(concealMiddle([0, errorPower], [255, errorPower], [0, errorPower])).toBe(255);
});

it('makes up a missing scan from its neighbours', () => {
  expect(concealMiddle([100, 0.01], undefined, [120, 0.01])).toBe(110);
});

it('makes a missing scan without neighbours neutral', () => {
  expect(concealMiddle()).toBe(128);
});
