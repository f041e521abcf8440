import { WaveFile } from 'wavefile';

import { openStorage } from '@/services/storage/openStorage';
import type { SessionRow } from '@/services/storage/SessionTable';

import { createFakeStorageDevices, type FakeStorageDevices } from '../fakes/createFakeStorageDevices';

/** Opens storage as a launch does, and waits for the deletions that a launch completes in the background. */
export async function launchStorage(devices = createFakeStorageDevices()) {
  const { sessionStore: store, settingsStore } = await openStorage(devices);
  await new Promise((resolve) => setImmediate(resolve));
  return { devices, fileStore: devices.fileStore, store, settingsStore };
}

/** Returns the samples that the header declares, as read by a library that shares no code with the app. */
export function readWavSamples(bytes: Uint8Array): number[] {
  const wav = new WaveFile(bytes);
  expect(wav.chunkSize).toBe((bytes.length & ~1) - 8);
  return Array.from(wav.getSamples());
}

/** Asserts that rows and files match one to one, and that no operation is left unfinished. */
export async function expectConsistentStorage({ openDatabase, fileStore }: FakeStorageDevices): Promise<void> {
  const rows = await (await openDatabase()).query<SessionRow>('SELECT * FROM Session');
  const paths = rows
    .flatMap((row) => [row.imagePath, row.thumbPath, row.audioPath, row.sourcePath])
    .filter((path) => path !== null);
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

  expect(rows.filter((row) => row.pendingOperation || row.status === 'receiving' || !row.imagePath)).toEqual([]);
  expect(fileStore.listFiles()).toEqual(paths.sort());
  expect(fileStore.listDirectory('sessions').sort()).toEqual(rows.map((row) => `sessions/${row.id}`).sort());
  expect(sum(rows.map((row) => row.imageByteCount + row.audioByteCount))).toBe(
    sum(paths.map((path) => fileStore.readBytes(path).length)),
  );
  for (const { audioPath } of rows) {
    if (audioPath) expect(readWavSamples(fileStore.readBytes(audioPath))).not.toHaveLength(0);
  }
}
