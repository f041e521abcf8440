/**
 * Measures single tones in the baseband history by correlation.
 * Strength is a *tone ratio*: the fraction of a span's power that is in the tone. It is 1 for a pure tone and
 * `1 / countNoiseSamples(length)` on average for noise, whatever the audio level.
 */
import type { SampleSource } from '../dsp/ComplexRingBuffer';
import { clamp } from '../dsp/listMath';
import { CENTER_HZ } from '../tones';
import { BASEBAND_RATE } from './baseband';
import { type BasebandHistory, NARROW_BANDWIDTH_HZ } from './BasebandHistory';

/** No span is longer than the longest line plus its sync pulse. */
const MAX_SPAN_LENGTH = BASEBAND_RATE;
/** Keeps the ratios of digital silence at 0. It is far below the power of one 24-bit step. */
export const MIN_ENERGY = 1e-18;
/** The rounding error of a difference of running sums, relative to their total. */
const RUNNING_SUM_PRECISION = 1e-12;
/** The spacing of sliding ratios: 1 ms, a fifth of the shortest sync pulse. */
export const SLIDING_HOP = BASEBAND_RATE / 1000;

const SNR_BANDWIDTH_HZ = 2500;
const MIN_SNR_DB = -15;
const MAX_SNR_DB = 40;

/** A tone's expected position. `startIndex` and `length` are in baseband samples and may be fractional. */
export interface ToneSpan {
  startIndex: number;
  length: number;
  frequencyHz: number;
}

interface Correlation {
  real: number;
  imag: number;
  energy: number;
}

/** Returns the count of independent noise samples in `length` samples of the narrow band. */
export function countNoiseSamples(length: number): number {
  return (length * NARROW_BANDWIDTH_HZ) / BASEBAND_RATE;
}

/** Converts the tone ratio of spans of `length` samples to an SNR in 2500 Hz. */
export function convertRatioToSnrDb(toneRatio: number, length: number): number {
  const signalRatio = Math.max(0, toneRatio - 1 / countNoiseSamples(length));
  const noiseRatio = (Math.max(0, 1 - toneRatio) * SNR_BANDWIDTH_HZ) / NARROW_BANDWIDTH_HZ;
  return clamp(10 * Math.log10(signalRatio / noiseRatio), MIN_SNR_DB, MAX_SNR_DB);
}

/** Returns the baseband phase advance per sample of the audio frequency `frequencyHz`. */
export function computeRadiansPerSample(frequencyHz: number): number {
  return (2 * Math.PI * (frequencyHz - CENTER_HZ)) / BASEBAND_RATE;
}

export class ToneMeter {
  private readonly real = new Float32Array(MAX_SPAN_LENGTH);
  private readonly imag = new Float32Array(MAX_SPAN_LENGTH);
  /** Running sums of the mixed samples and of their energy, one entry per block. Entry 0 stays 0. */
  private readonly realSums = new Float64Array(MAX_SPAN_LENGTH / SLIDING_HOP + 1);
  private readonly imagSums = new Float64Array(MAX_SPAN_LENGTH / SLIDING_HOP + 1);
  private readonly energySums = new Float64Array(MAX_SPAN_LENGTH / SLIDING_HOP + 1);

  /** Phases are measured on `wide`, and ratios on the history's narrow band. */
  constructor(
    readonly history: BasebandHistory,
    private readonly wide: SampleSource = history.wide,
  ) {}

  measureRatio({ startIndex, length, frequencyHz }: ToneSpan): number {
    const count = Math.round(length);
    this.history.narrow.read(Math.round(startIndex), count, this.real, this.imag);
    const { real, imag, energy } = this.sumBlocks(0, frequencyHz, count, 1);
    return (real * real + imag * imag) / (count * energy + MIN_ENERGY);
  }

  /** Returns the ratios of `count` copies of the span, each `SLIDING_HOP` samples later than the one before. */
  measureSlidingRatios({ startIndex, length, frequencyHz }: ToneSpan, count: number): Float32Array {
    const { realSums, imagSums, energySums } = this;
    const hopsPerSpan = Math.round(length / SLIDING_HOP);
    const spanLength = hopsPerSpan * SLIDING_HOP;
    const hopCount = count + hopsPerSpan - 1;
    this.history.narrow.read(Math.round(startIndex), hopCount * SLIDING_HOP, this.real, this.imag);
    const minEnergy = MIN_ENERGY + RUNNING_SUM_PRECISION * this.sumBlocks(0, frequencyHz, SLIDING_HOP, hopCount).energy;
    const ratios = new Float32Array(count);
    for (let start = 0, end = hopsPerSpan; start < count; start++, end++) {
      const real = realSums[end] - realSums[start];
      const imag = imagSums[end] - imagSums[start];
      ratios[start] = (real * real + imag * imag) / (spanLength * (energySums[end] - energySums[start]) + minEnergy);
    }
    return ratios;
  }

  /** Returns the tone's phasor times the span's length, in the wide band. Its phase is that at baseband index 0. */
  correlate({ startIndex, length, frequencyHz }: ToneSpan): Correlation {
    const { real, imag } = this;
    const firstIndex = Math.round(startIndex);
    const lastIndex = Math.round(startIndex + length);
    const count = lastIndex - firstIndex + 1;
    this.wide.read(firstIndex, count, real, imag);
    // Each sample stands for the half sample period on either side of it, of which the span covers a part at its ends.
    const firstWeight = firstIndex + 0.5 - startIndex;
    const lastWeight = startIndex + length - (lastIndex - 0.5);
    real[0] *= firstWeight;
    imag[0] *= firstWeight;
    real[count - 1] *= lastWeight;
    imag[count - 1] *= lastWeight;
    return this.sumBlocks(firstIndex, frequencyHz, count, 1);
  }

  /**
   * Returns the spans' common frequency error, from the phase advance between the two halves of each.
   * The error must be below one cycle per span.
   */
  measureFrequencyErrorHz(spans: ToneSpan[]): number {
    const halfLength = spans[0].length / 2;
    let real = 0;
    let imag = 0;
    for (const { startIndex, frequencyHz } of spans) {
      const first = this.correlate({ startIndex, length: halfLength, frequencyHz });
      const second = this.correlate({ startIndex: startIndex + halfLength, length: halfLength, frequencyHz });
      // Dividing by the energy keeps a loud impulse in one span from outweighing the others.
      const energy = first.energy + second.energy + MIN_ENERGY;
      real += (second.real * first.real + second.imag * first.imag) / energy;
      imag += (second.imag * first.real - second.real * first.imag) / energy;
    }
    return (Math.atan2(imag, real) * BASEBAND_RATE) / (2 * Math.PI * halfLength);
  }

  /** Mixes the samples just read down by `frequencyHz`, fills the running sums and returns their totals. */
  private sumBlocks(firstIndex: number, frequencyHz: number, blockLength: number, blockCount: number): Correlation {
    const { real: realSamples, imag: imagSamples, realSums, imagSums, energySums } = this;
    const radiansPerSample = computeRadiansPerSample(frequencyHz);
    const stepCosine = Math.cos(radiansPerSample);
    const stepSine = Math.sin(radiansPerSample);
    let cosine = Math.cos(radiansPerSample * firstIndex);
    let sine = Math.sin(radiansPerSample * firstIndex);
    let real = 0;
    let imag = 0;
    let energy = 0;
    let index = 0;
    for (let block = 1; block <= blockCount; block++) {
      for (const blockEnd = block * blockLength; index < blockEnd; index++) {
        const sampleReal = realSamples[index];
        const sampleImag = imagSamples[index];
        real += sampleReal * cosine + sampleImag * sine;
        imag += sampleImag * cosine - sampleReal * sine;
        energy += sampleReal * sampleReal + sampleImag * sampleImag;
        const nextCosine = cosine * stepCosine - sine * stepSine;
        sine = sine * stepCosine + cosine * stepSine;
        cosine = nextCosine;
      }
      realSums[block] = real;
      imagSums[block] = imag;
      energySums[block] = energy;
    }
    return { real, imag, energy };
  }
}
