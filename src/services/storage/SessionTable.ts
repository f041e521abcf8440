import type { SqlDatabase } from '../device/SqlDatabase';
import type { Session, SessionCursor, SessionFilter, SessionPage, StorageUsage } from './session';

export const PAGE_SIZE = 40;

/** Marks a row whose directory may disagree with it. Launch visits only marked rows. */
export type PendingOperation = 'write' | 'delete';

export interface SessionRow extends Omit<Session, 'imagePath' | 'thumbPath'> {
  /** Null until the first picture is committed. */
  imagePath: string | null;
  thumbPath: string | null;
  imageByteCount: number;
  audioByteCount: number;
  pendingOperation: PendingOperation | null;
}

export type NewSessionRow = Pick<
  SessionRow,
  'id' | 'direction' | 'modeId' | 'visCode' | 'status' | 'startedAt' | 'linesTotal' | 'width' | 'height' | 'sampleRate'
>;

const IS_VISIBLE = `imagePath IS NOT NULL AND pendingOperation IS NOT 'delete'`;

/** The SQL of the Session table. Column names come from the row types, and every value is a bound parameter. */
export class SessionTable {
  constructor(private readonly database: SqlDatabase) {}

  /** Inserts `row` marked for writing, or marks the existing row of that id. */
  openRow(row: NewSessionRow): Promise<void> {
    const columns = Object.keys(row);
    return this.database.run(
      `INSERT INTO Session (${columns.join(', ')}, pendingOperation) VALUES (${'?, '.repeat(columns.length)}'write')
       ON CONFLICT (id) DO UPDATE SET pendingOperation = 'write'`,
      Object.values(row),
    );
  }

  updateRow(id: string, changes: Partial<SessionRow>): Promise<void> {
    const assignments = Object.keys(changes).map((column) => `${column} = ?`);
    return this.database.run(`UPDATE Session SET ${assignments.join(', ')} WHERE id = ?`, [
      ...Object.values(changes),
      id,
    ]);
  }

  deleteRow(id: string): Promise<void> {
    return this.database.run('DELETE FROM Session WHERE id = ?', [id]);
  }

  markOtherRowsForDeletion(keptIds: string[]): Promise<void> {
    const placeholders = keptIds.map(() => '?').join(', ');
    return this.database.run(
      `UPDATE Session SET pendingOperation = 'delete' WHERE id NOT IN (${placeholders})`,
      keptIds,
    );
  }

  async getRow(id: string): Promise<SessionRow | null> {
    const [row] = await this.database.query<SessionRow>('SELECT * FROM Session WHERE id = ?', [id]);
    return row ?? null;
  }

  async listPendingIds(operation: PendingOperation): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>('SELECT id FROM Session WHERE pendingOperation = ?', [
      operation,
    ]);
    return rows.map((row) => row.id);
  }

  async getSession(id: string): Promise<Session | null> {
    const [session] = await this.database.query<Session>(`SELECT * FROM Session WHERE id = ? AND ${IS_VISIBLE}`, [id]);
    return session ?? null;
  }

  /** Returns sessions newest first. A page is one index range, so its cost is independent of the table's size. */
  async listSessions(filter: SessionFilter, cursor: SessionCursor | null): Promise<SessionPage> {
    const conditions = [IS_VISIBLE];
    const parameters = [];
    if (filter !== 'all') {
      conditions.push('direction = ?');
      parameters.push(filter);
    }
    if (cursor) {
      conditions.push('(startedAt, id) < (?, ?)');
      parameters.push(cursor.startedAt, cursor.id);
    }
    const sessions = await this.database.query<Session>(
      `SELECT * FROM Session WHERE ${conditions.join(' AND ')} ORDER BY startedAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
      parameters,
    );
    const last: Session | undefined = sessions[PAGE_SIZE - 1];
    return { sessions, nextCursor: last ? { startedAt: last.startedAt, id: last.id } : null };
  }

  async getUsage(): Promise<StorageUsage> {
    const [usage] = await this.database.query<StorageUsage>(
      `SELECT count(*) AS sessionCount, total(imageByteCount) AS imageByteCount, total(audioByteCount) AS audioByteCount
       FROM Session WHERE ${IS_VISIBLE}`,
    );
    return usage;
  }
}
