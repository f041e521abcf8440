/** Converts the pixels of one scan to tone frequencies. */
import { computeCb, computeCr, computeY, type ChannelWeights } from '../color';
import type { Channel, ScanSegment } from '../modes';
import { BLACK_HZ, HZ_PER_LEVEL } from '../tones';

/**
 * Every channel's level is an affine function of R, G and B, and so is its frequency. Sampling `computeLevel` once
 * gives that function's weights in Hz, which spares the scan loop a function call per pixel.
 */
function createFrequencyWeights(computeLevel: (red: number, green: number, blue: number) => number): ChannelWeights {
  const blackLevel = computeLevel(0, 0, 0);
  return [
    (computeLevel(1, 0, 0) - blackLevel) * HZ_PER_LEVEL,
    (computeLevel(0, 1, 0) - blackLevel) * HZ_PER_LEVEL,
    (computeLevel(0, 0, 1) - blackLevel) * HZ_PER_LEVEL,
    BLACK_HZ + blackLevel * HZ_PER_LEVEL,
  ];
}

const FREQUENCY_WEIGHTS: Record<Channel, ChannelWeights> = {
  red: createFrequencyWeights((red) => red),
  green: createFrequencyWeights((_red, green) => green),
  blue: createFrequencyWeights((_red, _green, blue) => blue),
  y: createFrequencyWeights(computeY),
  cb: createFrequencyWeights(computeCb),
  cr: createFrequencyWeights(computeCr),
};

/** Returns one frequency per column of the RGBA `pixels`. `lineRow` is the first image row of the scan's line. */
export function computeScanFrequencies(
  scan: ScanSegment,
  pixels: Uint8Array,
  width: number,
  lineRow: number,
): Float64Array {
  const { channel, rowOffset, rowCount } = scan;
  const [redHz, greenHz, blueHz, constantHz] = FREQUENCY_WEIGHTS[channel];
  const rowStride = width * 4;
  const startOffset = (lineRow + rowOffset) * rowStride;
  const endOffset = startOffset + rowCount * rowStride;
  const frequenciesHz = new Float64Array(width);
  for (let column = 0; column < width; column++) {
    let sumHz = 0;
    for (let offset = startOffset + column * 4; offset < endOffset; offset += rowStride) {
      sumHz += redHz * pixels[offset] + greenHz * pixels[offset + 1] + blueHz * pixels[offset + 2];
    }
    frequenciesHz[column] = constantHz + sumHz / rowCount;
  }
  return frequenciesHz;
}
