import { Asset, getPermissionsAsync, requestPermissionsAsync, type GranularPermission } from 'expo-media-library';

import type { PhotoLibrary } from '../PhotoLibrary';

const IS_WRITE_ONLY = true;

/** Adding needs none of Android's read permissions, and Expo Go throws when the one for photos is named. */
const READ_PERMISSIONS: GranularPermission[] = [];

export class ExpoPhotoLibrary implements PhotoLibrary {
  async hasPermission(): Promise<boolean> {
    return (await getPermissionsAsync(IS_WRITE_ONLY, READ_PERMISSIONS)).granted;
  }

  async requestPermission(): Promise<boolean> {
    return (await requestPermissionsAsync(IS_WRITE_ONLY, READ_PERMISSIONS)).granted;
  }

  async saveImage(fileUri: string): Promise<void> {
    await Asset.create(fileUri);
  }
}
