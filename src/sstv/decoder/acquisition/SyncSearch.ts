/** Finds transmissions by their line timing alone, in every mode and at every tuning offset. */
import { BASEBAND_RATE } from '../baseband';
import { SpectrumAnalyzer } from '../SpectrumAnalyzer';
import type { ToneMeter } from '../ToneMeter';
import { rebaseTrain, SYNC_GEOMETRIES, type SyncGeometry, type SyncTrain } from '../tracking/syncTrain';
import { SyncFolder } from './SyncFolder';
import { BIN_COUNT, FRAME_HOP, MAX_SYNC_BIN, MIN_SYNC_BIN, type ToneBank } from './ToneBank';
import { VERIFIED_LINE_COUNT, verifyTrain } from './verifyTrain';

/** A frame is compared with those 25 ms before and after it, which lie outside the longest pulse. */
const CONTRAST_FRAME_DISTANCE = 5;
/** Each mode's peaks are verified at most this often, which bounds the work on signals that resemble sync. */
const MIN_VERIFICATION_INTERVAL = 0.3 * BASEBAND_RATE;
const VERIFICATION_INTERVAL_LINE_COUNT = 2;
const MAX_VERIFIED_PEAK_COUNT = 2;

export class SyncSearch {
  private readonly searches = SYNC_GEOMETRIES.map((geometry) => ({ folder: new SyncFolder(geometry), dueIndex: 0 }));
  private readonly analyzer: SpectrumAnalyzer;
  private readonly contrasts = new Float32Array(BIN_COUNT);

  constructor(
    private readonly bank: ToneBank,
    private readonly meter: ToneMeter,
  ) {
    this.analyzer = new SpectrumAnalyzer(meter.history.narrow);
  }

  /** Processes the bank's latest frame. */
  processFrame(): void {
    const { bank, contrasts, searches } = this;
    const centerIndex = bank.endIndex - (CONTRAST_FRAME_DISTANCE + 1) * FRAME_HOP;
    if (centerIndex < 0) return;
    const after = bank.getFrame(0);
    const center = bank.getFrame(CONTRAST_FRAME_DISTANCE);
    const before = bank.getFrame(2 * CONTRAST_FRAME_DISTANCE);
    for (let bin = MIN_SYNC_BIN, lastBin = MAX_SYNC_BIN; bin <= lastBin; bin++)
      contrasts[bin] = center[bin] - (before[bin] + after[bin]) / 2;
    for (let index = 0; index < searches.length; index++) searches[index].folder.addFrame(contrasts, centerIndex);
  }

  /**
   * Verifies the peaks of one mode that is due, and returns a train whose line 0 is the first verified line.
   * Only lines after `minIndex` and modes that pass `isEligible` count.
   */
  findTrain(minIndex: number, isEligible: (geometry: SyncGeometry) => boolean): SyncTrain | null {
    const { endIndex } = this.bank;
    const search = this.searches.reduce((first, other) => (other.dueIndex < first.dueIndex ? other : first));
    if (endIndex < search.dueIndex) return null;
    const { geometry } = search.folder;
    search.dueIndex =
      endIndex + Math.max(MIN_VERIFICATION_INTERVAL, VERIFICATION_INTERVAL_LINE_COUNT * geometry.period);
    const peaks = search.folder.takePeaks();
    if (!isEligible(geometry)) return null;
    for (const peak of peaks.slice(0, MAX_VERIFIED_PEAK_COUNT)) {
      const lastWholeLine = Math.floor((endIndex - peak.edgeIndex) / peak.period - 0.5);
      const candidate = rebaseTrain(peak, lastWholeLine + 1 - VERIFIED_LINE_COUNT);
      const train = candidate.edgeIndex >= minIndex ? verifyTrain(this.meter, this.analyzer, candidate) : null;
      if (train) return train;
    }
    return null;
  }
}
