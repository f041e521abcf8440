/** One open picture: runs its tracker and its renderer, and keeps the public `Picture` up to date. */
import { computeMean, computeMedian } from '../dsp/listMath';
import { VIS_HEADER_MS } from '../tones';
import type { Transmission } from './acquisition/transmission';
import { BASEBAND_RATE } from './baseband';
import type { BasebandHistory } from './BasebandHistory';
import { LinePublisher } from './LinePublisher';
import { PictureRenderer } from './picture/PictureRenderer';
import { convertRatioToSnrDb, ToneMeter } from './ToneMeter';
import type { LineTracker } from './tracking/LineTracker';
import { assessSignalPresence } from './tracking/signalPresence';
import { getInteriorLength } from './tracking/syncTrain';
import { type DecoderStatus, MAX_LOOKBACK_S, MIN_KEPT_ROW_COUNT, type Picture, type PictureOutcome } from './types';

const PPM_PER_UNIT = 1e6;
const MIN_SLANT_LINE_COUNT = 8;
const HEADER_S = VIS_HEADER_MS / 1000;
const RECENT_SNR_LINE_COUNT = 6;

type Mutable<T> = { -readonly [Key in keyof T]: T[Key] };

export class Reception {
  readonly tracker: LineTracker;
  readonly picture: Mutable<Picture>;
  private readonly renderer: PictureRenderer;
  private readonly publisher: LinePublisher;
  private conditionedMeter: ToneMeter | null = null;

  constructor(
    { tracker, header }: Transmission,
    private readonly history: BasebandHistory,
    private readonly isSlantCorrectionEnabled: boolean,
  ) {
    const { mode } = tracker.geometry;
    const startS = Math.max(0, tracker.getLineStartIndex(0) / BASEBAND_RATE);
    this.tracker = tracker;
    this.renderer = new PictureRenderer(mode, history.wide);
    this.publisher = new LinePublisher(tracker, this.renderer, isSlantCorrectionEnabled);
    this.picture = {
      mode,
      visCode: header ? mode.visCode : null,
      audioStartS: Math.max(0, startS - HEADER_S, history.endIndex / BASEBAND_RATE - MAX_LOOKBACK_S),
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
      this.tracker.isFinished && this.publisher.lineCount === this.countVisibleLines() && !this.renderer.hasPendingLines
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
      this.publisher.redrawChangedLines(this.countVisibleLines());
      this.updateMeasurements();
    }
    this.publisher.setLineCount(this.countVisibleLines(), endIndex);
    const hasRendered = this.renderer.renderPending();
    this.updateExtent();
    return hasRendered || this.picture.rowCount !== previousRowCount;
  }

  /** Ends the picture with the lines that end by `endIndex`. */
  finish(endIndex: number): PictureOutcome {
    const { tracker, picture } = this;
    while (tracker.advance(endIndex)) this.publisher.redrawChangedLines(this.countVisibleLines());
    const pulses = tracker.pulses.filter(
      (_, line) => tracker.getLineStartIndex(line) + tracker.geometry.period <= endIndex,
    );
    const { isLost, hasSignal, isConfirmed } = assessSignalPresence(pulses.map((pulse) => pulse.score));
    const isComplete = pulses.length === picture.mode.lineCount && !isLost;
    this.publisher.setLineCount(isComplete ? pulses.length : hasSignal.length, Infinity);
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

  private convertToSnrDb(toneRatio: number): number {
    return convertRatioToSnrDb(toneRatio, getInteriorLength(this.tracker.geometry));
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
