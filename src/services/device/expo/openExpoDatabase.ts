import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../SqlDatabase';

export async function openExpoDatabase(name = 'skyraster.db'): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(name);
  return {
    execute: (script) => database.execAsync(script),
    run: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
