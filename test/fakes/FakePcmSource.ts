import { WaveFile } from 'wavefile';

import type { CaptureOptions, InterruptionReason, PcmCapture, PcmChunk, PcmSource } from '@/services/device/PcmSource';
import { convertFromPcm16 } from '@/sstv/wav';

/** The buffer duration of both platforms. */
export const CHUNK_DURATION_S = 0.1;

/** A microphone that hears what the caller plays to it. Audio played without a capture is lost, as in a room. */
export class FakePcmSource implements PcmSource {
  isPermissionGranted = true;
  /** Makes `startCapture` reject, as when another app holds the microphone. */
  isBusy = false;
  /** Those of the running capture. */
  protected options: CaptureOptions | null = null;

  get isCapturing(): boolean {
    return this.options !== null;
  }

  /** The rate that the running capture asked for. Chunks have the rate of the audio that is played. */
  get requestedSampleRate(): number | null {
    return this.options?.sampleRate ?? null;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  async startCapture(options: CaptureOptions): Promise<PcmCapture> {
    if (!this.isPermissionGranted) throw new Error('Microphone permission is not granted');
    if (this.isBusy || this.isCapturing) throw new Error('The microphone is in use');
    this.options = options;
    return {
      stop: () => {
        if (this.options === options) this.options = null;
      },
    };
  }

  playChunk(chunk: PcmChunk): void {
    this.options?.onChunk(chunk);
  }

  /** Delivers `samples` synchronously, in chunks of `CHUNK_DURATION_S`. */
  playSamples(samples: Float32Array, sampleRate: number): void {
    const chunkSampleCount = Math.round(sampleRate * CHUNK_DURATION_S);
    for (let offset = 0; offset < samples.length; offset += chunkSampleCount) {
      this.playChunk({ samples: samples.slice(offset, offset + chunkSampleCount), sampleRate });
    }
  }

  /** Plays a mono 16-bit WAV file, parsed by a library that shares no code with the app's writer. */
  playWav(bytes: Uint8Array): void {
    const wav = new WaveFile(bytes);
    const { sampleRate } = wav.fmt as { sampleRate: number };
    this.playSamples(convertFromPcm16(Int16Array.from(wav.getSamples())), sampleRate);
  }

  interruptCapture(reason: InterruptionReason): void {
    const { options } = this;
    this.options = null;
    options?.onInterruption(reason);
  }
}
