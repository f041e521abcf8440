/** Drives the picture stages with exact line timing, in place of the tracker. */
import { BASEBAND_RATE } from '@/sstv/decoder/baseband';
import type { LineEstimate } from '@/sstv/decoder/lineEstimate';
import type { NoisyRow } from '@/sstv/decoder/picture/noisyRow';
import { PictureRenderer } from '@/sstv/decoder/picture/PictureRenderer';
import { getMode, type ModeId } from '@/sstv/modes';

import { convertToBaseband, createRingBuffer } from './baseband';
import { measureCardError } from './testCard';
import { getLineStartS } from './transmissions';

export function createLineEstimate(
  modeId: ModeId,
  lineIndex: number,
  overrides: Partial<LineEstimate> = {},
): LineEstimate {
  const startIndex = getLineStartS(modeId, lineIndex) * BASEBAND_RATE;
  return { startIndex, clockRatio: 1, offsetHz: 0, hasSignal: true, ...overrides };
}

interface RenderOptions {
  modeId: ModeId;
  lineCount: number;
  offsetHz?: number;
}

/** Returns a renderer that has been given the first lines of a standard transmission, and has drawn none yet. */
export function createRenderer(
  samples: Float32Array,
  { modeId, lineCount, offsetHz = 0 }: RenderOptions,
): PictureRenderer {
  const renderer = new PictureRenderer(getMode(modeId), createRingBuffer(convertToBaseband(samples)));
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    renderer.setLine(lineIndex, createLineEstimate(modeId, lineIndex, { offsetHz }));
  }
  return renderer;
}

/** Returns the mean error of the finished rows against the test card, in levels. */
export function measureRenderError(samples: Float32Array, options: RenderOptions): number {
  const renderer = createRenderer(samples, options);
  renderer.finish();
  return measureCardError({ mode: getMode(options.modeId), pixels: renderer.pixels }, { endRow: renderer.rowCount });
}

export function createFlatRow(width: number, level: number, errorPower = 0): NoisyRow {
  const fillRow = (value: number) => new Float32Array(width).fill(value);
  return { levels: fillRow(level), noise: fillRow(0), errorPowers: fillRow(errorPower) };
}

/** Returns the root mean square of `actual` minus `expected`. */
export function measureRmsError(actual: Float32Array, expected: Float32Array | number): number {
  const errors = actual.map((value, index) => value - (typeof expected === 'number' ? expected : expected[index]));
  return Math.sqrt(errors.reduce((sum, error) => sum + error * error, 0) / errors.length);
}
