/**
 * Tells whether a transmitter uses Y from 0 to 255 instead of the usual 16 to 235. Nothing in the signal says so.
 * The evidence is flat areas beyond the studio limits, in parts of the picture that were received strongly.
 */
import { FULL_RANGE, STUDIO_RANGE, type ColorRange } from '../../../color';
import { MAX_LEVEL } from '../../../tones';

/** In pixels. It is longer than the ringing at an edge, and than a porch that wrong timing moves into the picture. */
const RUN_LENGTH = 20;
/** In levels. It allows for a tuning error of 20 Hz. */
const LEVEL_TOLERANCE = 7;
const MAX_DARK_LEVEL = STUDIO_RANGE.blackLevel - LEVEL_TOLERANCE;
const MIN_BRIGHT_LEVEL = STUDIO_RANGE.blackLevel + STUDIO_RANGE.lumaSpan + LEVEL_TOLERANCE;
/** About 10 dB SNR. */
const MAX_ERROR_POWER = 0.05;
/** The part of the whole picture that must be beyond the limits. The decision is withdrawn at half of it. */
const MIN_AREA_FRACTION = 0.004;

export class ColorRangeDetector {
  range: ColorRange = STUDIO_RANGE;
  private readonly runCounts: Uint8Array;
  private readonly minRunCount: number;
  private totalRunCount = 0;

  constructor(width: number, height: number) {
    this.runCounts = new Uint8Array(height);
    this.minRunCount = (MIN_AREA_FRACTION * width * height) / RUN_LENGTH;
  }

  /** Replaces the evidence of row `rowIndex`, and updates `range`. */
  setRow(rowIndex: number, luma: Float32Array, errorPowers: Float32Array): void {
    let runCount = 0;
    for (let start = 0; start + RUN_LENGTH <= luma.length; start += RUN_LENGTH) {
      if (errorPowers[start + RUN_LENGTH / 2] < MAX_ERROR_POWER && isBeyondStudioRange(luma, start)) runCount++;
    }
    this.totalRunCount += runCount - this.runCounts[rowIndex];
    this.runCounts[rowIndex] = runCount;
    const threshold = this.range === FULL_RANGE ? this.minRunCount / 2 : this.minRunCount;
    this.range = this.totalRunCount >= threshold ? FULL_RANGE : STUDIO_RANGE;
  }
}

function isBeyondStudioRange(luma: Float32Array, start: number): boolean {
  for (let column = start; column < start + RUN_LENGTH; column++) {
    const level = luma[column];
    const isDark = level > -LEVEL_TOLERANCE && level < MAX_DARK_LEVEL;
    const isBright = level > MIN_BRIGHT_LEVEL && level < MAX_LEVEL + LEVEL_TOLERANCE;
    if (!isDark && !isBright) return false;
  }
  return true;
}
