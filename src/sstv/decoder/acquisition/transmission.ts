/** A transmission that is being tracked, whether or not it is the picture on screen. */
import { type Mode, sumDurationsMs } from '../../modes';
import { VIS_FRAME_BIT_COUNT } from '../../tones';
import { BASEBAND_RATE, SAMPLES_PER_MS } from '../baseband';
import type { ToneMeter } from '../ToneMeter';
import { LineTracker } from '../tracking/LineTracker';
import { getSyncGeometry, type SyncTrain } from '../tracking/syncTrain';
import { BIT_LENGTH, type Header } from './readHeader';

/** A second station's header is judged on its first lines, so that a later fade does not hand over the picture. */
const TAKEOVER_LINE_COUNT = 16;
/** A restart on the same line timing has the very same pulses, so after a clear header about equal is enough. */
const CLEAR_HEADER_STRENGTH_FACTOR = 0.95;
const NOISY_HEADER_STRENGTH_FACTOR = 1.3;
/** After this long without signal, a picture yields to a transmission of at least half its strength. */
const SHORT_GAP_S = 5;
const COMPARABLE_STRENGTH_FACTOR = 0.5;
/** After this long, it yields to any. */
const LONG_GAP_S = 35;
const RECENT_STRENGTH_LENGTH = 5 * BASEBAND_RATE;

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

export function hasLineSync({ tracker }: Transmission): boolean {
  return tracker.presence.isConfirmed && !tracker.presence.isLost;
}

/** Returns whether `candidate` may start a picture while none is open. A clear header needs no confirmation. */
export function canStart(candidate: Transmission): boolean {
  return hasLineSync(candidate) || (candidate.header?.isClear === true && !candidate.tracker.presence.isLost);
}

/** Returns whether `candidate` may end the picture that `current` tracks. */
export function canTakeOver(candidate: Transmission, current: LineTracker): boolean {
  if (!hasLineSync(candidate)) return false;
  const { tracker, header } = candidate;
  if (header && tracker.pulses.length <= TAKEOVER_LINE_COUNT) {
    const factor = header.isClear ? CLEAR_HEADER_STRENGTH_FACTOR : NOISY_HEADER_STRENGTH_FACTOR;
    const startIndex = tracker.getLineStartIndex(0);
    const hasOverlap = current.getLineStartIndex(current.pulses.length - 2) >= startIndex;
    return hasOverlap && tracker.measureStrength() > factor * current.measureStrength(startIndex);
  }
  if (!current.presence.isLost || current.gapS < SHORT_GAP_S) return false;
  const strength = tracker.measureStrength(tracker.signalEndIndex - RECENT_STRENGTH_LENGTH);
  const lostStrength = current.measureStrength(-Infinity, current.signalEndIndex);
  return current.gapS >= LONG_GAP_S || strength >= COMPARABLE_STRENGTH_FACTOR * lostStrength;
}
