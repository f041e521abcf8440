export type SqlValue = string | number | null;

/** One open SQLite connection. Its calls take effect in the order in which they are made. */
export interface SqlDatabase {
  /** Runs a script of one or more statements without parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement that returns no rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
