/**
 * Streams one plane through the two-dimensional block transform and back. Rows go in one band at a time. Each band
 * completes a strip, whose spectra the caller may change, and the band before it then comes out.
 */
import { createComplexSignal, type ComplexSignal } from '../../../dsp/complexSignal';
import { Fft } from '../../../dsp/Fft';
import { createSineWindow } from '../../../dsp/windows';
import type { NoisyRow } from '../noisyRow';
import {
  BAND_HEIGHT,
  BINS_PER_BLOCK,
  BLOCK_HEIGHT,
  BLOCK_WIDTH,
  countBlocks,
  HORIZONTAL_BIN_COUNT,
  type BlockSpectra,
} from './blockSpectra';
import { RowTransform } from './RowTransform';

const VERTICAL_WINDOW = createSineWindow(BLOCK_HEIGHT);
const VERTICAL_WINDOW_SUM = VERTICAL_WINDOW.reduce((sum, weight) => sum + weight);

/** The horizontal spectrum of a row of ones. */
const FLAT_SPECTRUM = { real: createSineWindow(BLOCK_WIDTH), imag: new Float32Array(BLOCK_WIDTH) };
new Fft(BLOCK_WIDTH).forward(FLAT_SPECTRUM.real, FLAT_SPECTRUM.imag);

export class StripTransform {
  private readonly rowTransform: RowTransform;
  private readonly verticalFft: Fft;
  /** The horizontal spectra of the strip's rows. */
  private readonly input: ComplexSignal;
  private readonly inputNoisePowers: Float32Array;
  /** The same for the overlapping sum of the filtered strips. */
  private readonly output: ComplexSignal;
  private readonly spectra: BlockSpectra;
  private readonly blockMeans: Float32Array;

  constructor(width: number) {
    const blockCount = countBlocks(width);
    const binCount = blockCount * BINS_PER_BLOCK;
    this.rowTransform = new RowTransform(width);
    this.verticalFft = new Fft(BLOCK_HEIGHT, binCount / BLOCK_HEIGHT);
    this.input = createComplexSignal(binCount);
    this.inputNoisePowers = new Float32Array(binCount);
    this.output = createComplexSignal(binCount);
    this.spectra = { ...createComplexSignal(binCount), noisePowers: new Float32Array(binCount / BLOCK_HEIGHT) };
    this.blockMeans = new Float32Array(blockCount);
  }

  /** Moves the strip down by one band, whose `BAND_HEIGHT` rows are `rows`. */
  pushBand(rows: NoisyRow[]): void {
    const { input, inputNoisePowers } = this;
    for (const values of [input.real, input.imag, inputNoisePowers]) values.set(values.subarray(BAND_HEIGHT));
    rows.forEach((row, index) => this.rowTransform.analyzeRow(row, BAND_HEIGHT + index, input, inputNoisePowers));
  }

  analyzeStrip(): BlockSpectra {
    const horizontalBinCount = HORIZONTAL_BIN_COUNT;
    const blockHeight = BLOCK_HEIGHT;
    const { inputNoisePowers, blockMeans } = this;
    const { real: inputReal, imag: inputImag } = this.input;
    const { real, imag, noisePowers } = this.spectra;
    const window = VERTICAL_WINDOW;
    let index = 0;
    for (let block = 0; block < blockMeans.length; block++) {
      const mean = this.computeBlockMean(block);
      blockMeans[block] = mean;
      for (let bin = 0; bin < horizontalBinCount; bin++) {
        const meanX = mean * FLAT_SPECTRUM.real[bin];
        const meanY = mean * FLAT_SPECTRUM.imag[bin];
        let noisePower = 0;
        for (let row = 0; row < blockHeight; row++, index++) {
          const weight = window[row];
          real[index] = weight * (inputReal[index] - meanX);
          imag[index] = weight * (inputImag[index] - meanY);
          noisePower += weight * weight * inputNoisePowers[index];
        }
        noisePowers[block * horizontalBinCount + bin] = noisePower;
      }
    }
    this.verticalFft.forward(real, imag);
    return this.spectra;
  }

  /** Inverts `analyzeStrip`, and adds the strip's upper band to the lower band of the previous strip. */
  synthesizeStrip(): void {
    const horizontalBinCount = HORIZONTAL_BIN_COUNT;
    const blockHeight = BLOCK_HEIGHT;
    const bandHeight = BAND_HEIGHT;
    const { blockMeans } = this;
    const { real, imag } = this.spectra;
    const { real: outputReal, imag: outputImag } = this.output;
    const window = VERTICAL_WINDOW;
    this.verticalFft.inverseUnscaled(real, imag);
    let start = 0;
    for (let block = 0; block < blockMeans.length; block++) {
      for (let bin = 0; bin < horizontalBinCount; bin++, start += blockHeight) {
        const meanX = blockMeans[block] * FLAT_SPECTRUM.real[bin];
        const meanY = blockMeans[block] * FLAT_SPECTRUM.imag[bin];
        for (let row = 0; row < bandHeight; row++) {
          const upper = start + row;
          const lower = upper + bandHeight;
          const upperWeight = window[row];
          const lowerWeight = window[row + bandHeight];
          outputReal[upper] = outputReal[lower] + upperWeight * (real[upper] / blockHeight + upperWeight * meanX);
          outputImag[upper] = outputImag[lower] + upperWeight * (imag[upper] / blockHeight + upperWeight * meanY);
          outputReal[lower] = lowerWeight * (real[lower] / blockHeight + lowerWeight * meanX);
          outputImag[lower] = lowerWeight * (imag[lower] / blockHeight + lowerWeight * meanY);
        }
      }
    }
  }

  /** Writes the levels of the upper band, which is complete after two consecutive strips, to `rows`. */
  readBand(rows: Float32Array[]): void {
    for (let row = 0; row < BAND_HEIGHT; row += 2)
      this.rowTransform.synthesizeRowPair(this.output, row, rows[row], rows[row + 1]);
  }

  private computeBlockMean(block: number): number {
    let sum = 0;
    for (let row = 0; row < BLOCK_HEIGHT; row++)
      sum += VERTICAL_WINDOW[row] * this.input.real[block * BINS_PER_BLOCK + row];
    return sum / (VERTICAL_WINDOW_SUM * FLAT_SPECTRUM.real[0]);
  }
}
