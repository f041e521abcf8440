/** Why a playback ended without a call to `stop`. */
export type PlaybackEndReason = 'finished' | 'interrupted' | 'failed';

export interface PlaybackOptions {
  /** Gain from 0 to 1, applied on top of the system volume. */
  volume: number;
  /** Called several times a second. */
  onProgress(positionMs: number): void;
  /** Called at most once, and never after `stop`. An ended playback never resumes. */
  onEnd(reason: PlaybackEndReason): void;
}

export interface PlaybackHandle {
  setVolume(volume: number): void;
  /** Ends the playback, also while it is still loading. */
  stop(): void;
}

export interface AudioPlayer {
  /** Starts playing the WAV file at `uri` through the speaker. Callbacks run only after this call has returned. */
  play(uri: string, options: PlaybackOptions): PlaybackHandle;
}
