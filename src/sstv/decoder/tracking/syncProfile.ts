/**
 * The sync pulse's matched filter over one line period.
 * Its output is a *score*: the tone ratio relative to the mean of that line. Noise and steady tones score 1 on
 * average, and noise exceeds a score of `s` with probability e^−s. A clean pulse scores 15 or more.
 */
import { SYNC_HZ } from '../../tones';
import { countNoiseSamples, SLIDING_HOP, type ToneMeter } from '../ToneMeter';
import type { SyncGeometry } from './syncTrain';

/** Scores above this are evidence of a pulse, and scores below it are evidence of none. */
export const PULSE_SCORE = 2.5;
/** The most that one line can contribute, so that a single burst is never a sync train. */
const MAX_LINE_EVIDENCE = 6;
/** The total evidence that establishes a sync train: three strong pulses, or about eight at −3 dB SNR. */
export const TRAIN_EVIDENCE = 16;
/** Noise reaches this score on one line in thirty. */
const CONTINUED_TONE_SCORE = 3.5;
/** The least mean of a line, relative to that of noise. Without it, clean video's leakage would score as pulses. */
const MIN_BACKGROUND = 0.6;

export interface SyncProfile {
  /** Baseband index of the trailing edge that the first ratio tests. */
  firstEdgeIndex: number;
  /** Tone ratios, `SLIDING_HOP` samples apart. */
  ratios: Float32Array;
  scorePerRatio: number;
}

/** Measures the line period centred on `edgeIndex`. */
export function measureSyncProfile(
  meter: ToneMeter,
  { period, pulseLength }: SyncGeometry,
  edgeIndex: number,
  offsetHz: number,
): SyncProfile {
  const halfCount = Math.ceil(period / 2 / SLIDING_HOP);
  const count = 2 * halfCount + 1;
  const firstEdgeIndex = edgeIndex - halfCount * SLIDING_HOP;
  const firstSpan = { startIndex: firstEdgeIndex - pulseLength, length: pulseLength, frequencyHz: SYNC_HZ + offsetHz };
  const ratios = meter.measureSlidingRatios(firstSpan, count);
  let sum = 0;
  for (let index = 0; index < count; index++) sum += ratios[index];
  const background = Math.max(sum / count, MIN_BACKGROUND / countNoiseSamples(pulseLength));
  return { firstEdgeIndex, ratios, scorePerRatio: 1 / background };
}

/** Returns the tone ratio of a pulse that ends at `edgeIndex`, or 0 outside the profile. */
export function getRatio({ firstEdgeIndex, ratios }: SyncProfile, edgeIndex: number): number {
  return ratios[Math.round((edgeIndex - firstEdgeIndex) / SLIDING_HOP)] ?? 0;
}

export function getScore(profile: SyncProfile, edgeIndex: number): number {
  return getRatio(profile, edgeIndex) * profile.scorePerRatio;
}

/** Returns the shift from `edgeIndex`, of at most `radius` samples, at which the tone ratio is highest. */
export function findPeakShift(profile: SyncProfile, edgeIndex: number, radius: number): number {
  let peakShift = 0;
  for (let shift = -radius; shift <= radius; shift += SLIDING_HOP) {
    if (getRatio(profile, edgeIndex + shift) > getRatio(profile, edgeIndex + peakShift)) peakShift = shift;
  }
  return peakShift;
}

/** Returns whether the tone that ends at `edgeIndex` is also present `distance` samples away, unlike a sync pulse. */
export function isToneContinued(profile: SyncProfile, edgeIndex: number, distance: number): boolean {
  return getScore(profile, edgeIndex + distance) > Math.max(CONTINUED_TONE_SCORE, getScore(profile, edgeIndex) / 2);
}

/** Returns roughly the log-likelihood ratio of a pulse against none. */
export function computeEvidence(score: number, threshold = PULSE_SCORE): number {
  return Math.min(score - threshold, MAX_LINE_EVIDENCE);
}
