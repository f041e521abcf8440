import type { PhotoLibrary } from '@/services/device/PhotoLibrary';

import type { FakeFileStore } from './FakeFileStore';

export class FakePhotoLibrary implements PhotoLibrary {
  /** The fake user grants an undetermined permission when asked. */
  permission: 'undetermined' | 'granted' | 'denied' = 'granted';
  readonly savedImages: Uint8Array[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.hasPermission();
  }

  async saveImage(fileUri: string): Promise<void> {
    if (this.permission !== 'granted') throw new Error(`Photo library permission is ${this.permission}`);
    this.savedImages.push(this.fileStore.readUri(fileUri));
  }
}
