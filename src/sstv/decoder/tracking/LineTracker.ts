/**
 * Follows one transmission's sync pulses, line by line.
 * Each pulse is measured where the model predicts it, and the model is then refitted to all pulses. When several
 * lines show that the prediction was wrong, the model is corrected and those lines are measured again.
 */
import { computeMean } from '../../dsp/listMath';
import { BASEBAND_RATE, SAMPLES_PER_MS } from '../baseband';
import type { ToneMeter } from '../ToneMeter';
import { LineModel } from './LineModel';
import { findParityError } from './lineParity';
import type { Pulse } from './measurePulse';
import { PulseLog } from './PulseLog';
import { ALIGNMENT_LINE_COUNTS, realignTrain, refutesPeriod } from './realignTrain';
import { assessSignalPresence } from './signalPresence';
import { computeEdgeError, rebaseTrain, type SyncGeometry, type SyncTrain } from './syncTrain';
import { findBeatSlip, findTimingStep } from './timingStep';

/** Enough lines to find a timing step at −3 dB SNR. */
const STEP_SEARCH_LINE_COUNT = 12;
/** Pulses this close to the prediction are on the same line timing. */
const SAME_TIMING_SHIFT = 12 * SAMPLES_PER_MS;
/** Dropped audio moves the pulses at once. After a longer gap, other timing may be another transmission. */
const MAX_STEP_GAP_S = 4;
/** A train found by its line timing is more exact than a fit to fewer lines than this. */
const MIN_REFIT_LINE_COUNT = 6;
/** Below this tone ratio (2 dB SNR), a fit can settle on a wrong period. */
const WEAK_RATIO = 0.62;
/** Bounds the work of one decoder step after a late lock. */
const MAX_LINES_PER_STEP = 6;

export class LineTracker {
  readonly geometry: SyncGeometry;
  readonly model: LineModel;
  readonly log: PulseLog;
  presence = assessSignalPresence([]);
  /** Set when a later header announces a transmission whose pulses must not be mistaken for a timing step. */
  hasCompetitor = false;
  private lastStep = { firstLine: 0, shift: 0 };

  constructor(
    private readonly meter: ToneMeter,
    private readonly initialTrain: SyncTrain,
    private readonly hasHeader: boolean,
  ) {
    this.geometry = initialTrain.geometry;
    this.model = new LineModel(initialTrain, hasHeader ? initialTrain.offsetHz : null);
    this.log = new PulseLog(meter, this.model);
  }

  /** One per line so far, whether or not the line had signal. */
  get pulses(): readonly Pulse[] {
    return this.log.pulses;
  }

  get isFinished(): boolean {
    return this.pulses.length === this.geometry.mode.lineCount;
  }

  /** The end of the last line with signal. */
  get signalEndIndex(): number {
    return this.getLineStartIndex(this.presence.hasSignal.length);
  }

  get gapS(): number {
    return ((this.pulses.length - this.presence.hasSignal.length) * this.geometry.period) / BASEBAND_RATE;
  }

  getLineStartIndex(lineIndex: number): number {
    return this.model.getEdgeIndex(lineIndex) - this.geometry.edgeOffset;
  }

  /** Returns the mean tone ratio of the pulses between two baseband indices. */
  measureStrength(startIndex = -Infinity, endIndex = Infinity): number {
    const pulses = this.pulses.filter((pulse) => pulse.edgeIndex >= startIndex && pulse.edgeIndex < endIndex);
    return computeMean(pulses.map((pulse) => pulse.toneRatio));
  }

  /** Tracks a bounded count of the lines that end by `endIndex`. Returns whether there were any. */
  advance(endIndex: number): boolean {
    let count = 0;
    for (; count < MAX_LINES_PER_STEP && this.hasNextLine(endIndex); count++) {
      this.log.measureNextLine();
      this.correctPeriod();
      this.correctPhase();
      this.correctParity(endIndex);
      this.refit();
    }
    return count > 0;
  }

  /** Returns how much later than this tracker's pulses those of `train` come. It is infinite for another mode. */
  computeTimingError(train: SyncTrain): number {
    if (train.geometry !== this.geometry) return Infinity;
    return computeEdgeError(this.model.getTrain(this.pulses.length), train.edgeIndex);
  }

  /** Returns whether `train` continues this transmission. A header tells how long that lasts, whatever the timing. */
  matchesTrain(train: SyncTrain): boolean {
    const isContiguous = train.edgeIndex - this.signalEndIndex < MAX_STEP_GAP_S * BASEBAND_RATE;
    const allowsStep = !this.hasCompetitor && (this.hasHeader || isContiguous);
    return (
      train.geometry === this.geometry && (allowsStep || Math.abs(this.computeTimingError(train)) <= SAME_TIMING_SHIFT)
    );
  }

  /** Continues on `train`, whose pulses the tracker missed because the tuning or the period was too far off. */
  adoptTrain(train: SyncTrain): void {
    const { model } = this;
    const lineIndex = Math.max(
      0,
      Math.round((train.edgeIndex - model.getTrain(this.pulses.length).edgeIndex) / model.period),
    );
    const firstLine = Math.min(lineIndex, this.pulses.length);
    if (this.presence.isConfirmed) {
      model.shiftTiming(firstLine, train.edgeIndex - model.getEdgeIndex(lineIndex));
      model.setOffsetHz(firstLine, train.offsetHz);
    } else {
      model.reset(rebaseTrain(train, -lineIndex));
    }
    this.remeasureLines(firstLine, this.meter.history.endIndex);
    this.refit();
  }

  private hasNextLine(endIndex: number): boolean {
    return !this.isFinished && this.getLineStartIndex(this.pulses.length) + this.geometry.period <= endIndex;
  }

  private remeasureLines(firstLine: number, endIndex = Infinity): void {
    const lineCount = this.pulses.length;
    this.log.truncate(firstLine);
    while (this.pulses.length < lineCount && this.hasNextLine(endIndex)) this.log.measureNextLine();
  }

  private correctPeriod(): void {
    if (!ALIGNMENT_LINE_COUNTS.includes(this.pulses.length)) return;
    const { isConfirmed, isLost } = this.presence;
    const isSearching = this.hasHeader && !isConfirmed;
    const isWeak = !isLost && this.pulses.length >= MIN_REFIT_LINE_COUNT && this.measureStrength() < WEAK_RATIO;
    if (!isSearching && !isWeak) return;
    const lines = this.log.listLatestLines();
    const aligned = realignTrain(this.initialTrain, lines);
    if (isSearching || refutesPeriod(aligned, lines, this.model.period)) {
      this.model.reset(aligned);
      this.remeasureLines(0);
    }
  }

  private correctPhase(): void {
    const lines = this.log.listLatestLines();
    const { signalEndIndex, geometry } = this;
    const step =
      findTimingStep(lines.slice(-STEP_SEARCH_LINE_COUNT), {
        maxShift: !this.hasCompetitor && this.gapS < MAX_STEP_GAP_S ? Infinity : SAME_TIMING_SHIFT,
        pulseLength: geometry.pulseLength,
        recentRatio: this.measureStrength(signalEndIndex - STEP_SEARCH_LINE_COUNT * geometry.period, signalEndIndex),
      }) ?? findBeatSlip(lines);
    if (step) this.applyStep(this.pulses.length - step.lineCount, step.shift);
  }

  /** The pulses fix a step only to within whole periods. A wrong parity after it means that it went the other way. */
  private correctParity(endIndex: number): void {
    const wrongLine = findParityError(this.log.parityMismatches);
    if (wrongLine === null) return;
    const { firstLine, shift } = this.lastStep;
    const followsStep = wrongLine - firstLine < STEP_SEARCH_LINE_COUNT && shift !== 0;
    const direction = followsStep && shift < 0 ? 1 : -1;
    this.applyStep(followsStep ? Math.min(firstLine, wrongLine) : wrongLine, direction * this.model.period, endIndex);
  }

  private applyStep(firstLine: number, shift: number, endIndex = Infinity): void {
    this.lastStep = { firstLine, shift };
    this.model.shiftTiming(firstLine, shift);
    this.remeasureLines(firstLine, endIndex);
  }

  private refit(): void {
    this.presence = assessSignalPresence(this.pulses.map((pulse) => pulse.score));
    if (!this.hasHeader && this.pulses.length < MIN_REFIT_LINE_COUNT) return;
    this.model.fit(this.pulses, this.presence.hasSignal);
  }
}
