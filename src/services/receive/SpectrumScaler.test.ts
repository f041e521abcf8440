import { SpectrumScaler } from './SpectrumScaler';

it('maps -50 to -2 dBFS to the full range when the signal is loud', () => {
  const intensities = new SpectrumScaler().computeIntensities(Float32Array.of(-140, -50, -26, -2, 0));

  expect([...intensities]).toEqual([0, 0, 0.5, 1, 1]);
});

it('draws a tone of -20 dBFS at full intensity', () => {
  expect([...new SpectrumScaler().computeIntensities(Float32Array.of(-44, -20))]).toEqual([0.5, 1]);
});

it('keeps the noise of a quiet room dark', () => {
  expect(new SpectrumScaler().computeIntensities(Float32Array.of(-70))[0]).toBeLessThan(0.1);
});

it('does not brighten the noise during the first 5 s of a fade', () => {
  const scaler = new SpectrumScaler();
  const [initialIntensity] = scaler.computeIntensities(Float32Array.of(-45, -5));

  const intensities = Array.from({ length: 100 }, () => scaler.computeIntensities(Float32Array.of(-45))[0]);

  expect(intensities.at(-1)).toBeCloseTo(initialIntensity, 1);
});
