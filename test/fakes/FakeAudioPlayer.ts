import type { AudioPlayer, PlaybackEndReason, PlaybackHandle, PlaybackOptions } from '@/services/device/AudioPlayer';
import { WAV_HEADER_BYTE_COUNT } from '@/sstv/wav';

const PROGRESS_INTERVAL_MS = 100;
const WAV_BYTE_RATE_OFFSET = 28;

interface FakePlayback {
  uri: string;
  volume: number;
  /** Ends the playback as the system would. */
  end(reason: PlaybackEndReason): void;
}

function readDurationMs(wav: Uint8Array): number {
  const byteRate = new DataView(wav.buffer, wav.byteOffset).getUint32(WAV_BYTE_RATE_OFFSET, true);
  return ((wav.length - WAV_HEADER_BYTE_COUNT) / byteRate) * 1000;
}

/** A silent player that reports progress on a timer, for as long as the WAV file lasts. */
export class FakeAudioPlayer implements AudioPlayer {
  /** The playbacks that would be audible now. */
  activePlaybacks: FakePlayback[] = [];

  constructor(private readonly fileStore: { readUri(uri: string): Uint8Array | Promise<Uint8Array> }) {}

  play(uri: string, { volume, onProgress, onEnd }: PlaybackOptions): PlaybackHandle {
    const startTimeMs = Date.now();
    let durationMs = Infinity;
    const timer = setInterval(() => {
      const positionMs = Date.now() - startTimeMs;
      if (positionMs < durationMs) onProgress(positionMs);
      else playback.end('finished');
    }, PROGRESS_INTERVAL_MS);

    const stop = () => {
      clearInterval(timer);
      this.activePlaybacks = this.activePlaybacks.filter((other) => other !== playback);
    };
    const end = (reason: PlaybackEndReason) => {
      if (!this.activePlaybacks.includes(playback)) return;
      stop();
      onEnd(reason);
    };
    const playback: FakePlayback = { uri, volume, end };
    this.activePlaybacks.push(playback);

    this.readWav(uri).then(
      (wav) => (durationMs = readDurationMs(wav)),
      () => end('failed'),
    );
    return { stop, setVolume: (nextVolume) => (playback.volume = nextVolume) };
  }

  private async readWav(uri: string): Promise<Uint8Array> {
    return this.fileStore.readUri(uri);
  }
}
