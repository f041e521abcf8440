import { openDatabaseAsync } from 'expo-sqlite';

import { TaskQueue } from '../../TaskQueue';
import type { SqlDatabase } from '../SqlDatabase';

export async function openExpoDatabase(name = 'skyraster.db'): Promise<SqlDatabase> {
  // The app opens the database again when it remounts. By default both objects would share one connection, which
  // Android closes as soon as the first object is garbage-collected.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  // Both platforms run calls on a thread pool, where an earlier write could overwrite a later one.
  const queue = new TaskQueue();
  return {
    execute: (script) => queue.enqueueTask(() => database.execAsync(script)),
    run: async (sql, parameters = []) => {
      await queue.enqueueTask(() => database.runAsync(sql, parameters));
    },
    query: (sql, parameters = []) => queue.enqueueTask(() => database.getAllAsync(sql, parameters)),
    close: () => queue.enqueueTask(() => database.closeAsync()),
  };
}
