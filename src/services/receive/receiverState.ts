/** The snapshot that screens read. Samples, spectra and pixels reach them through separate subscriptions. */
import type { Mode, ModeId } from '@/sstv/modes';

import type { InterruptionReason } from '../device/PcmSource';
import type { Session } from '../storage/session';
import type { LevelRating } from './LevelMonitor';

export type ReceiverPhase = 'idle' | 'starting' | 'listening' | 'receiving' | 'signalLost';

/** Why the receiver is idle although the user did not tap Stop. */
export type StopReason = InterruptionReason | 'permissionDenied' | 'startFailed' | 'playback';

export type ResultSelection = 'keep' | 'discard';

/** A value is null while it cannot be measured. */
export interface Readouts {
  snrDb: number | null;
  offsetHz: number | null;
  slantPpm: number | null;
}

/** The content of the result sheet. */
export interface ReceiveResult {
  mode: Mode;
  isComplete: boolean;
  rowCount: number;
  startedAt: number;
  durationMs: number;
  readouts: Readouts;
  selection: ResultSelection;
  hasSaveFailed: boolean;
  /** Null until the picture on screen is stored. */
  session: Session | null;
  isInPhotos: boolean;
}

export interface ReceiverState {
  phase: ReceiverPhase;
  stopReason: StopReason | null;
  fixedModeId: ModeId | null;
  hasUnknownVis: boolean;
  /** The mode whose line timing follows the unknown header. */
  suggestedMode: Mode | null;
  /** Whole seconds until the nominal end of the arriving picture. */
  remainingS: number | null;
  readouts: Readouts;
  levelRating: LevelRating;
  /** The mode of the picture on the canvas, or null when the canvas is empty. */
  mode: Mode | null;
  visCode: number | null;
  rowCount: number;
  /** True when the user has deleted the session of the arriving picture. */
  isSessionDeleted: boolean;
  /** True while a picture exists only in memory, because its last write failed. */
  hasUnsavedPicture: boolean;
  /** Null while the result sheet is closed. */
  result: ReceiveResult | null;
}

/** One-time occurrences that the user is told about. */
export type ReceiverNotice =
  | 'permissionDenied'
  | 'pictureComplete'
  | 'decodingFailed'
  | 'audioLost'
  | 'saveFailed'
  | 'discardFailed'
  | 'autoSaveDenied'
  | 'autoSaveFailed';

export const EMPTY_READOUTS: Readouts = { snrDb: null, offsetHz: null, slantPpm: null };

/** The fields that describe the input, as they are without a capture. */
export const IDLE_INPUT_STATE = {
  phase: 'idle',
  hasUnknownVis: false,
  suggestedMode: null,
  remainingS: null,
  readouts: EMPTY_READOUTS,
  levelRating: 'off',
} satisfies Partial<ReceiverState>;

/** The same fields before a decoder's first chunk. */
export const LISTENING_INPUT_STATE = {
  ...IDLE_INPUT_STATE,
  phase: 'listening',
  levelRating: 'quiet',
} satisfies Partial<ReceiverState>;

export const INITIAL_RECEIVER_STATE: ReceiverState = {
  ...IDLE_INPUT_STATE,
  stopReason: null,
  fixedModeId: null,
  mode: null,
  visCode: null,
  rowCount: 0,
  isSessionDeleted: false,
  hasUnsavedPicture: false,
  result: null,
};

/** True from a picture's first row until it can no longer resume. */
export function isPictureArriving({ phase }: ReceiverState): boolean {
  return phase === 'receiving' || phase === 'signalLost';
}
