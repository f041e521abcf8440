/** A plain discriminator on the raw baseband. It needs no later samples, so a row can be shown as soon as it ends. */
import type { SampleSource } from '../../dsp/ComplexRingBuffer';
import { createComplexSignal } from '../../dsp/complexSignal';
import { repairScanEnds } from './repairScanEnds';
import { getCenterLevel, LEVELS_PER_RADIAN, type Scan } from './scanLayout';

/** Samples read on each side of the scan, for the low-pass filter. */
const MARGIN = 4;
const FILTER_DELAY = 1.5;

/** Writes the levels of `scan` to `levels`. */
export function previewScan(baseband: SampleSource, scan: Scan, levels: Float32Array): void {
  const levelsPerRadian = LEVELS_PER_RADIAN;
  const { atan2 } = Math;
  const firstIndex = Math.round(scan.startIndex) - MARGIN;
  const { real, imag } = createComplexSignal(Math.ceil(scan.length) + 2 * MARGIN);
  const count = real.length;
  baseband.read(firstIndex, count, real, imag);
  applyLowPass(real);
  applyLowPass(imag);

  const width = levels.length;
  const pixelLength = scan.length / width;
  const centerLevel = getCenterLevel(scan);
  const firstCenter = scan.startIndex - firstIndex + pixelLength / 2 + FILTER_DELAY;
  for (let column = 0; column < width; column++) {
    const index = (firstCenter + column * pixelLength) | 0;
    const x = real[index];
    const y = imag[index];
    const nextX = real[index + 1];
    const nextY = imag[index + 1];
    levels[column] = centerLevel + levelsPerRadian * atan2(nextY * x - nextX * y, nextX * x + nextY * y);
  }
  repairScanEnds(levels, scan);
}

/** Writes the sum of four adjacent samples with the weights 1, 2, 2, 1, which passes about 1100 to 2700 Hz. */
function applyLowPass(samples: Float32Array): void {
  let previous = 0;
  let previousPair = 0;
  let earlierPair = 0;
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index];
    const pair = sample + previous;
    samples[index] = pair + previousPair + earlierPair;
    earlierPair = previousPair;
    previousPair = pair;
    previous = sample;
  }
}
