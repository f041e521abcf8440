/**
 * Folds the tone bank's pulse contrast at one mode's line period. Pulses of that period add up at one phase and one
 * frequency, and everything else averages out. A peak is only a reason to run the verification.
 */
import { BIN_COUNT, FRAME_HOP, getOffsetHz, MAX_SYNC_BIN, MIN_SYNC_BIN } from './ToneBank';
import type { SyncGeometry, SyncTrain } from '../tracking/syncTrain';

/** The fold remembers about ten lines. */
const LINE_WEIGHT = 0.1;
/** Martin's short pulse reaches 0.075 at −3 dB SNR. Noise exceeds this a few times per minute. */
const MIN_PEAK_CONTRAST = 0.06;

export class SyncFolder {
  /** The mean contrast for each phase of the line and each bin. */
  private readonly means: Float32Array[];
  /** For each bin, the largest mean since the last `takePeaks`, and the centre of the frame that produced it. */
  private readonly peakContrasts = new Float32Array(BIN_COUNT);
  private readonly peakIndices = new Float64Array(BIN_COUNT);

  constructor(readonly geometry: SyncGeometry) {
    const phaseCount = Math.floor(geometry.period / FRAME_HOP);
    this.means = Array.from({ length: phaseCount }, () => new Float32Array(BIN_COUNT));
  }

  addFrame(contrasts: Float32Array, centerIndex: number): void {
    const { peakContrasts } = this;
    const lineFraction = (centerIndex / this.geometry.period) % 1;
    const means = this.means[Math.floor(lineFraction * this.means.length)];
    for (let bin = MIN_SYNC_BIN, lastBin = MAX_SYNC_BIN; bin <= lastBin; bin++) {
      const mean = (1 - LINE_WEIGHT) * means[bin] + LINE_WEIGHT * contrasts[bin];
      means[bin] = mean;
      if (mean > MIN_PEAK_CONTRAST && mean > peakContrasts[bin]) {
        peakContrasts[bin] = mean;
        this.peakIndices[bin] = centerIndex;
      }
    }
  }

  /** Returns a train for each peak since the last call, lowest frequency first. Its line 0 is a recent pulse. */
  takePeaks(): SyncTrain[] {
    const { geometry, peakContrasts } = this;
    const trains: SyncTrain[] = [];
    for (let bin = MIN_SYNC_BIN; bin <= MAX_SYNC_BIN; bin++) {
      if (peakContrasts[bin] > peakContrasts[bin - 1] && peakContrasts[bin] >= peakContrasts[bin + 1]) {
        const edgeIndex = this.peakIndices[bin] + geometry.pulseLength / 2;
        trains.push({ geometry, edgeIndex, period: geometry.period, offsetHz: getOffsetHz(bin) });
      }
    }
    peakContrasts.fill(0);
    return trains;
  }
}
