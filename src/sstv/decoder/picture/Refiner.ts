/**
 * Decides which refinement job runs next. New lines and redraws each have a pass of their own, so that a redraw neither
 * delays the new lines nor evicts the rows that their stages have cached.
 */
import type { SampleSource } from '../../dsp/ComplexRingBuffer';
import { BASEBAND_RATE, SAMPLES_PER_MS } from '../baseband';
import type { LineEstimate } from '../lineEstimate';
import { BLOCK_SIZE } from './conditioning/block';
import { SignalConditioner } from './conditioning/SignalConditioner';
import type { LineTable } from './LineTable';
import type { Canvas } from './painting/Canvas';
import { RefinementPass } from './RefinementPass';
import { getLineEndIndex } from './scanLayout';

/** In the cost units of `RefinementPass`; measured in Hermes. */
const BLOCK_COST = 2 * BLOCK_SIZE;
/** The mean work of redraws per step. It leaves a slow phone time for its screen while a whole picture is redrawn. */
const REDRAW_STEP_BUDGET = 2000;
/** Redraws beyond this are given up when the picture is stopped, because the user would wait seconds for them. */
const FINAL_REDRAW_BUDGET = 20 * REDRAW_STEP_BUDGET;
/** Conditioning starts this long before a line with signal, so that the stages have settled by then. */
const LEAD_SAMPLE_COUNT = 3 * BLOCK_SIZE;
/** The time that the equaliser needs to learn a room. */
const TRAINING_SAMPLE_COUNT = 5 * BASEBAND_RATE;
/** Covers the lead, a slow clock and inserted audio. */
const SPARE_SAMPLE_COUNT = 4 * BASEBAND_RATE;
/** Demodulation reads fewer than this many samples beyond the end of a line. */
const LINE_MARGIN = 48;
/** When the next line is late by this many periods, the signal is lost and the last rows are refined without it. */
const LATE_LINE_PERIOD_COUNT = 2;

export class Refiner {
  readonly conditioner: SignalConditioner;
  private readonly pictureStartIndex: number;
  private firstPass: RefinementPass;
  private redrawPass: RefinementPass;
  private redrawCredit = 0;
  private isTraining = true;

  /** `table` must hold the first line. */
  constructor(
    private readonly table: LineTable,
    private readonly baseband: SampleSource,
    private readonly canvas: Canvas,
  ) {
    this.pictureStartIndex = Math.round(table.lines[0].startIndex);
    const capacity = Math.ceil(table.mode.durationMs * SAMPLES_PER_MS) + SPARE_SAMPLE_COUNT;
    this.conditioner = new SignalConditioner(baseband, this.pictureStartIndex - LEAD_SAMPLE_COUNT, capacity);
    this.firstPass = this.createPass();
    this.redrawPass = this.createPass();
  }

  get hasPendingWork(): boolean {
    return this.firstPass.hasPendingWork || this.redrawPass.hasPendingWork;
  }

  addLine(lineIndex: number): void {
    this.firstPass.addLine(lineIndex);
  }

  redrawLine(lineIndex: number): void {
    if (lineIndex < this.firstPass.nextLine) this.redrawPass.addLine(lineIndex);
  }

  /** Refines the last rows again, without the withdrawn lines below them. */
  handleTruncation(): void {
    this.firstPass.invalidateBands(this.table.lines.length);
  }

  /** Runs jobs until their cost reaches `budget` or none is ready. */
  runStep(budget: number): void {
    // Credit is kept over the two or three steps that a new line occupies.
    this.redrawCredit = Math.min(this.redrawCredit, 2 * REDRAW_STEP_BUDGET) + REDRAW_STEP_BUDGET;
    this.runJobs(budget, false);
  }

  /** Refines every new line without waiting for further input. */
  finish(): void {
    this.redrawCredit = FINAL_REDRAW_BUDGET;
    this.runJobs(Infinity, true);
  }

  private runJobs(budget: number, hasInputEnded: boolean): void {
    let totalCost = 0;
    while (totalCost < budget && this.hasPendingWork) {
      const isLineExpected = !hasInputEnded && this.isLineExpected();
      const cost =
        this.advancePass(this.firstPass, isLineExpected) ??
        this.conditionBlock(hasInputEnded) ??
        this.advanceRedraw(isLineExpected);
      if (cost === null) return;
      totalCost += cost;
    }
  }

  private createPass(): RefinementPass {
    return new RefinementPass(this.table, this.conditioner, this.canvas);
  }

  private isLineExpected(): boolean {
    const { mode, lines } = this.table;
    const timeout = (1 + LATE_LINE_PERIOD_COUNT) * mode.lineMs * SAMPLES_PER_MS;
    return lines.length < mode.lineCount && this.baseband.endIndex < this.table.getEndIndex() + timeout;
  }

  /** Runs one job of `pass` and returns its cost, or null when none is ready. */
  private advancePass(pass: RefinementPass, isLineExpected: boolean): number | null {
    const { mode, lines } = this.table;
    const { nextLine } = pass;
    const awaitedLine = isLineExpected ? lines.length : Infinity;
    if (pass.lastLineOfNextBand < Math.min(nextLine, this.firstPass.nextLine, awaitedLine))
      return pass.advanceNextBand();

    // The reference carrier needs the next scan of every plane.
    const lastNeededLine = nextLine + mode.lineLayouts.length;
    const neededEndIndex = Math.min(this.table.getEndIndex(lastNeededLine), this.table.getEndIndex());
    const isConditioned = neededEndIndex + LINE_MARGIN <= this.conditioner.endIndex;
    return lastNeededLine < awaitedLine && isConditioned ? pass.demodulateNextLine() : null;
  }

  private advanceRedraw(isLineExpected: boolean): number | null {
    const cost = this.redrawCredit > 0 ? this.advancePass(this.redrawPass, isLineExpected) : null;
    this.redrawCredit -= cost ?? 0;
    return cost;
  }

  private conditionBlock(hasInputEnded: boolean): number | null {
    const { conditioner, table } = this;
    const { endIndex } = conditioner;
    if (endIndex >= table.getEndIndex() + LINE_MARGIN || !(conditioner.hasInputBlock || hasInputEnded)) return null;
    const isUnfinished = (line: LineEstimate) =>
      line.hasSignal && getLineEndIndex(table.mode, line) + LINE_MARGIN > endIndex;
    const line = table.lines.find(isUnfinished) ?? table.lines[table.lines.length - 1];
    if (endIndex + BLOCK_SIZE <= line.startIndex - LEAD_SAMPLE_COUNT) {
      conditioner.skipBlock();
      return 0;
    }
    conditioner.processBlock(line.offsetHz);
    if (this.isTraining && endIndex > this.pictureStartIndex + TRAINING_SAMPLE_COUNT) this.endTraining();
    return BLOCK_COST;
  }

  /** The top rows, which often hold the callsign, were drawn before the echo was known. Starts them again. */
  private endTraining(): void {
    this.isTraining = false;
    if (!this.conditioner.isRemovingEcho) return;
    this.conditioner.rewindTo(this.pictureStartIndex - BLOCK_SIZE / 2);
    this.firstPass = this.createPass();
    this.redrawPass = this.createPass();
    this.table.lines.forEach((_, lineIndex) => this.addLine(lineIndex));
  }
}
