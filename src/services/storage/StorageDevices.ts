import type { FileStore } from '../device/FileStore';
import type { PhotoLibrary } from '../device/PhotoLibrary';
import type { ShareSheet } from '../device/ShareSheet';
import type { SqlDatabase } from '../device/SqlDatabase';

/** The device services that store sessions and hand them to other apps. */
export interface StorageDevices {
  openDatabase: () => Promise<SqlDatabase>;
  fileStore: FileStore;
  /** Returns a JPEG of the image at `imageUri`, scaled to `width` pixels. */
  renderThumbnail: (imageUri: string, width: number) => Promise<Uint8Array>;
  /** Returns a UUID. */
  createId: () => string;
  /** Keeps the database and `directories` of the file store out of cloud backup. */
  excludeFromBackup: (directories: string[]) => Promise<void>;
  /** Deletes the copies that the photo picker and the image manipulator leave when the app is killed. */
  deleteCachedImages: () => void;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
}
