import type { Picture } from '@/sstv/decoder/types';
import type { ModeId } from '@/sstv/modes';

import type { PcmCapture, PcmChunk } from '../device/PcmSource';
import { Emitter } from '../Emitter';
import { StateStore } from '../StateStore';
import type { Session } from '../storage/session';
import { DecodingPipeline, type DecoderCommand, type SignalFrame } from './DecodingPipeline';
import { PictureCoordinator } from './PictureCoordinator';
import type { ReceiverDependencies } from './ReceiverDependencies';
import {
  IDLE_INPUT_STATE,
  INITIAL_RECEIVER_STATE,
  LISTENING_INPUT_STATE,
  type ReceiverNotice,
  type ResultSelection,
  type StopReason,
} from './receiverState';

/** The app's one receiver. It owns the microphone and outlives every screen. */
export class ReceiveController {
  private readonly store = new StateStore(INITIAL_RECEIVER_STATE);
  private readonly signalFrames = new Emitter<SignalFrame>();
  private readonly notices = new Emitter<ReceiverNotice>();
  private readonly pictures: PictureCoordinator;
  private capture: PcmCapture | null = null;
  private pipeline: DecodingPipeline | null = null;
  private pendingStart = Promise.resolve();
  private requestedSampleRate = 0;

  constructor(private readonly dependencies: ReceiverDependencies) {
    this.pictures = new PictureCoordinator(dependencies, this.store, (notice) => this.notices.emit(notice));
  }

  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;
  readonly subscribeToSignal = this.signalFrames.subscribe;
  readonly subscribeToNotices = this.notices.subscribe;

  /** Calls `listener` with the picture on the canvas: at once, and then at most once for each chunk. */
  subscribeToPicture(listener: (picture: Picture | null) => void): () => void {
    listener(this.pictures.displayedPicture);
    return this.pictures.pixelChanges.subscribe(() => listener(this.pictures.displayedPicture));
  }

  /** Asks for permission and opens the microphone. A failure leaves the phase `idle`, with a `stopReason`. */
  start(): Promise<void> {
    if (this.getState().phase === 'idle') {
      this.store.updateState({ phase: 'starting', stopReason: null });
      this.pendingStart = this.openCapture().catch(() => this.closeCapture('startFailed'));
    }
    return this.pendingStart;
  }

  /** Ends the arriving picture and resolves once the microphone is released. */
  async stop(reason?: 'playback'): Promise<void> {
    if (this.getState().phase === 'starting') await this.pendingStart;
    if (this.getState().phase !== 'idle') this.closeCapture(reason ?? null);
  }

  /** Clears a denial after the user has granted access in the system settings. */
  async refreshPermission(): Promise<void> {
    if (this.getState().stopReason !== 'permissionDenied') return;
    if (await this.dependencies.pcmSource.hasPermission()) this.store.updateState({ stopReason: null });
  }

  setAppActive(isAppActive: boolean): void {
    this.pictures.setAppActive(isAppActive);
  }

  setFixedMode(fixedModeId: ModeId | null): void {
    if (fixedModeId === this.getState().fixedModeId) return;
    this.store.updateState({ fixedModeId });
    this.runCommand((decoder) => decoder.setFixedMode(fixedModeId));
  }

  acceptSuggestedMode(): void {
    this.runCommand((decoder) => decoder.acceptSuggestedMode());
  }

  /** Discard takes effect when the sheet closes, but it prevents a resume at once. */
  selectResult(selection: ResultSelection): void {
    this.pictures.selectResult(selection);
    if (this.pictures.isOpenPictureDiscarded) this.runCommand((decoder) => decoder.endPicture());
  }

  closeResult(): void {
    this.pictures.closeResult();
  }

  /** Records a copy made from the result sheet, which auto-save then does not repeat. */
  markSavedToPhotos(session: Session): void {
    this.pictures.markSavedToPhotos(session);
  }

  retrySaves(): Promise<void> {
    return this.pictures.retrySaves();
  }

  private async openCapture(): Promise<void> {
    const { pcmSource, settingsStore } = this.dependencies;
    if (!(await pcmSource.requestPermission())) {
      this.notices.emit('permissionDenied');
      return this.closeCapture('permissionDenied');
    }

    this.requestedSampleRate = settingsStore.getSettings().sampleRate;
    this.capture = await pcmSource.startCapture({
      sampleRate: this.requestedSampleRate,
      onChunk: (chunk) => this.handleChunk(chunk),
      onInterruption: (reason) => this.closeCapture(reason),
    });
    if (this.getState().phase === 'starting') this.store.updateState(LISTENING_INPUT_STATE);
  }

  private closeCapture(stopReason: StopReason | null): void {
    this.capture?.stop();
    this.capture = null;
    this.closePipeline();
    this.store.updateState({ ...IDLE_INPUT_STATE, stopReason });
  }

  private closePipeline(): void {
    this.runCommand((decoder) => decoder.flush());
    this.pipeline = null;
  }

  /** After an exception the decoder's state is unknown. Its picture is kept, and the next chunk gets a new decoder. */
  private abortPipeline(): void {
    this.pipeline = null;
    this.store.updateState(LISTENING_INPUT_STATE);
    this.pictures.abortPicture();
    this.notices.emit('decodingFailed');
  }

  private runCommand(command: DecoderCommand): void {
    try {
      this.pipeline?.runCommand(command);
    } catch {
      this.abortPipeline();
    }
  }

  private handleChunk({ samples, sampleRate }: PcmChunk): void {
    if (this.pipeline?.sampleRate !== sampleRate) this.closePipeline();
    const settings = this.dependencies.settingsStore.getSettings();
    const isFirstChunk = this.pipeline === null;
    try {
      const pipeline = this.pipeline ?? new DecodingPipeline(sampleRate, this.store, this.pictures);
      this.signalFrames.emit(pipeline.pushSamples(samples, settings));
      this.pipeline = pipeline;
    } catch {
      // A new decoder that throws at once, as for an unsupported `sampleRate`, would do so for every chunk.
      return isFirstChunk ? this.closeCapture('startFailed') : this.abortPipeline();
    }

    // A new sample rate setting needs a new capture, which waits until no picture is arriving.
    if (settings.sampleRate !== this.requestedSampleRate && this.getState().phase === 'listening') {
      this.closeCapture(null);
      void this.start();
    }
  }
}
