/** The state after a clear header that names no supported mode. It lasts as long as that transmission's line sync. */
import { BASEBAND_RATE } from '../baseband';
import { convertRatioToSnrDb, type ToneMeter } from '../ToneMeter';
import { measureSyncProfile } from '../tracking/syncProfile';
import { getSyncGeometry } from '../tracking/syncTrain';
import type { DecoderStatus } from '../types';
import { BIT_SPAN_LENGTH, type Header } from './readHeader';
import { hasLineSync, type Transmission } from './transmission';

const SYNC_TIMEOUT = 5 * BASEBAND_RATE;
/** The unknown mode's pulses are at least as long as Martin's, so this geometry's filter finds them. */
const PROBE_GEOMETRY = getSyncGeometry('martin1');
/** A pulse at 3 dB SNR reaches this ratio, and noise about once in ten minutes. */
const MIN_PULSE_RATIO = 0.72;
/** Excludes a steady tone. */
const MIN_PULSE_SCORE = 4;

export class UnknownHeader {
  /** The supported mode that the line timing matches, tracked in case the user accepts it. */
  suggestion: Transmission | null = null;
  private probedEndIndex: number;
  private lastSyncIndex: number;

  constructor(
    private readonly meter: ToneMeter,
    readonly header: Header,
  ) {
    this.probedEndIndex = meter.history.endIndex;
    this.lastSyncIndex = meter.history.endIndex;
  }

  get isExpired(): boolean {
    return this.meter.history.endIndex - this.lastSyncIndex >= SYNC_TIMEOUT;
  }

  getStatus(): DecoderStatus {
    return {
      state: 'unknownVis',
      suggestedMode: this.suggestion?.tracker.geometry.mode ?? null,
      snrDb: convertRatioToSnrDb(this.header.toneRatio, BIT_SPAN_LENGTH),
      offsetHz: this.header.offsetHz,
    };
  }

  advance(): void {
    const { endIndex } = this.meter.history;
    if (this.suggestion?.tracker.advance(endIndex) && hasLineSync(this.suggestion)) {
      this.lastSyncIndex = Math.max(this.lastSyncIndex, this.suggestion.tracker.signalEndIndex);
    }
    if (this.probedEndIndex + PROBE_GEOMETRY.period > endIndex) return;
    const centerIndex = this.probedEndIndex + PROBE_GEOMETRY.period / 2;
    const { ratios, scorePerRatio } = measureSyncProfile(this.meter, PROBE_GEOMETRY, centerIndex, this.header.offsetHz);
    const minRatio = Math.max(MIN_PULSE_RATIO, MIN_PULSE_SCORE / scorePerRatio);
    if (ratios.some((ratio) => ratio >= minRatio)) this.lastSyncIndex = Math.max(this.lastSyncIndex, centerIndex);
    this.probedEndIndex += PROBE_GEOMETRY.period;
  }
}
