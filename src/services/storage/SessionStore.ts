import type { SqlDatabase } from '../device/SqlDatabase';
import { getDraftPath } from './paths';
import { ReceptionWriter, type ReceptionOptions } from './ReceptionWriter';
import {
  MAX_NOTE_LENGTH,
  type Session,
  type SessionCursor,
  type SessionEvent,
  type SessionFilter,
  type SessionPage,
  type StorageUsage,
  type TransmissionStatus,
} from './session';
import { SessionJournal } from './SessionJournal';
import { SessionTable } from './SessionTable';
import { createShareCopy } from './shareCopies';
import type { StorageDevices } from './StorageDevices';
import { WavDraft } from './WavDraft';
import { countWavSamples } from './wavFile';
import { writeTransmission, type NewTransmission } from './writeTransmission';

/** The app's one way to read and write sessions. A write to a deleted session does nothing. */
export class SessionStore {
  private readonly table: SessionTable;
  private readonly journal: SessionJournal;
  private readonly unsavedNotes = new Map<string, string>();

  constructor(
    database: SqlDatabase,
    private readonly devices: Pick<StorageDevices, 'fileStore' | 'renderThumbnail' | 'createId'>,
  ) {
    this.table = new SessionTable(database);
    this.journal = new SessionJournal(this.table, devices);
  }

  subscribe(listener: (event: SessionEvent) => void): () => void {
    return this.journal.events.subscribe(listener);
  }

  getSession(id: string): Promise<Session | null> {
    return this.table.getSession(id);
  }

  listSessions(filter: SessionFilter = 'all', cursor: SessionCursor | null = null): Promise<SessionPage> {
    return this.table.listSessions(filter, cursor);
  }

  getUsage(): Promise<StorageUsage> {
    return this.table.getUsage();
  }

  getUri(path: string): string {
    return this.devices.fileStore.getUri(path);
  }

  hasFile(path: string): boolean {
    return this.devices.fileStore.getByteCount(path) !== null;
  }

  /** Returns 0 when the file is absent. */
  measureWavDurationMs(path: string, sampleRate: number): number {
    return (1000 * countWavSamples(this.devices.fileStore, path)) / sampleRate;
  }

  readFile(path: string): Promise<Uint8Array> {
    return this.devices.fileStore.readFile(path);
  }

  /** Returns the URI under which another app gets the file of `session` at `path`. */
  async createShareUri(session: Session, path: string): Promise<string> {
    return this.getUri(await createShareCopy(this.devices.fileStore, session, path));
  }

  beginReception(options: ReceptionOptions): ReceptionWriter {
    return new ReceptionWriter(this.journal, this.devices.fileStore, this.devices.createId(), options);
  }

  createWavDraft(sampleRate: number): WavDraft {
    return new WavDraft(this.devices.fileStore, getDraftPath(this.devices.createId()), sampleRate);
  }

  createTransmission(transmission: NewTransmission): Promise<Session> {
    const id = this.devices.createId();
    return this.journal.enqueueTask(async () => {
      await writeTransmission(this.journal, this.devices.fileStore, id, transmission);
      const session = await this.table.getSession(id);
      if (!session) throw new Error(`Session ${id} is absent after its commit`);
      return session;
    });
  }

  updateStatus(id: string, status: TransmissionStatus): Promise<void> {
    return this.journal.enqueueTask(async () => {
      await this.table.updateRow(id, { status });
      this.journal.events.emit({ type: 'changed', sessionIds: [id] });
    });
  }

  /** Emits no event, because it runs on every keystroke and only the editing screen shows the note. */
  async updateNote(id: string, note: string): Promise<void> {
    if (note.length > MAX_NOTE_LENGTH) {
      throw new RangeError(`note has ${note.length} characters; the limit is ${MAX_NOTE_LENGTH}`);
    }
    this.unsavedNotes.set(id, note);
    await this.journal.enqueueTask(() => this.table.updateRow(id, { note }));
    if (this.unsavedNotes.get(id) === note) this.unsavedNotes.delete(id);
  }

  /** Returns the latest note whose write is pending or has failed. */
  getUnsavedNote(id: string): string | undefined {
    return this.unsavedNotes.get(id);
  }

  deleteSession(id: string): Promise<void> {
    return this.journal.deleteSession(id);
  }

  /** Deletes every session except a picture that is still arriving or can still resume. */
  deleteAllSessions(): Promise<void> {
    return this.journal.deleteFinishedSessions();
  }

  /** Completes the writes and deletions that the previous run left unfinished. Call it before the first write. */
  recoverSessions(): Promise<void> {
    return this.journal.recoverSessions();
  }
}
