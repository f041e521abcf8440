/** BT.601 conversion between RGB and YCbCr. All values are levels from 0 to 255, neither rounded nor clamped. */
import { MAX_LEVEL } from './tones';

/** The levels that a transmitter assigns to Y, Cb and Cr. */
export interface ColorRange {
  blackLevel: number;
  lumaSpan: number;
  chromaSpan: number;
}

/** Y from 16 to 235. Most SSTV software transmits this range, and so does the encoder. */
export const STUDIO_RANGE: ColorRange = { blackLevel: 16, lumaSpan: 219, chromaSpan: 224 };
export const FULL_RANGE: ColorRange = { blackLevel: 0, lumaSpan: MAX_LEVEL, chromaSpan: MAX_LEVEL };

/** Cb and Cr of a grey pixel. */
export const NEUTRAL_CHROMA = 128;

const RED_WEIGHT = 0.299;
const BLUE_WEIGHT = 0.114;
const GREEN_WEIGHT = 1 - RED_WEIGHT - BLUE_WEIGHT;
/** Spans of B − Y and R − Y, relative to the span of Y. */
const BLUE_DIFFERENCE_SPAN = 2 * (1 - BLUE_WEIGHT);
const RED_DIFFERENCE_SPAN = 2 * (1 - RED_WEIGHT);

function computeLuminance(red: number, green: number, blue: number): number {
  return RED_WEIGHT * red + GREEN_WEIGHT * green + BLUE_WEIGHT * blue;
}

/** Returns Y in the studio range. */
export function computeY(red: number, green: number, blue: number): number {
  return STUDIO_RANGE.blackLevel + (computeLuminance(red, green, blue) * STUDIO_RANGE.lumaSpan) / MAX_LEVEL;
}

/** Returns Cb in the studio range. */
export function computeCb(red: number, green: number, blue: number): number {
  const difference = (blue - computeLuminance(red, green, blue)) / BLUE_DIFFERENCE_SPAN;
  return NEUTRAL_CHROMA + (difference * STUDIO_RANGE.chromaSpan) / MAX_LEVEL;
}

/** Returns Cr in the studio range. */
export function computeCr(red: number, green: number, blue: number): number {
  const difference = (red - computeLuminance(red, green, blue)) / RED_DIFFERENCE_SPAN;
  return NEUTRAL_CHROMA + (difference * STUDIO_RANGE.chromaSpan) / MAX_LEVEL;
}

/** Weights of three planes and a constant, whose sum is one of R, G and B. */
export type ChannelWeights = readonly [first: number, second: number, third: number, constant: number];
export type RgbMatrix = readonly [red: ChannelWeights, green: ChannelWeights, blue: ChannelWeights];

/** Returns the matrix that converts the planes Y, Cb and Cr in `range` to RGB. */
export function createRgbMatrix(range: ColorRange): RgbMatrix {
  const lumaGain = MAX_LEVEL / range.lumaSpan;
  const cbGain = (BLUE_DIFFERENCE_SPAN * MAX_LEVEL) / range.chromaSpan;
  const crGain = (RED_DIFFERENCE_SPAN * MAX_LEVEL) / range.chromaSpan;
  const createWeights = (cbWeight: number, crWeight: number): ChannelWeights => [
    lumaGain,
    cbWeight,
    crWeight,
    -lumaGain * range.blackLevel - (cbWeight + crWeight) * NEUTRAL_CHROMA,
  ];
  return [
    createWeights(0, crGain),
    createWeights((-cbGain * BLUE_WEIGHT) / GREEN_WEIGHT, (-crGain * RED_WEIGHT) / GREEN_WEIGHT),
    createWeights(cbGain, 0),
  ];
}
