import type { StorageDevices } from '@/services/storage/StorageDevices';

import { FakeFileStore } from './FakeFileStore';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSqlDatabase } from './FakeSqlDatabase';
import { renderFakeThumbnail } from './renderFakeThumbnail';

/** One phone's storage. Opening it a second time finds the same data, as a relaunch does. */
export function createFakeStorageDevices(databaseFile?: Uint8Array) {
  const fileStore = new FakeFileStore();
  const backupExclusions = new Set<string>();
  let database: Promise<FakeSqlDatabase> | undefined;
  let idCount = 0;
  const devices = {
    openDatabase: () => (database ??= FakeSqlDatabase.open(databaseFile)),
    fileStore,
    renderThumbnail: async (imageUri, width) => renderFakeThumbnail(fileStore.readUri(imageUri), width),
    createId: (): string => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    excludeFromBackup: async (directories) => directories.forEach((directory) => backupExclusions.add(directory)),
    deleteCachedImages: () => {},
    photoLibrary: new FakePhotoLibrary(fileStore),
    shareSheet: new FakeShareSheet(fileStore),
  } satisfies StorageDevices;
  return { ...devices, backupExclusions };
}

export type FakeStorageDevices = ReturnType<typeof createFakeStorageDevices>;
