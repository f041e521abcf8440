import fc from 'fast-check';

import { convertToBaseband, createBasebandTone } from '../../../test/signals/baseband';
import { measureRmsError } from '../../../test/signals/renderLines';
import { STEP_SAMPLE_COUNT } from './baseband';
import { Downconverter } from './Downconverter';

const SAMPLE_RATES = [8000, 11025, 16000, 22050, 32000, 44100, 48000, 47999.3, 96000];

function createCosine(frequencyHz, sampleRate, durationS = 0.2) {
  const samples = new Float32Array(Math.floor(durationS * sampleRate));
  return samples.map((_, index) => Math.cos((2 * Math.PI * frequencyHz * index) / sampleRate));
}

/** Compares the third step, which is clear of both ends, with the exact tone. */
function measureToneError(baseband, frequencyHz) {
  const expected = createBasebandTone(frequencyHz, 600);
  return Math.hypot(
    measureRmsError(baseband.real.subarray(400, 600), expected.real.subarray(400)),
    measureRmsError(baseband.imag.subarray(400, 600), expected.imag.subarray(400)),
  );
}

it.each(SAMPLE_RATES)('passes the tones with unit gain and no delay at %d Hz', (sampleRate) => {
  const errors = [800, 1200, 1900, 2600].map((frequencyHz) =>
    measureToneError(convertToBaseband(createCosine(frequencyHz, sampleRate), sampleRate), frequencyHz),
  );

  expect(Math.max(...errors)).toBeLessThan(0.06);
});

it.each([5900, 10100, 13900, 22100])('suppresses %i Hz, which would alias to the centre, by 45 dB', (frequencyHz) => {
  const { real, imag } = convertToBaseband(createCosine(frequencyHz, 48000), 48000);

  expect(20 * Math.log10(Math.hypot(real[500], imag[500]))).toBeLessThan(-45);
});

it('removes DC of four times the signal', () => {
  const samples = createCosine(1900, 44100).map((sample) => sample + 4);

  expect(measureToneError(convertToBaseband(samples, 44100), 1900)).toBeLessThan(0.025);
});

it.each([NaN, Infinity, -3e38])('recovers from samples of %d', (value) => {
  const baseband = convertToBaseband(createCosine(1900, 48000).fill(value, 100, 200), 48000);

  expect(baseband.real.every(Number.isFinite)).toBe(true);
  expect(measureToneError(baseband, 1900)).toBeLessThan(0.025);
});

it('gives identical output for any chunking', () => {
  const chunkLengths = fc.array(fc.oneof(fc.nat(3), fc.nat(9000)));
  const property = fc.property(fc.constantFrom(...SAMPLE_RATES), chunkLengths, (sampleRate, lengths) => {
    const samples = createCosine(1700, sampleRate);
    const output = [];
    const converter = new Downconverter(sampleRate, (real) => output.push(...real));
    let start = 0;

    for (const length of [...lengths, samples.length])
      converter.pushSamples(samples.subarray(start, (start += length)));
    converter.flush();

    expect(output).toEqual(Array.from(convertToBaseband(samples, sampleRate).real));
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});

it.each([
  [0, 0],
  [1, 1],
  [400, 1],
  [401, 2],
])('flushes %i samples at 8 kHz as %i steps', (sampleCount, stepCount) => {
  expect(convertToBaseband(new Float32Array(sampleCount), 8000).real).toHaveLength(stepCount * STEP_SAMPLE_COUNT);
});

it.each([7999, 96001, NaN])('rejects a sample rate of %d Hz', (sampleRate) => {
  expect(() => new Downconverter(sampleRate, () => {})).toThrow(RangeError);
});
