/** The decoder's options, events and status. Times are seconds of input since the decoder was created. */
import type { Mode, ModeId } from '../modes';

/** A picture that ends with fewer rows than this is dropped. */
export const MIN_KEPT_ROW_COUNT = 16;

/** A picture's `audioStartS` is at most this long before its `pictureStarted` event. */
export const MAX_LOOKBACK_S = 30;

export interface DecoderOptions {
  /** 8000 to 96000 Hz. */
  sampleRate: number;
  /** Receives this mode alone, from its line sync. Null (the default) detects the mode. */
  fixedModeId?: ModeId | null;
  /** When false, lines run on nominal timing. The default is true. */
  isSlantCorrectionEnabled?: boolean;
}

/** One object per transmission, which the decoder updates until its `pictureEnded` event and never afterwards. */
export interface Picture {
  readonly mode: Mode;
  /** Null when the mode came from line timing and not from a header. */
  readonly visCode: number | null;
  /** Start of the transmission's audio, header included. */
  readonly audioStartS: number;
  /** Start of the first row. */
  readonly startS: number;
  /** End of the last decoded row. */
  readonly endS: number;
  /** Opaque RGBA at the mode's size, in a buffer of its own. Undecoded rows are black. */
  readonly pixels: Uint8Array;
  /** Rows drawn so far, from the top. It excludes trailing rows without signal, so a fade can reduce it. */
  readonly rowCount: number;
  /** Typical SNR in 2500 Hz of the lines so far. */
  readonly snrDb: number;
  /** Tuning offset at the latest line. */
  readonly offsetHz: number;
  /** Clock error; positive means long lines. Null until it is measured, and when slant correction is disabled. */
  readonly slantPpm: number | null;
}

export type PictureOutcome = 'complete' | 'partial' | 'dropped';

/** At most one picture is open at a time: `pictureEnded` precedes the next `pictureStarted`. */
export type DecoderEvent =
  | { type: 'pictureStarted'; picture: Picture }
  /** Rows were added, refined or redrawn. */
  | { type: 'pixelsChanged'; picture: Picture }
  /** Three sync periods passed without sync. The picture stays open until its nominal end. */
  | { type: 'signalLost'; picture: Picture }
  | { type: 'signalResumed'; picture: Picture }
  /** The picture is final and can no longer resume. */
  | { type: 'pictureEnded'; picture: Picture; outcome: PictureOutcome }
  | { type: 'unknownVis' };

export type DecoderStatus =
  | { state: 'listening' }
  /** Listening, after a clear header that names no supported mode. `suggestedMode` matches the line timing. */
  | { state: 'unknownVis'; suggestedMode: Mode | null; snrDb: number; offsetHz: number }
  /** `snrDb` is that of the latest lines. `remainingS` is the time until the picture's nominal end. */
  | { state: 'receiving'; picture: Picture; snrDb: number; remainingS: number }
  | { state: 'signalLost'; picture: Picture; remainingS: number };
