/**
 * A Goertzel bank over the frequencies that sync pulses and header bits can have at any supported tuning offset.
 * Every 5 ms it stores a frame: the tone ratio of the latest 10 ms in each bin.
 */
import type { ComplexRingBuffer } from '../../dsp/ComplexRingBuffer';
import { createRange } from '../../dsp/listMath';
import { SYNC_HZ, VIS_ONE_HZ, VIS_ZERO_HZ } from '../../tones';
import { SAMPLES_PER_MS } from '../baseband';
import { computeRadiansPerSample, MIN_ENERGY } from '../ToneMeter';

const MAX_OFFSET_HZ = 300;
/** Half the window's resolution, so that a tone between two bins loses under 1 dB. */
export const BIN_SPACING_HZ = 50;
const MIN_HZ = VIS_ONE_HZ - MAX_OFFSET_HZ;
export const BIN_COUNT = (VIS_ZERO_HZ + MAX_OFFSET_HZ - MIN_HZ) / BIN_SPACING_HZ + 1;
/** The bins of the sync tone at the lowest and the highest tuning offset. */
export const MIN_SYNC_BIN = (SYNC_HZ - MAX_OFFSET_HZ - MIN_HZ) / BIN_SPACING_HZ;
export const MAX_SYNC_BIN = (SYNC_HZ + MAX_OFFSET_HZ - MIN_HZ) / BIN_SPACING_HZ;

export const FRAME_HOP = 5 * SAMPLES_PER_MS;
/** Covers the bits of a header. */
const HISTORY_FRAME_COUNT = 64;

const BIN_RADIANS = createRange(0, BIN_COUNT).map((bin) => computeRadiansPerSample(MIN_HZ + bin * BIN_SPACING_HZ));
const COSINES = Float64Array.from(BIN_RADIANS, Math.cos);
const SINES = Float64Array.from(BIN_RADIANS, Math.sin);
const HOP_COSINES = Float64Array.from(BIN_RADIANS, (radians) => Math.cos(radians * FRAME_HOP));
const HOP_SINES = Float64Array.from(BIN_RADIANS, (radians) => Math.sin(radians * FRAME_HOP));

/** Returns the tuning offset at which the sync tone falls in `syncBin`. */
export function getOffsetHz(syncBin: number): number {
  return MIN_HZ + syncBin * BIN_SPACING_HZ - SYNC_HZ;
}

export class ToneBank {
  /** Baseband index of the end of the latest frame. */
  endIndex = 0;
  private readonly frames = createRange(0, HISTORY_FRAME_COUNT).map(() => new Float32Array(BIN_COUNT));
  private readonly real = new Float32Array(FRAME_HOP);
  private readonly imag = new Float32Array(FRAME_HOP);
  /** The previous hop's correlations, advanced in phase to the current hop. */
  private readonly previousReal = new Float64Array(BIN_COUNT);
  private readonly previousImag = new Float64Array(BIN_COUNT);
  private previousEnergy = 0;

  constructor(private readonly baseband: ComplexRingBuffer) {}

  /** Returns the ratios of the frame `age` hops before the latest. */
  getFrame(age: number): Float32Array {
    return this.frames[(this.endIndex / FRAME_HOP - age + HISTORY_FRAME_COUNT) % HISTORY_FRAME_COUNT];
  }

  /** Computes the next frame. Returns false when its samples have not arrived. */
  advance(): boolean {
    if (this.endIndex + FRAME_HOP > this.baseband.endIndex) return false;
    const { real, imag, previousReal, previousImag } = this;
    const hop = FRAME_HOP;
    this.baseband.read(this.endIndex, hop, real, imag);
    this.endIndex += hop;
    let energy = 0;
    for (let index = 0; index < hop; index++) energy += real[index] * real[index] + imag[index] * imag[index];
    const ratioPerPower = 1 / (2 * hop * (energy + this.previousEnergy) + MIN_ENERGY);
    this.previousEnergy = energy;

    const ratios = this.getFrame(0);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const cosine = COSINES[bin];
      const coefficient = 2 * cosine;
      let olderReal = 0;
      let olderImag = 0;
      let newerReal = 0;
      let newerImag = 0;
      for (let index = 0; index < hop; index += 2) {
        olderReal = real[index] + coefficient * newerReal - olderReal;
        olderImag = imag[index] + coefficient * newerImag - olderImag;
        newerReal = real[index + 1] + coefficient * olderReal - newerReal;
        newerImag = imag[index + 1] + coefficient * olderImag - newerImag;
      }
      const hopReal = newerReal - cosine * olderReal - SINES[bin] * olderImag;
      const hopImag = newerImag - cosine * olderImag + SINES[bin] * olderReal;
      const windowReal = hopReal + previousReal[bin];
      const windowImag = hopImag + previousImag[bin];
      ratios[bin] = (windowReal * windowReal + windowImag * windowImag) * ratioPerPower;
      previousReal[bin] = hopReal * HOP_COSINES[bin] - hopImag * HOP_SINES[bin];
      previousImag[bin] = hopImag * HOP_COSINES[bin] + hopReal * HOP_SINES[bin];
    }
    return true;
  }
}
