/**
 * The write protocol that keeps a session's row and directory consistent across a failure or a kill:
 *
 *   1. mark the row (`openSession`, or `pendingOperation = 'delete'`);
 *   2. write new files under new names, then point the row at them in one UPDATE (`commitPicture`);
 *   3. reconcile the directory with the row, and clear the mark (`settleSession`).
 *
 * Step 3 is idempotent. It is also the rollback after a failure and the recovery at launch.
 */
import { getMode } from '@/sstv/modes';

import { Emitter } from '../Emitter';
import { TaskQueue } from '../TaskQueue';
import { getPicturePaths, getSessionDirectory, SHARE_DIRECTORY } from './paths';
import type { SessionEvent } from './session';
import type { NewSessionRow, SessionRow, SessionTable } from './SessionTable';
import type { StorageDevices } from './StorageDevices';
import { repairWavHeader } from './wavFile';

/** History draws thumbnails 100 points wide, on screens of up to 3.2 pixels per point. */
const THUMBNAIL_WIDTH = 320;

type SessionIdentity = Omit<NewSessionRow, 'linesTotal' | 'width' | 'height'>;

export class SessionJournal {
  readonly events = new Emitter<SessionEvent>();
  /** The sessions between `openSession` and `settleSession`. A status cannot tell: in a fade it is already `partial`. */
  private readonly openIds = new Set<string>();
  private readonly queue = new TaskQueue();

  constructor(
    readonly table: SessionTable,
    private readonly devices: Pick<StorageDevices, 'fileStore' | 'renderThumbnail'>,
  ) {}

  /** Runs `task` after all earlier tasks. Every write goes through here, so that none interleaves with another. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.queue.enqueueTask(task);
  }

  /** The row precedes the directory, so that no file exists without a row that leads to it. */
  async openSession(identity: SessionIdentity): Promise<void> {
    const { width, height } = getMode(identity.modeId);
    await this.table.openRow({ ...identity, width, height, linesTotal: height });
    this.devices.fileStore.createDirectory(getSessionDirectory(identity.id));
    this.openIds.add(identity.id);
  }

  /** Stores `png` and `changes` atomically. On rejection the row and its previous picture are unchanged. */
  async commitPicture(id: string, revision: number, png: Uint8Array, changes: Partial<SessionRow>): Promise<void> {
    const { fileStore, renderThumbnail } = this.devices;
    const paths = getPicturePaths(id, revision);
    try {
      fileStore.createFile(paths.imagePath, png);
      const thumbnail = await renderThumbnail(fileStore.getUri(paths.imagePath), THUMBNAIL_WIDTH);
      fileStore.createFile(paths.thumbPath, thumbnail);
      const row = { ...changes, ...paths };
      await this.table.updateRow(id, { ...row, ...this.measureFiles(row) });
    } catch (error) {
      this.deleteRevision(id, revision);
      throw error;
    }
    this.events.emit({ type: 'changed', sessionIds: [id] });
  }

  deleteRevision(id: string, revision: number): void {
    Object.values(getPicturePaths(id, revision)).forEach((path) => this.devices.fileStore.deleteFile(path));
  }

  deleteSession(id: string): Promise<void> {
    return this.deleteSessions(async () => {
      await this.table.updateRow(id, { pendingOperation: 'delete' });
      return [id];
    });
  }

  deleteFinishedSessions(): Promise<void> {
    return this.deleteSessions(async () => {
      await this.table.markOtherRowsForDeletion([...this.openIds]);
      return this.table.listPendingIds('delete');
    });
  }

  async recoverSessions(): Promise<void> {
    await this.settleSessions(await this.table.listPendingIds('write'));
    // Not awaited: these rows are already hidden, and an interrupted "Delete all history" can leave thousands.
    void this.settleSessions(await this.table.listPendingIds('delete'));
  }

  /** Completes the row's pending operation. It never rejects. */
  async settleSession(id: string): Promise<void> {
    this.openIds.delete(id);
    try {
      const row = await this.table.getRow(id);
      if (!row?.pendingOperation) return;
      await (row.pendingOperation === 'delete' || !row.imagePath ? this.purgeSession(id) : this.closeSession(row));
    } catch {
      // The committed data is intact and the row keeps its mark, so the next launch settles it again.
    }
  }

  /** `markRows` returns the ids that it marked. Those sessions leave History before their files are removed. */
  private async deleteSessions(markRows: () => Promise<string[]>): Promise<void> {
    const markedIds = await this.enqueueTask(async () => {
      this.devices.fileStore.deleteDirectory(SHARE_DIRECTORY);
      const sessionIds = await markRows();
      this.events.emit({ type: 'deleted', sessionIds });
      return sessionIds;
    });
    await this.settleSessions(markedIds);
  }

  /** Each session is a task of its own, so that a reception can save between two of them. */
  private async settleSessions(ids: string[]): Promise<void> {
    for (const id of ids) await this.enqueueTask(() => this.settleSession(id));
  }

  private async purgeSession(id: string): Promise<void> {
    this.devices.fileStore.deleteDirectory(getSessionDirectory(id));
    await this.table.deleteRow(id);
  }

  private async closeSession(row: SessionRow): Promise<void> {
    const { fileStore } = this.devices;
    const audioPath = row.audioPath && repairWavHeader(fileStore, row.audioPath, row.sampleRate) ? row.audioPath : null;
    const referencedPaths = [row.imagePath, row.thumbPath, row.sourcePath, audioPath];
    for (const path of fileStore.listDirectory(getSessionDirectory(row.id))) {
      if (!referencedPaths.includes(path)) fileStore.deleteFile(path);
    }
    await this.table.updateRow(row.id, {
      ...this.measureFiles({ ...row, audioPath }),
      audioPath,
      status: row.status === 'receiving' ? 'partial' : row.status,
      pendingOperation: null,
    });
    this.events.emit({ type: 'changed', sessionIds: [row.id] });
  }

  /** Sizes are stored in the row, so that "Storage used" needs no walk over the files. */
  private measureFiles({ imagePath, thumbPath, sourcePath, audioPath }: Partial<SessionRow>) {
    return {
      imageByteCount: this.sumByteCounts([imagePath, thumbPath, sourcePath]),
      audioByteCount: this.sumByteCounts([audioPath]),
    };
  }

  private sumByteCounts(paths: (string | null | undefined)[]): number {
    const byteCounts = paths.map((path) => (path ? (this.devices.fileStore.getByteCount(path) ?? 0) : 0));
    return byteCounts.reduce((total, byteCount) => total + byteCount, 0);
  }
}
