import { createCarrier } from '../../../../../test/signals/audio';
import { convertToBaseband, createBasebandTone } from '../../../../../test/signals/baseband';
import { createSignalView } from '../../../dsp/complexSignal';
import { measurePulseNoise } from './measurePulseNoise';

it('finds the variance of added noise in both phase and envelope', () => {
  const { phaseVariance, envelopeVariance } = measurePulseNoise(createBasebandTone(1250, 8000, 0.05), 50);

  expect(phaseVariance).toBeCloseTo(0.05 ** 2, 3);
  expect(envelopeVariance).toBeCloseTo(0.05 ** 2, 3);
});

it('ignores a tuning error', () => {
  expect(measurePulseNoise(createBasebandTone(1230, 32), 0).phaseVariance).toBeLessThan(1e-8);
});

it('ignores harmonics', () => {
  const samples = createCarrier(1200, 0.1).map((sample) => sample + 2 * sample ** 2 - 8 * sample ** 3);

  expect(measurePulseNoise(createSignalView(convertToBaseband(samples), 200, 32), 0).phaseVariance).toBeLessThan(1e-6);
});
