/**
 * Removes room echo without knowing the picture. Echo makes the envelope vary, so a filter of 256 ms is adapted until
 * its output has a constant amplitude again (a constant-modulus algorithm, computed by overlap-save).
 *
 * The envelope error is correlated with the amplitude-limited output, and not with the input as in the textbook form.
 * Noise has no such correlation, so the filter learns echo only, and never turns into a band-pass that hides noise.
 */
import {
  copySignal,
  createComplexSignal,
  createSignalView,
  shiftInBlock,
  type ComplexSignal,
} from '../../../dsp/complexSignal';
import { Fft } from '../../../dsp/Fft';
import { getSignedIndex } from '../../../dsp/fftBins';
import { computeMedian } from '../../../dsp/listMath';
import { measureEnvelope, MIN_POWER, SEGMENT_SIZE, type Envelope } from '../envelope';
import { BLOCK_SIZE } from './block';

const FFT_SIZE = 2 * BLOCK_SIZE;
/** In samples: the count of taps before the direct path. */
export const EQUALIZER_DELAY = 128;
const ECHO_TAP_COUNT = BLOCK_SIZE - EQUALIZER_DELAY;

const STEP_SIZE = 2;
/** Echo weakens with its delay, and so does each tap's step, which keeps noise out of the late taps. */
const STEP_DECAY_TAP_COUNT = 300;
const PRECURSOR_STEP_RATIO = 0.2;
/** Relative to the mean bin power. It limits the step in bins that hold little signal. */
const REGULARIZATION = 0.5;
/** Per block. */
const POWER_SMOOTHING = 0.3;
const BENEFIT_SMOOTHING = 0.25;
const LEAKAGE = 0.003;
/** Clears the taps quickly once they do harm, as after the phone has moved. */
const HARMFUL_LEAKAGE = 0.3;
/** A segment with more than this multiple of the median variance is a static crash, and gets less weight. */
const MAX_VARIANCE_RATIO = 8;
/** The output is used only while it has this much less envelope variance than the input. */
const ENABLE_BENEFIT_DB = 1;
const DISABLE_BENEFIT_DB = 0.3;

function computeStepSize(index: number): number {
  const lag = getSignedIndex(index, FFT_SIZE);
  if (lag < -EQUALIZER_DELAY || lag > ECHO_TAP_COUNT) return 0;
  return STEP_SIZE * Math.exp(-Math.abs(lag) / STEP_DECAY_TAP_COUNT) * (lag < 0 ? PRECURSOR_STEP_RATIO : 1);
}

export class EchoEqualizer {
  /** The median relative envelope variance of the latest output. */
  envelopeVariance = 0.001;
  private readonly fft = new Fft(FFT_SIZE);
  private readonly stepSizes = new Float32Array(FFT_SIZE).map((_, index) => computeStepSize(index) / FFT_SIZE);
  private readonly history = createComplexSignal(FFT_SIZE);
  private readonly taps = createComplexSignal(FFT_SIZE);
  private readonly response = createComplexSignal(FFT_SIZE);
  /** The spectrum of the output, and then of the amplitude-limited output. Both are divided by `FFT_SIZE`. */
  private readonly spectrum = createComplexSignal(FFT_SIZE);
  private readonly filtered = createComplexSignal(FFT_SIZE);
  private readonly output = createSignalView(this.filtered, ECHO_TAP_COUNT, BLOCK_SIZE);
  private readonly binPowers = new Float32Array(FFT_SIZE);
  private error = createComplexSignal(FFT_SIZE);
  private previousError = createComplexSignal(FFT_SIZE);
  private benefitDb = 0;
  private isEnabled = false;

  processBlock(block: ComplexSignal): void {
    shiftInBlock(block, this.history);
    this.filterHistory();
    copySignal(createSignalView(this.history, ECHO_TAP_COUNT, BLOCK_SIZE), block);
    const inputVariance = computeMedian(measureEnvelope(block).relativeVariances);
    const envelope = measureEnvelope(this.output);
    const outputVariance = computeMedian(envelope.relativeVariances);

    const wasEnabled = this.isEnabled;
    this.isEnabled = this.benefitDb > (wasEnabled ? DISABLE_BENEFIT_DB : ENABLE_BENEFIT_DB);
    if (this.isEnabled !== wasEnabled) crossFade(block, this.output, this.isEnabled);
    else if (this.isEnabled) copySignal(this.output, block);
    this.envelopeVariance = this.isEnabled ? outputVariance : inputVariance;
    this.benefitDb += BENEFIT_SMOOTHING * (10 * Math.log10(inputVariance / outputVariance) - this.benefitDb);

    this.transformError(envelope, MAX_VARIANCE_RATIO * outputVariance);
    this.computeGradient(this.limitSpectrum());
    this.updateTaps(this.benefitDb < 0 ? HARMFUL_LEAKAGE : LEAKAGE);
  }

  private filterHistory(): void {
    const { real, imag } = this.spectrum;
    const { real: responseReal, imag: responseImag } = this.response;
    copySignal(this.history, this.spectrum);
    this.fft.forward(real, imag);
    for (let bin = 0; bin < FFT_SIZE; bin++) {
      const x = real[bin] / FFT_SIZE;
      const y = imag[bin] / FFT_SIZE;
      const gainX = responseReal[bin];
      const gainY = responseImag[bin];
      real[bin] = x * gainX - y * gainY;
      imag[bin] = x * gainY + y * gainX;
    }
    copySignal(this.spectrum, this.filtered);
    this.fft.inverseUnscaled(this.filtered.real, this.filtered.imag);
  }

  constructor() {
    this.response.real.fill(1);
  }

  /** The error is what must be added to each output sample to give it the mean magnitude of its segment. */
  private transformError({ means, relativeVariances }: Envelope, maxVariance: number): void {
    [this.error, this.previousError] = [this.previousError, this.error];
    const { real, imag } = this.output;
    const errorReal = this.error.real.fill(0);
    const errorImag = this.error.imag.fill(0);
    const { sqrt } = Math;
    for (let segment = 0; segment < means.length; segment++) {
      const mean = means[segment];
      const weight = Math.min(1, maxVariance / relativeVariances[segment]) / FFT_SIZE;
      for (let index = segment * SEGMENT_SIZE, end = index + SEGMENT_SIZE; index < end; index++) {
        const x = real[index];
        const y = imag[index];
        const gain = weight * (mean / sqrt(x * x + y * y + MIN_POWER) - 1);
        errorReal[ECHO_TAP_COUNT + index] = gain * x;
        errorImag[ECHO_TAP_COUNT + index] = gain * y;
      }
    }
    this.fft.forward(errorReal, errorImag);
  }

  /** Adds the errors of both blocks in the history to `spectrum`, and returns the mean of the updated `binPowers`. */
  private limitSpectrum(): number {
    const { binPowers } = this;
    const { real, imag } = this.spectrum;
    const { real: errorReal, imag: errorImag } = this.error;
    const { real: previousReal, imag: previousImag } = this.previousError;
    let powerSum = 0;
    // The previous block has moved by half the FFT's length, which negates its odd bins.
    for (let bin = 0, sign = 1; bin < FFT_SIZE; bin++, sign = -sign) {
      const x = real[bin] + errorReal[bin] + sign * previousReal[bin];
      const y = imag[bin] + errorImag[bin] + sign * previousImag[bin];
      real[bin] = x;
      imag[bin] = y;
      // The power rises at once, so that a new tone cannot cause too large a step.
      const power = x * x + y * y;
      const excess = binPowers[bin] - power;
      const heldPower = excess > 0 ? power + (1 - POWER_SMOOTHING) * excess : power;
      binPowers[bin] = heldPower;
      powerSum += heldPower;
    }
    return powerSum / FFT_SIZE;
  }

  /** Replaces `spectrum` with the change of the taps: the remaining echo, negated and convolved with the taps. */
  private computeGradient(meanPower: number): void {
    const { binPowers } = this;
    const { real, imag } = this.spectrum;
    const { real: errorReal, imag: errorImag } = this.error;
    const { real: responseReal, imag: responseImag } = this.response;
    const powerFloor = REGULARIZATION * meanPower + MIN_POWER;
    for (let bin = 0; bin < FFT_SIZE; bin++) {
      const power = binPowers[bin] + powerFloor;
      const x = real[bin] / power;
      const y = imag[bin] / power;
      const errorX = errorReal[bin];
      const errorY = errorImag[bin];
      const echoX = errorX * x + errorY * y;
      const echoY = errorY * x - errorX * y;
      const gainX = responseReal[bin];
      const gainY = responseImag[bin];
      real[bin] = echoX * gainX - echoY * gainY;
      imag[bin] = echoX * gainY + echoY * gainX;
    }
    this.fft.inverseUnscaled(real, imag);
  }

  private updateTaps(leakage: number): void {
    const { stepSizes } = this;
    const { real, imag } = this.taps;
    const { real: gradientReal, imag: gradientImag } = this.spectrum;
    const retention = 1 - leakage;
    for (let index = 1; index < FFT_SIZE; index++) {
      const stepSize = stepSizes[index];
      if (stepSize === 0) continue;
      real[index] = retention * real[index] + stepSize * gradientReal[index];
      imag[index] = retention * imag[index] + stepSize * gradientImag[index];
    }
    // A fixed tap for the direct path keeps the picture from moving sideways.
    real[0] = 1;
    copySignal(this.taps, this.response);
    this.fft.forward(this.response.real, this.response.imag);
  }
}

/** Blends `other` into `block`, with a weight that rises from 0 to 1 or falls from 1 to 0. */
function crossFade(block: ComplexSignal, other: ComplexSignal, isRising: boolean): void {
  for (let index = 0; index < BLOCK_SIZE; index++) {
    const weight = isRising ? index / BLOCK_SIZE : 1 - index / BLOCK_SIZE;
    block.real[index] += weight * (other.real[index] - block.real[index]);
    block.imag[index] += weight * (other.imag[index] - block.imag[index]);
  }
}
