import type { ReceiveResult, ResultSelection } from './receiverState';
import type { SessionRecorder } from './SessionRecorder';

/** Lets the user see the last row arrive before the sheet moves in. */
export const END_DELAY_MS = 400;
/** Most fades are shorter, and a sheet that opened for each would hide the signal display while the user retunes. */
export const SIGNAL_LOST_DELAY_MS = 5000;

interface ResultSheetListener {
  onOpen(): void;
  /** Called when the sheet has closed with Keep selected. */
  onKeep(recorder: SessionRecorder): void;
}

/** When the result sheet is open, for which picture, and what closing it does. */
export class ResultSheetModel {
  /** The picture for which the sheet is open or about to open. */
  recorder: SessionRecorder | null = null;
  private isOpen = false;
  private selection: ResultSelection = 'keep';
  private openTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly listener: ResultSheetListener) {}

  /** Keeps the sheet and its selection as they are if it is already open for `recorder`. */
  scheduleOpen(recorder: SessionRecorder, delayMs: number): void {
    if (recorder !== this.recorder) this.close();
    this.recorder = recorder;
    clearTimeout(this.openTimer);
    this.openTimer = setTimeout(() => {
      this.isOpen = true;
      this.listener.onOpen();
    }, delayMs);
  }

  setSelection(selection: ResultSelection): void {
    if (this.isOpen) this.selection = selection;
  }

  isMarkedForDiscard(recorder: SessionRecorder | null): boolean {
    return recorder === this.recorder && this.selection === 'discard';
  }

  /** Applies the selection to the picture for which the sheet opened. */
  close(): void {
    const { recorder, selection } = this;
    clearTimeout(this.openTimer);
    this.recorder = null;
    this.isOpen = false;
    this.selection = 'keep';
    if (!recorder) return;
    if (selection === 'discard') recorder.discardSession();
    else this.listener.onKeep(recorder);
  }

  getResult(): ReceiveResult | null {
    if (!this.isOpen || !this.recorder) return null;
    const { picture, status, startedAt, durationMs, hasSaveFailed, session, photosRowCount } = this.recorder;
    const { mode, rowCount, snrDb, offsetHz, slantPpm } = picture;
    return {
      mode,
      isComplete: status === 'complete',
      rowCount,
      startedAt,
      durationMs,
      readouts: { snrDb, offsetHz, slantPpm },
      selection: this.selection,
      hasSaveFailed,
      session,
      isInPhotos: photosRowCount !== null,
    };
  }
}
