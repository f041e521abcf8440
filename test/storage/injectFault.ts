import type { FakeStorageDevices } from '../fakes/createFakeStorageDevices';

/** A `failure` makes one write throw. A `kill` also stops every later one, so that no cleanup code has any effect. */
export type FaultKind = 'failure' | 'kill';

interface Fault {
  /** False when the operation needed no more than `writeIndex` writes. */
  hasTriggered(): boolean;
  remove(): void;
}

/** Faults the write at `writeIndex`, counted over files, rows and thumbnails. A faulted file write is torn halfway. */
export async function injectFault(devices: FakeStorageDevices, kind: FaultKind, writeIndex: number): Promise<Fault> {
  const { fileStore } = devices;
  const database = await devices.openDatabase();
  const writeAt = fileStore.writeAt.bind(fileStore);
  let writeCount = 0;
  let isRemoved = false;

  function wrapWrite<Args extends unknown[], Result>(
    write: (...args: Args) => Result,
    writePartially?: (...args: Args) => void,
  ) {
    return (...args: Args): Result => {
      const index = isRemoved ? -1 : writeCount++;
      if (index === writeIndex) writePartially?.(...args);
      if (index === writeIndex || (kind === 'kill' && index > writeIndex)) {
        throw new Error(`Injected ${kind} at write ${index}`);
      }
      return write(...args);
    };
  }

  database.run = wrapWrite(database.run.bind(database));
  devices.renderThumbnail = wrapWrite(devices.renderThumbnail);
  fileStore.createFile = wrapWrite(fileStore.createFile.bind(fileStore));
  fileStore.moveFile = wrapWrite(fileStore.moveFile.bind(fileStore));
  fileStore.deleteFile = wrapWrite(fileStore.deleteFile.bind(fileStore));
  fileStore.createDirectory = wrapWrite(fileStore.createDirectory.bind(fileStore));
  fileStore.deleteDirectory = wrapWrite(fileStore.deleteDirectory.bind(fileStore));
  // The odd length also splits a 16-bit sample.
  fileStore.writeAt = wrapWrite(writeAt, (path, offset, bytes) =>
    writeAt(path, offset, bytes.subarray(0, (bytes.length >> 1) | 1)),
  );

  return {
    hasTriggered: () => writeCount > writeIndex,
    remove: () => {
      isRemoved = true;
    },
  };
}
