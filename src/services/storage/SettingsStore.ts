import type { SqlDatabase } from '../device/SqlDatabase';
import { Emitter } from '../Emitter';
import { settingsSchema, type Settings } from './settings';

/** The Settings table, with a copy in memory for synchronous reads. Values are stored as JSON. */
export class SettingsStore {
  private readonly emitter = new Emitter();

  private constructor(
    private readonly database: SqlDatabase,
    private settings: Settings,
  ) {}

  static async load(database: SqlDatabase): Promise<SettingsStore> {
    const rows = await database.query<{ key: string; value: string }>(
      'SELECT key, value FROM Settings WHERE json_valid(value)',
    );
    const storedValues = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
    return new SettingsStore(database, settingsSchema.parse(storedValues));
  }

  readonly subscribe = this.emitter.subscribe;

  readonly getSettings = (): Settings => this.settings;

  /** Applies `changes` at once. If the write rejects, they still hold until the app is closed. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    this.settings = { ...this.settings, ...changes };
    this.emitter.emit();
    for (const [key, value] of Object.entries(changes)) {
      await this.database.run('INSERT OR REPLACE INTO Settings (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    }
  }
}
