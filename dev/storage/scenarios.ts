import { FORMAT_VERSION } from '@/services/storage/schema';

import { insertSessionRows } from '../../test/storage/insertSessionRows';
import {
  createPersistentDevices,
  createVolatileDevices,
  type BrowserStorageDevices,
} from './createBrowserStorageDevices';
import { addSampleHistory } from './sampleHistory';

type SetupStep = (devices: BrowserStorageDevices) => unknown;

/** Room for a picture, but not for its audio. */
const LOW_FREE_BYTE_COUNT = 1_000_000;
const LARGE_SESSION_COUNT = 10_000;

function executeSql(script: string): SetupStep {
  return async (devices) => (await devices.openDatabase()).execute(script);
}

/** Gives every read of whole sessions the outcome of `readSessions`. Launch makes no such read. */
function replaceSessionReads(readSessions: () => Promise<never>): SetupStep {
  return async (devices) => {
    const database = await devices.openDatabase();
    const { query } = database;
    database.query = (sql, parameters) =>
      sql.startsWith('SELECT * FROM Session') ? readSessions() : query(sql, parameters);
  };
}

/** The added rows all show the files of the first sample session. */
async function addOldSessions(devices: BrowserStorageDevices): Promise<void> {
  const database = await devices.openDatabase();
  await insertSessionRows(database, LARGE_SESSION_COUNT);
  await database.execute(
    `UPDATE Session SET (imagePath, thumbPath) = (SELECT imagePath, thumbPath FROM Session WHERE rowid = 1)
     WHERE id LIKE 'session-%'`,
  );
}

const SETUP_STEPS: Record<string, SetupStep[]> = {
  history: [addSampleHistory],
  'history-large': [addSampleHistory, addOldSessions],
  'history-loading': [replaceSessionReads(() => new Promise(() => {}))],
  'history-error': [replaceSessionReads(() => Promise.reject(new Error('disk I/O error')))],
  'history-crash': [addSampleHistory, executeSql(`UPDATE Session SET modeId = 'invalid'`)],
  'missing-files': [
    addSampleHistory,
    ({ fileStore }) => fileStore.deleteDirectory(fileStore.listDirectory('sessions')[0]),
  ],
  'photos-denied': [addSampleHistory, ({ photoLibrary }) => (photoLibrary.permission = 'denied')],
  'storage-low': [({ fileStore }) => (fileStore.freeByteCount = LOW_FREE_BYTE_COUNT)],
  'storage-full': [({ fileStore }) => (fileStore.freeByteCount = 0)],
  'database-newer': [executeSql(`PRAGMA user_version = ${FORMAT_VERSION + 1}`)],
  'database-damaged': [executeSql(`PRAGMA user_version = ${FORMAT_VERSION}`)],
};

export const STORAGE_SCENARIOS = Object.keys(SETUP_STEPS);

/** A storage scenario starts afresh on every load, and leaves the preview's own history alone. */
export async function createDevStorageDevices(scenarioName: string | null): Promise<BrowserStorageDevices> {
  if (scenarioName === null || !STORAGE_SCENARIOS.includes(scenarioName)) return createPersistentDevices();
  const devices = await createVolatileDevices();
  for (const runStep of SETUP_STEPS[scenarioName]) await runStep(devices);
  return devices;
}
