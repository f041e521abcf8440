/**
 * Turns the baseband of tracked lines into pixels. Each line is shown at once as a cheap preview, and is replaced by
 * its refined version when the lines below it have arrived. docs/picture-quality.md describes the stages.
 */
import type { SampleSource } from '../../dsp/ComplexRingBuffer';
import { createRange } from '../../dsp/listMath';
import type { Mode } from '../../modes';
import type { LineEstimate } from '../lineEstimate';
import { LineTable } from './LineTable';
import { Canvas } from './painting/Canvas';
import { previewScan } from './previewScan';
import { Refiner } from './Refiner';
import { listScans } from './scanLayout';

/** The work per step, in the cost units of `RefinementPass`. It is about four times what keeping up takes. */
const STEP_BUDGET = 2500;
const PREVIEW_COST_PER_PIXEL = 0.3;
/** Rows per step that are painted again after a change of the colour range. */
const REPAINTED_ROW_COUNT = 24;

export class PictureRenderer {
  /** Opaque RGBA. Rows that are not drawn are black. */
  readonly pixels: Uint8Array;
  private readonly table: LineTable;
  private readonly canvas: Canvas;
  /** Created with the first line, whose position it needs. */
  private refiner: Refiner | null = null;
  private linesToPreview: number[] = [];

  /** `baseband` is not corrected for tuning, and must hold each line until that line is refined. */
  constructor(
    private readonly mode: Mode,
    private readonly baseband: SampleSource,
  ) {
    this.table = new LineTable(mode);
    this.canvas = new Canvas(this.table);
    this.pixels = this.canvas.pixels;
  }

  /** Rows drawn so far, from the top. */
  get rowCount(): number {
    return this.canvas.rowCount;
  }

  /** The baseband without echo and interfering carriers. It trails the last line by up to 0.3 s. */
  get conditionedBaseband(): SampleSource | null {
    return this.refiner?.conditioner ?? null;
  }

  /** Refining the last line takes up to 0.3 s of baseband after its end, or a call to `finish`. */
  get hasPendingLines(): boolean {
    return this.linesToPreview.length > 0 || this.canvas.hasOutdatedRows || (this.refiner?.hasPendingWork ?? false);
  }

  /** Adds the next line once its last sample is in the baseband, or replaces the estimate of an earlier line. */
  setLine(lineIndex: number, estimate: LineEstimate): void {
    const isNew = lineIndex >= this.table.lines.length;
    const needsPreview = isNew || this.table.lines[lineIndex].hasSignal !== estimate.hasSignal;
    this.table.setLine(lineIndex, estimate);
    if (needsPreview) this.linesToPreview.push(lineIndex);
    this.refiner ??= new Refiner(this.table, this.baseband, this.canvas);
    if (isNew) this.refiner.addLine(lineIndex);
    else this.refiner.redrawLine(lineIndex);
  }

  /** Withdraws the lines from `lineCount` on. Their rows turn black, and they may be set again. */
  truncate(lineCount: number): void {
    this.table.truncate(lineCount);
    this.canvas.truncate(this.table.rowCount);
    this.linesToPreview = this.linesToPreview.filter((lineIndex) => lineIndex < lineCount);
    this.refiner?.handleTruncation();
  }

  /** Does one step's share of the outstanding work. Returns whether pixels changed. */
  renderPending(): boolean {
    const previewCost = this.previewLines(STEP_BUDGET);
    this.refiner?.runStep(STEP_BUDGET - previewCost);
    return this.canvas.paint(REPAINTED_ROW_COUNT);
  }

  /** Draws all new lines and a bounded count of redraws. Samples that the baseband does not hold yet read as zero. */
  finish(): void {
    this.previewLines(Infinity);
    this.refiner?.finish();
    this.canvas.paint(Infinity);
  }

  /** Returns the cost, which reaches `budget` if any line is left. */
  private previewLines(budget: number): number {
    const { mode, linesToPreview } = this;
    let cost = 0;
    let count = 0;
    while (count < linesToPreview.length && cost < budget) {
      this.previewLine(linesToPreview[count++]);
      cost += PREVIEW_COST_PER_PIXEL * mode.width * mode.rowsPerLine;
    }
    linesToPreview.splice(0, count);
    return cost;
  }

  private previewLine(lineIndex: number): void {
    const { mode, canvas } = this;
    const line = this.table.lines[lineIndex];
    const endRow = (lineIndex + 1) * mode.rowsPerLine;
    for (let rowIndex = endRow - mode.rowsPerLine; rowIndex < endRow; rowIndex++) canvas.startRow(rowIndex);
    if (!line.hasSignal) return;
    const levels = new Float32Array(mode.width);
    for (const scan of listScans(mode, lineIndex, line)) {
      previewScan(this.baseband, scan, levels);
      const rowIndices = createRange(scan.firstRow, Math.min(scan.firstRow + scan.rowCount, endRow));
      for (const rowIndex of rowIndices) canvas.drawLevels(rowIndex, scan.planeIndex, levels);
    }
  }
}
