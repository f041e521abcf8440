import { addNoise, createSilence, synthesizeTones } from '../../../../../test/signals/audio';
import { convertToBaseband, createGaussianValues, createRingBuffer } from '../../../../../test/signals/baseband';
import { measureRmsError } from '../../../../../test/signals/renderLines';
import { createTone } from '../../../encoder/toneSequence';
import { BLACK_HZ, HZ_PER_LEVEL } from '../../../tones';
import { SAMPLES_PER_MS } from '../../baseband';
import { createNoisyRow } from '../noisyRow';
import { ScanDemodulator } from './ScanDemodulator';

const WIDTH = 320;
const SCAN_MS = 146.432;
const SCAN_LENGTH = SCAN_MS * SAMPLES_PER_MS;

function demodulateLastScan(baseband, startIndices, isChroma) {
  const scans = startIndices.map((startIndex, scanIndex) => ({
    scanIndex,
    isChroma,
    startIndex,
    length: SCAN_LENGTH,
    offsetHz: 0,
  }));
  const row = createNoisyRow(WIDTH);
  new ScanDemodulator(createRingBuffer(baseband), SCAN_LENGTH, WIDTH).demodulate(scans.at(-1), scans, 1, row);
  return row.levels;
}

it.each([20, 20.1, 20.17])('resolves single pixels of a scan that starts at %d ms', (startMs) => {
  const expected = createGaussianValues(WIDTH, 30, 1).map((value) => 128 + value);
  const scanTones = { frequenciesHz: expected.map((level) => BLACK_HZ + level * HZ_PER_LEVEL), durationMs: SCAN_MS };
  const samples = synthesizeTones([createTone(BLACK_HZ, startMs), scanTones, createTone(BLACK_HZ, 20)], 48000);

  const levels = demodulateLastScan(convertToBaseband(samples, 48000), [startMs * SAMPLES_PER_MS], false);

  expect(measureRmsError(levels.subarray(1, -1), expected.subarray(1))).toBeLessThan(3);
});

it('fades the chroma of noise alone to neutral', () => {
  const baseband = convertToBaseband(addNoise(createSilence(1), 0));

  expect(measureRmsError(demodulateLastScan(baseband, [100, 800, 1500, 2200], true), 128)).toBeLessThan(5);
});
