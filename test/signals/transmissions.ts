/** Transmissions of the test card, standard and otherwise. */
import { createRange } from '@/sstv/dsp/listMath';
import { createHeaderTones, createLineTones, createPreambleTones, type ToneRun } from '@/sstv/encoder/toneSequence';
import { getMode, type ModeId, sumDurationsMs } from '@/sstv/modes';
import { encodeVisBits, VIS_DATA_BIT_COUNT } from '@/sstv/tones';

import { SAMPLE_RATE, synthesizeTones } from './audio';
import { createTestCard } from './testCard';

export interface TransmissionOptions {
  modeId: ModeId;
  /** The tones before the first line. The default is the standard header, or nothing when `firstLine` is given. */
  header?: ToneRun[];
  firstLine?: number;
  /** The default is all lines from `firstLine` on. */
  lineCount?: number;
  offsetHz?: number;
  /** The change of tuning from the start to the end. */
  driftHz?: number;
  /** Positive makes the lines longer. */
  clockPpm?: number;
  sampleRate?: number;
  /** Alters each tone of the lines. */
  editTone?: (run: ToneRun) => ToneRun;
}

export function createStandardHeader(modeId: ModeId, { hasParityError = false } = {}): ToneRun[] {
  const mode = getMode(modeId);
  const visBits = encodeVisBits(mode.visCode);
  if (hasParityError) visBits[VIS_DATA_BIT_COUNT] ^= 1;
  return [...createHeaderTones(visBits), ...createPreambleTones(mode)];
}

/** Returns the time at which a line of a standard transmission starts. */
export function getLineStartS(modeId: ModeId, lineIndex: number): number {
  const { durationMs, lineCount, lineMs } = getMode(modeId);
  return (durationMs - (lineCount - lineIndex) * lineMs) / 1000;
}

export function encodeTestCard(options: TransmissionOptions): Float32Array {
  const { modeId, firstLine = 0, offsetHz = 0, driftHz = 0, clockPpm = 0, sampleRate = SAMPLE_RATE } = options;
  const mode = getMode(modeId);
  const header = options.header ?? (options.firstLine === undefined ? createStandardHeader(modeId) : []);
  const pixels = createTestCard(mode);
  const lines = createRange(firstLine, firstLine + (options.lineCount ?? mode.lineCount - firstLine))
    .flatMap((lineIndex) => createLineTones(mode, pixels, lineIndex))
    .map((run) => options.editTone?.(run) ?? run);
  const nominalRuns = [...header, ...lines];
  const driftHzPerMs = driftHz / sumDurationsMs(nominalRuns);
  let elapsedMs = 0;
  const runs = nominalRuns.map(({ frequenciesHz, durationMs }) => {
    const shiftHz = offsetHz + driftHzPerMs * elapsedMs;
    elapsedMs += durationMs;
    return { frequenciesHz: Float64Array.from(frequenciesHz).map((hz) => hz + shiftHz), durationMs };
  });
  return synthesizeTones(runs, sampleRate * (1 + clockPpm / 1e6));
}
