import type { AudioPlayer, PlaybackEndReason, PlaybackHandle } from '../device/AudioPlayer';
import type { KeepAwake } from '../device/KeepAwake';
import { Emitter } from '../Emitter';
import type { ReceiveController } from '../receive/ReceiveController';
import type { Session } from '../storage/session';
import type { SessionStore } from '../storage/SessionStore';
import type { SuppressibleHaptics } from '../SuppressibleHaptics';

/** When Play replaces Stop or Cancel by itself, a tap within this reaction time was meant for the previous button. */
export const PLAY_LOCKOUT_MS = 700;

interface PlaybackDependencies {
  audioPlayer: AudioPlayer;
  keepAwake: KeepAwake;
  haptics: SuppressibleHaptics;
  receiver: ReceiveController;
  sessionStore: SessionStore;
  onEnd: (reason: PlaybackEndReason) => void;
}

interface ActivePlayback {
  sessionId: string;
  positionMs: number;
  /** Null until the microphone is released. */
  handle: PlaybackHandle | null;
  releaseCallbacks: (() => void)[];
}

/** The app's one player. It plays a session's audio, and never at the same time as another one or as reception. */
export class PlaybackController {
  private readonly emitter = new Emitter();
  private playback: ActivePlayback | null = null;
  private lastEndTimeMs = -Infinity;

  constructor(private readonly dependencies: PlaybackDependencies) {}

  readonly subscribe = this.emitter.subscribe;

  isPlaying(sessionId: string | null): boolean {
    return this.playback?.sessionId === sessionId;
  }

  /** Returns 0 unless session `sessionId` is playing. */
  getPositionMs(sessionId: string | null): number {
    return this.playback?.sessionId === sessionId ? this.playback.positionMs : 0;
  }

  /** Resolves to false within `PLAY_LOCKOUT_MS` of an end, or after a stop while the microphone is being released. */
  async play({ id: sessionId, audioPath }: Session, volume: number): Promise<boolean> {
    if (audioPath === null) throw new Error(`Session ${sessionId} has no audio`);
    if (Math.abs(Date.now() - this.lastEndTimeMs) < PLAY_LOCKOUT_MS) return false;
    const { audioPlayer, receiver, sessionStore, onEnd } = this.dependencies;

    this.stop();
    const playback: ActivePlayback = {
      sessionId,
      positionMs: 0,
      handle: null,
      releaseCallbacks: this.acquireResources(sessionId),
    };
    this.playback = playback;
    this.emitter.emit();

    // Releasing the microphone deactivates the iOS audio session, so it must precede the start of the player.
    await receiver.stop('playback');
    if (this.playback !== playback) return false;

    playback.handle = audioPlayer.play(sessionStore.getUri(audioPath), {
      volume,
      onProgress: (positionMs) => {
        playback.positionMs = positionMs;
        this.emitter.emit();
      },
      onEnd: (reason) => {
        this.lastEndTimeMs = Date.now();
        this.stop();
        onEnd(reason);
      },
    });
    return true;
  }

  stop(): void {
    if (this.playback === null) return;
    const { handle, releaseCallbacks } = this.playback;
    this.playback = null;
    handle?.stop();
    releaseCallbacks.forEach((release) => release());
    this.emitter.emit();
  }

  /** Changes the volume of the current playback. */
  setVolume(volume: number): void {
    this.playback?.handle?.setVolume(volume);
  }

  /** Takes the locks and subscriptions that last for one playback, and returns the functions that release them. */
  private acquireResources(sessionId: string): (() => void)[] {
    const { keepAwake, haptics, receiver, sessionStore } = this.dependencies;
    return [
      keepAwake.acquireLock(),
      haptics.suppress(),
      receiver.subscribe(() => {
        if (receiver.getState().phase === 'starting') this.stop();
      }),
      sessionStore.subscribe(({ type, sessionIds }) => {
        if (type === 'deleted' && sessionIds.includes(sessionId)) this.stop();
      }),
    ];
  }
}
