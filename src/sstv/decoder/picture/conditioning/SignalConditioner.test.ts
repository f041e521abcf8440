import { convertToBaseband, createRingBuffer, measureSnrDb } from '../../../../../test/signals/baseband';
import { encodeTestCard } from '../../../../../test/signals/transmissions';
import { createComplexSignal, createSignalView } from '../../../dsp/complexSignal';
import { SignalConditioner } from './SignalConditioner';

it.each(['processBlock', 'skipBlock'])('keeps the indices of the baseband in %s', (methodName) => {
  const baseband = convertToBaseband(encodeTestCard({ modeId: 'robot36', firstLine: 0, lineCount: 8 }));
  const conditioner = new SignalConditioner(createRingBuffer(baseband), 500, 8000);
  const output = createComplexSignal(3000);

  while (conditioner.hasInputBlock) conditioner[methodName](0);
  conditioner.read(700, 3000, output.real, output.imag);

  expect(measureSnrDb(output, createSignalView(baseband, 700, 3000))).toBeGreaterThan(35);
});
