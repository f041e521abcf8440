import { addNoise, concatenateAudio } from '../../../../../test/signals/audio';
import { convertToBaseband, measureSnrDb, processBlocks } from '../../../../../test/signals/baseband';
import { addEcho } from '../../../../../test/signals/echo';
import { encodeTestCard } from '../../../../../test/signals/transmissions';
import { EchoEqualizer, EQUALIZER_DELAY } from './EchoEqualizer';

const AUDIO = encodeTestCard({ modeId: 'robot36', firstLine: 100, lineCount: 50 });

function equalizeAudio(samples) {
  const equalizer = new EchoEqualizer();
  return processBlocks(convertToBaseband(samples), (block) => equalizer.processBlock(block), EQUALIZER_DELAY);
}

it('weakens an echo by 10 dB within 5 s', () => {
  const expected = convertToBaseband(AUDIO);
  const inputSnrDb = measureSnrDb(convertToBaseband(addEcho(AUDIO)), expected, 5);

  expect(measureSnrDb(equalizeAudio(addEcho(AUDIO)), expected, 5)).toBeGreaterThan(inputSnrDb + 10);
});

it.each([60, 12, 6, 0])('stays off in plain noise at %i dB SNR', (snrDb) => {
  const samples = addNoise(AUDIO, snrDb);

  expect(measureSnrDb(equalizeAudio(samples), convertToBaseband(samples))).toBeGreaterThan(100);
});

it('turns off within 0.75 s when the echo ends', () => {
  const samples = concatenateAudio(addEcho(AUDIO), AUDIO);

  expect(measureSnrDb(equalizeAudio(samples), convertToBaseband(samples), 7.5 + 0.75)).toBeGreaterThan(100);
});
