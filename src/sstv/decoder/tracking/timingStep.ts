/** Detects that the sync pulses have moved, as they do after dropped or inserted audio. */
import { SLIDING_HOP } from '../ToneMeter';
import { computeEvidence, getScore, PULSE_SCORE, type SyncProfile, TRAIN_EVIDENCE } from './syncProfile';

/** Pulses elsewhere count only where they are this much stronger than at the predicted position. */
const MIN_SCORE_RATIO = 1.4;

export interface PredictedLine {
  profile: SyncProfile;
  edgeIndex: number;
}

export interface TimingStep {
  /** In baseband samples. Positive means that the pulses now come later. */
  shift: number;
  /** The count of latest lines that have moved. */
  lineCount: number;
}

/** Tests every shift of up to `maxShift` samples on the latest `lines`, and returns the one with the most evidence. */
export function findTimingStep(lines: PredictedLine[], maxShift: number): TimingStep | null {
  const newestFirst = [...lines].reverse();
  const thresholds = newestFirst.map(({ profile, edgeIndex }) =>
    Math.max(PULSE_SCORE, MIN_SCORE_RATIO * getScore(profile, edgeIndex)),
  );
  let bestStep: TimingStep | null = null;
  let bestExcess = 0;
  for (const shift of listPulseShifts(newestFirst[0], thresholds[0])) {
    if (Math.abs(shift) > maxShift) continue;
    let evidence = 0;
    // Unlike the evidence, the excess is not capped, so it peaks at the exact shift.
    let excess = 0;
    for (let age = 0; age < newestFirst.length && evidence > -PULSE_SCORE; age++) {
      const score = getScore(newestFirst[age].profile, newestFirst[age].edgeIndex + shift);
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

function listPulseShifts({ profile, edgeIndex }: PredictedLine, minScore: number): number[] {
  const { ratios, firstEdgeIndex } = profile;
  const minRatio = minScore / profile.scorePerRatio;
  const shifts: number[] = [];
  for (let index = 0, count = ratios.length; index < count; index++) {
    if (ratios[index] > minRatio) shifts.push(firstEdgeIndex + index * SLIDING_HOP - edgeIndex);
  }
  return shifts;
}
