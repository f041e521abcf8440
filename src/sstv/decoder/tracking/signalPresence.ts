/** Decides from the sync scores which lines have signal, and whether the signal is lost. */
import { clamp, computeMean, computeMedian } from '../../dsp/listMath';
import { computeEvidence, PULSE_SCORE, TRAIN_EVIDENCE } from './syncProfile';

/** The signal is lost after this many consecutive periods without sync. */
const TIMEOUT_LINE_COUNT = 3;
/** A pulse is missing below this fraction of the recent pulses' score, within the two limits that follow. */
const MISSING_FRACTION = 0.25;
/** Low enough to hold lock at −3 dB SNR. */
const MIN_MISSING_SCORE = 1.8;
/** High enough that noise after a strong signal does not prolong it. */
const MAX_MISSING_SCORE = 6;
const SCORE_SMOOTHING = 0.2;
/** The median score of nine lines of noise exceeds this once in 400 lines. */
const MIN_FAINT_SCORE = 2.1;
const FAINT_RADIUS = 4;

interface SignalPresence {
  /** One entry per line, up to the last line with signal. */
  hasSignal: boolean[];
  isLost: boolean;
  /** True once the pulses have established a sync train. */
  isConfirmed: boolean;
}

/** Returns whether the lines around `line` show pulses together, although each is too weak to count. */
function hasFaintPulses(scores: number[], line: number): boolean {
  return computeMedian(scores.slice(Math.max(0, line - FAINT_RADIUS), line + FAINT_RADIUS + 1)) > MIN_FAINT_SCORE;
}

export function assessSignalPresence(scores: number[]): SignalPresence {
  const hasSignal: boolean[] = [];
  const extendSignal = (lineCount: number) => {
    while (hasSignal.length < lineCount) hasSignal.push(true);
  };
  let isLost = false;
  let isConfirmed = false;
  let recentScore = 0;
  // The cumulative evidence of the lines since `runStart`, which restarts whenever it falls to zero.
  let evidence = 0;
  let runStart = 0;
  scores.forEach((score, line) => {
    evidence = Math.max(0, evidence + computeEvidence(score));
    if (evidence === 0) runStart = line + 1;
    isConfirmed ||= evidence >= TRAIN_EVIDENCE;
    if (isLost) {
      if (evidence < TRAIN_EVIDENCE) return;
      isLost = false;
      recentScore = computeMean(scores.slice(runStart, line + 1));
      while (scores[runStart] < Math.max(PULSE_SCORE, MISSING_FRACTION * recentScore)) runStart++;
      // The signal returned somewhere in the line before its first pulse.
      while (hasSignal.length < runStart - 1) hasSignal.push(hasFaintPulses(scores, hasSignal.length));
      extendSignal(line + 1);
    } else if (score >= clamp(MISSING_FRACTION * recentScore, MIN_MISSING_SCORE, MAX_MISSING_SCORE)) {
      recentScore += SCORE_SMOOTHING * (score - recentScore);
      extendSignal(line + 1);
    } else if (line + 1 - hasSignal.length >= TIMEOUT_LINE_COUNT) {
      isLost = true;
      evidence = 0;
      runStart = line + 1;
    }
  });
  return { hasSignal, isLost, isConfirmed };
}
