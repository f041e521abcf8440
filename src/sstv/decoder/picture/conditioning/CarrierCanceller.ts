/**
 * Subtracts one steady interfering tone. A notch would also remove the picture tones at that frequency. Instead the
 * block is rotated so that the carrier stands still: the constant-amplitude signal then traces a circle around it.
 */
import {
  copySignal,
  createComplexSignal,
  createSignalView,
  shiftFrequency,
  type ComplexSignal,
} from '../../../dsp/complexSignal';
import { Fft } from '../../../dsp/Fft';
import { clamp, computeLowerMedian, computeMean, computeMedian, createRange } from '../../../dsp/listMath';
import { createHannWindow } from '../../../dsp/windows';
import { BASEBAND_RATE } from '../../baseband';
import { measureEnvelope, MIN_POWER } from '../envelope';
import { BLOCK_SIZE, MAX_ADAPTED_HZ } from './block';
import { fitCircleCenter, type Point } from './fitCircleCenter';

/** At 1, a flat colour would make the carrier's mirror image as strong as the carrier. */
const MEAN_POWER_WEIGHT = 0.8;
const MAX_BIN = (MAX_ADAPTED_HZ * BLOCK_SIZE) / BASEBAND_RATE;
/** Per block. */
const SPECTRUM_SMOOTHING = 0.25;
/** Independent fits per block, whose agreement shows that the carrier is steady. */
const FIT_COUNT = 4;
const FIT_SIZE = BLOCK_SIZE / FIT_COUNT;
/** The largest RMS distance of those fits from their median, relative to the carrier's amplitude. */
const MAX_FIT_SPREAD = 0.5;
/** Subtracting a picture tone would raise the envelope variance; subtracting a carrier must lower it to this ratio. */
const MAX_RESIDUAL_RATIO = 0.9;
/** Blocks that must show the carrier before it is subtracted. */
const MIN_DETECTION_COUNT = 3;

export class CarrierCanceller {
  private readonly fft = new Fft(BLOCK_SIZE);
  private readonly window = createHannWindow(BLOCK_SIZE);
  private readonly logSpectrum = new Float32Array(BLOCK_SIZE);
  private readonly scratch = createComplexSignal(BLOCK_SIZE);
  private previousBin = 0;
  private detectionCount = 0;

  processBlock(block: ComplexSignal): void {
    const { means, variances, relativeVariances } = measureEnvelope(block);
    this.transformBeats(block, computeMean(means.map((mean, index) => mean * mean + variances[index])));
    const bin = this.findPeakBin();
    const radiansPerSample = (2 * Math.PI * bin) / BLOCK_SIZE;
    const binDistance = Math.abs(bin - this.previousBin);
    const isSteady = Math.min(binDistance, BLOCK_SIZE - binDistance) < 1;
    this.previousBin = bin;

    const phasor = isSteady ? this.fitPhasor(block, radiansPerSample) : null;
    if (phasor) subtractTone(block, phasor, radiansPerSample, this.scratch);
    const maxVariance = MAX_RESIDUAL_RATIO * computeMean(relativeVariances);
    if (phasor && computeMean(measureEnvelope(this.scratch).relativeVariances) < maxVariance) {
      this.detectionCount = Math.min(this.detectionCount + 1, 2 * MIN_DETECTION_COUNT);
      if (this.detectionCount >= MIN_DETECTION_COUNT) copySignal(this.scratch, block);
    } else {
      this.detectionCount = Math.max(this.detectionCount - 1, 0);
    }
  }

  /** The signal times its beat with the carrier is a tone at the carrier's frequency, whatever the picture shows. */
  private transformBeats({ real, imag }: ComplexSignal, meanPower: number): void {
    const blockSize = BLOCK_SIZE;
    const { window } = this;
    const { real: beatReal, imag: beatImag } = this.scratch;
    const powerScale = 1 / (meanPower + MIN_POWER);
    for (let index = 0; index < blockSize; index++) {
      const x = real[index];
      const y = imag[index];
      const weight = window[index] * ((x * x + y * y) * powerScale - MEAN_POWER_WEIGHT);
      beatReal[index] = x * weight;
      beatImag[index] = y * weight;
    }
    this.fft.forward(beatReal, beatImag);
  }

  /** Adds the latest spectrum to the average, and returns the fractional bin of the average's peak. */
  private findPeakBin(): number {
    const blockSize = BLOCK_SIZE;
    const minPower = MIN_POWER;
    const { logSpectrum } = this;
    const { real, imag } = this.scratch;
    const { log } = Math;
    let peakBin = 0;
    let peak = -Infinity;
    for (let bin = 0; bin < blockSize; bin++) {
      const x = real[bin];
      const y = imag[bin];
      const value = (1 - SPECTRUM_SMOOTHING) * logSpectrum[bin] + SPECTRUM_SMOOTHING * log(x * x + y * y + minPower);
      logSpectrum[bin] = value;
      if (value > peak && (bin < MAX_BIN || bin > blockSize - MAX_BIN)) {
        peak = value;
        peakBin = bin;
      }
    }
    const left = logSpectrum[(peakBin + blockSize - 1) % blockSize];
    const right = logSpectrum[(peakBin + 1) % blockSize];
    const curvature = 2 * logSpectrum[peakBin] - left - right;
    return curvature > 0 ? peakBin + clamp((right - left) / (2 * curvature), -0.5, 0.5) : peakBin;
  }

  /** Returns the carrier's value at the start of `block`, or null when the parts of the block disagree on it. */
  private fitPhasor(block: ComplexSignal, radiansPerSample: number): Point | null {
    shiftFrequency(block, -radiansPerSample, this.scratch);
    const centers = createRange(0, FIT_COUNT).map((index) =>
      fitCircleCenter(createSignalView(this.scratch, index * FIT_SIZE, FIT_SIZE)),
    );
    const x = computeCentralMean(centers.map((center) => center.x));
    const y = computeCentralMean(centers.map((center) => center.y));
    const squaredSpread = computeMean(centers.map((center) => (center.x - x) ** 2 + (center.y - y) ** 2));
    return squaredSpread < MAX_FIT_SPREAD ** 2 * (x * x + y * y) ? { x, y } : null;
  }
}

function computeCentralMean(values: number[]): number {
  return (computeMedian(values) + computeLowerMedian(values)) / 2;
}

function subtractTone(input: ComplexSignal, phasor: Point, radiansPerSample: number, output: ComplexSignal): void {
  const blockSize = BLOCK_SIZE;
  const { real, imag } = output;
  real.fill(-phasor.x);
  imag.fill(-phasor.y);
  shiftFrequency(output, radiansPerSample, output);
  for (let index = 0; index < blockSize; index++) {
    real[index] += input.real[index];
    imag[index] += input.imag[index];
  }
}
