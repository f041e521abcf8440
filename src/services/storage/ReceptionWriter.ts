import { getMode } from '@/sstv/modes';

import type { FileStore } from '../device/FileStore';
import { encodePng } from '../imaging/rgbaImage';
import { getAudioPath, getDraftPath } from './paths';
import type { ReceptionStatus, Session, SessionEvent } from './session';
import type { SessionJournal } from './SessionJournal';
import { WavDraft } from './WavDraft';

export interface ReceptionOptions extends Pick<Session, 'modeId' | 'visCode' | 'startedAt' | 'sampleRate'> {
  /** Called at most once, when a failed write makes the session give up its audio. */
  onAudioLost?: () => void;
}

export interface ReceptionProgress extends Pick<Session, 'linesDecoded' | 'durationMs' | 'slantPpm'> {
  status: ReceptionStatus;
  /** Opaque RGBA at the mode's size. */
  pixels: Uint8Array;
}

/** Stores one arriving picture. Its row appears at the first save. Every writer must end in `finish` or `discard`. */
export class ReceptionWriter {
  private audio: WavDraft | null = null;
  private acceptsAudio = true;
  private isEnded = false;
  private isSaveRequested = false;
  private committedRevision = 0;
  /** Non-null while the row is marked for writing. */
  private unsubscribe: (() => void) | null = null;

  constructor(
    private readonly journal: SessionJournal,
    private readonly fileStore: FileStore,
    readonly sessionId: string,
    private readonly options: ReceptionOptions,
  ) {}

  /** Streams `pcm` to the session's WAV. A failed write gives up the audio and does not throw. */
  appendAudio(pcm: Int16Array): void {
    if (!this.acceptsAudio) return;
    try {
      this.audio ??= new WavDraft(this.fileStore, getDraftPath(this.sessionId), this.options.sampleRate);
      this.audio.append(pcm);
    } catch {
      this.dropAudio();
    }
  }

  /** Stores a checkpoint. Returns null when the session has been deleted or finished. */
  save(progress: ReceptionProgress): Promise<Session | null> {
    return this.enqueueCommit(progress, { isFinal: false });
  }

  /** Stores the final picture. On rejection the last checkpoint stays as `partial`, and the call may be repeated. */
  finish(progress: ReceptionProgress): Promise<Session | null> {
    this.acceptsAudio = false;
    return this.enqueueCommit(progress, { isFinal: true });
  }

  /** Removes whatever has been stored, also after `finish`. */
  async discard(): Promise<void> {
    this.markEnded();
    // A deletion also removes the share copies, which a false start must not do under an open share sheet.
    if (this.isSaveRequested) await this.journal.deleteSession(this.sessionId);
    this.audio?.discard();
  }

  private async enqueueCommit(progress: ReceptionProgress, { isFinal }: { isFinal: boolean }): Promise<Session | null> {
    this.isSaveRequested = true;
    // Encoded before the first await, because the decoder keeps drawing into `pixels`.
    const png = encodePng(progress.pixels, getMode(this.options.modeId));
    return this.journal.enqueueTask(async () => {
      if (this.isEnded) return null;
      try {
        await this.commitWithRetry(png, progress);
        if (isFinal) this.markEnded();
      } finally {
        if (isFinal) await this.closeRow();
      }
      return this.journal.table.getSession(this.sessionId);
    });
  }

  /** The audio is many times larger than the picture, so giving it up usually makes room. */
  private async commitWithRetry(png: Uint8Array, progress: ReceptionProgress): Promise<void> {
    const hadAudio = this.audio !== null;
    try {
      await this.commitRevision(png, progress);
    } catch (error) {
      if (!hadAudio) throw error;
      if (this.audio) this.dropAudio();
      await this.commitRevision(png, progress);
    }
  }

  private async commitRevision(png: Uint8Array, progress: ReceptionProgress): Promise<void> {
    const { status, linesDecoded, durationMs, slantPpm } = progress;
    if (!this.unsubscribe) await this.openRow();
    this.audio?.moveTo(getAudioPath(this.sessionId));
    this.audio?.writeHeader();

    const changes = { status, linesDecoded, durationMs, slantPpm, audioPath: this.audio?.path ?? null };
    await this.journal.commitPicture(this.sessionId, this.committedRevision + 1, png, changes);
    this.committedRevision++;
    this.journal.deleteRevision(this.sessionId, this.committedRevision - 1);
  }

  private async openRow(): Promise<void> {
    const { modeId, visCode, startedAt, sampleRate } = this.options;
    const id = this.sessionId;
    await this.journal.openSession({
      id,
      direction: 'rx',
      status: 'receiving',
      modeId,
      visCode,
      startedAt,
      sampleRate,
    });
    this.unsubscribe = this.journal.events.subscribe(this.handleSessionEvent);
  }

  private async closeRow(): Promise<void> {
    this.unsubscribe?.();
    this.unsubscribe = null;
    await this.journal.settleSession(this.sessionId);
  }

  private readonly handleSessionEvent = ({ type, sessionIds }: SessionEvent): void => {
    if (type === 'deleted' && sessionIds.includes(this.sessionId)) this.markEnded();
  };

  private markEnded(): void {
    this.isEnded = true;
    this.acceptsAudio = false;
    this.unsubscribe?.();
  }

  private dropAudio(): void {
    if (this.audio) this.fileStore.deleteFile(this.audio.path);
    this.audio = null;
    this.acceptsAudio = false;
    this.options.onAudioLost?.();
  }
}
