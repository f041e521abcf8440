/**
 * The horizontal half of the block transform. Each complex FFT carries two real rows: a row and its noise on the way
 * in, and two rows on the way out. Spectra are stored by block, then horizontal bin, then row.
 */
import { createComplexSignal, type ComplexSignal } from '../../../dsp/complexSignal';
import { ShortTimeFft } from '../../../dsp/ShortTimeFft';
import type { NoisyRow } from '../noisyRow';
import { BLOCK_HEIGHT, BLOCK_WIDTH, countBlocks } from './blockSpectra';

const HALF_WIDTH = BLOCK_WIDTH / 2;
/**
 * The noise row misses the errors of the reference carrier, which are white and appear only in strong noise. They have
 * this variance, in squared levels, at an error power of 1, and grow with this power of it.
 */
const CLICK_VARIANCE = 2200;
const CLICK_EXPONENT = 2.5;

export class RowTransform {
  private readonly transform: ShortTimeFft;
  private readonly padded: ComplexSignal;
  private readonly frames: ComplexSignal;

  constructor(width: number) {
    this.transform = new ShortTimeFft(BLOCK_WIDTH, countBlocks(width));
    this.padded = createComplexSignal(this.transform.signalLength);
    this.frames = createComplexSignal(this.transform.spectraLength);
  }

  /** Writes the spectra of `row` and the power spectra of its noise, as row `rowIndex` of the strip. */
  analyzeRow(row: NoisyRow, rowIndex: number, strip: ComplexSignal, noisePowers: Float32Array): void {
    const blockWidth = BLOCK_WIDTH;
    const blockHeight = BLOCK_HEIGHT;
    const { real, imag } = this.frames;
    const { real: stripReal, imag: stripImag } = strip;
    padByReflection(row.levels, this.padded.real);
    padByReflection(row.noise, this.padded.imag);
    this.transform.analyze(this.padded, this.frames);
    let target = rowIndex;
    for (let start = 0; start < real.length; start += blockWidth) {
      const clickPower = blockWidth * CLICK_VARIANCE * sampleErrorPower(row.errorPowers, start / 2) ** CLICK_EXPONENT;
      for (let bin = 0; bin <= HALF_WIDTH; bin++, target += blockHeight) {
        const mirror = bin === 0 ? start : start + blockWidth - bin;
        const x = real[start + bin];
        const y = imag[start + bin];
        const levelX = (x + real[mirror]) / 2;
        const levelY = (y - imag[mirror]) / 2;
        stripReal[target] = levelX;
        stripImag[target] = levelY;
        noisePowers[target] = (x - levelX) * (x - levelX) + (y - levelY) * (y - levelY) + clickPower;
      }
    }
  }

  /** Converts rows `rowIndex` and `rowIndex + 1` of the strip to levels. */
  synthesizeRowPair(strip: ComplexSignal, rowIndex: number, upperRow: Float32Array, lowerRow: Float32Array): void {
    const blockWidth = BLOCK_WIDTH;
    const blockHeight = BLOCK_HEIGHT;
    const { real, imag } = this.frames;
    const { real: stripReal, imag: stripImag } = strip;
    let source = rowIndex;
    for (let start = 0; start < real.length; start += blockWidth) {
      for (let bin = 0; bin <= HALF_WIDTH; bin++, source += blockHeight) {
        const mirror = bin === 0 ? start : start + blockWidth - bin;
        const upperX = stripReal[source];
        const upperY = stripImag[source];
        const lowerX = stripReal[source + 1];
        const lowerY = stripImag[source + 1];
        real[start + bin] = upperX - lowerY;
        imag[start + bin] = lowerX + upperY;
        real[mirror] = upperX + lowerY;
        imag[mirror] = lowerX - upperY;
      }
    }
    this.transform.synthesize(this.frames, { real: upperRow, imag: lowerRow });
  }
}

function padByReflection(row: Float32Array, padded: Float32Array): void {
  const width = row.length;
  padded.set(row, HALF_WIDTH);
  for (let index = 0; index < HALF_WIDTH; index++) {
    padded[HALF_WIDTH - 1 - index] = row[index];
    padded[HALF_WIDTH + width + index] = row[width - 1 - index];
  }
}

/** Returns the mean error power of the block around `centerColumn`. It is smooth, so two samples are enough. */
function sampleErrorPower(errorPowers: Float32Array, centerColumn: number): number {
  const left = Math.max(0, centerColumn - BLOCK_WIDTH / 8);
  const right = Math.min(errorPowers.length - 1, centerColumn + BLOCK_WIDTH / 8);
  return (errorPowers[left] + errorPowers[right]) / 2;
}
