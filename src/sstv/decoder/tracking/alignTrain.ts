/** Finds the phase and period that put a sync train through the most pulse energy of several lines. */
import { SAMPLES_PER_MS } from '../baseband';
import { SLIDING_HOP } from '../ToneMeter';
import type { SyncProfile } from './syncProfile';
import { MAX_CLOCK_ERROR, type SyncTrain } from './syncTrain';

/** Consecutive trial periods move the last pulse by this fraction of its length. */
const DRIFT_STEP_PER_PULSE = 0.15;
/** Scores that the largest clock error and a large shift must gain, so that noise alone does not select them. */
const CLOCK_ERROR_PENALTY = 6;
const SHIFT_PENALTY = 3;
const FULL_PENALTY_SHIFT = 5 * SAMPLES_PER_MS;

/** The range by which the first pulse may move, in baseband samples. */
export interface ShiftRange {
  min: number;
  max: number;
}

/** `profiles` are those of consecutive lines, from line 0 of `train`. */
export function alignTrain(train: SyncTrain, profiles: SyncProfile[], shifts: ShiftRange): SyncTrain {
  const { geometry } = train;
  const maxPeriodError = MAX_CLOCK_ERROR * geometry.period;
  const periodStep = (DRIFT_STEP_PER_PULSE * geometry.pulseLength) / profiles.length;
  const maxStep = Math.floor(maxPeriodError / periodStep);
  const shiftCount = Math.floor((shifts.max - shifts.min) / SLIDING_HOP) + 1;
  const shiftPriors = new Float32Array(shiftCount).map(
    (_, index) => -SHIFT_PENALTY * Math.min(1, Math.abs(shifts.min + index * SLIDING_HOP) / FULL_PENALTY_SHIFT),
  );
  const totals = new Float32Array(shiftCount);
  const earliestEdgeIndex = train.edgeIndex + shifts.min;
  let { edgeIndex, period } = train;
  let bestTotal = -Infinity;
  for (let step = -maxStep; step <= maxStep; step++) {
    const trialPeriod = geometry.period + step * periodStep;
    const penalty = (CLOCK_ERROR_PENALTY * Math.abs(step * periodStep)) / maxPeriodError;
    totals.set(shiftPriors);
    profiles.forEach((profile, lineIndex) => addScores(totals, profile, earliestEdgeIndex + lineIndex * trialPeriod));
    for (let index = 0; index < shiftCount; index++) {
      if (totals[index] - penalty > bestTotal) {
        bestTotal = totals[index] - penalty;
        edgeIndex = earliestEdgeIndex + index * SLIDING_HOP;
        period = trialPeriod;
      }
    }
  }
  return { ...train, edgeIndex, period };
}

function addScores(totals: Float32Array, profile: SyncProfile, earliestEdgeIndex: number): void {
  const { ratios, scorePerRatio } = profile;
  const offset = Math.round((earliestEdgeIndex - profile.firstEdgeIndex) / SLIDING_HOP);
  const end = Math.min(totals.length, ratios.length - offset);
  for (let index = Math.max(0, -offset); index < end; index++) totals[index] += ratios[index + offset] * scorePerRatio;
}
