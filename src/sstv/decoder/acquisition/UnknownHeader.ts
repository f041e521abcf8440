/** The state after a clear header that names no supported mode. It lasts as long as that transmission's line sync. */
import { BASEBAND_RATE } from '../baseband';
import { convertRatioToSnrDb, type ToneMeter } from '../ToneMeter';

import type { DecoderStatus } from '../types';
import { PROBE_LENGTH, probeSyncPulse } from './probeSyncPulse';
import { BIT_SPAN_LENGTH, type Header } from './readHeader';
import { hasLineSync, type Transmission } from './transmission';

const SYNC_TIMEOUT = 5 * BASEBAND_RATE;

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
    const startIndex = this.probedEndIndex;
    if (startIndex + PROBE_LENGTH > endIndex) return;
    this.probedEndIndex += PROBE_LENGTH;
    if (probeSyncPulse(this.meter, startIndex, this.header.offsetHz)) {
      this.lastSyncIndex = Math.max(this.lastSyncIndex, startIndex + PROBE_LENGTH / 2);
    }
  }
}
