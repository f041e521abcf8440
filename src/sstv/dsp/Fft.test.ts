import { createGaussianValues } from '../../../test/signals/baseband';
import { measureRmsError } from '../../../test/signals/renderLines';
import { Fft } from './Fft';

const createNoise = (length) => ({
  real: createGaussianValues(length, 1, 1),
  imag: createGaussianValues(length, 1, 2),
});

function computeDft({ real, imag }, size) {
  const spectra = { real: new Float32Array(real.length), imag: new Float32Array(real.length) };
  for (let bin = 0; bin < real.length; bin++) {
    for (let offset = 0, index = bin - (bin % size); offset < size; offset++, index++) {
      const angle = (-2 * Math.PI * bin * offset) / size;
      spectra.real[bin] += real[index] * Math.cos(angle) - imag[index] * Math.sin(angle);
      spectra.imag[bin] += real[index] * Math.sin(angle) + imag[index] * Math.cos(angle);
    }
  }
  return spectra;
}

it.each([
  [8, 1],
  [16, 1],
  [32, 1],
  [64, 1],
  [512, 1],
  [8, 5],
  [64, 3],
])('matches the DFT at size %i with %i frames', (size, frameCount) => {
  const { real, imag } = createNoise(size * frameCount);
  const expected = computeDft({ real, imag }, size);

  new Fft(size, frameCount).forward(real, imag);

  expect(measureRmsError(real, expected.real)).toBeLessThan(1e-4);
  expect(measureRmsError(imag, expected.imag)).toBeLessThan(1e-4);
});

it('restores the samples times the size', () => {
  const { real, imag } = createNoise(2048);
  const expected = real.map((value) => 2048 * value);
  const fft = new Fft(2048);

  fft.forward(real, imag);
  fft.inverseUnscaled(real, imag);

  expect(measureRmsError(real, expected)).toBeLessThan(1e-3);
});

it.each([4, 24, NaN])('rejects size %d', (size) => {
  expect(() => new Fft(size)).toThrow(RangeError);
});
