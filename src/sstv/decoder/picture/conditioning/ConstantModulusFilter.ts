/**
 * A filter of 256 ms, computed by overlap-save, that adapts until its output has a constant amplitude.
 * The envelope error is correlated with the amplitude-limited output, and not with the input as in the textbook form.
 * Noise has no such correlation, so the filter learns echo only, and does not turn into a band-pass that hides noise.
 */
import { copySignal, createComplexSignal, createSignalView, type ComplexSignal } from '../../../dsp/complexSignal';
import { Fft } from '../../../dsp/Fft';
import { getSignedIndex } from '../../../dsp/fftBins';
import { computeMedian } from '../../../dsp/listMath';
import { BASEBAND_RATE } from '../../baseband';
import { MIN_POWER, SEGMENT_SIZE, type Envelope } from '../envelope';
import { BLOCK_SIZE, MAX_ADAPTED_HZ } from './block';

export const HISTORY_SIZE = 2 * BLOCK_SIZE;
/** Taps before and after that of the direct path. */
export const PRECURSOR_TAP_COUNT = 128;
export const ECHO_TAP_COUNT = BLOCK_SIZE - PRECURSOR_TAP_COUNT;
const MAX_ADAPTED_BIN = Math.round((MAX_ADAPTED_HZ * HISTORY_SIZE) / BASEBAND_RATE);

const STEP_SIZE = 2.6;
/** Echo weakens with its delay, and so does each tap's step, which keeps noise out of the late taps. */
const STEP_DECAY_TAP_COUNT = 300;
const PRECURSOR_STEP_RATIO = 0.2;
/** Relative to the mean bin power. It limits the step in bins that hold little signal. */
const REGULARIZATION = 0.5;
/** Per block. */
const POWER_SMOOTHING = 0.3;
/** Leakage per squared tap energy. Useful taps have an energy below 1; far larger ones only amplify noise. */
const ENERGY_LEAKAGE = 0.1;
/** A segment with more than this multiple of the median variance is a static crash, and gets less weight. */
const MAX_VARIANCE_RATIO = 8;

function computeStepSize(index: number): number {
  const lag = getSignedIndex(index, HISTORY_SIZE);
  return STEP_SIZE * Math.exp(-Math.abs(lag) / STEP_DECAY_TAP_COUNT) * (lag < 0 ? PRECURSOR_STEP_RATIO : 1);
}

export class ConstantModulusFilter {
  private readonly fft = new Fft(HISTORY_SIZE);
  private readonly stepSizes = new Float32Array(HISTORY_SIZE).map((_, index) => computeStepSize(index) / HISTORY_SIZE);
  private readonly taps = createComplexSignal(HISTORY_SIZE);
  private readonly response = { real: new Float32Array(HISTORY_SIZE).fill(1), imag: new Float32Array(HISTORY_SIZE) };
  /** The spectrum of the output, and then of the amplitude-limited output. Both are divided by `HISTORY_SIZE`. */
  private readonly spectrum = createComplexSignal(HISTORY_SIZE);
  private readonly filtered = createComplexSignal(HISTORY_SIZE);
  private readonly output = createSignalView(this.filtered, ECHO_TAP_COUNT, BLOCK_SIZE);
  private readonly binPowers = new Float32Array(HISTORY_SIZE);
  private error = createComplexSignal(HISTORY_SIZE);
  private previousError = createComplexSignal(HISTORY_SIZE);
  private tapEnergy = 0;

  /** Returns the filtered block that starts `ECHO_TAP_COUNT` samples into `history`. Its buffers are reused. */
  filterHistory(history: ComplexSignal): ComplexSignal {
    const { real, imag } = this.spectrum;
    const { real: responseReal, imag: responseImag } = this.response;
    copySignal(history, this.spectrum);
    this.fft.forward(real, imag);
    for (let bin = 0; bin < HISTORY_SIZE; bin++) {
      const x = real[bin] / HISTORY_SIZE;
      const y = imag[bin] / HISTORY_SIZE;
      const gainX = responseReal[bin];
      const gainY = responseImag[bin];
      real[bin] = x * gainX - y * gainY;
      imag[bin] = x * gainY + y * gainX;
    }
    copySignal(this.spectrum, this.filtered);
    this.fft.inverseUnscaled(this.filtered.real, this.filtered.imag);
    return this.output;
  }

  /** `envelope` is that of the latest output. The taps lose the fraction `leakage`. */
  adaptTaps(envelope: Envelope, leakage: number): void {
    this.transformError(envelope);
    this.computeGradient(this.limitSpectrum());
    this.updateTaps((1 - leakage) / (1 + ENERGY_LEAKAGE * this.tapEnergy ** 2));
  }

  /** The error is what must be added to each output sample to give it the mean magnitude of its segment. */
  private transformError({ means, relativeVariances }: Envelope): void {
    const minPower = MIN_POWER;
    const maxVariance = MAX_VARIANCE_RATIO * computeMedian(relativeVariances);
    [this.error, this.previousError] = [this.previousError, this.error];
    const { real, imag } = this.output;
    const errorReal = this.error.real.fill(0);
    const errorImag = this.error.imag.fill(0);
    const { sqrt } = Math;
    for (let segment = 0; segment < means.length; segment++) {
      const mean = means[segment];
      const weight = Math.min(1, maxVariance / relativeVariances[segment]) / HISTORY_SIZE;
      for (let index = segment * SEGMENT_SIZE, end = index + SEGMENT_SIZE; index < end; index++) {
        const x = real[index];
        const y = imag[index];
        const gain = weight * (mean / sqrt(x * x + y * y + minPower) - 1);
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
    for (let bin = 0, sign = 1; bin < HISTORY_SIZE; bin++, sign = -sign) {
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
    return powerSum / HISTORY_SIZE;
  }

  /** Replaces `spectrum` with the change of the taps: the remaining echo, negated and convolved with the taps. */
  private computeGradient(meanPower: number): void {
    const { binPowers } = this;
    const { real, imag } = this.spectrum;
    const { real: errorReal, imag: errorImag } = this.error;
    const { real: responseReal, imag: responseImag } = this.response;
    const powerFloor = REGULARIZATION * meanPower + MIN_POWER;
    for (let bin = 0; bin < HISTORY_SIZE; bin++) {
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
    real.fill(0, MAX_ADAPTED_BIN, -MAX_ADAPTED_BIN);
    imag.fill(0, MAX_ADAPTED_BIN, -MAX_ADAPTED_BIN);
    this.fft.inverseUnscaled(real, imag);
  }

  private updateTaps(retention: number): void {
    const { stepSizes } = this;
    const { real, imag } = this.taps;
    const { real: gradientReal, imag: gradientImag } = this.spectrum;
    let energy = 0;
    for (let lag = -PRECURSOR_TAP_COUNT; lag <= ECHO_TAP_COUNT; lag++) {
      if (lag === 0) continue;
      const index = lag < 0 ? lag + HISTORY_SIZE : lag;
      const x = retention * real[index] + stepSizes[index] * gradientReal[index];
      const y = retention * imag[index] + stepSizes[index] * gradientImag[index];
      real[index] = x;
      imag[index] = y;
      energy += x * x + y * y;
    }
    this.tapEnergy = energy;
    // A fixed tap for the direct path keeps the picture from moving sideways.
    real[0] = 1;
    copySignal(this.taps, this.response);
    this.fft.forward(this.response.real, this.response.imag);
  }
}
