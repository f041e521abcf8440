/**
 * A robust fit of one quantity per line, such as the sync position or the tuning offset.
 * The model is a straight line with steps, plus slow wander. The slope, a step and the wander each enter the result
 * only as far as they stand out of the measurement noise, so a steady signal is averaged over the whole picture.
 */
import { computeMedian, computeSum } from '../../dsp/listMath';

/** Converts the median absolute value of Gaussian noise to its standard deviation. */
const DEVIATION_PER_MEDIAN = 1.48;
/** A residual of this many deviations has half weight. */
const OUTLIER_DEVIATIONS = 2.4;
/** A step is this many consecutive residuals beyond `STEP_DEVIATIONS` on one side. */
const STEP_LINE_COUNT = 4;
const STEP_DEVIATIONS = 3;
/** A slope is also treated as zero while it adds up to less than this multiple of the least deviation. */
const MIN_DRIFT_DEVIATIONS = 2.5;
/** Wander is the mean residual within this many lines. Fewer would follow multipath, and make edges wavy. */
const WANDER_RADIUS = 12;

export interface TrendOptions {
  /** The uncertainty per line of the slope given to `reset`. It restrains the slope while there are few lines. */
  slopeUncertainty: number;
  /** A slope is treated as zero within this many standard errors of zero. */
  slopeSignificance: number;
  minStep: number;
  /** The root mean square below which wander is ignored. */
  minWander: number;
}

interface Segment {
  firstLine: number;
  /** The point about which the slope turns the segment. */
  meanLine: number;
  meanValue: number;
}

export class TrendFit {
  /** The significant part of `fittedSlope`. */
  slope = 0;
  /** The standard deviation of the part of the error that changes from line to line. */
  jitter = 0;
  private initialSlope = 0;
  /** Residuals are taken against this. Against `slope`, a drift would count as noise and keep itself insignificant. */
  private fittedSlope = 0;
  private segments: Segment[] = [];
  private wander: number[] = [];

  constructor(private readonly options: TrendOptions) {}

  /** Forgets all steps, and sets the line from which the next `update` iterates. */
  reset(intercept: number, slope: number): void {
    this.slope = slope;
    this.initialSlope = slope;
    this.fittedSlope = slope;
    this.segments = [{ firstLine: 0, meanLine: 0, meanValue: intercept }];
    this.wander = [];
  }

  /** Starts a segment that has `value` at `firstLine`, replacing any that start there or later. */
  addStep(firstLine: number, value: number): void {
    this.segments = this.segments.filter((segment) => segment.firstLine < firstLine);
    this.segments.push({ firstLine, meanLine: firstLine, meanValue: value });
    this.wander = [...this.wander.slice(0, firstLine), 0];
  }

  /** Returns the fitted value without the slope and the wander. */
  getIntercept(lineIndex: number): number {
    return this.extrapolateSegment(lineIndex, this.slope);
  }

  /** Returns the fitted value, which is a prediction for lines not yet measured. */
  getValue(lineIndex: number): number {
    const wander = this.wander[Math.min(lineIndex, this.wander.length - 1)] ?? 0;
    return this.getIntercept(lineIndex) + this.slope * lineIndex + wander;
  }

  /** Returns the value on the straight line with the whole slope, significant or not. */
  getTentativeValue(lineIndex: number): number {
    return this.extrapolateSegment(lineIndex, this.fittedSlope) + this.fittedSlope * lineIndex;
  }

  /**
   * Runs one iteration of reweighted least squares on all lines so far. Lines of weight 0 are ignored.
   * `minDeviation` is the error that the values can have although they agree with each other.
   */
  update(values: number[], weights: number[], minDeviation: number): void {
    if (!weights.some((weight) => weight > 0)) return;
    this.detectStep(values, weights, Math.max(minDeviation, this.jitter));
    const residuals = this.computeResiduals(values);
    const measured = residuals.filter((_, line) => weights[line] > 0);
    const spread = Math.max(minDeviation, estimateDeviation(measured));
    const robustWeights = weights.map(
      (weight, line) => weight / (1 + (residuals[line] / (OUTLIER_DEVIATIONS * spread)) ** 2),
    );
    this.fitSegments(values, robustWeights, spread, MIN_DRIFT_DEVIATIONS * minDeviation);
    const differences = measured.slice(1).map((residual, index) => (residual - measured[index]) / Math.SQRT2);
    this.jitter = estimateDeviation(differences);
    this.fitWander(this.computeResiduals(values), robustWeights, Math.max(minDeviation, this.jitter));
  }

  /** Returns the value at line 0 of the segment that contains `lineIndex`. */
  private extrapolateSegment(lineIndex: number, slope: number): number {
    let segmentIndex = this.segments.length - 1;
    while (segmentIndex > 0 && this.segments[segmentIndex].firstLine > lineIndex) segmentIndex--;
    const { meanLine, meanValue } = this.segments[segmentIndex];
    return meanValue - slope * meanLine;
  }

  private computeResiduals(values: number[]): number[] {
    return values.map((value, line) => value - this.getTentativeValue(line));
  }

  private detectStep(values: number[], weights: number[], deviation: number): void {
    const firstLine = values.length - STEP_LINE_COUNT;
    const lastSegment = this.segments[this.segments.length - 1];
    if (firstLine < lastSegment.firstLine + STEP_LINE_COUNT || weights.slice(firstLine).includes(0)) return;
    const expected = this.getValue(firstLine - 1) + this.slope;
    const errors = values.slice(firstLine).map((value, index) => value - expected - this.slope * index);
    const threshold = Math.max(this.options.minStep, STEP_DEVIATIONS * deviation);
    if (Math.min(...errors) > threshold || Math.max(...errors) < -threshold) {
      this.addStep(firstLine, expected + computeMedian(errors));
    }
  }

  private fitSegments(values: number[], weights: number[], spread: number, minDrift: number): void {
    const moments = this.segments.map(({ firstLine }, index) =>
      computeMoments(values, weights, firstLine, this.segments[index + 1]?.firstLine ?? values.length),
    );
    const { slopeUncertainty, slopeSignificance } = this.options;
    const priorWeight = (spread / slopeUncertainty) ** 2;
    const lineVariation = priorWeight + computeSum(moments.map((moment) => moment.lineVariation));
    const slope =
      (priorWeight * this.initialSlope + computeSum(moments.map((moment) => moment.covariation))) / lineVariation;
    const minSlope = Math.max((slopeSignificance * spread) / Math.sqrt(lineVariation), minDrift / values.length);
    this.fittedSlope = slope;
    // The fourth power makes the threshold soft, and leaves a significant slope nearly whole.
    this.slope = slope * Math.max(0, 1 - (minSlope / slope) ** 4);
    moments.forEach(({ weight, meanLine, meanValue }, index) => {
      if (weight > 0) this.segments[index] = { ...this.segments[index], meanLine, meanValue };
    });
  }

  private fitWander(residuals: number[], weights: number[], deviation: number): void {
    const lineCount = residuals.length;
    const means: number[] = [];
    let residualSum = 0;
    // The initial weight pulls the mean towards zero where few lines were measured.
    let weightSum = 0.5;
    let power = 0;
    for (let line = -WANDER_RADIUS; line < lineCount; line++) {
      const entering = line + WANDER_RADIUS;
      const leaving = line - WANDER_RADIUS - 1;
      if (entering < lineCount) {
        residualSum += weights[entering] * residuals[entering];
        weightSum += weights[entering];
      }
      if (leaving >= 0) {
        residualSum -= weights[leaving] * residuals[leaving];
        weightSum -= weights[leaving];
      }
      if (line >= 0) {
        means.push(residualSum / weightSum);
        power += (means[line] * means[line]) / lineCount;
      }
    }
    const noisePower = (2 * deviation ** 2) / (2 * WANDER_RADIUS + 1) + this.options.minWander ** 2;
    const gain = Math.max(0, 1 - noisePower / power);
    this.wander = means.map((mean) => gain * mean);
  }
}

function estimateDeviation(errors: number[]): number {
  return DEVIATION_PER_MEDIAN * computeMedian(errors.map(Math.abs));
}

/** Returns the weighted means of lines `startLine` to `endLine`, and their sums of squares about those means. */
function computeMoments(values: number[], weights: number[], startLine: number, endLine: number) {
  let weight = 0;
  let meanLine = 0;
  let meanValue = 0;
  let lineVariation = 0;
  let covariation = 0;
  for (let line = startLine; line < endLine; line++) {
    const lineWeight = weights[line];
    if (!(lineWeight > 0)) continue;
    const lineError = line - meanLine;
    weight += lineWeight;
    meanLine += (lineError * lineWeight) / weight;
    meanValue += ((values[line] - meanValue) * lineWeight) / weight;
    lineVariation += lineWeight * lineError * (line - meanLine);
    covariation += lineWeight * lineError * (values[line] - meanValue);
  }
  return { weight, meanLine, meanValue, lineVariation, covariation };
}
