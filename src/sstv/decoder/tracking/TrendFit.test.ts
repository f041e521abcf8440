import { createRandom, drawGaussian } from '../../../../test/signals/random';
import { TrendFit } from './TrendFit';

const OPTIONS = {
  slopeUncertainty: 1,
  slopeSignificance: 3,
  minStep: 2,
  minWander: 0.1,
};

/** Fits 100 lines of `getValue` plus noise with a deviation of 0.1. */
function fitLines(getValue) {
  const random = createRandom(1);
  const fit = new TrendFit(OPTIONS);
  fit.reset(0, 0);
  const values = [];
  for (let line = 0; line < 100; line++) {
    values.push(getValue(line) + 0.1 * drawGaussian(random));
    fit.update(
      values,
      values.map(() => 1),
      0.01,
    );
  }
  return fit;
}

it('finds the slope despite outliers', () => {
  expect(fitLines((line) => 0.05 * line + (line % 7 === 6 ? 20 : 0)).slope).toBeCloseTo(0.05, 2);
});

it('reports no slope for noise alone', () => {
  expect(Math.abs(fitLines(() => 0).slope)).toBe(0);
});

it('places a step at its first line', () => {
  const fit = fitLines((line) => (line < 50 ? 0 : 5));

  expect([fit.getValue(49), fit.getValue(50)]).toEqual([expect.closeTo(0, 1), expect.closeTo(5, 1)]);
});

it('follows slow wander', () => {
  const fit = fitLines((line) => Math.sin((Math.PI * line) / 100));

  expect(Math.abs(fit.getValue(17) - 0.5)).toBeLessThan(0.1);
  expect(Math.abs(fit.getValue(50) - 1)).toBeLessThan(0.1);
});
