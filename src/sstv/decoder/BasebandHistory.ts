/** The recent baseband in two bandwidths: wide for pixels and edges, narrow for detecting tones. */
import { ComplexRingBuffer } from '../dsp/ComplexRingBuffer';
import { designLowPass } from '../dsp/lowPass';
import { MODES } from '../modes';
import { BASEBAND_RATE, SAMPLES_PER_MS, STEP_SAMPLE_COUNT } from './baseband';
import { MAX_LOOKBACK_S } from './types';

/** The narrow band is 650 to 3150 Hz. It excludes hum, wind and most of a voice, which would mask the tones. */
const CUTOFF_HZ = 1250;
const TAPS = designLowPass({ tapCount: 9, cutoff: CUTOFF_HZ / BASEBAND_RATE, beta: 1.5 });
const OVERLAP_COUNT = TAPS.length - 1;
/** The noise-equivalent width of the narrow band. */
export const NARROW_BANDWIDTH_HZ = 2400;

/** Covers a slow clock, and lines that are measured or drawn some time after they arrive. */
const MARGIN_S = 10;
const LONGEST_TRANSMISSION_MS = Math.ceil(Math.max(...MODES.map((mode) => mode.durationMs)));

export class BasebandHistory {
  /** Holds a whole picture, so that any row can be redrawn. */
  readonly wide = new ComplexRingBuffer(LONGEST_TRANSMISSION_MS * SAMPLES_PER_MS + MARGIN_S * BASEBAND_RATE);
  /** Aligned with `wide`, and half the filter's length shorter. */
  readonly narrow = new ComplexRingBuffer((MAX_LOOKBACK_S + MARGIN_S) * BASEBAND_RATE);
  private readonly real = new Float32Array(STEP_SAMPLE_COUNT + OVERLAP_COUNT);
  private readonly imag = new Float32Array(STEP_SAMPLE_COUNT + OVERLAP_COUNT);

  /** The index of the next sample, which is the decoder's clock. */
  get endIndex(): number {
    return this.wide.endIndex;
  }

  appendStep(stepReal: Float32Array, stepImag: Float32Array): void {
    const { wide, narrow, real, imag } = this;
    wide.append(stepReal, stepImag, STEP_SAMPLE_COUNT);
    const count = wide.endIndex - OVERLAP_COUNT / 2 - narrow.endIndex;
    wide.read(narrow.endIndex - OVERLAP_COUNT / 2, count + OVERLAP_COUNT, real, imag);
    filterInPlace(real, count);
    filterInPlace(imag, count);
    narrow.append(real, imag, count);
  }
}

function filterInPlace(samples: Float32Array, count: number): void {
  const [tap0, tap1, tap2, tap3, centerTap] = TAPS;
  for (let index = 0; index < count; index++) {
    samples[index] =
      tap0 * (samples[index] + samples[index + 8]) +
      tap1 * (samples[index + 1] + samples[index + 7]) +
      tap2 * (samples[index + 2] + samples[index + 6]) +
      tap3 * (samples[index + 3] + samples[index + 5]) +
      centerTap * samples[index + 4];
  }
}
