/** Measures one line's sync pulse near its predicted position. */
import { SAMPLES_PER_MS } from '../baseband';
import { SLIDING_HOP, type ToneMeter } from '../ToneMeter';
import { measureSyncEdge } from './syncEdge';
import { getRatio, getScore, isToneContinued, type SyncProfile } from './syncProfile';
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
  let peakEdgeIndex = predictedEdgeIndex;
  for (let shift = -SEARCH_RADIUS; shift <= SEARCH_RADIUS; shift += SLIDING_HOP) {
    if (getRatio(profile, predictedEdgeIndex + shift) > getRatio(profile, peakEdgeIndex)) {
      peakEdgeIndex = predictedEdgeIndex + shift;
    }
  }
  const minRatio = Math.max(MIN_PEAK_RATIO, MIN_PEAK_GAIN * getRatio(profile, predictedEdgeIndex));
  return getRatio(profile, peakEdgeIndex) >= minRatio ? peakEdgeIndex : predictedEdgeIndex;
}

/** Measures the edge and the frequency of `pulse` again, with a meter on a cleaner copy of the signal. */
export function refinePulse(meter: ToneMeter, geometry: SyncGeometry, pulse: Pulse, offsetHz: number): Pulse {
  const edgeIndex = measureSyncEdge(meter, geometry, pulse.peakEdgeIndex, offsetHz);
  const interior = getPulseInterior(geometry, pulse.peakEdgeIndex, offsetHz);
  return { ...pulse, edgeIndex, offsetHz: offsetHz + meter.measureFrequencyErrorHz([interior]) };
}

export function measurePulse(
  meter: ToneMeter,
  geometry: SyncGeometry,
  profile: SyncProfile,
  predicted: { edgeIndex: number; offsetHz: number },
): Pulse {
  const peakEdgeIndex = findPeakEdge(profile, predicted.edgeIndex);
  const interior = getPulseInterior(geometry, peakEdgeIndex, predicted.offsetHz);
  const toneRatio = meter.measureRatio(interior);
  const isLongTone = toneRatio >= MIN_PEAK_RATIO && isToneContinued(profile, peakEdgeIndex, geometry.pulseLength);
  return {
    peakEdgeIndex,
    edgeIndex: measureSyncEdge(meter, geometry, peakEdgeIndex, predicted.offsetHz),
    offsetHz: predicted.offsetHz + meter.measureFrequencyErrorHz([interior]),
    score: isLongTone ? 0 : getScore(profile, predicted.edgeIndex),
    toneRatio,
  };
}
