import { NoiseCalibration } from './NoiseCalibration';

it.each([
  ['a clean signal', { phaseVariance: 1e-6, envelopeVariance: 1e-8 }, 1e-8, 1],
  ['added noise', { phaseVariance: 0.05, envelopeVariance: 0.05 }, 0.05, 1],
  ['noise that only the sync tone meets', { phaseVariance: 0.1, envelopeVariance: 0.1 }, 0.01, 1],
  ['clipping', { phaseVariance: 0.05, envelopeVariance: 0.002 }, 0.005, 14.9],
  ['noise that is mostly in the envelope', { phaseVariance: 0.05, envelopeVariance: 0.15 }, 0.15, 0.55],
])('gives the noise ratio for %s', (_, pulseNoise, scanVariance, expectedRatio) => {
  const calibration = new NoiseCalibration();

  for (let lineIndex = 0; lineIndex < 250; lineIndex++) calibration.addLine(pulseNoise, scanVariance);

  expect(calibration.noiseRatio).toBeCloseTo(expectedRatio, 1);
});
