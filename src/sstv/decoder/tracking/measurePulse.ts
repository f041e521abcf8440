/** Measures one line's sync pulse near its predicted position. */
import { SAMPLES_PER_MS } from '../baseband';
import type { ToneMeter } from '../ToneMeter';
import { measureSyncEdge } from './syncEdge';
import { findPeakShift, getRatio, getScore, isToneContinued, type SyncProfile } from './syncProfile';
import { getPulseInterior, type SyncGeometry } from './syncTrain';

/** Larger errors are timing steps, which need several lines of evidence. */
const SEARCH_RADIUS = 4 * SAMPLES_PER_MS;
/** Below this tone ratio (about 1 dB SNR) the matched filter's peak is noisier than the prediction. */
export const MIN_PEAK_RATIO = 0.55;
/** The peak's least gain over the prediction. The first pulse has a plateau, because the stop bit precedes it. */
const MIN_PEAK_GAIN = 1.12;

export interface Pulse {
  /** The matched filter's estimate, from which `edgeIndex` is measured. */
  peakEdgeIndex: number;
  edgeIndex: number;
  offsetHz: number;
  /** The score at the predicted position, or 0 for a strong tone that does not end there. */
  score: number;
  /** The tone ratio of the pulse's interior. */
  toneRatio: number;
}

function findPeakEdge(profile: SyncProfile, predictedEdgeIndex: number): number {
  const peakEdgeIndex = predictedEdgeIndex + findPeakShift(profile, predictedEdgeIndex, SEARCH_RADIUS);
  const minRatio = Math.max(MIN_PEAK_RATIO, MIN_PEAK_GAIN * getRatio(profile, predictedEdgeIndex));
  return getRatio(profile, peakEdgeIndex) >= minRatio ? peakEdgeIndex : predictedEdgeIndex;
}

export function measureEdgeAndOffset(
  meter: ToneMeter,
  geometry: SyncGeometry,
  peakEdgeIndex: number,
  approximateOffsetHz: number,
): Pick<Pulse, 'edgeIndex' | 'offsetHz'> {
  const interior = getPulseInterior(geometry, peakEdgeIndex, approximateOffsetHz);
  return {
    edgeIndex: measureSyncEdge(meter, geometry, peakEdgeIndex, approximateOffsetHz),
    offsetHz: approximateOffsetHz + meter.measureFrequencyErrorHz([interior]),
  };
}

export function measurePulse(
  meter: ToneMeter,
  geometry: SyncGeometry,
  profile: SyncProfile,
  predicted: { edgeIndex: number; offsetHz: number },
): Pulse {
  const peakEdgeIndex = findPeakEdge(profile, predicted.edgeIndex);
  const toneRatio = meter.measureRatio(getPulseInterior(geometry, peakEdgeIndex, predicted.offsetHz));
  const isLongTone = toneRatio >= MIN_PEAK_RATIO && isToneContinued(profile, peakEdgeIndex, geometry.pulseLength);
  return {
    peakEdgeIndex,
    ...measureEdgeAndOffset(meter, geometry, peakEdgeIndex, predicted.offsetHz),
    score: isLongTone ? 0 : getScore(profile, predicted.edgeIndex),
    toneRatio,
  };
}
