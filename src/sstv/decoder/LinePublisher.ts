/** Hands the model's line estimates to the renderer, and again when they have changed enough to show. */
import { clamp } from '../dsp/listMath';
import { SAMPLES_PER_MS } from './baseband';
import type { LineEstimate } from './lineEstimate';
import type { PictureRenderer } from './picture/PictureRenderer';
import type { LineTracker } from './tracking/LineTracker';

/** The limit of slant correction within a line. Line starts follow the pulses beyond it. */
const MAX_RATE_CORRECTION = 500e-6;
/** A line is redrawn at once when the model has moved it by this much, as a timing step does. */
const GROSS_TIMING_ERROR = 1 * SAMPLES_PER_MS;
/** A larger timing step garbles its line, which then looks better interpolated. */
const MAX_INTACT_STEP = 4.5 * SAMPLES_PER_MS;
/** Redrawing is costly, so smaller errors are corrected only when these fractions of the picture have arrived. */
const REVIEW_FRACTIONS = [1 / 16, 1 / 4, 3 / 4];
/** The least errors that show. Noise hides timing errors in proportion to the pulses' jitter. */
const VISIBLE_TIMING_ERROR = 0.06 * SAMPLES_PER_MS;
const VISIBLE_ERROR_PER_JITTER = 0.5;
const VISIBLE_TUNING_ERROR_HZ = 3;

export class LinePublisher {
  /** The estimate with which each line was last given to the renderer. */
  private readonly lines: LineEstimate[] = [];
  private reviewCount = 0;

  constructor(
    private readonly tracker: LineTracker,
    private readonly renderer: PictureRenderer,
    private readonly isSlantCorrectionEnabled: boolean,
  ) {}

  get lineCount(): number {
    return this.lines.length;
  }

  /** Makes the picture `lineCount` lines long, as far as those lines end by `endIndex`. */
  setLineCount(lineCount: number, endIndex: number): void {
    if (lineCount < this.lines.length) {
      this.lines.length = lineCount;
      this.renderer.truncate(lineCount);
    }
    for (let lineIndex = this.lines.length; lineIndex < lineCount; lineIndex++) {
      const estimate = this.estimateLine(lineIndex);
      if (estimate.startIndex + this.tracker.geometry.period * estimate.clockRatio > endIndex) return;
      this.publishLine(lineIndex, estimate);
    }
  }

  /** Covers the first `lineCount` lines. */
  redrawChangedLines(lineCount: number): void {
    const { model, geometry } = this.tracker;
    const dueReviewCount = REVIEW_FRACTIONS.filter(
      (fraction) => lineCount >= fraction * geometry.mode.lineCount,
    ).length;
    const isReview = dueReviewCount > this.reviewCount;
    this.reviewCount = dueReviewCount;
    const visibleTimingError = Math.max(VISIBLE_TIMING_ERROR, VISIBLE_ERROR_PER_JITTER * model.timing.jitter);
    const timingTolerance = isReview ? visibleTimingError : GROSS_TIMING_ERROR;
    const tuningToleranceHz = isReview ? VISIBLE_TUNING_ERROR_HZ : Infinity;
    this.lines.slice(0, lineCount).forEach((published, lineIndex) => {
      const estimate = this.estimateLine(lineIndex);
      const hasMoved =
        Math.abs(estimate.startIndex - published.startIndex) > timingTolerance ||
        Math.abs(estimate.offsetHz - published.offsetHz) > tuningToleranceHz;
      const needsRedraw = estimate.hasSignal !== published.hasSignal || (estimate.hasSignal && hasMoved);
      if (needsRedraw) this.publishLine(lineIndex, estimate);
    });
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
      hasSignal: (presence.hasSignal[lineIndex] ?? true) && !this.containsStep(lineIndex),
    };
  }

  /** A step lies between two pulses, and is attributed to the line that has most of the scans between them. */
  private containsStep(lineIndex: number): boolean {
    const { model, geometry } = this.tracker;
    const nextPulse = geometry.edgeOffset > geometry.period / 2 ? lineIndex : lineIndex + 1;
    return Math.abs(model.timing.getIntercept(nextPulse) - model.timing.getIntercept(nextPulse - 1)) > MAX_INTACT_STEP;
  }

  private publishLine(lineIndex: number, estimate: LineEstimate): void {
    this.lines[lineIndex] = estimate;
    this.renderer.setLine(lineIndex, estimate);
  }
}
