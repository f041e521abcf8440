/**
 * Locates a sync pulse's trailing edge to a fraction of a sample.
 * The transmitter's phase is continuous, so the edge is the instant at which the sync tone and the porch tone have
 * the same phase. Comparing the two phases uses the energy of both tones and none of the picture.
 */
import { BLACK_HZ, SYNC_HZ } from '../../tones';
import { BASEBAND_RATE, SAMPLES_PER_MS } from '../baseband';
import type { ToneMeter } from '../ToneMeter';
import type { SyncGeometry } from './syncTrain';

/** The two phases coincide once per beat, which is 3.3 ms. */
export const BEAT_LENGTH = BASEBAND_RATE / (BLACK_HZ - SYNC_HZ);
const RADIANS_PER_SAMPLE = (2 * Math.PI) / BEAT_LENGTH;
/** Only the end of a long pulse is used, because a tuning error biases the edge in proportion to the length. */
const MAX_SYNC_LENGTH = 4.5 * SAMPLES_PER_MS;
/** The end of the porch that the first pixel leaks into. */
const PORCH_GUARD_LENGTH = 0.15 * SAMPLES_PER_MS;
const ITERATION_COUNT = 2;

/** Returns the index nearest to `referenceIndex` that is a whole number of beats from `edgeIndex`. */
export function findNearestBeat(edgeIndex: number, referenceIndex: number): number {
  return edgeIndex - BEAT_LENGTH * Math.round((edgeIndex - referenceIndex) / BEAT_LENGTH);
}

/** Returns the edge within about half a beat of `approximateEdgeIndex`. */
export function measureSyncEdge(
  meter: ToneMeter,
  geometry: SyncGeometry,
  approximateEdgeIndex: number,
  offsetHz: number,
): number {
  const syncLength = Math.min(geometry.pulseLength, MAX_SYNC_LENGTH);
  const porchLength = geometry.porchLength - PORCH_GUARD_LENGTH;
  let edgeIndex = approximateEdgeIndex;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const sync = meter.correlate({
      startIndex: edgeIndex - syncLength,
      length: syncLength,
      frequencyHz: SYNC_HZ + offsetHz,
    });
    const porch = meter.correlate({ startIndex: edgeIndex, length: porchLength, frequencyHz: BLACK_HZ + offsetHz });
    const phaseDifference = Math.atan2(sync.imag, sync.real) - Math.atan2(porch.imag, porch.real);
    edgeIndex = findNearestBeat(phaseDifference / RADIANS_PER_SAMPLE, edgeIndex);
  }
  return edgeIndex;
}
