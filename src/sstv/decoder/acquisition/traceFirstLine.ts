/** Follows a verified sync train back in time, to recover the rows that were heard before the lock. */
import { computeMedian, computeSum, createRange } from '../../dsp/listMath';
import { SAMPLES_PER_MS } from '../baseband';
import { SLIDING_HOP, type ToneMeter } from '../ToneMeter';
import { measureParityMismatch } from '../tracking/lineParity';
import {
  computeEvidence,
  findPeakShift,
  getScore,
  isToneContinued,
  measureSyncProfile,
  PULSE_SCORE,
  TRAIN_EVIDENCE,
} from '../tracking/syncProfile';
import { getEdgeIndex, rebaseTrain, type SyncTrain } from '../tracking/syncTrain';
import { VERIFIED_LINE_COUNT } from './verifyTrain';

/** Pulses below this fraction of the verified ones count against extending the train. */
const MISSING_FRACTION = 0.25;
/** The fraction of each pulse's position error by which the trace follows it. */
const TRACKING_GAIN = 0.5;
/** A first line may start this much before the earliest allowed index, which is only as exact as the train. */
const START_TOLERANCE = 5 * SAMPLES_PER_MS;

/** Returns `train` numbered from its first whole line after `minIndex` that has the parity of a first line. */
export function traceFirstLine(meter: ToneMeter, train: SyncTrain, minIndex: number): SyncTrain {
  const { geometry, offsetHz } = train;
  const verifiedLines = createRange(0, VERIFIED_LINE_COUNT);
  const lastLine = VERIFIED_LINE_COUNT - 1;
  const scores: number[] = [];
  let first = { line: lastLine - 1, edgeIndex: getEdgeIndex(train, lastLine - 1) };
  let edgeIndex = getEdgeIndex(train, lastLine);
  // One line's background serves for all, because a header raises that of the first line.
  const { scorePerRatio } = measureSyncProfile(meter, geometry, edgeIndex, offsetHz);
  // The evidence of the lines before `first`. Its floor lets a train before a fade count afresh.
  let evidence = 0;
  for (let line = lastLine; edgeIndex - geometry.edgeOffset >= minIndex - START_TOLERANCE; line--) {
    const profile = { ...measureSyncProfile(meter, geometry, edgeIndex, offsetHz), scorePerRatio };
    const isHeaderBit = isToneContinued(profile, edgeIndex, geometry.pulseLength);
    const score = isHeaderBit ? 0 : getScore(profile, edgeIndex);
    if (line >= 0) scores.push(score);
    const lineEvidence = computeEvidence(score, Math.max(PULSE_SCORE, MISSING_FRACTION * computeMedian(scores)));
    if (lineEvidence > 0) edgeIndex += TRACKING_GAIN * findPeakShift(profile, edgeIndex, SLIDING_HOP);
    evidence = Math.max(-TRAIN_EVIDENCE, evidence + lineEvidence);
    if (evidence > 0 && line < lastLine) {
      first = { line, edgeIndex };
      evidence = 0;
    }
    edgeIndex -= train.period;
  }
  const period = (getEdgeIndex(train, lastLine) - first.edgeIndex) / (lastLine - first.line);
  const isVerifiedStartOdd = computeSum(verifiedLines.map((line) => measureParityMismatch(meter, train, line))) > 0;
  const skippedLineCount = Math.abs(first.line + Number(isVerifiedStartOdd)) % geometry.mode.lineLayouts.length;
  return rebaseTrain({ ...train, edgeIndex: first.edgeIndex, period }, skippedLineCount);
}
