/** The ends of a scan are mixed with the tones before and after it, which would show as a coloured fringe. */
import { SAMPLES_PER_MS } from '../baseband';
import type { Scan } from './scanLayout';

/** In samples. A receiver's filters smear a step forwards and backwards, and the step to a sync pulse is the largest. */
const START_GUARD = 0.2 * SAMPLES_PER_MS;
const END_GUARD = 0.3 * SAMPLES_PER_MS;
/** Chroma shows even the ringing beside a step, and has little detail to lose. */
const CHROMA_GUARD_FACTOR = 3;

export function repairScanEnds(values: Float32Array, scan: Pick<Scan, 'length' | 'isChroma'>): void {
  const pixelsPerGuardSample = ((scan.isChroma ? CHROMA_GUARD_FACTOR : 1) * values.length) / scan.length;
  repairEnd(values, 0, 1, Math.round(START_GUARD * pixelsPerGuardSample));
  repairEnd(values, values.length - 1, -1, Math.round(END_GUARD * pixelsPerGuardSample));
}

/** Replaces `count` pixels from `edgeColumn` inwards with the mean of the next `count`, which are blended into it. */
function repairEnd(values: Float32Array, edgeColumn: number, direction: number, count: number): void {
  let mean = 0;
  for (let distance = count; distance < 2 * count; distance++)
    mean += values[edgeColumn + direction * distance] / count;
  for (let distance = 0; distance < 2 * count; distance++) {
    const column = edgeColumn + direction * distance;
    values[column] = mean + Math.max(0, distance / count - 1) * (values[column] - mean);
  }
}
