import { addNoise, createCarrier, mixAudio } from '../../../../../test/signals/audio';
import { convertToBaseband, measureSnrDb, processBlocks } from '../../../../../test/signals/baseband';
import { addEcho } from '../../../../../test/signals/echo';
import { encodeTestCard } from '../../../../../test/signals/transmissions';
import { CarrierCanceller } from './CarrierCanceller';

const AUDIO = encodeTestCard({ modeId: 'robot36', firstLine: 100, lineCount: 30 });

function cancelCarrier(samples) {
  const canceller = new CarrierCanceller();
  return processBlocks(convertToBaseband(samples), (block) => canceller.processBlock(block));
}

it.each([
  [900, 3],
  [1200, -6],
  [1751, -15],
  [1900, 0],
])('removes a carrier at %i Hz and %i dB', (frequencyHz, gainDb) => {
  const output = cancelCarrier(mixAudio(AUDIO, createCarrier(frequencyHz, 4.5), { gainDb }));

  expect(measureSnrDb(output, convertToBaseband(AUDIO), 2)).toBeGreaterThan(22);
});

it.each([
  ['a picture', AUDIO],
  ['a steady tone in noise', addNoise(createCarrier(1500, 4), 5)],
  ['an echoing picture', addEcho(AUDIO)],
  ['a picture with a second harmonic', AUDIO.map((sample) => sample + 2 * sample ** 2)],
])('leaves %s unchanged', (_, samples) => {
  expect(measureSnrDb(cancelCarrier(samples), convertToBaseband(samples))).toBeGreaterThan(100);
});
