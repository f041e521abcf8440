/** Describes a transmission as tones, independently of any sample rate. */
import { getLineLayout, type Mode } from '../modes';
import {
  CENTER_HZ,
  encodeVisBits,
  SYNC_HZ,
  VIS_BIT_MS,
  VIS_BREAK_MS,
  VIS_LEADER_MS,
  VIS_ONE_HZ,
  VIS_ZERO_HZ,
} from '../tones';
import { computeScanFrequencies } from './scanFrequencies';

/** Consecutive tones that share `durationMs` equally. */
export interface ToneRun {
  frequenciesHz: ArrayLike<number>;
  durationMs: number;
}

export function createTone(frequencyHz: number, durationMs: number): ToneRun {
  return { frequenciesHz: [frequencyHz], durationMs };
}

/** `visBits` are the bits between the start bit and the stop bit, parity included. */
export function createHeaderTones(visBits: number[]): ToneRun[] {
  const leader = createTone(CENTER_HZ, VIS_LEADER_MS);
  const framingBit = createTone(SYNC_HZ, VIS_BIT_MS);
  const bits = visBits.map((bit) => createTone(bit ? VIS_ONE_HZ : VIS_ZERO_HZ, VIS_BIT_MS));
  return [leader, createTone(SYNC_HZ, VIS_BREAK_MS), leader, framingBit, ...bits, framingBit];
}

export function createPreambleTones(mode: Mode): ToneRun[] {
  return mode.preamble.map((segment) => createTone(segment.frequencyHz, segment.durationMs));
}

/** Returns one run per segment of the line. `pixels` is RGBA at the size of `mode`. */
export function createLineTones(mode: Mode, pixels: Uint8Array, lineIndex: number): ToneRun[] {
  const lineRow = lineIndex * mode.rowsPerLine;
  return getLineLayout(mode, lineIndex).map((segment) =>
    segment.kind === 'scan'
      ? { frequenciesHz: computeScanFrequencies(segment, pixels, mode.width, lineRow), durationMs: segment.durationMs }
      : createTone(segment.frequencyHz, segment.durationMs),
  );
}

/** Yields the standard transmission of `pixels`, computing each line on demand. */
export function* generateTransmissionTones(mode: Mode, pixels: Uint8Array): Generator<ToneRun> {
  yield* createHeaderTones(encodeVisBits(mode.visCode));
  yield* createPreambleTones(mode);
  for (let lineIndex = 0; lineIndex < mode.lineCount; lineIndex++) {
    yield* createLineTones(mode, pixels, lineIndex);
  }
}
