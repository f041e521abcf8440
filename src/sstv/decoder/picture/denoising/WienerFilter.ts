/**
 * Scales each bin of a strip's spectra by snr / (1 + snr). The SNR is the power of the bin and its neighbours above the
 * measured noise, discounted where a typical picture would have far less power than that noise.
 * Without noise every gain is 1.
 */
import { getSignedIndex } from '../../../dsp/fftBins';
import {
  BINS_PER_BLOCK,
  BLOCK_HEIGHT,
  BLOCK_WIDTH,
  countBlocks,
  HORIZONTAL_BIN_COUNT,
  type BlockSpectra,
} from './blockSpectra';

/** A bin's neighbourhood is 3 vertical bins by this many horizontal bins on each side. */
const HORIZONTAL_RADIUS = 2;
const NEIGHBOR_COUNT = 3 * (2 * HORIZONTAL_RADIUS + 1);
/** The weight of a bin's own power against the mean of its neighbourhood. */
const CENTER_WEIGHT = 0.27;
/** This multiple of the noise power is subtracted, so that random peaks of noise rarely pass. */
const OVERSUBTRACTION = 1.45;
/** A typical picture's power at 0.1 cycles per pixel, in squared levels, and the exponent of its fall with frequency. */
const LUMA_PRIOR = 850;
const CHROMA_PRIOR = 20;
const PRIOR_EXPONENT = 3.8;
/** The prior grows with a block's mean SNR, starting from this multiple in a flat block. */
const MIN_ACTIVITY = 0.08;
/** Colour changes where brightness does, so this fraction of a luma bin's power is expected in chroma. */
const LUMA_GUIDE_WEIGHT = 0.05;
/** The correlation between the noise of two rows that repeat one scan. Just below 1, so that no bin is noiseless. */
const REPEATED_ROW_CORRELATION = 0.95;
const MIN_NOISE_POWER = 1e-3;

const PRIOR_SHAPE = new Float32Array(BINS_PER_BLOCK).map((_, index) => {
  const horizontal = Math.floor(index / BLOCK_HEIGHT) / BLOCK_WIDTH;
  const vertical = getSignedIndex(index % BLOCK_HEIGHT, BLOCK_HEIGHT) / BLOCK_HEIGHT;
  const frequency = Math.max(Math.hypot(horizontal, vertical), 0.1 / BLOCK_WIDTH);
  return BLOCK_WIDTH * BLOCK_HEIGHT * (0.1 / frequency) ** PRIOR_EXPONENT;
});

/** How a plane differs from bin to bin in the vertical direction. */
interface VerticalProfile {
  noiseGains: Float32Array;
  signalGains: Float32Array;
}

/**
 * Repeating each scan in two rows moves its noise to the low vertical frequencies. The signal gains are those of the
 * filter (−1, 2, 6, 2, −1) / 8, which turns the repetition into an interpolation.
 */
function createVerticalProfile(rowsPerScan: number): VerticalProfile {
  const angles = new Float32Array(BLOCK_HEIGHT).map((_, bin) => (2 * Math.PI * bin) / BLOCK_HEIGHT);
  const isRepeated = rowsPerScan > 1;
  return {
    noiseGains: angles.map((angle) => (isRepeated ? 1 + REPEATED_ROW_CORRELATION * Math.cos(angle) : 1)),
    signalGains: angles.map((angle) => (isRepeated ? (3 + 2 * Math.cos(angle) - Math.cos(2 * angle)) / 4 : 1)),
  };
}

export class WienerFilter {
  private readonly lumaProfile = createVerticalProfile(1);
  private readonly chromaProfile: VerticalProfile;
  private readonly lumaPowers: Float32Array;
  /** Each bin's power over its noise power, for one block. */
  private readonly ratios = new Float32Array(BINS_PER_BLOCK);
  /** Sums of three vertically adjacent ratios, with the outer horizontal bins repeated on both sides. */
  private readonly verticalSums = new Float64Array(BINS_PER_BLOCK + 2 * HORIZONTAL_RADIUS * BLOCK_HEIGHT);

  constructor(width: number, chromaRowsPerScan: number) {
    this.chromaProfile = createVerticalProfile(chromaRowsPerScan);
    this.lumaPowers = new Float32Array(countBlocks(width) * BINS_PER_BLOCK);
  }

  /** Filters `spectra` in place. A strip's luma must be filtered before its chroma. */
  filterStrip(spectra: BlockSpectra, isLuma: boolean): void {
    for (let block = 0; block * BINS_PER_BLOCK < spectra.real.length; block++) {
      const meanRatio = this.measureRatios(spectra, block, isLuma ? this.lumaProfile : this.chromaProfile);
      const activity = MIN_ACTIVITY + Math.max(0, meanRatio - 1);
      this.applyGains(spectra, block, isLuma, activity * (isLuma ? LUMA_PRIOR : CHROMA_PRIOR));
    }
  }

  /** Fills `ratios` and `verticalSums`, and returns the mean ratio. */
  private measureRatios(
    { real, imag, noisePowers }: BlockSpectra,
    block: number,
    { noiseGains }: VerticalProfile,
  ): number {
    const binsPerBlock = BINS_PER_BLOCK;
    const { ratios, verticalSums } = this;
    const height = BLOCK_HEIGHT;
    const padding = HORIZONTAL_RADIUS * height;
    const blockStart = block * binsPerBlock;
    let ratioSum = 0;
    for (let start = 0; start < binsPerBlock; start += height) {
      const noisePower = noisePowers[(blockStart + start) / height] + MIN_NOISE_POWER;
      for (let vertical = 0, index = blockStart + start; vertical < height; vertical++, index++) {
        const x = real[index];
        const y = imag[index];
        ratios[start + vertical] = (x * x + y * y) / (noisePower * noiseGains[vertical]);
      }
      // The vertical spectrum is periodic, so the first and the last bin are adjacent.
      let above = ratios[start];
      let current = ratios[start + height - 1];
      for (let bin = start + height - 1; bin >= start; bin--) {
        const below = ratios[bin > start ? bin - 1 : start + height - 1];
        verticalSums[padding + bin] = above + current + below;
        ratioSum += current;
        above = current;
        current = below;
      }
    }
    for (let bin = 0; bin < padding; bin++) {
      verticalSums[padding - 1 - bin] = verticalSums[padding - 1 - bin + height];
      verticalSums[padding + binsPerBlock + bin] = verticalSums[padding + binsPerBlock + bin - height];
    }
    return ratioSum / binsPerBlock;
  }

  private applyGains(
    { real, imag, noisePowers }: BlockSpectra,
    block: number,
    isLuma: boolean,
    priorScale: number,
  ): void {
    const binsPerBlock = BINS_PER_BLOCK;
    const { ratios, verticalSums, lumaPowers } = this;
    const { noiseGains, signalGains } = isLuma ? this.lumaProfile : this.chromaProfile;
    const height = BLOCK_HEIGHT;
    const windowSpan = 2 * HORIZONTAL_RADIUS * height;
    const neighborWeight = (1 - CENTER_WEIGHT) / NEIGHBOR_COUNT;
    const blockStart = block * binsPerBlock;
    for (let vertical = 0; vertical < height; vertical++) {
      const noiseGain = noiseGains[vertical];
      const signalGain = signalGains[vertical];
      let neighborSum = 0;
      for (let bin = vertical; bin < windowSpan; bin += height) neighborSum += verticalSums[bin];
      let noiseIndex = block * HORIZONTAL_BIN_COUNT;
      for (let bin = vertical; bin < binsPerBlock; bin += height, noiseIndex++) {
        const index = blockStart + bin;
        neighborSum += verticalSums[bin + windowSpan];
        const excess = CENTER_WEIGHT * ratios[bin] + neighborWeight * neighborSum - OVERSUBTRACTION;
        neighborSum -= verticalSums[bin];
        const noisePower = (noisePowers[noiseIndex] + MIN_NOISE_POWER) * noiseGain;
        let snr = isLuma ? 0 : (LUMA_GUIDE_WEIGHT * lumaPowers[index]) / noisePower;
        if (excess > 0) snr += excess / (1 + noisePower / (priorScale * PRIOR_SHAPE[bin]));
        const gain = (signalGain * snr) / (1 + snr);
        const x = gain * real[index];
        const y = gain * imag[index];
        real[index] = x;
        imag[index] = y;
        if (isLuma) lumaPowers[index] = x * x + y * y;
      }
    }
  }
}
