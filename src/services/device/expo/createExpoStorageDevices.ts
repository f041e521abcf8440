import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

import type { StorageDevices } from '../../storage/StorageDevices';
import { excludeFromIosBackup } from './excludeFromIosBackup';
import { ExpoFileStore } from './ExpoFileStore';
import { ExpoPhotoLibrary } from './ExpoPhotoLibrary';
import { ExpoShareSheet } from './ExpoShareSheet';
import { openExpoDatabase } from './openExpoDatabase';
import { renderExpoThumbnail } from './renderExpoThumbnail';

/** Where expo-image-picker and expo-image-manipulator write their results, on both platforms. */
const IMAGE_CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator'];

function deleteCachedImages(): void {
  const directories = IMAGE_CACHE_DIRECTORIES.map((name) => new Directory(Paths.cache, name));
  directories.filter((directory) => directory.exists).forEach((directory) => directory.delete());
}

export function createExpoStorageDevices(): StorageDevices {
  return {
    openDatabase: openExpoDatabase,
    fileStore: new ExpoFileStore(),
    renderThumbnail: renderExpoThumbnail,
    createId: randomUUID,
    excludeFromBackup: excludeFromIosBackup,
    deleteCachedImages,
    photoLibrary: new ExpoPhotoLibrary(),
    shareSheet: new ExpoShareSheet(),
  };
}
