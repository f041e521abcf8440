import { createBasebandTone } from '../../../../../test/signals/baseband';
import { measureEnvelopeExcess } from './measureEnvelopeExcess';

const { real, imag } = createBasebandTone(1900, 4096, 0.2);

it('is about 1 for added noise', () => {
  expect(Math.abs(measureEnvelopeExcess({ real, imag }) - 1)).toBeLessThan(0.2);
});

it('exceeds 3 when the envelope has four times the noise power of the phase', () => {
  expect(measureEnvelopeExcess({ real, imag: imag.map((value) => value / 2) })).toBeGreaterThan(3);
});
