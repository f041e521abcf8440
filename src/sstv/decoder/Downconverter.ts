/**
 * The decoder's front end: converts real audio at any supported rate to steps of complex baseband.
 * A decimator brings the audio to about 12 kHz. A complex band-pass filter, evaluated only at the output instants,
 * then removes the negative frequencies and resamples in one pass, and a mixer moves `CENTER_HZ` to 0 Hz.
 */
import { Decimator } from '../dsp/Decimator';
import { designLowPass } from '../dsp/lowPass';
import { SampleQueue } from '../dsp/SampleQueue';
import { CENTER_HZ } from '../tones';
import { BASEBAND_RATE, STEP_SAMPLE_COUNT } from './baseband';

export const MIN_SAMPLE_RATE = 8000;
export const MAX_SAMPLE_RATE = 96000;

/** The lowest rate at which the decimator's short filter keeps aliases out of the passband. */
const MIN_DECIMATED_RATE = 11025;
/** The −6 dB edges. The band is nearly as wide as the baseband, because a sharp picture has wide sidebands. */
const LOW_EDGE_HZ = 200;
const HIGH_EDGE_HZ = 3800;
/** With `KAISER_BETA`, gives transitions of 1200 Hz and attenuates the tones' negative frequencies by 60 dB. */
const FILTER_SPAN_S = 0.0028;
const KAISER_BETA = 5;
/** Output instants are rounded to this fraction of a decimated sample, which is exact for the standard rates. */
const PHASE_COUNT = 480;
/** Input is processed in blocks of at most this size, which bounds the queues. */
const BLOCK_SAMPLE_COUNT = 8192;

/** A step holds a whole number of cycles of `CENTER_HZ`, so every step uses the same mixer phases. */
const MIXER_ANGLES = Float64Array.from(
  { length: STEP_SAMPLE_COUNT },
  (_, index) => (-2 * Math.PI * CENTER_HZ * index) / BASEBAND_RATE,
);
const MIXER_COSINES = MIXER_ANGLES.map(Math.cos);
const MIXER_SINES = MIXER_ANGLES.map(Math.sin);

interface Kernel {
  real: Float32Array;
  imag: Float32Array;
}

/** Receives `STEP_SAMPLE_COUNT` samples in buffers that the next step reuses. */
type StepListener = (real: Float32Array, imag: Float32Array) => void;

export class Downconverter {
  private readonly decimator: Decimator;
  private readonly decimatedRate: number;
  private readonly queue: SampleQueue;
  private readonly tapCount: number;
  /** Indexed by phase and designed on first use, since most rates need only one. */
  private readonly kernels = new Array<Kernel | null>(PHASE_COUNT).fill(null);
  private readonly stepReal = new Float32Array(STEP_SAMPLE_COUNT);
  private readonly stepImag = new Float32Array(STEP_SAMPLE_COUNT);
  private inputCount = 0;
  private outputCount = 0;

  constructor(
    private readonly sampleRate: number,
    private readonly onStep: StepListener,
  ) {
    if (!(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
      throw new RangeError(`sampleRate must be from ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz, but is ${sampleRate}`);
    }
    const factor = Math.max(1, Math.floor(sampleRate / MIN_DECIMATED_RATE));
    this.decimator = new Decimator(sampleRate, factor, BLOCK_SAMPLE_COUNT);
    this.decimatedRate = sampleRate / factor;
    this.tapCount = 2 * Math.ceil((FILTER_SPAN_S * this.decimatedRate) / 2);
    this.queue = new SampleQueue(BLOCK_SAMPLE_COUNT + this.tapCount, this.tapCount / 2 - 1);
  }

  /** The fractional baseband index at which the input so far ends. */
  get inputEndIndex(): number {
    return (this.inputCount * BASEBAND_RATE) / this.sampleRate;
  }

  pushSamples(samples: Float32Array): void {
    this.inputCount += samples.length;
    for (let start = 0; start < samples.length; start += BLOCK_SAMPLE_COUNT) {
      this.queue.append(this.decimator.decimate(samples.subarray(start, start + BLOCK_SAMPLE_COUNT)));
      this.convertQueuedSamples();
    }
  }

  /** Ends the input: appends silence until the step that holds the last input sample has been delivered. */
  flush(): void {
    const { inputCount } = this;
    const stepCount = Math.ceil(this.inputEndIndex / STEP_SAMPLE_COUNT);
    // Shorter than a step at every rate, so that no step of silence alone follows.
    const silence = new Float32Array(STEP_SAMPLE_COUNT);
    while (this.outputCount < stepCount * STEP_SAMPLE_COUNT) {
      this.pushSamples(silence);
    }
    this.inputCount = inputCount;
  }

  private convertQueuedSamples(): void {
    const stepSampleCount = STEP_SAMPLE_COUNT;
    const { queue, kernels, tapCount, stepReal, stepImag } = this;
    const { samples, length } = queue;
    const { round } = Math;
    const phasesPerOutput = (PHASE_COUNT * this.decimatedRate) / BASEBAND_RATE;
    const firstTapOffset = queue.startIndex + tapCount / 2 - 1;
    for (;;) {
      // The position is derived from the count and not accumulated, so rounding errors cannot add up.
      const position = round(this.outputCount * phasesPerOutput);
      const phase = position % PHASE_COUNT;
      const first = (position - phase) / PHASE_COUNT - firstTapOffset;
      if (first + tapCount > length) {
        queue.discard(first);
        return;
      }
      const { real: realTaps, imag: imagTaps } = kernels[phase] ?? this.designKernel(phase);
      let real = 0;
      let imag = 0;
      for (let index = 0; index < tapCount; index++) {
        const sample = samples[first + index];
        real += sample * realTaps[index];
        imag += sample * imagTaps[index];
      }
      const stepIndex = this.outputCount++ % stepSampleCount;
      const cosine = MIXER_COSINES[stepIndex];
      const sine = MIXER_SINES[stepIndex];
      stepReal[stepIndex] = real * cosine - imag * sine;
      stepImag[stepIndex] = real * sine + imag * cosine;
      if (stepIndex === stepSampleCount - 1) {
        this.onStep(stepReal, stepImag);
      }
    }
  }

  private designKernel(phase: number): Kernel {
    const { tapCount, decimatedRate } = this;
    const delay = tapCount / 2 - 1 + phase / PHASE_COUNT;
    const cutoff = (HIGH_EDGE_HZ - LOW_EDGE_HZ) / 2 / decimatedRate;
    const radiansPerTap = (Math.PI * (HIGH_EDGE_HZ + LOW_EDGE_HZ)) / decimatedRate;
    const taps = designLowPass({ tapCount, cutoff, beta: KAISER_BETA, delay });
    // The gain of 2 restores the amplitude that the negative frequencies carried.
    const kernel = {
      real: taps.map((tap, index) => 2 * tap * Math.cos(radiansPerTap * (delay - index))),
      imag: taps.map((tap, index) => 2 * tap * Math.sin(radiansPerTap * (delay - index))),
    };
    this.kernels[phase] = kernel;
    return kernel;
  }
}
