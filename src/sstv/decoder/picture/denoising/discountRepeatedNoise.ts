/**
 * A channel that distorts the signal turns some of the picture's detail into envelope variation, and the denoiser would
 * erase that detail as noise. Unlike noise it repeats from row to row, so a vertical high-pass filter weakens it.
 */
import type { NoisyRow, ScanPlane } from '../noisyRow';

/** Leaves a fifth of the repeated power. Removing it all would also keep every ghost of an echo. */
const NEIGHBOR_WEIGHT = 0.25;
/** Keeps the power of independent noise as it is. */
const GAIN = 1 / Math.sqrt(1 + 2 * NEIGHBOR_WEIGHT ** 2);
/** Neighbours with this multiple of a pixel's error power between them hold a static crash, and are left out. */
const MAX_NEIGHBOR_POWER_RATIO = 8;

/** Filters `noise`, which is that of scan `scanIndex`, in place. */
export function discountRepeatedNoise(plane: ScanPlane, scanIndex: number, { noise, errorPowers }: NoisyRow): void {
  const above = plane[scanIndex - 1];
  const below = plane[scanIndex + 1];
  if (!above || !below) return;
  const { noise: noiseAbove, errorPowers: powersAbove } = above;
  const { noise: noiseBelow, errorPowers: powersBelow } = below;
  for (let column = 0, width = noise.length; column < width; column++) {
    if (powersAbove[column] + powersBelow[column] > MAX_NEIGHBOR_POWER_RATIO * errorPowers[column]) continue;
    noise[column] = GAIN * (noise[column] - NEIGHBOR_WEIGHT * (noiseAbove[column] + noiseBelow[column]));
  }
}
