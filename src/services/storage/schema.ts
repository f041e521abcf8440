import type { SqlDatabase } from '../device/SqlDatabase';

/** Entry N upgrades format version N to N + 1. Never edit a released entry; append one. */
const MIGRATIONS = [
  `CREATE TABLE Session (
     id TEXT PRIMARY KEY NOT NULL,
     direction TEXT NOT NULL,
     modeId TEXT NOT NULL,
     visCode INTEGER,
     status TEXT NOT NULL,
     startedAt INTEGER NOT NULL,
     durationMs INTEGER NOT NULL DEFAULT 0,
     linesDecoded INTEGER NOT NULL DEFAULT 0,
     linesTotal INTEGER NOT NULL,
     width INTEGER NOT NULL,
     height INTEGER NOT NULL,
     imagePath TEXT,
     thumbPath TEXT,
     audioPath TEXT,
     sampleRate INTEGER NOT NULL,
     slantPpm REAL,
     note TEXT NOT NULL DEFAULT '',
     sourceAssetId TEXT,
     sourcePath TEXT,
     framingJson TEXT,
     imageByteCount INTEGER NOT NULL DEFAULT 0,
     audioByteCount INTEGER NOT NULL DEFAULT 0,
     pendingOperation TEXT
   );
   CREATE INDEX SessionByTime ON Session (startedAt, id);
   CREATE INDEX SessionByDirection ON Session (direction, startedAt, id);
   CREATE INDEX SessionByPendingOperation ON Session (pendingOperation) WHERE pendingOperation IS NOT NULL;
   CREATE TABLE Settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`,
];

export const FORMAT_VERSION = MIGRATIONS.length;

export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(`Database format version ${storedVersion} is newer than the supported version ${FORMAT_VERSION}`);
  }
}

/** Upgrades `database` to `FORMAT_VERSION`, one transaction per step. A newer or unreadable one is not written. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [{ user_version: storedVersion }] = await database.query<{ user_version: number }>('PRAGMA user_version');
  if (storedVersion > FORMAT_VERSION) throw new NewerFormatError(storedVersion);

  // A persistent journal keeps its disk blocks, so that a session can still be deleted when the disk is full.
  await database.execute('PRAGMA journal_mode = PERSIST');
  for (let version = storedVersion; version < FORMAT_VERSION; version++) {
    await database.execute(`BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`);
  }
}
