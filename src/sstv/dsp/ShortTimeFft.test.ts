import { createBasebandTone } from '../../../test/signals/baseband';
import { measureRmsError } from '../../../test/signals/renderLines';
import { createComplexSignal } from './complexSignal';
import { ShortTimeFft } from './ShortTimeFft';

it('restores a signal except for half a frame at each end', () => {
  const transform = new ShortTimeFft(32, 6);
  const signal = createBasebandTone(1500, transform.signalLength, 1);
  const spectra = createComplexSignal(transform.spectraLength);
  const interior = createComplexSignal(transform.signalLength - 32);

  transform.analyze(signal, spectra);
  transform.synthesize(spectra, interior);

  expect(measureRmsError(interior.real, signal.real.subarray(16))).toBeLessThan(1e-6);
  expect(measureRmsError(interior.imag, signal.imag.subarray(16))).toBeLessThan(1e-6);
});
