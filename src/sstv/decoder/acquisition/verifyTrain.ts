/**
 * Decides whether periodic pulses are the line sync of a mode. Other modes, teleprinters, fax and sweeps have
 * periodic tones too, so each property of real sync is tested, the cheapest first.
 */
import { computeMean, computeMedian, computeSum, createRange } from '../../dsp/listMath';
import { BLACK_HZ, SYNC_HZ, WHITE_HZ } from '../../tones';
import { SAMPLES_PER_MS } from '../baseband';
import { SPECTRUM_WINDOW_LENGTH, type SpectrumAnalyzer } from '../SpectrumAnalyzer';
import { SLIDING_HOP, type ToneMeter } from '../ToneMeter';
import { alignTrain } from '../tracking/alignTrain';
import {
  computeEvidence,
  getRatio,
  getScore,
  measureSyncProfile,
  PULSE_SCORE,
  type SyncProfile,
} from '../tracking/syncProfile';
import { getEdgeIndex, getPulseInterior, MAX_CLOCK_ERROR, type SyncTrain } from '../tracking/syncTrain';
import { PROBE_LENGTH, probeSyncPulse } from './probeSyncPulse';

export const VERIFIED_LINE_COUNT = 12;
const LINES = createRange(0, VERIFIED_LINE_COUNT);

/** The fold locates a pulse to about one frame hop. */
const FOLD_PRECISION = 6 * SAMPLES_PER_MS;
/** Noise stays below this over all modes, offsets and phases for days. */
const MIN_EVIDENCE = 30;
const MIN_PULSE_COUNT = 9;
/** A pulse below this fraction of the mean is missing. */
const MISSING_FRACTION = 0.3;
/** Robot 72's colour separators can be sent at the sync frequency, where they reach 0.25 of a pulse's ratio. */
const SECOND_PULSE_FRACTION = 0.5;
/** The matched filter is above half its peak for 0.6 pulse lengths. Echo and timing jitter widen that. */
const MAX_WIDTH_PER_PULSE = 1.25;
const WIDTH_TOLERANCE = 1.5 * SAMPLES_PER_MS;
/** The least power in the video band, relative to that of the sync tone. De-emphasis and speakers weaken video. */
const MIN_VIDEO_FRACTION = 0.5;
const VIDEO_MARGIN_HZ = 100;
/** Long enough to resolve the middle of the guard band from both sync and black. */
const GUARD_FILTER_LENGTH = 10 * SAMPLES_PER_MS;

/** Returns `candidate` with refined timing and tuning, or null when it is not line sync. */
export function verifyTrain(meter: ToneMeter, analyzer: SpectrumAnalyzer, candidate: SyncTrain): SyncTrain | null {
  const maxShift = FOLD_PRECISION + MAX_CLOCK_ERROR * candidate.period * VERIFIED_LINE_COUNT;
  const coarseProfiles = measureProfiles(meter, candidate);
  const aligned = alignTrain(candidate, coarseProfiles, { min: -maxShift, max: maxShift });
  if (!hasPulseOnMostLines(aligned, coarseProfiles)) return null;

  const pulses = LINES.map((line) => getPulseInterior(aligned.geometry, getEdgeIndex(aligned, line), aligned.offsetHz));
  const train = { ...aligned, offsetHz: aligned.offsetHz + meter.measureFrequencyErrorHz(pulses) };
  const profiles = measureProfiles(meter, train);
  const pulseRatios = LINES.map((line) => getRatio(profiles[line], getEdgeIndex(train, line)));
  const evidence = computeSum(LINES.map((line) => computeEvidence(pulseRatios[line] * profiles[line].scorePerRatio)));
  if (evidence < MIN_EVIDENCE || !hasEqualAlternateLines(pulseRatios)) return null;

  const shape = averageProfiles(profiles);
  const isSync =
    hasOneShortPulse(train, shape) &&
    skipsGuardBand(meter, train, shape) &&
    isLowestTone(meter, train, shape) &&
    measureVideoRatio(analyzer, train) >= MIN_VIDEO_FRACTION * computeMean(pulseRatios);
  return isSync ? train : null;
}

function measureProfiles(meter: ToneMeter, train: SyncTrain): SyncProfile[] {
  return LINES.map((line) => measureSyncProfile(meter, train.geometry, getEdgeIndex(train, line), train.offsetHz));
}

/** Returns the mean ratio at each position of the line, less the background. The pulse is in the middle. */
function averageProfiles(profiles: SyncProfile[]): number[] {
  const means = new Array<number>(profiles[0].ratios.length).fill(0);
  for (const { ratios } of profiles) {
    for (let index = 0; index < means.length; index++) means[index] += ratios[index] / VERIFIED_LINE_COUNT;
  }
  const background = computeMedian(means);
  return means.map((mean) => mean - background);
}

function hasPulseOnMostLines(train: SyncTrain, profiles: SyncProfile[]): boolean {
  const scores = LINES.map((line) => getScore(profiles[line], getEdgeIndex(train, line)));
  const threshold = Math.max(PULSE_SCORE, MISSING_FRACTION * computeMean(scores));
  return scores.filter((score) => score > threshold).length >= MIN_PULSE_COUNT;
}

/** Fails for a signal of twice the period. */
function hasEqualAlternateLines(pulseRatios: number[]): boolean {
  const means = [0, 1].map((parity) => computeMean(pulseRatios.filter((_, line) => line % 2 === parity)));
  return Math.min(...means) > SECOND_PULSE_FRACTION * Math.max(...means);
}

/** Fails for a signal of a fraction of the period, and for a tone that lasts longer than the mode's pulse. */
function hasOneShortPulse({ geometry }: SyncTrain, shape: number[]): boolean {
  const threshold = SECOND_PULSE_FRACTION * Math.max(...shape);
  const isHigh = shape.map((ratio) => ratio > threshold);
  const width = (isHigh.lastIndexOf(true) - isHigh.indexOf(true) + 1) * SLIDING_HOP;
  return isHigh[shape.length >> 1] && width <= MAX_WIDTH_PER_PULSE * geometry.pulseLength + WIDTH_TOLERANCE;
}

function hasComparablePulse(meter: ToneMeter, otherTrain: SyncTrain, shape: number[]): boolean {
  return Math.max(...averageProfiles(measureProfiles(meter, otherTrain))) >= SECOND_PULSE_FRACTION * Math.max(...shape);
}

/** Fails for a sweep, which passes through the frequencies between sync and black where a picture jumps over them. */
function skipsGuardBand(meter: ToneMeter, train: SyncTrain, shape: number[]): boolean {
  const geometry = { ...train.geometry, pulseLength: GUARD_FILTER_LENGTH };
  return !hasComparablePulse(meter, { ...train, geometry, offsetHz: train.offsetHz + (BLACK_HZ - SYNC_HZ) / 2 }, shape);
}

/** Fails for a dark stripe in a picture of any mode, whose real sync pulses are lower. */
function isLowestTone(meter: ToneMeter, train: SyncTrain, shape: number[]): boolean {
  const lowerTrain = { ...train, offsetHz: train.offsetHz - (BLACK_HZ - SYNC_HZ) };
  if (hasComparablePulse(meter, lowerTrain, shape)) return false;
  const probes = createRange(0, Math.floor(((VERIFIED_LINE_COUNT - 1) * train.period) / PROBE_LENGTH));
  const hits = probes.filter((probe) =>
    probeSyncPulse(meter, train.edgeIndex + probe * PROBE_LENGTH, lowerTrain.offsetHz),
  );
  return hits.length <= probes.length / 2;
}

/** Returns the fraction of the power between the pulses that is in the video band. */
function measureVideoRatio(analyzer: SpectrumAnalyzer, train: SyncTrain): number {
  const minHz = BLACK_HZ + train.offsetHz - VIDEO_MARGIN_HZ;
  const maxHz = WHITE_HZ + train.offsetHz + VIDEO_MARGIN_HZ;
  // One window per line, each at a later position, covers the whole line.
  const stride = (train.period - train.geometry.pulseLength - SPECTRUM_WINDOW_LENGTH) / VERIFIED_LINE_COUNT;
  const windowStarts = LINES.slice(0, -1).map((line) => getEdgeIndex(train, line) + line * stride);
  return computeMean(windowStarts.map((startIndex) => analyzer.measureBandRatio(startIndex, minHz, maxHz)));
}
