/** Encodes one picture as 16-bit PCM. It holds one line at a time, so the caller decides how much audio is in memory. */
import type { Mode } from '../modes';
import { PCM16_FULL_SCALE } from '../wav';
import { generateTransmissionTones } from './toneSequence';
import { ToneSynthesizer } from './ToneSynthesizer';

/** About -1 dBFS, so that a resampler on the way to the speaker does not clip. */
const PEAK_LEVEL = 0.9;
/** Long enough to prevent a click, and short enough to affect only the last few pixels. */
const FADE_MS = 2;

export function computeSampleCount(mode: Mode, sampleRate: number): number {
  return Math.round((mode.durationMs * sampleRate) / 1000);
}

export class SstvEncoder {
  /** Length of the whole transmission. */
  readonly sampleCount: number;
  /** Count of samples read so far. */
  position = 0;
  private readonly fadeSampleCount: number;
  private readonly synthesizer: ToneSynthesizer;

  /** `pixels` is RGBA at the size of `mode`. Alpha is ignored. */
  constructor(mode: Mode, pixels: Uint8Array, sampleRate: number) {
    if (pixels.length !== mode.width * mode.height * 4) {
      throw new RangeError(
        `pixels has ${pixels.length} bytes, but ${mode.name} needs ${mode.width}×${mode.height} RGBA`,
      );
    }
    this.sampleCount = computeSampleCount(mode, sampleRate);
    this.fadeSampleCount = Math.round((FADE_MS * sampleRate) / 1000);
    const runs = generateTransmissionTones(mode, pixels);
    this.synthesizer = new ToneSynthesizer(runs, sampleRate, PEAK_LEVEL * PCM16_FULL_SCALE);
  }

  /** Writes the next samples to `output` and returns their count, which is below its length only at the end. */
  read(output: Int16Array): number {
    const block = output.subarray(0, this.sampleCount - this.position);
    this.synthesizer.read(block);
    this.applyFades(block);
    this.position += block.length;
    return block.length;
  }

  /** Applies a raised-cosine ramp to the samples of `block` that lie at either end of the transmission. */
  private applyFades(block: Int16Array): void {
    const { position, fadeSampleCount } = this;
    const computeGain = (distance: number) => (1 - Math.cos((Math.PI * distance) / fadeSampleCount)) / 2;

    const fadeInEndIndex = Math.min(fadeSampleCount - position, block.length);
    for (let index = 0; index < fadeInEndIndex; index++) {
      block[index] *= computeGain(position + index);
    }
    const lastIndex = this.sampleCount - 1 - position;
    for (let index = Math.max(lastIndex - fadeSampleCount, 0); index < block.length; index++) {
      block[index] *= computeGain(lastIndex - index);
    }
  }
}
