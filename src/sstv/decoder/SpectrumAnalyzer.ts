/** Short-time spectra of the baseband, for the waterfall and for telling video from other signals. */
import type { ComplexRingBuffer } from '../dsp/ComplexRingBuffer';
import { Fft } from '../dsp/Fft';
import { createHannWindow } from '../dsp/windows';
import { CENTER_HZ } from '../tones';
import { BASEBAND_RATE, SAMPLES_PER_MS } from './baseband';

export const SPECTRUM_MIN_HZ = 1000;
export const SPECTRUM_MAX_HZ = 2500;
/** The level of digital silence. */
const SPECTRUM_FLOOR_DB = -140;

const FFT_SIZE = 512;
const BIN_WIDTH_HZ = BASEBAND_RATE / FFT_SIZE;
export const SPECTRUM_BIN_COUNT = Math.round((SPECTRUM_MAX_HZ - SPECTRUM_MIN_HZ) / BIN_WIDTH_HZ);
export const SPECTRUM_WINDOW_LENGTH = 85 * SAMPLES_PER_MS;

const MIN_POWER = 10 ** (SPECTRUM_FLOOR_DB / 10);
/** A Hann window with a sum of 1, so that a full-scale sine reads 0 dB. */
const WINDOW = createHannWindow(SPECTRUM_WINDOW_LENGTH).map((weight) => (2 * weight) / SPECTRUM_WINDOW_LENGTH);

/** Returns the signed FFT bin of an audio frequency. */
function getBin(frequencyHz: number): number {
  return Math.round((frequencyHz - CENTER_HZ) / BIN_WIDTH_HZ);
}

export class SpectrumAnalyzer {
  private readonly fft = new Fft(FFT_SIZE);
  private readonly real = new Float32Array(FFT_SIZE);
  private readonly imag = new Float32Array(FFT_SIZE);
  private readonly levelsDb = new Float32Array(SPECTRUM_BIN_COUNT);

  constructor(private readonly baseband: ComplexRingBuffer) {}

  /** Returns the levels of the latest window in dBFS, in a buffer that the next call reuses. */
  computeLevelsDb(): Float32Array {
    const { real, imag, levelsDb } = this;
    const { log10 } = Math;
    this.transformWindow(this.baseband.endIndex - SPECTRUM_WINDOW_LENGTH);
    const firstBin = getBin(SPECTRUM_MIN_HZ);
    for (let index = 0; index < SPECTRUM_BIN_COUNT; index++) {
      const bin = (firstBin + index) & (FFT_SIZE - 1);
      levelsDb[index] = 10 * log10(real[bin] * real[bin] + imag[bin] * imag[bin] + MIN_POWER);
    }
    return levelsDb;
  }

  /** Returns the fraction of the power of the window at `startIndex` that lies between `minHz` and `maxHz`. */
  measureBandRatio(startIndex: number, minHz: number, maxHz: number): number {
    this.transformWindow(Math.round(startIndex));
    return this.sumPower(getBin(minHz), getBin(maxHz)) / (this.sumPower(0, FFT_SIZE) + MIN_POWER);
  }

  private sumPower(startBin: number, endBin: number): number {
    const { real, imag } = this;
    let power = 0;
    for (let signedBin = startBin; signedBin < endBin; signedBin++) {
      const bin = signedBin & (FFT_SIZE - 1);
      power += real[bin] * real[bin] + imag[bin] * imag[bin];
    }
    return power;
  }

  private transformWindow(startIndex: number): void {
    const { real, imag } = this;
    this.baseband.read(startIndex, SPECTRUM_WINDOW_LENGTH, real, imag);
    for (let index = 0; index < SPECTRUM_WINDOW_LENGTH; index++) {
      const weight = WINDOW[index];
      real[index] *= weight;
      imag[index] *= weight;
    }
    this.fft.forward(real.fill(0, SPECTRUM_WINDOW_LENGTH), imag.fill(0, SPECTRUM_WINDOW_LENGTH));
  }
}
