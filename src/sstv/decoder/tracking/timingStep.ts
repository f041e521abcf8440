/** Detects that the sync pulses have moved, as they do after dropped or inserted audio. */

import { SLIDING_HOP } from '../ToneMeter';
import { BEAT_LENGTH } from './syncEdge';
import {
  computeEvidence,
  getScore,
  isToneContinued,
  PULSE_SCORE,
  type SyncProfile,
  TRAIN_EVIDENCE,
} from './syncProfile';

/** Clean pulses elsewhere count where they are this much stronger. Weaker ones need more, since they may be echoes. */
const MIN_SCORE_RATIO = 1.4;
const MAX_REQUIRED_SCORE_RATIO = 2.5;
/** A step does not weaken the pulses, so they must keep this fraction of their tone ratio. */
const MIN_RETAINED_FRACTION = 0.4;
/** At this distance a sync pulse's score has fallen to a sixteenth. */
const FLANK_DISTANCE_PER_PULSE = 0.75;
/** A slip shows as a small gain of score over many lines. */
const MIN_SLIP_LINE_COUNT = 8;
const MIN_SLIP_SCORE_RATIO = 1.12;
const MIN_SLIP_EXCESS = 8;
const MAX_SLIP_LINE_EXCESS = 2;

export interface PredictedLine {
  profile: SyncProfile;
  edgeIndex: number;
}

interface TimingStep {
  /** In baseband samples. Positive means that the pulses now come later. */
  shift: number;
  /** The count of latest lines that have moved. */
  lineCount: number;
}

interface StepCriteria {
  /** In baseband samples, like `pulseLength`. */
  maxShift: number;
  pulseLength: number;
  /** The pulses' tone ratio before the step. */
  recentRatio: number;
}

/** Tests every allowed shift on the latest `lines`, and returns the one with the most evidence. */
export function findTimingStep(
  lines: PredictedLine[],
  { maxShift, recentRatio, pulseLength }: StepCriteria,
): TimingStep | null {
  const newestFirst = [...lines].reverse();
  const minScoreRatio = Math.min(MAX_REQUIRED_SCORE_RATIO, MIN_SCORE_RATIO / recentRatio);
  const thresholds = newestFirst.map(({ profile, edgeIndex }) =>
    Math.max(
      PULSE_SCORE,
      MIN_RETAINED_FRACTION * recentRatio * profile.scorePerRatio,
      minScoreRatio * getScore(profile, edgeIndex),
    ),
  );
  let bestStep: TimingStep | null = null;
  let bestExcess = 0;
  for (const shift of listPulseShifts(newestFirst[0], thresholds[0])) {
    if (Math.abs(shift) > maxShift) continue;
    let evidence = 0;
    // Unlike the evidence, the excess is not capped, so it peaks at the exact shift.
    let excess = 0;
    for (let age = 0; age < newestFirst.length && evidence > -PULSE_SCORE; age++) {
      const score = scoreShortPulse(newestFirst[age].profile, newestFirst[age].edgeIndex + shift, pulseLength);
      evidence += computeEvidence(score, thresholds[age]);
      excess += score - thresholds[age];
      if (evidence >= TRAIN_EVIDENCE && excess > bestExcess) {
        bestExcess = excess;
        bestStep = { shift, lineCount: age + 1 };
      }
    }
  }
  return bestStep;
}

/** Detects that a weak signal's edges are being measured one beat off, which their phases cannot reveal. */
export function findBeatSlip(lines: PredictedLine[]): TimingStep | null {
  for (const shift of [-BEAT_LENGTH, BEAT_LENGTH]) {
    let excess = 0;
    let best = { excess: MIN_SLIP_EXCESS, lineCount: 0 };
    for (let lineCount = 1; lineCount <= lines.length; lineCount++) {
      const { profile, edgeIndex } = lines[lines.length - lineCount];
      const threshold = Math.max(PULSE_SCORE, MIN_SLIP_SCORE_RATIO * getScore(profile, edgeIndex));
      excess += Math.min(getScore(profile, edgeIndex + shift) - threshold, MAX_SLIP_LINE_EXCESS);
      if (excess > best.excess) best = { excess, lineCount };
    }
    if (best.lineCount >= MIN_SLIP_LINE_COUNT) return { shift, lineCount: best.lineCount };
  }
  return null;
}

/** Returns 0 for a tone that is much longer than the mode's pulse, such as a teleprinter's bit. */
function scoreShortPulse(profile: SyncProfile, edgeIndex: number, pulseLength: number): number {
  const distance = FLANK_DISTANCE_PER_PULSE * pulseLength;
  const isLong = isToneContinued(profile, edgeIndex, -distance) || isToneContinued(profile, edgeIndex, distance);
  return isLong ? 0 : getScore(profile, edgeIndex);
}

function listPulseShifts({ profile, edgeIndex }: PredictedLine, minScore: number): number[] {
  const { ratios, firstEdgeIndex } = profile;
  const minRatio = minScore / profile.scorePerRatio;
  const shifts: number[] = [];
  for (let index = 0, count = ratios.length; index < count; index++) {
    if (ratios[index] > minRatio) shifts.push(firstEdgeIndex + index * SLIDING_HOP - edgeIndex);
  }
  return shifts;
}
