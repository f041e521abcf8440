/** Reads a VIS header with soft decisions, so that a clearly wrong header differs from a noisy one. */
import { computeMean, computeSum, createRange } from '../../dsp/listMath';
import { type Mode, MODES } from '../../modes';
import {
  CENTER_HZ,
  encodeVisBits,
  SYNC_HZ,
  VIS_BIT_MS,
  VIS_DATA_BIT_COUNT,
  VIS_LEADER_MS,
  VIS_ONE_HZ,
  VIS_ZERO_HZ,
} from '../../tones';
import { SAMPLES_PER_MS } from '../baseband';
import type { ToneMeter, ToneSpan } from '../ToneMeter';

export const BIT_LENGTH = VIS_BIT_MS * SAMPLES_PER_MS;
/** The header's position is known to half a frame hop, so this much is left out at each end of a bit. */
const BIT_GUARD_LENGTH = 2 * SAMPLES_PER_MS;
export const BIT_SPAN_LENGTH = BIT_LENGTH - 2 * BIT_GUARD_LENGTH;

/** Slots are bit periods, counted from the start bit. Some encoders' leader is only one slot long. */
const CODE_SLOTS = createRange(1, VIS_DATA_BIT_COUNT + 2);
const EARLY_LEADER_SLOTS = createRange(1 - VIS_LEADER_MS / VIS_BIT_MS, -1);

/** The mean ratio of a header at −9 dB SNR. */
const MIN_TONE_RATIO = 0.11;
/** Three times the mean ratio of noise. The leader, the start bit and all code bits but one must reach it. */
const MIN_SLOT_RATIO = 0.045;
/** A bit is clear when its tone exceeds the other by this ratio, and by this factor. */
const CLEAR_BIT_MARGIN = 0.2;
const CLEAR_BIT_FACTOR = 5;
/** The most that a supported code may contradict the bits, as a fraction of one typical bit. */
const MAX_CONTRADICTION = 0.4;

export interface Header {
  startBitIndex: number;
  offsetHz: number;
  /** The mean tone ratio of the slots. */
  toneRatio: number;
  /** Null when the bits name no supported mode. */
  mode: Mode | null;
  /** True when every bit is beyond doubt. */
  isClear: boolean;
}

/** Returns null unless the tones at `startBitIndex` form a header within 30 Hz of `approximateOffsetHz`. */
export function readHeader(meter: ToneMeter, startBitIndex: number, approximateOffsetHz: number): Header | null {
  let offsetHz = approximateOffsetHz;
  const getSpan = (slot: number, nominalHz: number): ToneSpan => ({
    startIndex: startBitIndex + slot * BIT_LENGTH + BIT_GUARD_LENGTH,
    length: BIT_SPAN_LENGTH,
    frequencyHz: nominalHz + offsetHz,
  });
  const measureBits = () =>
    CODE_SLOTS.map((slot) => ({
      one: meter.measureRatio(getSpan(slot, VIS_ONE_HZ)),
      zero: meter.measureRatio(getSpan(slot, VIS_ZERO_HZ)),
    }));
  const listSpans = (bits: BitRatios[]) => [
    getSpan(-1, CENTER_HZ),
    getSpan(0, SYNC_HZ),
    ...bits.map(({ one, zero }, index) => getSpan(CODE_SLOTS[index], one > zero ? VIS_ONE_HZ : VIS_ZERO_HZ)),
  ];

  offsetHz += meter.measureFrequencyErrorHz(listSpans(measureBits()));
  const bits = measureBits();
  const ratios = listSpans(bits).map((span) => meter.measureRatio(span));
  const [leaderRatio, startBitRatio] = ratios;
  const toneRatio = computeMean(ratios);
  const missingCount = ratios.filter((ratio) => ratio < MIN_SLOT_RATIO).length;
  if (toneRatio < MIN_TONE_RATIO || Math.min(leaderRatio, startBitRatio) < MIN_SLOT_RATIO || missingCount > 1)
    return null;

  // A full leader gives the best tuning: it is steady, so echo does not bias it.
  const leaderSpans = EARLY_LEADER_SLOTS.map((slot) => getSpan(slot, CENTER_HZ));
  if (computeMean(leaderSpans.map((span) => meter.measureRatio(span))) > toneRatio / 2) {
    offsetHz += meter.measureFrequencyErrorHz(leaderSpans);
    offsetHz += meter.measureFrequencyErrorHz([{ ...getSpan(-5, CENTER_HZ), length: 4 * BIT_LENGTH }]);
  }
  const isClear = bits.every(isClearBit) && Math.min(leaderRatio, startBitRatio) >= CLEAR_BIT_MARGIN;
  return {
    startBitIndex,
    offsetHz,
    toneRatio,
    isClear,
    mode: findMode(bits, isClear ? 0 : MAX_CONTRADICTION * toneRatio),
  };
}

interface BitRatios {
  one: number;
  zero: number;
}

function isClearBit({ one, zero }: BitRatios): boolean {
  return Math.abs(one - zero) >= CLEAR_BIT_MARGIN && Math.max(one, zero) >= CLEAR_BIT_FACTOR * Math.min(one, zero);
}

/** Returns the mode whose code contradicts `bits` least. The parity bit lets it correct one doubtful bit. */
function findMode(bits: BitRatios[], maxContradiction: number): Mode | null {
  const contradictions = MODES.map((mode) => {
    const expectedBits = encodeVisBits(mode.visCode);
    return computeSum(bits.map(({ one, zero }, index) => Math.max(0, expectedBits[index] ? zero - one : one - zero)));
  });
  const least = Math.min(...contradictions);
  return least <= maxContradiction ? MODES[contradictions.indexOf(least)] : null;
}
