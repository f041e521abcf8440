import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeStorageDevices } from '../../../test/fakes/createFakeStorageDevices';
import { addReception } from '../../../test/storage/sessionBuilders';
import { expectConsistentStorage, launchStorage } from '../../../test/storage/storageAssertions';
import { openStorage } from './openStorage';
import { FORMAT_VERSION, NewerFormatError } from './schema';

/** The document directory of version 1.0, killed during a reception and a deletion. Never regenerate it. */
const FIXTURE_DIRECTORY = join(__dirname, '../../../test/fixtures/storage-format-1');

function readFixtureFile(path: string) {
  return new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, path)));
}

function loadFixture(databaseFile = readFixtureFile('SQLite/skyraster.db')) {
  const devices = createFakeStorageDevices(databaseFile);
  for (const id of readdirSync(join(FIXTURE_DIRECTORY, 'sessions'))) {
    const directory = `sessions/${id}`;
    devices.fileStore.createDirectory(directory);
    for (const name of readdirSync(join(FIXTURE_DIRECTORY, directory))) {
      devices.fileStore.createFile(`${directory}/${name}`, readFixtureFile(`${directory}/${name}`));
    }
  }
  return devices;
}

async function captureStoredBytes({ openDatabase, fileStore }) {
  const files = [
    (await openDatabase()).exportFile(),
    ...fileStore.listFiles().map((path) => fileStore.readBytes(path)),
  ];
  return Buffer.concat(files).toString('base64');
}

describe('format version 1', () => {
  it('opens with its sessions', async () => {
    const { devices, store } = await launchStorage(loadFixture());

    expect((await store.listSessions()).sessions).toMatchObject([
      { direction: 'rx', status: 'partial', linesDecoded: 50, visCode: null },
      {
        direction: 'tx',
        status: 'exported',
        framingJson: expect.stringContaining('N0CALL'),
        sourcePath: expect.any(String),
      },
      {
        direction: 'rx',
        status: 'complete',
        modeId: 'robot36',
        slantPpm: 21,
        note: '14.230 MHz',
        audioPath: expect.any(String),
      },
    ]);
    await expectConsistentStorage(devices);
  });

  it('opens with its settings', async () => {
    const { settingsStore } = await launchStorage(loadFixture());

    expect(settingsStore.getSettings()).toMatchObject({
      keepAudio: true,
      sampleRate: 44100,
      defaultTxMode: 'pd120',
      autoSave: true,
      slantCorrection: false,
      noticeAccepted: true,
      lastOverlay: { overlayText: 'N0CALL', overlayPosition: 'bottomRight', overlayColor: 'yellow' },
      playbackVolume: 0.5,
    });
  });
});

it('refuses a database of a newer format, and changes no byte', async () => {
  const devices = loadFixture();
  await (await devices.openDatabase()).execute(`PRAGMA user_version = ${FORMAT_VERSION + 1}`);
  const expectedBytes = await captureStoredBytes(devices);

  await expect(openStorage(devices)).rejects.toThrow(NewerFormatError);

  expect(await captureStoredBytes(devices)).toBe(expectedBytes);
});

it('reports a damaged database, and changes no byte', async () => {
  const schemaPageByteCount = 4096;
  const devices = loadFixture(readFixtureFile('SQLite/skyraster.db').fill(0xff, schemaPageByteCount));
  const expectedBytes = await captureStoredBytes(devices);

  await expect(openStorage(devices)).rejects.toThrow('malformed');

  expect(await captureStoredBytes(devices)).toBe(expectedBytes);
});

it('rolls back a migration that fails halfway', async () => {
  const devices = createFakeStorageDevices();
  const database = await devices.openDatabase();
  await database.execute('CREATE TABLE Settings (conflict)');

  await expect(openStorage(devices)).rejects.toThrow('already exists');

  expect(await database.query('SELECT name FROM sqlite_schema')).toEqual([{ name: 'Settings' }]);
});

it('visits no file of a finished session, at launch or for the storage used', async () => {
  const { devices, fileStore, store } = await launchStorage();
  const { id } = await addReception(store);
  const spies = [jest.spyOn(fileStore, 'listDirectory'), jest.spyOn(fileStore, 'getByteCount')];

  await (await launchStorage(devices)).store.getUsage();

  expect(
    spies.flatMap((spy) => spy.mock.calls.flat()).filter((path) => path === 'sessions' || path.includes(id)),
  ).toEqual([]);
});

it('excludes every directory that it creates from backup', async () => {
  const { devices, fileStore } = await launchStorage();

  expect([...devices.backupExclusions]).toEqual(['sessions', 'temporary']);
  expect(fileStore.listDirectory('')).toEqual(['sessions', 'temporary']);
});
