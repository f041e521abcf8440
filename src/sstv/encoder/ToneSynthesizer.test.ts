import fc from 'fast-check';

import { createTone } from './toneSequence';
import { ToneSynthesizer } from './ToneSynthesizer';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

const runsArbitrary = fc.array(
  fc.record({
    frequenciesHz: fc.array(fc.integer({ min: 1100, max: 2300 }), { minLength: 1, maxLength: 8 }),
    durationMs: fc.integer({ min: 1, max: 5000 }).map((durationUs) => durationUs / 1000),
  }),
  { minLength: 1, maxLength: 8 },
);
const sampleRateArbitrary = fc.double({ min: 8000, max: 96000, noNaN: true });

function readAllSamples(synthesizer, chunkLength = 4096) {
  const samples = [];
  const chunk = new Float32Array(chunkLength);
  for (let count = synthesizer.read(chunk); count > 0; count = synthesizer.read(chunk)) {
    samples.push(...chunk.subarray(0, count));
  }
  return samples;
}

function integrateCycles(runs, timeMs) {
  let remainingMs = timeMs;
  let cycleCount = 0;
  for (const { frequenciesHz, durationMs } of runs) {
    for (const frequencyHz of frequenciesHz) {
      const elapsedMs = Math.min(durationMs / frequenciesHz.length, remainingMs);
      cycleCount += (frequencyHz * elapsedMs) / 1000;
      remainingMs -= elapsedMs;
    }
  }
  return cycleCount;
}

it('gives each sample the exact integral of frequency as its phase', () => {
  const property = fc.property(runsArbitrary, sampleRateArbitrary, (runs, sampleRate) => {
    const samples = readAllSamples(new ToneSynthesizer(runs, sampleRate));

    const errors = samples.map((sample, index) =>
      Math.abs(sample - Math.sin(2 * Math.PI * integrateCycles(runs, (1000 * index) / sampleRate))),
    );
    expect(Math.max(...errors)).toBeLessThan(1e-6);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('produces the same samples for any chunk length', () => {
  const property = fc.property(runsArbitrary, fc.integer({ min: 1, max: 50 }), (runs, chunkLength) => {
    const samples = readAllSamples(new ToneSynthesizer(runs, 11025), chunkLength);

    expect(samples).toEqual(readAllSamples(new ToneSynthesizer(runs, 11025)));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('accumulates no rounding error over tones of a fractional length', () => {
  const runs = Array(1000).fill(createTone(1500, 0.572));

  expect(readAllSamples(new ToneSynthesizer(runs, 44100))).toHaveLength(Math.ceil(572 * 44.1));
});
