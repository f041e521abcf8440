/** Reads the separator by which Robot 36 tells its Cr lines from its Cb lines. */
import { getLineLayout } from '../../modes';
import { SAMPLES_PER_MS } from '../baseband';
import type { ToneMeter } from '../ToneMeter';
import { getEdgeIndex, type SyncTrain } from './syncTrain';

/**
 * Returns a value up to 1 when line `lineIndex` of `train` has the tones of the next line's layout, and down to −1
 * when it has its own. It is 0 in modes whose lines are all alike.
 */
export function measureParityMismatch(meter: ToneMeter, train: SyncTrain, lineIndex: number): number {
  const { mode, edgeOffset } = train.geometry;
  const otherLayout = getLineLayout(mode, lineIndex + 1);
  let startIndex = getEdgeIndex(train, lineIndex) - edgeOffset;
  let mismatch = 0;
  getLineLayout(mode, lineIndex).forEach((segment, segmentIndex) => {
    const other = otherLayout[segmentIndex];
    const length = segment.durationMs * SAMPLES_PER_MS;
    if (segment.kind === 'porch' && other.kind === 'porch' && segment.frequencyHz !== other.frequencyHz) {
      mismatch += meter.measureRatio({ startIndex, length, frequencyHz: other.frequencyHz + train.offsetHz });
      mismatch -= meter.measureRatio({ startIndex, length, frequencyHz: segment.frequencyHz + train.offsetHz });
    }
    startIndex += length;
  });
  return mismatch;
}

/** The mismatch of three clean lines, which noise does not reach. */
const PARITY_ERROR_MISMATCH = 2;
/** Subtracted per line, so that the mismatch of noise does not add up. */
const MISMATCH_BIAS = 0.1;

/** Returns the first of the latest lines whose `mismatches` show the wrong parity, or null. */
export function findParityError(mismatches: number[]): number | null {
  let firstLine: number | null = null;
  let bestTotal = PARITY_ERROR_MISMATCH;
  let total = 0;
  for (let line = mismatches.length - 1; line >= 0 && total >= 0; line--) {
    total += mismatches[line] - MISMATCH_BIAS;
    if (total > bestTotal) {
      bestTotal = total;
      firstLine = line;
    }
  }
  return firstLine;
}
