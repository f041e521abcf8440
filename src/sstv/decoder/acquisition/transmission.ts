/** A transmission that is being tracked, whether or not it is the picture on screen. */
import { type Mode, sumDurationsMs } from '../../modes';
import { VIS_FRAME_BIT_COUNT } from '../../tones';
import { BASEBAND_RATE, SAMPLES_PER_MS } from '../baseband';
import type { ToneMeter } from '../ToneMeter';
import { LineTracker } from '../tracking/LineTracker';
import { getSyncGeometry, type SyncTrain } from '../tracking/syncTrain';
import { MIN_KEPT_ROW_COUNT } from '../types';
import { BIT_LENGTH, type Header } from './readHeader';

/** Two stations are compared after this much overlap: enough to outlast a short fade, and too early for later ones. */
const MIN_OVERLAP = 5 * BASEBAND_RATE;
const MAX_OVERLAP = 8 * BASEBAND_RATE;
/** The margin, 0.6 dB, by which the second station must be the stronger. */
const STRONGER_FACTOR = 1.15;
/** A restarted transmission whose pulses are this close to the open picture's cannot be told from them. */
const RESTART_TIMING_ERROR = 3 * SAMPLES_PER_MS;
const SAME_TUNING_HZ = 10;
/** A noisy header that this many lines have not confirmed was a false one. */
const MAX_UNCONFIRMED_LINE_COUNT = 32;
/** A lost picture yields to a transmission of at least half its strength: at once to a new header, else after this gap. */
const SHORT_GAP_S = 5;
const COMPARABLE_STRENGTH_FACTOR = 0.5;
/** After this long, it yields to any. */
const LONG_GAP_S = 35;

export interface Transmission {
  tracker: LineTracker;
  /** Null when the mode came from line timing. */
  header: Header | null;
}

export function createHeaderTransmission(meter: ToneMeter, header: Header, mode: Mode): Transmission {
  const geometry = getSyncGeometry(mode.id);
  const lineStartIndex =
    header.startBitIndex + VIS_FRAME_BIT_COUNT * BIT_LENGTH + sumDurationsMs(mode.preamble) * SAMPLES_PER_MS;
  const train = {
    geometry,
    edgeIndex: lineStartIndex + geometry.edgeOffset,
    period: geometry.period,
    offsetHz: header.offsetHz,
  };
  return { tracker: new LineTracker(meter, train, true), header };
}

export function createHeaderlessTransmission(meter: ToneMeter, train: SyncTrain): Transmission {
  return { tracker: new LineTracker(meter, train, false), header: null };
}

/** Chance tones can resemble a noisy header, so that also needs pulses about as strong as itself. */
function isConfirmed({ tracker, header }: Transmission): boolean {
  const minStrength = header && !header.isClear ? COMPARABLE_STRENGTH_FACTOR * header.toneRatio : 0;
  return tracker.presence.isConfirmed && tracker.measureStrength() >= minStrength;
}

export function hasLineSync(transmission: Transmission): boolean {
  return !transmission.tracker.presence.isLost && isConfirmed(transmission);
}

/** Returns whether `candidate` may start a picture while none is open. A clear header needs no confirmation. */
export function canStart(candidate: Transmission): boolean {
  return hasLineSync(candidate) || (candidate.header?.isClear === true && !candidate.tracker.presence.isLost);
}

/** Returns whether enough of `candidate` to keep was heard after `index`, even if its signal has gone since. */
export function hasPictureAfter(candidate: Transmission, index: number): boolean {
  const { tracker } = candidate;
  const lines = tracker.presence.hasSignal.filter(
    (hasSignal, line) => hasSignal && tracker.pulses[line].edgeIndex > index,
  );
  return lines.length * tracker.geometry.mode.rowsPerLine >= MIN_KEPT_ROW_COUNT && isConfirmed(candidate);
}

/** Returns whether `header` has the tuning and the full strength of `current`, whose station has thus started anew. */
export function isFromSameStation(header: Header, current: LineTracker): boolean {
  const tuningErrorHz = Math.abs(header.offsetHz - current.model.getOffsetHz(current.pulses.length));
  const strength = current.measureStrength(-Infinity, current.signalEndIndex);
  return header.isClear && tuningErrorHz < SAME_TUNING_HZ && STRONGER_FACTOR * header.toneRatio >= strength;
}

export function isObsolete(candidate: Transmission): boolean {
  const { isFinished, pulses } = candidate.tracker;
  return isFinished || (pulses.length > MAX_UNCONFIRMED_LINE_COUNT && !isConfirmed(candidate));
}

function isStronger(second: LineTracker, first: LineTracker): boolean {
  const startIndex = second.getLineStartIndex(0);
  const overlap = second.signalEndIndex - startIndex;
  const isStrongerSince = (index: number) =>
    second.measureStrength(index) > STRONGER_FACTOR * first.measureStrength(index);
  return (
    overlap >= MIN_OVERLAP && overlap <= MAX_OVERLAP && [startIndex, startIndex + overlap / 2].every(isStrongerSince)
  );
}

/** Returns whether `candidate` is a new picture on the very pulses that `current` follows. */
export function isRestart({ tracker, header }: Transmission, current: LineTracker): boolean {
  const isSameTiming = Math.abs(current.computeTimingError(tracker.model.getTrain(0))) < RESTART_TIMING_ERROR;
  return isSameTiming && header !== null && header.toneRatio >= COMPARABLE_STRENGTH_FACTOR * tracker.measureStrength();
}

/** Returns whether `candidate` may end the picture that `current` tracks. */
export function canTakeOver(candidate: Transmission, current: LineTracker): boolean {
  const { tracker, header } = candidate;
  if (current.gapS >= LONG_GAP_S && hasPictureAfter(candidate, current.signalEndIndex)) return true;
  if (!hasLineSync(candidate)) return false;
  if (isRestart(candidate, current)) return true;
  if (!current.presence.isLost) return header !== null && isStronger(tracker, current);
  const isNewHeader = header !== null && tracker.getLineStartIndex(0) >= current.signalEndIndex;
  const lostStrength = current.measureStrength(-Infinity, current.signalEndIndex);
  const isComparable = tracker.measureStrength() >= COMPARABLE_STRENGTH_FACTOR * lostStrength;
  return isComparable && (isNewHeader || current.gapS >= SHORT_GAP_S);
}
