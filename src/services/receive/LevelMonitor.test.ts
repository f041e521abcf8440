import { LevelMonitor } from './LevelMonitor';

const SAMPLE_RATE = 8000;

function createSine(levelDb) {
  return Float32Array.from({ length: 800 }, (_, index) => 10 ** (levelDb / 20) * Math.sin((Math.PI * index) / 4));
}

it.each([
  [0, 1],
  [-30, 0.5],
  [-90, 0],
])('puts a sine of %d dB at meter position %d', (levelDb, expectedLevel) => {
  expect(new LevelMonitor(SAMPLE_RATE).measureLevel(createSine(levelDb))).toBeCloseTo(expectedLevel);
});

it.each([
  ['empty', new Float32Array(0)],
  ['NaN', Float32Array.of(NaN)],
])('puts an %s chunk at meter position 0', (_name, samples) => {
  expect(new LevelMonitor(SAMPLE_RATE).measureLevel(samples)).toBe(0);
});

it.each([
  [-3, 'tooLoud'],
  [-20, 'good'],
  [-50, 'quiet'],
])('rates %d dB as %s, whatever preceded the last rating', (levelDb, expectedRating) => {
  const monitor = new LevelMonitor(SAMPLE_RATE);
  monitor.measureLevel(createSine(0));
  monitor.takeRating();

  monitor.measureLevel(createSine(levelDb));

  expect(monitor.takeRating()).toBe(expectedRating);
});

it.each([
  [1, 'quiet'],
  [2, 'silent'],
])('rates %d s of exact zeros as %s', (durationS, expectedRating) => {
  const monitor = new LevelMonitor(SAMPLE_RATE);

  monitor.measureLevel(new Float32Array(durationS * SAMPLE_RATE));

  expect(monitor.takeRating()).toBe(expectedRating);
});
