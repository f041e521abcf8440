/** The measurements of a transmission's lines so far, each taken where the model predicted the line. */
import type { ToneMeter } from '../ToneMeter';
import type { LineModel } from './LineModel';
import { measureParityMismatch } from './lineParity';
import { measureEdgeAndOffset, measurePulse, type Pulse } from './measurePulse';
import { measureSyncProfile, type SyncProfile } from './syncProfile';
import type { PredictedLine } from './timingStep';

/** A profile is large, so only those of this many latest lines are kept. */
export const PROFILE_COUNT = 32;

export class PulseLog {
  readonly pulses: Pulse[] = [];
  readonly parityMismatches: number[] = [];
  private readonly latestProfiles: SyncProfile[] = [];
  private refinedCount = 0;

  constructor(
    private readonly meter: ToneMeter,
    private readonly model: LineModel,
  ) {}

  /** Returns the latest lines' profiles, with the edges that the model now gives them. */
  listLatestLines(): PredictedLine[] {
    const firstLine = this.pulses.length - this.latestProfiles.length;
    return this.latestProfiles.map((profile, index) => ({
      profile,
      edgeIndex: this.model.getEdgeIndex(firstLine + index),
    }));
  }

  measureNextLine(): void {
    const { meter, model, latestProfiles } = this;
    const lineIndex = this.pulses.length;
    const predicted = { edgeIndex: model.getEdgeIndex(lineIndex), offsetHz: model.getPulseOffsetHz(lineIndex) };
    const profile = measureSyncProfile(meter, model.geometry, predicted.edgeIndex, predicted.offsetHz);
    if (latestProfiles.push(profile) > PROFILE_COUNT) latestProfiles.shift();
    this.pulses.push(measurePulse(meter, model.geometry, profile, predicted));
    this.parityMismatches.push(measureParityMismatch(meter, model.getTrain(lineIndex), lineIndex));
  }

  truncate(lineCount: number): void {
    this.latestProfiles.length = Math.max(0, this.latestProfiles.length - (this.pulses.length - lineCount));
    this.pulses.length = lineCount;
    this.parityMismatches.length = lineCount;
    this.refinedCount = Math.min(this.refinedCount, lineCount);
  }

  /** Echo and carriers bias a pulse. Measures those that end by `endIndex` again, with a meter that is free of both. */
  refinePulses(cleanMeter: ToneMeter, endIndex: number): void {
    const { pulses, model } = this;
    for (; this.refinedCount < pulses.length; this.refinedCount++) {
      const lineIndex = this.refinedCount;
      const { peakEdgeIndex } = pulses[lineIndex];
      if (peakEdgeIndex + model.geometry.pulseLength > endIndex) return;
      const refined = measureEdgeAndOffset(cleanMeter, model.geometry, peakEdgeIndex, model.getOffsetHz(lineIndex));
      pulses[lineIndex] = { ...pulses[lineIndex], ...refined };
    }
  }
}
