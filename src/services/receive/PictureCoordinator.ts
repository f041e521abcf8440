import type { DecoderEvent, Picture, PictureOutcome } from '@/sstv/decoder/types';

import { Emitter } from '../Emitter';
import type { StateStore } from '../StateStore';
import type { Session } from '../storage/session';
import { AutoSaver } from './AutoSaver';
import type { ReceiverDependencies } from './ReceiverDependencies';
import type { ReceiverNotice, ReceiverState, ResultSelection } from './receiverState';
import { END_DELAY_MS, ResultSheetModel, SIGNAL_LOST_DELAY_MS } from './ResultSheetModel';
import { SessionRecorder, type RecordingStart } from './SessionRecorder';

/** About 25 MB in the largest mode, which bounds memory when a full phone is left listening. */
const MAX_UNSAVED_PICTURE_COUNT = 20;

/** Follows each picture from the decoder to the canvas, its session, the result sheet and Photos. */
export class PictureCoordinator {
  /** Fires when the canvas needs redrawing. */
  readonly pixelChanges = new Emitter();
  displayedPicture: Picture | null = null;
  /** The recorder of the arriving picture. */
  openRecorder: SessionRecorder | null = null;

  private readonly sheet = new ResultSheetModel({
    onOpen: () => this.publishState(),
    onKeep: (recorder) => this.autoSaveKeptPicture(recorder),
  });
  private readonly autoSaver: AutoSaver;
  /** Recorders whose last write failed, oldest first. */
  private unsavedRecorders: SessionRecorder[] = [];
  private isAppActive = true;

  constructor(
    private readonly dependencies: ReceiverDependencies,
    private readonly store: StateStore<ReceiverState>,
    private readonly onNotice: (notice: ReceiverNotice) => void,
  ) {
    this.autoSaver = new AutoSaver(dependencies, { onSaved: (session) => this.markSavedToPhotos(session), onNotice });
    dependencies.sessionStore.subscribe(({ type, sessionIds }) => {
      if (type === 'deleted') this.handleDeletion(sessionIds);
    });
  }

  get isOpenPictureDiscarded(): boolean {
    return this.sheet.isMarkedForDiscard(this.openRecorder);
  }

  handleEvents(events: DecoderEvent[], getRecordingStart: (picture: Picture) => RecordingStart): void {
    if (events.length === 0) return;
    for (const event of events) {
      if (event.type === 'pictureStarted') this.startPicture(event.picture, getRecordingStart(event.picture));
      else if (this.openRecorder) this.updatePicture(this.openRecorder, event);
    }
    this.publishState({ hasNewPixels: true });
  }

  /** Ends the arriving picture as it is, when its decoder can no longer do so. */
  abortPicture(): void {
    if (this.openRecorder) this.endPicture(this.openRecorder, this.openRecorder.hasEnoughRows ? 'partial' : 'dropped');
    this.publishState({ hasNewPixels: true });
  }

  setAppActive(isAppActive: boolean): void {
    this.isAppActive = isAppActive;
    if (this.sheet.recorder) this.autoSaveKeptPicture(this.sheet.recorder);
  }

  markSavedToPhotos({ id, linesDecoded }: Session): void {
    if (this.sheet.recorder?.sessionId !== id) return;
    this.sheet.recorder.photosRowCount = linesDecoded;
    this.publishState();
  }

  selectResult(selection: ResultSelection): void {
    this.sheet.setSelection(selection);
    this.publishState();
  }

  closeResult(): void {
    this.sheet.close();
    this.publishState();
  }

  /** If a write fails again, the result sheet opens for that picture, so that the user can also discard it. */
  async retrySaves(): Promise<void> {
    for (const recorder of this.unsavedRecorders) await recorder.savePicture();
    const unsavedRecorder = this.unsavedRecorders.at(-1);
    if (!unsavedRecorder) return;
    if (this.openRecorder || this.sheet.recorder) this.onNotice('saveFailed');
    else this.sheet.scheduleOpen(unsavedRecorder, 0);
  }

  private startPicture(picture: Picture, recordingStart: RecordingStart): void {
    this.sheet.close();
    this.openRecorder = new SessionRecorder(picture, recordingStart, this.dependencies.sessionStore, {
      onWriteSettled: (recorder) => this.handleSettledWrite(recorder),
      onNotice: this.onNotice,
    });
  }

  private updatePicture(recorder: SessionRecorder, event: DecoderEvent): void {
    switch (event.type) {
      case 'pixelsChanged':
        recorder.saveCheckpointIfDue();
        break;
      case 'signalLost':
        recorder.markSignalLost();
        if (recorder.hasEnoughRows && !recorder.isDeleted) this.sheet.scheduleOpen(recorder, SIGNAL_LOST_DELAY_MS);
        break;
      case 'signalResumed':
        recorder.markSignalResumed();
        this.sheet.close();
        break;
      case 'pictureEnded':
        this.endPicture(recorder, event.outcome);
        break;
    }
  }

  private endPicture(recorder: SessionRecorder, outcome: PictureOutcome): void {
    const isSheetDismissed = recorder.status === 'partial' && this.sheet.recorder !== recorder;
    this.openRecorder = null;
    if (outcome === 'dropped' || recorder.isDeleted) {
      this.sheet.close();
      recorder.discardSession();
      return;
    }
    recorder.finishPicture(outcome);
    if (!isSheetDismissed) this.sheet.scheduleOpen(recorder, END_DELAY_MS);
    if (outcome === 'complete') this.onNotice('pictureComplete');
  }

  private handleDeletion(sessionIds: string[]): void {
    for (const recorder of [this.openRecorder, this.sheet.recorder, ...this.unsavedRecorders]) {
      if (recorder && sessionIds.includes(recorder.sessionId)) recorder.isDeleted = true;
    }
    if (this.sheet.recorder?.isDeleted) this.sheet.close();
    this.publishState();
  }

  private handleSettledWrite(recorder: SessionRecorder): void {
    const otherRecorders = this.unsavedRecorders.filter((unsavedRecorder) => unsavedRecorder !== recorder);
    this.unsavedRecorders = recorder.hasSaveFailed
      ? [...otherRecorders, recorder].slice(-MAX_UNSAVED_PICTURE_COUNT)
      : otherRecorders;
    this.autoSaveKeptPicture(recorder);
    this.publishState();
  }

  /** Add-only access cannot take a picture back, so auto-save waits for the sheet unless the user has left the app. */
  private autoSaveKeptPicture(recorder: SessionRecorder): void {
    const isSelectionPending = this.isAppActive && this.sheet.recorder === recorder;
    if (!isSelectionPending && !this.sheet.isMarkedForDiscard(recorder)) void this.autoSaver.savePictureIfDue(recorder);
  }

  private publishState({ hasNewPixels = false } = {}): void {
    this.unsavedRecorders = this.unsavedRecorders.filter((recorder) => !recorder.isDeleted);
    const picture = (this.openRecorder ?? this.sheet.recorder ?? this.unsavedRecorders.at(-1))?.picture ?? null;
    const needsRedraw = hasNewPixels || picture !== this.displayedPicture;
    this.displayedPicture = picture;
    this.store.updateState({
      mode: picture?.mode ?? null,
      visCode: picture?.visCode ?? null,
      rowCount: picture?.rowCount ?? 0,
      isSessionDeleted: this.openRecorder?.isDeleted ?? false,
      hasUnsavedPicture: this.unsavedRecorders.length > 0,
      result: this.sheet.getResult(),
    });
    if (needsRedraw) this.pixelChanges.emit();
  }
}
