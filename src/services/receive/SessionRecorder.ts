import { MIN_KEPT_ROW_COUNT, type Picture } from '@/sstv/decoder/types';

import type { ReceptionWriter } from '../storage/ReceptionWriter';
import type { ReceptionStatus, Session } from '../storage/session';
import type { SessionStore } from '../storage/SessionStore';
import type { ReceiverNotice } from './receiverState';

/** The most of a picture that is lost when the system kills the app. */
const CHECKPOINT_INTERVAL_S = 10;

/** What a recorder needs to know about the capture at the moment when its picture is recognised. */
export interface RecordingStart {
  startedAt: number;
  sampleRate: number;
  /** The transmission's audio so far, or null when audio is not kept. */
  audioBlocks: Int16Array[] | null;
}

interface RecorderListener {
  /** Called when a write has succeeded or failed. */
  onWriteSettled(recorder: SessionRecorder): void;
  onNotice(notice: ReceiverNotice): void;
}

/** Decides when one picture and its audio are written to its session. No method throws or rejects. */
export class SessionRecorder {
  readonly startedAt: number;
  status: ReceptionStatus = 'receiving';
  /** True once the picture can no longer resume. */
  isFinished = false;
  isDeleted = false;
  hasSaveFailed = false;
  /** The outcome of the latest write; null while that write is pending and after it has failed. */
  session: Session | null = null;
  /** The row count of the latest copy in Photos, or null without one. */
  photosRowCount: number | null = null;

  private readonly writer: ReceptionWriter;
  private readonly keepsAudio: boolean;
  /** Audio since the signal was lost. It is written only on a resume, so that a WAV does not end in room noise. */
  private bufferedAudioBlocks: Int16Array[] = [];
  private checkpointEndS: number | null = null;
  private writeCount = 0;

  constructor(
    readonly picture: Picture,
    { startedAt, sampleRate, audioBlocks }: RecordingStart,
    sessionStore: SessionStore,
    private readonly listener: RecorderListener,
  ) {
    this.startedAt = startedAt;
    this.keepsAudio = audioBlocks !== null;
    this.writer = sessionStore.beginReception({
      modeId: picture.mode.id,
      visCode: picture.visCode,
      startedAt,
      sampleRate,
      onAudioLost: () => listener.onNotice('audioLost'),
    });
    audioBlocks?.forEach((block) => this.appendAudio(block));
  }

  get sessionId(): string {
    return this.writer.sessionId;
  }

  get durationMs(): number {
    return Math.round((this.picture.endS - this.picture.audioStartS) * 1000);
  }

  get hasEnoughRows(): boolean {
    return this.picture.rowCount >= MIN_KEPT_ROW_COUNT;
  }

  get needsAudio(): boolean {
    return this.keepsAudio && !this.isDeleted;
  }

  appendAudio(block: Int16Array): void {
    if (!this.needsAudio) return;
    if (this.status === 'receiving') this.writer.appendAudio(block);
    else this.bufferedAudioBlocks.push(block);
  }

  saveCheckpointIfDue(): void {
    const isDue =
      this.checkpointEndS === null
        ? this.hasEnoughRows
        : this.picture.endS - this.checkpointEndS >= CHECKPOINT_INTERVAL_S;
    if (isDue) void this.savePicture();
  }

  markSignalLost(): void {
    this.changeStatus('partial');
  }

  markSignalResumed(): void {
    this.changeStatus('receiving');
    this.bufferedAudioBlocks.splice(0).forEach((block) => this.appendAudio(block));
  }

  finishPicture(status: 'complete' | 'partial'): void {
    this.isFinished = true;
    this.bufferedAudioBlocks = [];
    this.changeStatus(status);
  }

  /** Writes the picture as it is now. Calling it again is the retry of a failed write. */
  async savePicture(): Promise<void> {
    const { pixels, rowCount, slantPpm, endS } = this.picture;
    const progress = { status: this.status, pixels, linesDecoded: rowCount, durationMs: this.durationMs, slantPpm };
    const writeNumber = ++this.writeCount;
    this.checkpointEndS = endS;
    this.session = null;

    const [write] = await Promise.allSettled([
      this.isFinished ? this.writer.finish(progress) : this.writer.save(progress),
    ]);
    if (writeNumber !== this.writeCount) return;

    const hadSaveFailed = this.hasSaveFailed;
    this.hasSaveFailed = write.status === 'rejected';
    this.session = write.status === 'fulfilled' ? write.value : null;
    if (this.hasSaveFailed && !hadSaveFailed) this.listener.onNotice('saveFailed');
    this.listener.onWriteSettled(this);
  }

  discardSession(): void {
    this.isDeleted = true;
    this.writer.discard().catch(() => this.listener.onNotice('discardFailed'));
  }

  private changeStatus(status: ReceptionStatus): void {
    this.status = status;
    const hasRow = this.checkpointEndS !== null;
    if (hasRow || this.hasEnoughRows) void this.savePicture();
  }
}
