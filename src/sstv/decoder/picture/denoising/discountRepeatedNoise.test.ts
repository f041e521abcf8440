import { createGaussianValues } from '../../../../../test/signals/baseband';
import { createFlatRow, measureRmsError } from '../../../../../test/signals/renderLines';
import { discountRepeatedNoise } from './discountRepeatedNoise';

const WIDTH = 4000;

function createRow(seed, deviation = 1) {
  return { ...createFlatRow(WIDTH, 0, deviation ** 2), noise: createGaussianValues(WIDTH, deviation, seed) };
}

function measureMiddlePower(plane) {
  discountRepeatedNoise(plane, 1, plane[1]);
  return measureRmsError(plane[1].noise, 0) ** 2;
}

it('keeps the power of independent noise', () => {
  expect(measureMiddlePower([createRow(1), createRow(2), createRow(3)])).toBeCloseTo(1, 1);
});

it('keeps a fifth of the power that repeats in every row', () => {
  expect(measureMiddlePower([createRow(1), createRow(1), createRow(1)])).toBeCloseTo(0.2, 1);
});

it('takes no noise from a crash in a neighbouring row', () => {
  expect(measureMiddlePower([createRow(1, 10), createRow(2), createRow(3)])).toBeCloseTo(1, 1);
});
