/**
 * Works through a set of lines from the top: demodulates each, and then denoises and paints the bands that it affects.
 * The work comes in small jobs. Each returns its cost, in units of the time to demodulate one baseband sample.
 */
import type { SampleSource } from '../../dsp/ComplexRingBuffer';
import { createRange } from '../../dsp/listMath';
import { SAMPLES_PER_MS } from '../baseband';
import { LineDemodulator } from './demodulation/LineDemodulator';
import { BAND_HEIGHT, BLOCK_HEIGHT } from './denoising/blockSpectra';
import { CONCEALMENT_RADIUS } from './denoising/concealImpulses';
import { Denoiser } from './denoising/Denoiser';
import type { LineTable } from './LineTable';
import type { Canvas } from './painting/Canvas';
import { listPlaneFormats } from './scanLayout';

/** Measured in Hermes. */
const BAND_COST_PER_COLUMN = 9;
/** A band is finished once the band above it, the band itself and the band below it have gone into the denoiser. */
const BANDS_PER_OUTPUT = 3;

export class RefinementPass {
  private readonly isLinePending: Uint8Array;
  private readonly isBandPending: Uint8Array;
  private readonly demodulator: LineDemodulator;
  private readonly denoiser: Denoiser;
  /** A scan affects the denoiser's input this many rows away. */
  private readonly concealmentRowCount: number;
  /** The denoiser has received `pushedBandCount` consecutive bands, up to the one before `nextPushedBand`. */
  private nextPushedBand = 0;
  private pushedBandCount = 0;

  constructor(
    private readonly table: LineTable,
    source: SampleSource,
    private readonly canvas: Canvas,
  ) {
    const { mode, planes } = table;
    this.isLinePending = new Uint8Array(mode.lineCount);
    this.isBandPending = new Uint8Array(mode.height / BAND_HEIGHT);
    this.demodulator = new LineDemodulator(table, source);
    this.denoiser = new Denoiser(mode, planes);
    this.concealmentRowCount = CONCEALMENT_RADIUS * listPlaneFormats(mode)[1].rowsPerScan;
  }

  /** The first line that awaits demodulation, or Infinity. */
  get nextLine(): number {
    return findFirstPending(this.isLinePending, this.table.lines.length);
  }

  /** The last line that the next band depends on, or Infinity when no band is pending. It may not be set yet. */
  get lastLineOfNextBand(): number {
    const endRow = (this.nextBand + 2) * BAND_HEIGHT + this.concealmentRowCount;
    return endRow / this.table.mode.rowsPerLine - 1;
  }

  get hasPendingWork(): boolean {
    return this.nextLine < Infinity || this.nextBand < Infinity;
  }

  private get nextBand(): number {
    return findFirstPending(this.isBandPending, this.table.rowCount / BAND_HEIGHT);
  }

  addLine(lineIndex: number): void {
    this.isLinePending[lineIndex] = 1;
  }

  /** Schedules the bands that depend on line `lineIndex`. */
  invalidateBands(lineIndex: number): void {
    const { rowsPerLine } = this.table.mode;
    const firstInputBand = Math.floor((lineIndex * rowsPerLine - this.concealmentRowCount) / BAND_HEIGHT);
    const endInputBand = Math.ceil(((lineIndex + 1) * rowsPerLine + this.concealmentRowCount) / BAND_HEIGHT);
    this.isBandPending.fill(1, Math.max(0, firstInputBand - 1), endInputBand + 1);
    if (firstInputBand < this.nextPushedBand) this.pushedBandCount = 0;
  }

  demodulateNextLine(): number {
    const { mode, lines } = this.table;
    const lineIndex = this.nextLine;
    this.isLinePending[lineIndex] = 0;
    this.invalidateBands(lineIndex);
    if (!lines[lineIndex].hasSignal) return 0;
    this.demodulator.demodulateLine(lineIndex);
    return mode.lineMs * SAMPLES_PER_MS;
  }

  /** Finishes the next band in one call when it follows the previous one, and otherwise in three. */
  advanceNextBand(): number {
    const { table, denoiser, nextBand } = this;
    const rowIndices = listBandRows(nextBand);
    if (!rowIndices.some((rowIndex) => table.hasSignalInRow(rowIndex))) {
      this.isBandPending[nextBand] = 0;
      return 0;
    }
    const firstPushedBand = this.nextPushedBand - this.pushedBandCount;
    if (firstPushedBand >= nextBand || this.nextPushedBand < nextBand || this.nextPushedBand > nextBand + 1) {
      this.nextPushedBand = nextBand - 1;
      this.pushedBandCount = 0;
    }
    denoiser.pushBand(listBandRows(this.nextPushedBand++).map((rowIndex) => this.findSourceRow(rowIndex)));
    if (++this.pushedBandCount > 1) denoiser.filterStrip();
    if (this.pushedBandCount >= BANDS_PER_OUTPUT && this.nextPushedBand === nextBand + 2) {
      this.isBandPending[nextBand] = 0;
      denoiser.readBand().forEach((planeRows, bandRow) => this.canvas.drawRefinedRow(rowIndices[bandRow], planeRows));
    }
    return BAND_COST_PER_COLUMN * table.mode.width;
  }

  /** Blocks that reach beyond the picture or into a gap see the rows with signal reflected at that boundary. */
  private findSourceRow(rowIndex: number): number {
    const { table } = this;
    if (table.hasSignalInRow(rowIndex)) return rowIndex;
    for (let distance = 1; distance < BLOCK_HEIGHT; distance++) {
      for (const direction of [-1, 1]) {
        const nearestRow = rowIndex + direction * distance;
        const reflectedRow = nearestRow + direction * (distance - 1);
        if (table.hasSignalInRow(nearestRow)) return table.hasSignalInRow(reflectedRow) ? reflectedRow : nearestRow;
      }
    }
    return rowIndex;
  }
}

function findFirstPending(isPending: Uint8Array, count: number): number {
  const index = isPending.indexOf(1);
  return index >= 0 && index < count ? index : Infinity;
}

function listBandRows(band: number): number[] {
  return createRange(band * BAND_HEIGHT, (band + 1) * BAND_HEIGHT);
}
