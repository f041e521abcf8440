import type { AudioPlayer, PlaybackHandle, PlaybackOptions } from '@/services/device/AudioPlayer';

/** Stands in for the phone's player with an audio element. */
export class BrowserAudioPlayer implements AudioPlayer {
  play(uri: string, { volume, onProgress, onEnd }: PlaybackOptions): PlaybackHandle {
    const audio = Object.assign(new Audio(uri), { volume });
    const abortController = new AbortController();
    const { signal } = abortController;
    audio.addEventListener('timeupdate', () => onProgress(audio.currentTime * 1000), { signal });
    audio.addEventListener('ended', () => onEnd('finished'), { signal });
    audio.play().catch(() => {
      if (!signal.aborted) onEnd('failed');
    });
    return {
      setVolume: (nextVolume) => (audio.volume = nextVolume),
      stop: () => {
        abortController.abort();
        audio.pause();
      },
    };
  }
}
