/** A plain discriminator on the raw baseband. It needs no later samples, so a row can be shown as soon as it ends. */
import type { SampleSource } from '../../dsp/ComplexRingBuffer';
import { createComplexSignal } from '../../dsp/complexSignal';
import { getCenterLevel, LEVELS_PER_RADIAN, type Scan } from './scanLayout';

/** Samples read on each side of the scan, for the two filters. */
const MARGIN = 4;

/** Writes the levels of `scan` to `levels`. */
export function previewScan(baseband: SampleSource, scan: Scan, levels: Float32Array): void {
  const { atan2 } = Math;
  const firstIndex = Math.round(scan.startIndex) - MARGIN;
  const { real, imag } = createComplexSignal(Math.ceil(scan.length) + 2 * MARGIN);
  const count = real.length;
  baseband.read(firstIndex, count, real, imag);
  accumulateRotations(real, imag);

  const width = levels.length;
  const pixelLength = scan.length / width;
  const centerLevel = getCenterLevel(scan);
  const firstCenter = scan.startIndex - firstIndex + pixelLength / 2;
  for (let column = 0; column < width; column++) {
    // The sum of the three rotations nearest to the pixel's centre.
    const last = (firstCenter + column * pixelLength + 2.5) | 0;
    levels[column] = centerLevel + LEVELS_PER_RADIAN * atan2(imag[last] - imag[last - 3], real[last] - real[last - 3]);
  }
}

/**
 * Low-pass filters the samples by adding adjacent ones, and replaces them with the running sum of the rotation from
 * each to the next. Rotation `n` belongs to the instant `n − 1`.
 */
function accumulateRotations(real: Float32Array, imag: Float32Array): void {
  let previousReal = 0;
  let previousImag = 0;
  let previousX = 0;
  let previousY = 0;
  let sumX = 0;
  let sumY = 0;
  for (let index = 0, count = real.length; index < count; index++) {
    const x = real[index] + previousReal;
    const y = imag[index] + previousImag;
    previousReal = x - previousReal;
    previousImag = y - previousImag;
    real[index] = sumX += x * previousX + y * previousY;
    imag[index] = sumY += y * previousX - x * previousY;
    previousX = x;
    previousY = y;
  }
}
