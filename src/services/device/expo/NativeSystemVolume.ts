import { NativeModules } from 'react-native';

import type { SystemVolume } from '../SystemVolume';

interface VolumeManagerModule {
  getVolume(): Promise<{ volume: number }>;
}

/**
 * Reads the native module of react-native-volume-manager. Expo Go lacks it, and importing the package would throw there.
 *
 * Construct this at launch. On iOS the first access to the module changes the audio session's category, which would
 * end a capture or a playback, and its volume reads as 0 for a moment afterwards.
 */
export class NativeSystemVolume implements SystemVolume {
  private readonly nativeModule: VolumeManagerModule | null | undefined = NativeModules.VolumeManager;

  async getVolume(): Promise<number | null> {
    const result = await this.nativeModule?.getVolume();
    return result?.volume ?? null;
  }
}
