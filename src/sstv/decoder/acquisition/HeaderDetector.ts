/**
 * Finds VIS headers in the tone bank, by matching a start bit and eight bits of either value at every tuning offset.
 * Each match is then read precisely from the baseband, and the best reading of its neighbourhood is reported.
 */
import { CENTER_HZ, SYNC_HZ, VIS_DATA_BIT_COUNT, VIS_ZERO_HZ } from '../../tones';
import type { ToneMeter } from '../ToneMeter';
import { BIT_LENGTH, type Header, readHeader } from './readHeader';
import {
  BIN_COUNT,
  BIN_SPACING_HZ,
  FRAME_HOP,
  getOffsetHz,
  MAX_SYNC_BIN,
  MIN_SYNC_BIN,
  type ToneBank,
} from './ToneBank';

const HOPS_PER_BIT = BIT_LENGTH / FRAME_HOP;
/** A frame spans two hops, so this many lie wholly inside a bit. */
const FRAMES_PER_BIT = HOPS_PER_BIT - 1;
/** The data bits and the parity bit. Real transmitters send the stop bit late, so it is not matched. */
const CODE_BIT_COUNT = VIS_DATA_BIT_COUNT + 1;
const BIT_BIN_DISTANCE = (VIS_ZERO_HZ - SYNC_HZ) / BIN_SPACING_HZ;
const HISTORY_FRAME_COUNT = CODE_BIT_COUNT * HOPS_PER_BIT + 1;

/** At −6 dB SNR a bit has a ratio of 0.24 in the bank, and noise has 0.04. */
const MIN_START_BIT_RATIO = 0.09;
const MIN_MEAN_BIT_RATIO = 0.12;
/** Over a whole bit, the leader has a ratio of 0.21 at −6 dB SNR, and noise has 0.014. */
const MIN_LEADER_RATIO = 0.04;
/** A reading is final when no better one has followed for this long. */
const DECISION_DELAY = 1.5 * BIT_LENGTH;

export class HeaderDetector {
  /** For each recent frame, the mean ratios of the bit that ends with it. Newest first. */
  private readonly bitRatios = Array.from({ length: HISTORY_FRAME_COUNT }, () => new Float64Array(BIN_COUNT));
  private best: { header: Header; decisionIndex: number } | null = null;

  constructor(
    private readonly bank: ToneBank,
    private readonly meter: ToneMeter,
  ) {}

  /** Processes the bank's latest frame. */
  processFrame(): Header | null {
    this.appendBitRatios();
    const startBitRatios = this.bitRatios[CODE_BIT_COUNT * HOPS_PER_BIT];
    for (let syncBin = MIN_SYNC_BIN, lastBin = MAX_SYNC_BIN; syncBin <= lastBin; syncBin++) {
      if (startBitRatios[syncBin] >= MIN_START_BIT_RATIO && this.measureCodeBits(syncBin) >= MIN_MEAN_BIT_RATIO) {
        this.readMatch(getOffsetHz(syncBin));
      }
    }
    if (!this.best || this.bank.endIndex < this.best.decisionIndex) return null;
    const { header } = this.best;
    this.best = null;
    return header;
  }

  private appendBitRatios(): void {
    const { bitRatios } = this;
    const [previous] = bitRatios;
    const [current] = bitRatios.splice(-1);
    const entering = this.bank.getFrame(0);
    const leaving = this.bank.getFrame(FRAMES_PER_BIT);
    for (let bin = 0, binCount = BIN_COUNT; bin < binCount; bin++) {
      current[bin] = previous[bin] + (entering[bin] - leaving[bin]) / FRAMES_PER_BIT;
    }
    bitRatios.unshift(current);
  }

  private measureCodeBits(syncBin: number): number {
    let sum = 0;
    for (let bit = 0; bit < CODE_BIT_COUNT; bit++) {
      const ratios = this.bitRatios[bit * HOPS_PER_BIT];
      sum += Math.max(ratios[syncBin - BIT_BIN_DISTANCE], ratios[syncBin + BIT_BIN_DISTANCE]);
    }
    return sum / CODE_BIT_COUNT;
  }

  private readMatch(offsetHz: number): void {
    const startBitIndex = this.bank.endIndex - (CODE_BIT_COUNT + 1) * BIT_LENGTH;
    const leaderEnd = {
      startIndex: startBitIndex - BIT_LENGTH / 2,
      length: BIT_LENGTH / 2,
      frequencyHz: CENTER_HZ + offsetHz,
    };
    if (this.meter.measureRatio(leaderEnd) < MIN_LEADER_RATIO) return;
    const header = readHeader(this.meter, startBitIndex, offsetHz);
    if (header && header.toneRatio > (this.best?.header.toneRatio ?? 0)) {
      this.best = { header, decisionIndex: this.bank.endIndex + DECISION_DELAY };
    }
  }
}
