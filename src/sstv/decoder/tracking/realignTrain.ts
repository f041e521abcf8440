/** Checks the first lines of a transmission as a whole, since a weak signal's period does not show in a few pulses. */
import { computeSum } from '../../dsp/listMath';
import { SAMPLES_PER_MS } from '../baseband';
import { alignTrain, type ShiftRange } from './alignTrain';
import { PROFILE_COUNT } from './PulseLog';
import { BEAT_LENGTH } from './syncEdge';
import { getScore } from './syncProfile';
import { getEdgeIndex, type SyncTrain } from './syncTrain';
import type { PredictedLine } from './timingStep';

/** The line counts at which the check runs. */
export const ALIGNMENT_LINE_COUNTS = [1, 2, 3, 4, 6, 8, 12, 16, 24, PROFILE_COUNT];
/** Transmitters omit a 20 ms starting sync, or send the first pulse up to 60 ms late. */
const FIRST_PULSE_SHIFTS: ShiftRange = { min: -30 * SAMPLES_PER_MS, max: 70 * SAMPLES_PER_MS };
/** A fit that is off by less than this over all lines corrects itself, and is more exact than an alignment. */
const MAX_FIT_DRIFT = 1.5 * BEAT_LENGTH;
/** A fit can follow a wrong period in small steps, so a straight train that scores nearly as well is preferred. */
const MIN_SCORE_FRACTION = 0.97;

/** `lines` are all lines from line 0 of `initialTrain`. */
export function realignTrain(initialTrain: SyncTrain, lines: PredictedLine[]): SyncTrain {
  return alignTrain(
    initialTrain,
    lines.map(({ profile }) => profile),
    FIRST_PULSE_SHIFTS,
  );
}

/** Returns whether `aligned` shows that the fit which predicted `lines` has the wrong period. */
export function refutesPeriod(aligned: SyncTrain, lines: PredictedLine[], fittedPeriod: number): boolean {
  const fittedScore = computeSum(lines.map(({ profile, edgeIndex }) => getScore(profile, edgeIndex)));
  const alignedScore = computeSum(lines.map(({ profile }, line) => getScore(profile, getEdgeIndex(aligned, line))));
  const drift = Math.abs(aligned.period - fittedPeriod) * lines.length;
  return drift > MAX_FIT_DRIFT && alignedScore >= MIN_SCORE_FRACTION * fittedScore;
}
