import { SESSIONS_DIRECTORY, SHARE_DIRECTORY, TEMPORARY_DIRECTORY } from './paths';
import { migrateDatabase } from './schema';
import { SessionStore } from './SessionStore';
import { SettingsStore } from './SettingsStore';
import type { StorageDevices } from './StorageDevices';

export interface Storage {
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
}

async function prepareDirectories({ fileStore, deleteCachedImages, excludeFromBackup }: StorageDevices): Promise<void> {
  const directories = [SESSIONS_DIRECTORY, TEMPORARY_DIRECTORY];
  deleteCachedImages();
  // The temporary directory itself stays, because a full disk could refuse to create it again.
  fileStore.deleteDirectory(SHARE_DIRECTORY);
  fileStore.listDirectory(TEMPORARY_DIRECTORY).forEach((path) => fileStore.deleteFile(path));
  directories.forEach((directory) => fileStore.createDirectory(directory));
  await excludeFromBackup(directories);
}

/** Opens the stores and recovers from the previous run. If the database is refused, no file has been touched. */
export async function openStorage(devices: StorageDevices): Promise<Storage> {
  const database = await devices.openDatabase();
  try {
    await migrateDatabase(database);
    const settingsStore = await SettingsStore.load(database);
    await prepareDirectories(devices);
    const sessionStore = new SessionStore(database, devices);
    await sessionStore.recoverSessions();
    return { sessionStore, settingsStore };
  } catch (error) {
    await database.close();
    throw error;
  }
}
