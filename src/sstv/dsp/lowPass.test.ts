import { designLowPass } from './lowPass';

function computeGain(taps, frequency, delay) {
  return taps.reduce((sum, tap, index) => sum + tap * Math.cos(2 * Math.PI * frequency * (index - delay)), 0);
}

it.each([
  [0.1, 1],
  [0.2, 0.5],
  [0.3, 0],
])('has, at %d cycles per sample, a gain of %d', (frequency, expectedGain) => {
  const taps = designLowPass({ tapCount: 31, cutoff: 0.2, beta: 5 });

  expect(computeGain(taps, frequency, 15)).toBeCloseTo(expectedGain);
});

it('delays by a fraction of a sample', () => {
  const taps = designLowPass({ tapCount: 32, cutoff: 0.4, beta: 5, delay: 15.2 });

  expect(computeGain(taps, 0.3, 15.2)).toBeCloseTo(1);
});
