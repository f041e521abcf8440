import fc from 'fast-check';

import { FakeSqlDatabase } from '../../../test/fakes/FakeSqlDatabase';
import { insertSessionRows } from '../../../test/storage/insertSessionRows';
import { migrateDatabase } from './schema';
import { PAGE_SIZE, SessionTable } from './SessionTable';

async function createTable(rowCount: number) {
  const database = await FakeSqlDatabase.open();
  await migrateDatabase(database);
  await insertSessionRows(database, rowCount);
  return { database, table: new SessionTable(database) };
}

async function listAllPages(table: SessionTable, filter, cursor = null) {
  const { sessions, nextCursor } = await table.listSessions(filter, cursor);
  return nextCursor ? [...sessions, ...(await listAllPages(table, filter, nextCursor))] : sessions;
}

it('pages through each matching session once, newest first, even when start times are equal', async () => {
  const rowCounts = fc.oneof(fc.integer({ min: 1, max: 5 * PAGE_SIZE }), fc.constant(4 * PAGE_SIZE));
  const property = fc.asyncProperty(
    rowCounts,
    fc.integer({ min: 1, max: 9 }),
    fc.constantFrom('all', 'rx', 'tx'),
    async (rowCount, startTimeCount, filter) => {
      const { database, table } = await createTable(rowCount);
      await database.run('UPDATE Session SET startedAt = rowid % ?', [startTimeCount]);
      const matchingRows = await database.query("SELECT id FROM Session WHERE ? IN ('all', direction)", [filter]);

      const sessions = await listAllPages(table, filter);

      const startTimes = sessions.map((session) => session.startedAt);
      expect(sessions.map((session) => session.id).sort()).toEqual(matchingRows.map((row) => row.id).sort());
      expect(startTimes).toEqual([...startTimes].sort((left, right) => right - left));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 25 });
});

it.each([
  ['the first page', (table) => table.listSessions('all', null), 'SessionByTime'],
  ['a later filtered page', (table) => table.listSessions('tx', { startedAt: 1, id: 'a' }), 'SessionByDirection'],
  ['the marked rows', (table) => table.listPendingIds('write'), 'SessionByPendingOperation'],
])('reads %s from an index, without a sort', async (_name, readRows, indexName) => {
  const { database, table } = await createTable(10);
  const query = jest.spyOn(database, 'query');
  await readRows(table);
  const [sql, parameters] = query.mock.calls[0];

  const plan = await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(plan).toMatchObject([{ detail: expect.stringContaining(`USING INDEX ${indexName}`) }]);
});
