import initSqlJs, { type Database } from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/services/device/SqlDatabase';

/** Real SQLite in memory. Its contents outlive `close`, as those of a file do. */
export class FakeSqlDatabase implements SqlDatabase {
  private constructor(private readonly database: Database) {}

  /** Opens a copy of the database file `bytes`, or an empty database. */
  static async open(bytes?: Uint8Array): Promise<FakeSqlDatabase> {
    const sqlite = await initSqlJs();
    return new FakeSqlDatabase(new sqlite.Database(bytes?.slice()));
  }

  async execute(script: string): Promise<void> {
    this.database.exec(script);
  }

  async run(sql: string, parameters: SqlValue[] = []): Promise<void> {
    this.database.run(sql, parameters);
  }

  async query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = this.database.prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  /** Rolls back an open transaction, as closing a connection does. The savepoint opens one if there is none. */
  async close(): Promise<void> {
    this.database.exec('SAVEPOINT closing; ROLLBACK');
  }

  exportFile(): Uint8Array {
    return this.database.export();
  }
}
