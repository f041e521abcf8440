import { addNoise } from '../../../../../test/signals/audio';
import { convertToBaseband, measureSnrDb } from '../../../../../test/signals/baseband';
import { encodeTestCard } from '../../../../../test/signals/transmissions';
import { copySignal, createSignalView } from '../../../dsp/complexSignal';
import { computeMean } from '../../../dsp/listMath';
import { measureEnvelope } from '../envelope';
import { FRAME_SIZE, NEIGHBOR_OFFSETS, ReferenceCarrier } from './ReferenceCarrier';

const LENGTH = 1600;
const AUDIO = encodeTestCard({ modeId: 'pd90', firstLine: 60, lineCount: 1 }).subarray(400);
const EXPECTED = createSignalView(convertToBaseband(AUDIO), FRAME_SIZE / 2, LENGTH);

/** Each neighbouring scan has the same picture and its own noise. */
function estimateInNoise(snrDb) {
  const reference = new ReferenceCarrier(LENGTH);
  const neighbors = NEIGHBOR_OFFSETS.map((_, seed) => {
    const scan = reference.createScanSpectra();
    const baseband = convertToBaseband(addNoise(AUDIO, snrDb, { seed }));
    copySignal(createSignalView(baseband, 0, scan.samples.real.length), scan.samples);
    reference.analyzeScan(scan);
    return scan;
  });
  const scan = neighbors[NEIGHBOR_OFFSETS.indexOf(0)];
  reference.estimateCarrier(scan, neighbors, computeMean(measureEnvelope(scan.samples).variances), 0);
  return reference;
}

it('equals a clean signal', () => {
  expect(measureSnrDb(estimateInNoise(80).carrier, EXPECTED)).toBeGreaterThan(40);
});

it('recovers a signal at 0 dB SNR with 8 dB', () => {
  expect(measureSnrDb(estimateInNoise(0).carrier, EXPECTED)).toBeGreaterThan(8);
});

it('passes almost nothing of noise alone', () => {
  expect(computeMean(Array.from(estimateInNoise(-40).passedFractions))).toBeLessThan(0.05);
});
