/** One open picture: hands the tracker's lines to the renderer, and keeps the public `Picture` up to date. */
import { clamp, computeMean, computeMedian } from '../dsp/listMath';
import { VIS_HEADER_MS } from '../tones';
import type { Transmission } from './acquisition/transmission';
import { BASEBAND_RATE, SAMPLES_PER_MS } from './baseband';
import type { BasebandHistory } from './BasebandHistory';
import type { LineEstimate } from './lineEstimate';
import { PictureRenderer } from './picture/PictureRenderer';
import { convertRatioToSnrDb, ToneMeter } from './ToneMeter';
import type { LineTracker } from './tracking/LineTracker';
import { assessSignalPresence } from './tracking/signalPresence';
import { getPulseInterior } from './tracking/syncTrain';
import { type DecoderStatus, MAX_LOOKBACK_S, MIN_KEPT_ROW_COUNT, type Picture, type PictureOutcome } from './types';

const PPM_PER_UNIT = 1e6;
/** The limit of slant correction within a line. Line starts follow the pulses beyond it. */
const MAX_RATE_CORRECTION = 500e-6;
const MIN_SLANT_LINE_COUNT = 8;
/** Kept audio starts this long before the first line: the header, and a moment for another decoder to settle. */
const AUDIO_LEAD_S = VIS_HEADER_MS / 1000 + 0.3;
const RECENT_SNR_LINE_COUNT = 6;

/** A line is redrawn at once when the model has moved it by this much, as a timing step does. */
const GROSS_TIMING_ERROR = 1 * SAMPLES_PER_MS;
/** Smaller errors are corrected in all lines when these fractions of the picture have arrived. */
const REVIEW_FRACTIONS = [1 / 16, 1 / 4, 3 / 4];
/** The least errors that show in a clean picture. Noise hides timing errors in proportion to the pulses' jitter. */
const VISIBLE_TIMING_ERROR = 0.06 * SAMPLES_PER_MS;
const VISIBLE_ERROR_PER_JITTER = 0.5;
const VISIBLE_TUNING_ERROR_HZ = 3;

type Mutable<T> = { -readonly [Key in keyof T]: T[Key] };

export class Reception {
  readonly tracker: LineTracker;
  readonly picture: Mutable<Picture>;
  private readonly renderer: PictureRenderer;
  /** The estimate with which each line was last given to the renderer. */
  private readonly drawnLines: LineEstimate[] = [];
  private conditionedMeter: ToneMeter | null = null;
  private reviewCount = 0;

  constructor(
    { tracker, header }: Transmission,
    private readonly history: BasebandHistory,
    private readonly isSlantCorrectionEnabled: boolean,
  ) {
    const { mode } = tracker.geometry;
    const startS = Math.max(0, tracker.getLineStartIndex(0) / BASEBAND_RATE);
    this.tracker = tracker;
    this.renderer = new PictureRenderer(mode, history.wide);
    this.picture = {
      mode,
      visCode: header ? mode.visCode : null,
      audioStartS: Math.max(0, startS - AUDIO_LEAD_S, history.endIndex / BASEBAND_RATE - MAX_LOOKBACK_S),
      startS,
      endS: startS,
      pixels: this.renderer.pixels,
      rowCount: 0,
      snrDb: this.convertToSnrDb(header?.toneRatio ?? tracker.measureStrength()),
      offsetHz: tracker.model.getOffsetHz(0),
      slantPpm: null,
    };
  }

  /** True when the picture's nominal end has passed and all its lines are drawn. */
  get isFinished(): boolean {
    return (
      this.tracker.isFinished && this.drawnLines.length === this.countVisibleLines() && !this.renderer.hasPendingLines
    );
  }

  getStatus(): DecoderStatus {
    const { tracker, picture } = this;
    const remainingS =
      Math.max(0, tracker.getLineStartIndex(picture.mode.lineCount) - this.history.endIndex) / BASEBAND_RATE;
    if (tracker.presence.isLost) return { state: 'signalLost', picture, remainingS };
    const ratios = tracker.pulses.slice(-RECENT_SNR_LINE_COUNT).map((pulse) => pulse.toneRatio);
    const snrDb = ratios.length > 0 ? this.convertToSnrDb(computeMean(ratios)) : picture.snrDb;
    return { state: 'receiving', picture, snrDb, remainingS };
  }

  /** Processes the latest step. Returns whether pixels changed. */
  advance(): boolean {
    const { endIndex } = this.history;
    const previousRowCount = this.picture.rowCount;
    this.refinePulses();
    if (this.tracker.advance(endIndex)) {
      this.redrawMovedLines();
      this.updateMeasurements();
    }
    this.drawLines(this.countVisibleLines(), endIndex);
    const hasRendered = this.renderer.renderPending();
    this.updateExtent();
    return hasRendered || this.picture.rowCount !== previousRowCount;
  }

  /** Ends the picture with the lines that end by `endIndex`. */
  finish(endIndex: number): PictureOutcome {
    const { tracker, picture } = this;
    while (tracker.advance(endIndex)) this.redrawMovedLines();
    const pulses = tracker.pulses.filter(
      (_, line) => tracker.getLineStartIndex(line) + tracker.geometry.period <= endIndex,
    );
    const { isLost, hasSignal, isConfirmed } = assessSignalPresence(pulses.map((pulse) => pulse.score));
    const isComplete = pulses.length === picture.mode.lineCount && !isLost;
    this.drawLines(isComplete ? pulses.length : hasSignal.length, Infinity);
    this.renderer.finish();
    this.updateMeasurements();
    this.updateExtent();
    if (!isConfirmed || picture.rowCount < MIN_KEPT_ROW_COUNT) return 'dropped';
    return isComplete ? 'complete' : 'partial';
  }

  private refinePulses(): void {
    const source = this.renderer.conditionedBaseband;
    if (!source) return;
    this.conditionedMeter ??= new ToneMeter(this.history, source);
    this.tracker.log.refinePulses(this.conditionedMeter, source.endIndex);
  }

  /** Lines with a missing pulse are shown until the timeout proves that the signal was gone. */
  private countVisibleLines(): number {
    const { presence, pulses } = this.tracker;
    return presence.isLost ? presence.hasSignal.length : pulses.length;
  }

  private estimateLine(lineIndex: number): LineEstimate {
    const { model, geometry, presence } = this.tracker;
    const maxCorrection = this.isSlantCorrectionEnabled ? MAX_RATE_CORRECTION : 0;
    const clockRatio = clamp(model.period / geometry.period, 1 - maxCorrection, 1 + maxCorrection);
    const edgeIndex = this.isSlantCorrectionEnabled
      ? model.getEdgeIndex(lineIndex)
      : model.getNominalEdgeIndex(lineIndex);
    return {
      startIndex: edgeIndex - geometry.edgeOffset * clockRatio,
      clockRatio,
      offsetHz: model.getOffsetHz(lineIndex),
      hasSignal: presence.hasSignal[lineIndex] ?? true,
    };
  }

  private drawLine(lineIndex: number, estimate: LineEstimate): void {
    this.drawnLines[lineIndex] = estimate;
    this.renderer.setLine(lineIndex, estimate);
  }

  /** Makes the picture `lineCount` lines long, as far as those lines end by `endIndex`. */
  private drawLines(lineCount: number, endIndex: number): void {
    if (lineCount < this.drawnLines.length) {
      this.drawnLines.length = lineCount;
      this.renderer.truncate(lineCount);
    }
    for (let lineIndex = this.drawnLines.length; lineIndex < lineCount; lineIndex++) {
      const estimate = this.estimateLine(lineIndex);
      if (estimate.startIndex + this.tracker.geometry.period * estimate.clockRatio > endIndex) return;
      this.drawLine(lineIndex, estimate);
    }
  }

  private redrawMovedLines(): void {
    const { model, pulses, geometry } = this.tracker;
    const dueReviewCount = REVIEW_FRACTIONS.filter(
      (fraction) => pulses.length >= fraction * geometry.mode.lineCount,
    ).length;
    const isReview = dueReviewCount > this.reviewCount;
    this.reviewCount = dueReviewCount;
    const visibleError = Math.max(VISIBLE_TIMING_ERROR, VISIBLE_ERROR_PER_JITTER * model.timing.deviation);
    this.drawnLines.slice(0, this.countVisibleLines()).forEach((drawn, lineIndex) => {
      const estimate = this.estimateLine(lineIndex);
      const timingError = Math.abs(estimate.startIndex - drawn.startIndex);
      const isVisible =
        timingError > visibleError || Math.abs(estimate.offsetHz - drawn.offsetHz) > VISIBLE_TUNING_ERROR_HZ;
      const hasMoved = timingError > GROSS_TIMING_ERROR || (isReview && isVisible);
      if (estimate.hasSignal !== drawn.hasSignal || (estimate.hasSignal && hasMoved))
        this.drawLine(lineIndex, estimate);
    });
  }

  private convertToSnrDb(toneRatio: number): number {
    return convertRatioToSnrDb(toneRatio, getPulseInterior(this.tracker.geometry, 0, 0).length);
  }

  private updateMeasurements(): void {
    const { model, geometry, presence } = this.tracker;
    const pulses = this.tracker.pulses.filter((_, line) => presence.hasSignal[line]);
    if (pulses.length === 0) return;
    this.picture.snrDb = this.convertToSnrDb(computeMedian(pulses.map((pulse) => pulse.toneRatio)));
    this.picture.offsetHz = model.getOffsetHz(presence.hasSignal.length - 1);
    if (this.isSlantCorrectionEnabled && pulses.length >= MIN_SLANT_LINE_COUNT) {
      this.picture.slantPpm = (model.period / geometry.period - 1) * PPM_PER_UNIT;
    }
  }

  private updateExtent(): void {
    const { picture, tracker } = this;
    picture.rowCount = this.renderer.rowCount;
    picture.startS = Math.max(0, tracker.getLineStartIndex(0) / BASEBAND_RATE);
    picture.endS = tracker.getLineStartIndex(Math.ceil(picture.rowCount / picture.mode.rowsPerLine)) / BASEBAND_RATE;
  }
}
