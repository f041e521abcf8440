/**
 * Replaces the pixels that a static crash or a brief fade has destroyed with those above and below. A pixel counts as
 * destroyed when its noise is far higher than theirs, so steady noise and the picture itself never trigger it.
 */
import { NEUTRAL_CHROMA } from '../../../color';
import type { NoisyRow, ScanPlane } from '../noisyRow';

/** In scans, on each side. */
export const CONCEALMENT_RADIUS = 2;
const NEIGHBOR_OFFSETS = [-2, -1, 1, 2];
/** A pixel is kept as it is up to this multiple of its neighbours' error power. */
const MAX_ERROR_RATIO = 2;
/** Added to every error power. Below it, the denoiser does better with the pixel than with a substitute. */
const HARMLESS_ERROR_POWER = 0.06;

/** Writes scan `scanIndex` of `plane` to `output`. A missing scan is made up entirely of its neighbours. */
export function concealImpulses(plane: ScanPlane, scanIndex: number, output: NoisyRow): void {
  const { levels, noise, errorPowers } = output;
  const scan = plane[scanIndex];
  if (scan) {
    levels.set(scan.levels);
    noise.set(scan.noise);
    errorPowers.set(scan.errorPowers);
  } else {
    levels.fill(NEUTRAL_CHROMA);
    noise.fill(0);
    errorPowers.fill(0);
  }
  const neighbors = listNeighbors(plane, scanIndex);
  if (neighbors.length === 0) return;
  const minSuspectPower = (MAX_ERROR_RATIO - 1) * HARMLESS_ERROR_POWER;
  for (let column = 0, width = levels.length; column < width; column++) {
    const errorPower = scan ? errorPowers[column] : Infinity;
    if (errorPower > minSuspectPower) concealPixel(neighbors, column, errorPower, output);
  }
}

interface Neighbor extends NoisyRow {
  proximity: number;
}

function listNeighbors(plane: ScanPlane, scanIndex: number): Neighbor[] {
  return NEIGHBOR_OFFSETS.flatMap((offset) => {
    const row = plane[scanIndex + offset];
    return row ? [{ ...row, proximity: 1 / offset ** 2 }] : [];
  });
}

function concealPixel(neighbors: Neighbor[], column: number, errorPower: number, output: NoisyRow): void {
  let weightSum = 0;
  let levelSum = 0;
  let noiseSum = 0;
  let errorSum = 0;
  for (let index = 0; index < neighbors.length; index++) {
    const { levels, noise, errorPowers, proximity } = neighbors[index];
    const neighborPower = errorPowers[column];
    const uncertainty = neighborPower + HARMLESS_ERROR_POWER;
    const weight = proximity / (uncertainty * uncertainty);
    weightSum += weight;
    levelSum += weight * levels[column];
    noiseSum += weight * noise[column];
    errorSum += weight * neighborPower;
  }
  const trust = (MAX_ERROR_RATIO * (errorSum / weightSum + HARMLESS_ERROR_POWER)) / (errorPower + HARMLESS_ERROR_POWER);
  if (trust >= 1) return;
  const blend = 1 - trust * trust;
  output.levels[column] += blend * (levelSum / weightSum - output.levels[column]);
  output.noise[column] += blend * (noiseSum / weightSum - output.noise[column]);
  output.errorPowers[column] += blend * (errorSum / weightSum - output.errorPowers[column]);
}
