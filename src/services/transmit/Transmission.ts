import type { SkImage, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { SstvEncoder } from '@/sstv/encoder/SstvEncoder';
import type { Mode } from '@/sstv/modes';

import type { Framing } from '../imaging/framing';
import { encodePhotoJpeg } from '../imaging/photo';
import { renderFrame } from '../imaging/renderFrame';
import type { Session } from '../storage/session';
import type { SessionStore } from '../storage/SessionStore';
import type { WavDraft } from '../storage/WavDraft';
import { writeWav } from './writeWav';

/** A decoded photo, with the fonts that drawing a callsign over it needs. */
export interface LoadedPhoto {
  image: SkImage;
  assetId: string | null;
  callsignFonts: SkTypefaceFontProvider;
}

/** One rendered frame and its audio. The audio is a temporary file until `ensureSession` moves it into a session. */
export class Transmission {
  /** Opaque RGBA at the size of `mode`. */
  readonly pixels: Uint8Array;
  private readonly abortController = new AbortController();
  private wav: WavDraft | null = null;
  private sessionPromise: Promise<Session> | null = null;

  constructor(
    private readonly sessionStore: SessionStore,
    private readonly photo: LoadedPhoto,
    private readonly framing: Framing,
    readonly mode: Mode,
    readonly sampleRate: number,
  ) {
    this.pixels = renderFrame(photo.image, framing, mode, photo.callsignFonts);
  }

  /** Rejects if a write fails, and resolves early after `discard`. */
  async generateAudio(onProgress: (fraction: number) => void): Promise<void> {
    const encoder = new SstvEncoder(this.mode, this.pixels, this.sampleRate);
    this.wav = this.sessionStore.createWavDraft(this.sampleRate);
    await writeWav(encoder, this.wav, this.abortController.signal, onProgress);
  }

  /** Creates the session at the first call, and resolves to the same one afterwards. A failed call can be repeated. */
  ensureSession(): Promise<Session> {
    this.sessionPromise ??= this.createSession().catch((error) => {
      this.sessionPromise = null;
      throw error;
    });
    return this.sessionPromise;
  }

  /** Stops generating and deletes the temporary file. A session keeps its audio. */
  discard(): void {
    this.abortController.abort();
    this.wav?.discard();
  }

  private async createSession(): Promise<Session> {
    if (this.wav === null) throw new Error('ensureSession was called before generateAudio');
    return this.sessionStore.createTransmission({
      modeId: this.mode.id,
      pixels: this.pixels,
      sampleRate: this.sampleRate,
      durationMs: Math.round(this.mode.durationMs),
      framingJson: JSON.stringify(this.framing),
      sourceAssetId: this.photo.assetId,
      sourcePhoto: encodePhotoJpeg(this.photo.image),
      audio: this.wav,
    });
  }
}
