import { addNoise, AMPLITUDE, createCarrier, createSilence, mixAudio, muteAudio } from '../../../../test/signals/audio';
import { addEcho } from '../../../../test/signals/echo';
import { createRenderer, measureRenderError } from '../../../../test/signals/renderLines';
import { measureCardError } from '../../../../test/signals/testCard';
import { encodeTestCard } from '../../../../test/signals/transmissions';
import { createRange } from '../../dsp/listMath';
import { getMode, MODE_IDS } from '../../modes';

const OPTIONS = { modeId: 'martin2', lineCount: 40 };
const AUDIO = encodeTestCard(OPTIONS);

const clipAudio = (samples) => samples.map((sample) => Math.tanh((3 * sample) / AMPLITUDE));

function addStaticCrashes(samples) {
  return createRange(0, 30).reduce(
    (mixed, seed) => mixAudio(mixed, addNoise(createSilence(0.01), -20, { seed }), { startS: 1 + 0.29 * seed }),
    samples,
  );
}

function measureRowError(samples, rows) {
  const renderer = createRenderer(samples, OPTIONS);
  renderer.finish();
  return measureCardError({ mode: getMode(OPTIONS.modeId), pixels: renderer.pixels }, rows);
}

it.each(MODE_IDS)('draws a clean %s within 1.75 levels', (modeId) => {
  const options = { modeId, lineCount: 8 };

  expect(measureRenderError(encodeTestCard(options), options)).toBeLessThan(1.75);
});

it.each([-300, 300])('corrects a tuning offset of %i Hz', (offsetHz) => {
  const options = { ...OPTIONS, lineCount: 16, offsetHz };

  expect(measureRenderError(addNoise(encodeTestCard(options), 10), options)).toBeLessThan(6.5);
});

it.each([
  ['noise at 10 dB SNR', 5, (samples) => addNoise(samples, 10)],
  ['noise at 0 dB SNR', 7, (samples) => addNoise(samples, 0)],
  ['static crashes', 1.5, addStaticCrashes],
  ['clipped noise', 7.5, (samples) => clipAudio(addNoise(samples, 10))],
])('draws through %s within %d levels', (_, maxError, impairAudio) => {
  expect(measureRenderError(impairAudio(AUDIO), OPTIONS)).toBeLessThan(maxError);
});

it('removes a carrier as strong as the signal', () => {
  const samples = mixAudio(AUDIO, createCarrier(2050, 10));

  expect(measureRowError(samples, { startRow: 12, endRow: 36 })).toBeLessThan(2.5);
});

it('removes echo from the top rows, which arrive before the room is known', () => {
  expect(measureRowError(addEcho(AUDIO), { endRow: 4 })).toBeLessThan(4.5);
});

it('gives the same picture at −80 dB', () => {
  const samples = addNoise(addEcho(AUDIO), 10);
  const quietSamples = samples.map((sample) => sample * 1e-4);

  expect(measureRenderError(quietSamples, OPTIONS)).toBeCloseTo(measureRenderError(samples, OPTIONS), 1);
});

it('recovers from digital silence within lines that count as signal', () => {
  expect(measureRowError(muteAudio(AUDIO, 0, 4), { startRow: 20, endRow: 40 })).toBeLessThan(1.5);
});
