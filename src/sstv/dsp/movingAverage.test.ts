import { computeMovingAverage } from './movingAverage';

it.each([
  [1, [3, 5, 9, 10.5]],
  [9, [6.75, 6.75, 6.75, 6.75]],
])('averages the values that exist within a radius of %i', (radius, expected) => {
  const output = new Float32Array(4);

  computeMovingAverage(Float32Array.of(0, 6, 9, 12), radius, output);

  expect(Array.from(output)).toEqual(expected);
});
