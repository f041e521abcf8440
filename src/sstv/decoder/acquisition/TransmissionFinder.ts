/**
 * Listens for transmissions at all times, and decides which one becomes the picture.
 * One that cannot start yet stays a candidate and is tracked meanwhile, so that it keeps its rows if it starts later.
 */
import type { ModeId } from '../../modes';
import { BASEBAND_RATE } from '../baseband';
import type { ToneMeter } from '../ToneMeter';
import type { LineTracker } from '../tracking/LineTracker';
import type { SyncGeometry } from '../tracking/syncTrain';
import { MAX_LOOKBACK_S } from '../types';
import { HeaderDetector } from './HeaderDetector';
import type { Header } from './readHeader';
import { SyncSearch } from './SyncSearch';
import { ToneBank } from './ToneBank';
import { traceFirstLine } from './traceFirstLine';
import {
  canStart,
  canTakeOver,
  createHeaderlessTransmission,
  createHeaderTransmission,
  hasPictureAfter,
  isFromSameStation,
  isObsolete,
  type Transmission,
} from './transmission';
import { UnknownHeader } from './UnknownHeader';

/** Bounds the work and the memory on a crowded channel. The oldest candidate is dropped first. */
const MAX_CANDIDATE_COUNT = 3;
/** Leaves room for a header within the lookback, and for the steps that a candidate takes to start. */
const TRACE_LENGTH = (MAX_LOOKBACK_S - 2) * BASEBAND_RATE;

interface FinderListener {
  onUnknownHeader(): void;
  /** The open picture's station has sent a header at `headerIndex` that starts no picture by itself. */
  onAbort(headerIndex: number): void;
}

export class TransmissionFinder {
  unknownHeader: UnknownHeader | null = null;
  private readonly bank: ToneBank;
  private readonly headerDetector: HeaderDetector;
  private readonly syncSearch: SyncSearch;
  private fixedModeId: ModeId | null = null;
  private candidates: Transmission[] = [];
  /** A transmission that the user discarded. Its remaining lines must not start a picture. */
  private discarded: LineTracker | null = null;
  /** Audio before this index belongs to earlier pictures. */
  private minIndex = 0;

  constructor(
    private readonly meter: ToneMeter,
    private readonly listener: FinderListener,
  ) {
    this.bank = new ToneBank(meter.history.narrow);
    this.headerDetector = new HeaderDetector(this.bank, meter);
    this.syncSearch = new SyncSearch(this.bank, meter);
  }

  setFixedMode(modeId: ModeId | null): void {
    this.fixedModeId = modeId;
    this.candidates = this.candidates.filter(({ tracker }) => this.allowsMode(tracker.geometry));
    if (modeId !== null) this.unknownHeader = null;
  }

  allowsMode({ mode }: SyncGeometry): boolean {
    return this.fixedModeId === null || this.fixedModeId === mode.id;
  }

  /** Excludes the audio before `endIndex` from later searches. */
  consumeAudio(endIndex: number): void {
    this.minIndex = Math.max(this.minIndex, endIndex);
  }

  discard(tracker: LineTracker): void {
    this.discarded = tracker;
  }

  /** Returns a transmission that was heard while the last picture was waiting for its signal to return. */
  takeDeferredCandidate(): Transmission | null {
    const deferred = this.candidates.find((candidate) => hasPictureAfter(candidate, this.minIndex));
    this.candidates = this.candidates.filter((candidate) => candidate !== deferred);
    return deferred ?? null;
  }

  takeSuggestion(): Transmission | null {
    const suggestion = this.unknownHeader?.suggestion ?? null;
    if (suggestion) this.unknownHeader = null;
    return suggestion;
  }

  /** Processes the latest step. Returns the transmission that is to replace `current` as the picture, if any. */
  advance(current: LineTracker | null): Transmission | null {
    while (this.bank.advance()) {
      this.syncSearch.processFrame();
      const header = this.headerDetector.processFrame();
      if (header) this.handleHeader(header, current);
    }
    this.searchLineSync(current);

    const { endIndex } = this.meter.history;
    this.discarded?.advance(endIndex);
    if (this.discarded?.isFinished) {
      this.consumeAudio(this.discarded.signalEndIndex);
      this.discarded = null;
    }
    this.unknownHeader?.advance();
    if (this.unknownHeader?.isExpired) this.unknownHeader = null;
    this.candidates.forEach(({ tracker }) => tracker.advance(endIndex));

    const next = this.candidates.find((candidate) => (current ? canTakeOver(candidate, current) : canStart(candidate)));
    this.candidates = this.candidates.filter((candidate) => candidate !== next && !isObsolete(candidate));
    if (next?.header) this.unknownHeader = null;
    return next ?? (current ? null : this.takeDeferredCandidate());
  }

  private listTrackers(current: LineTracker | null): LineTracker[] {
    const trackers = [current, this.discarded, this.unknownHeader?.suggestion?.tracker ?? null];
    return [...trackers.filter((tracker) => tracker !== null), ...this.candidates.map(({ tracker }) => tracker)];
  }

  private handleHeader(header: Header, current: LineTracker | null): void {
    if (!header.mode && !header.isClear) return;
    for (const tracker of this.listTrackers(current)) {
      tracker.hasCompetitor ||= header.mode === null || header.mode === tracker.geometry.mode;
    }
    const startsPicture = header.mode !== null && this.fixedModeId === null;
    if (current && !startsPicture && isFromSameStation(header, current)) this.listener.onAbort(header.startBitIndex);
    if (this.fixedModeId !== null) return;
    if (header.mode) {
      this.addCandidate(createHeaderTransmission(this.meter, header, header.mode));
    } else {
      this.unknownHeader = new UnknownHeader(this.meter, header);
      this.listener.onUnknownHeader();
    }
  }

  private searchLineSync(current: LineTracker | null): void {
    const trackers = this.listTrackers(current);
    // A picture's own video has periodic features, so the search covers only audio that no tracker accounts for.
    const signalEndIndices = trackers
      .filter(({ presence }) => presence.isConfirmed)
      .map(({ signalEndIndex }) => signalEndIndex);
    const minIndex = Math.max(
      this.minIndex,
      this.unknownHeader?.header.startBitIndex ?? 0,
      this.meter.history.endIndex - TRACE_LENGTH,
      ...signalEndIndices,
    );
    const verified = this.syncSearch.findTrain(minIndex, (geometry) => this.allowsMode(geometry));
    if (!verified) return;

    const train = traceFirstLine(this.meter, verified, minIndex);
    const owner = trackers.find((tracker) => tracker.matchesTrain(train));
    if (owner) owner.adoptTrain(train);
    else if (this.unknownHeader) this.unknownHeader.suggestion = createHeaderlessTransmission(this.meter, train);
    else this.addCandidate(createHeaderlessTransmission(this.meter, train));
  }

  private addCandidate(candidate: Transmission): void {
    this.candidates = [candidate, ...this.candidates].slice(0, MAX_CANDIDATE_COUNT);
  }
}
