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

  /** sql.js exports by closing and reopening its connection, which rolls back an open transaction. */
  async close(): Promise<void> {
    this.exportFile();
  }

  exportFile(): Uint8Array {
    return this.database.export();
  }
}
