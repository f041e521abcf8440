/** The ends of a scan are mixed with the tones before and after it, which would show as a coloured fringe. */
import { computeMean } from '../../dsp/listMath';
import { SAMPLES_PER_MS } from '../baseband';
import type { Scan } from './scanLayout';

/** In samples. A receiver's filters smear a step forwards and backwards, and the step to a sync pulse is the largest. */
const START_GUARD = 0.2 * SAMPLES_PER_MS;
const END_GUARD = 0.3 * SAMPLES_PER_MS;
/** Chroma shows even the ringing beside a step, and has little detail to lose. */
const CHROMA_GUARD_FACTOR = 3;

/** Replaces the guarded pixels at each end of `values` with the mean of equally many pixels next to them. */
export function repairScanEnds(values: Float32Array, scan: Pick<Scan, 'length' | 'isChroma'>): void {
  const width = values.length;
  const pixelsPerGuardSample = ((scan.isChroma ? CHROMA_GUARD_FACTOR : 1) * width) / scan.length;
  const startCount = Math.round(START_GUARD * pixelsPerGuardSample);
  const endCount = Math.round(END_GUARD * pixelsPerGuardSample);
  values.fill(computeMean(Array.from(values.subarray(startCount, 2 * startCount))), 0, startCount);
  values.fill(computeMean(Array.from(values.subarray(width - 2 * endCount, width - endCount))), width - endCount);
}
