import { openDatabaseAsync } from 'expo-sqlite';
import { setTimeout as sleep } from 'node:timers/promises';

import { openExpoDatabase } from './openExpoDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('opens a connection of its own', async () => {
  await openExpoDatabase();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('skyraster.db', { useNewConnection: true });
});

it('completes a slow write before a later, faster one', async () => {
  const completedStatements = [];
  const runAsync = (sql, [durationMs]) => sleep(durationMs).then(() => completedStatements.push(sql));
  openDatabaseAsync.mockResolvedValue({ runAsync });
  const database = await openExpoDatabase();

  await Promise.all([database.run('first', [10]), database.run('second', [0])]);

  expect(completedStatements).toEqual(['first', 'second']);
});

it('runs a query after a failed write', async () => {
  openDatabaseAsync.mockResolvedValue({
    runAsync: () => Promise.reject(new Error('database or disk is full')),
    getAllAsync: async () => [{ id: 1 }],
  });
  const database = await openExpoDatabase();

  await expect(database.run('INSERT')).rejects.toThrow('database or disk is full');

  expect(await database.query('SELECT')).toEqual([{ id: 1 }]);
});
