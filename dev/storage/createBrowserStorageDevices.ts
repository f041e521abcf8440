import { openExpoDatabase } from '@/services/device/expo/openExpoDatabase';
import type { SqlDatabase } from '@/services/device/SqlDatabase';
import type { StorageDevices } from '@/services/storage/StorageDevices';

import { FakePhotoLibrary } from '../../test/fakes/FakePhotoLibrary';
import { renderFakeThumbnail } from '../../test/fakes/renderFakeThumbnail';
import { BrowserFileStore } from './BrowserFileStore';
import { persistFiles } from './persistFiles';

export interface BrowserStorageDevices extends StorageDevices {
  fileStore: BrowserFileStore;
  photoLibrary: FakePhotoLibrary;
}

/** Stands in for the share sheet. */
async function downloadFile(fileUri: string): Promise<void> {
  const fileName = fileUri.slice(fileUri.lastIndexOf('/') + 1);
  Object.assign(document.createElement('a'), { href: fileUri, download: fileName }).click();
}

function createDevices(fileStore: BrowserFileStore, database: SqlDatabase): BrowserStorageDevices {
  // One connection serves every open, because closing a database in memory would erase it.
  const sharedDatabase = { ...database, close: async () => {} };
  return {
    openDatabase: async () => sharedDatabase,
    fileStore,
    renderThumbnail: async (imageUri, width) => renderFakeThumbnail(fileStore.readUri(imageUri), width),
    createId: () => crypto.randomUUID(),
    excludeFromBackup: async () => {},
    deleteCachedImages: () => {},
    photoLibrary: new FakePhotoLibrary(fileStore),
    shareSheet: { shareFile: downloadFile },
  };
}

/** Storage that a reload erases. */
export async function createVolatileDevices(): Promise<BrowserStorageDevices> {
  return createDevices(new BrowserFileStore(), await openExpoDatabase(':memory:'));
}

/** Storage that survives a reload. Files are flushed before each row write, so a reload acts like a kill on a phone. */
export async function createPersistentDevices(): Promise<BrowserStorageDevices> {
  const fileStore = new BrowserFileStore();
  const flushFiles = await persistFiles(fileStore);
  const database = await openExpoDatabase();
  return createDevices(fileStore, {
    ...database,
    run: async (sql, parameters) => {
      await flushFiles();
      await database.run(sql, parameters);
    },
  });
}
