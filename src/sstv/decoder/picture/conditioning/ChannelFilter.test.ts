import { createCarrier, mixAudio } from '../../../../../test/signals/audio';
import { convertToBaseband, measureSnrDb, processBlocks } from '../../../../../test/signals/baseband';
import { encodeTestCard } from '../../../../../test/signals/transmissions';
import { CLEAN_VARIANCE } from '../envelope';
import { CHANNEL_FILTER_DELAY, ChannelFilter } from './ChannelFilter';
import { measureTilt } from './measureTilt';

const AUDIO = encodeTestCard({ modeId: 'robot36', firstLine: 100, lineCount: 60 });

function filterAudio(samples, envelopeVariance) {
  const filter = new ChannelFilter();
  const processBlock = (block) => filter.processBlock(block, 0, envelopeVariance);
  return processBlocks(convertToBaseband(samples), processBlock, CHANNEL_FILTER_DELAY);
}

function applyDeemphasis(samples) {
  let level = 0;
  return samples.map((sample) => (level = 0.8 * level + sample));
}

it('passes a clean signal unchanged', () => {
  expect(measureSnrDb(filterAudio(AUDIO, CLEAN_VARIANCE), convertToBaseband(AUDIO))).toBeGreaterThan(50);
});

it('removes hum from a poor signal', () => {
  const output = filterAudio(mixAudio(AUDIO, createCarrier(240, 9)), 0.1);

  expect(measureSnrDb(output, convertToBaseband(AUDIO))).toBeGreaterThan(25);
});

it('levels the tones after de-emphasis', () => {
  const samples = applyDeemphasis(AUDIO);

  const { real, imag } = filterAudio(samples, CLEAN_VARIANCE);

  expect(measureTilt(convertToBaseband(samples))).toBeLessThan(-0.6);
  expect(Math.abs(measureTilt({ real: real.subarray(-2000), imag: imag.subarray(-2000) }))).toBeLessThan(0.15);
});
