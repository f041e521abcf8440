import { ComplexRingBuffer } from './ComplexRingBuffer';

function readAfterWrapping(startIndex, count) {
  const buffer = new ComplexRingBuffer(4);
  buffer.append(Float32Array.of(1, 2, 3), Float32Array.of(-1, -2, -3), 3);
  buffer.append(Float32Array.of(4, 5, 6), Float32Array.of(-4, -5, -6), 3);
  const real = new Float32Array(count).fill(NaN);
  const imag = new Float32Array(count).fill(NaN);
  buffer.read(startIndex, count, real, imag);
  return { real: Array.from(real), imag: Array.from(imag) };
}

it('reads by stream index across the end of its storage', () => {
  expect(readAfterWrapping(2, 4)).toEqual({ real: [3, 4, 5, 6], imag: [-3, -4, -5, -6] });
});

it('reads overwritten and future samples as zero', () => {
  expect(readAfterWrapping(-1, 8).real).toEqual([0, 0, 0, 3, 4, 5, 6, 0]);
});
