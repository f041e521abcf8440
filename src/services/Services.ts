import type { SkData } from '@shopify/react-native-skia';

import type { AudioPlayer } from './device/AudioPlayer';
import type { Haptics } from './device/Haptics';
import type { KeepAwake } from './device/KeepAwake';
import type { PcmSource } from './device/PcmSource';
import type { PhotoPicker } from './device/PhotoPicker';
import type { SystemSettings } from './device/SystemSettings';
import type { SystemVolume } from './device/SystemVolume';
import type { StorageDevices } from './storage/StorageDevices';

/** Everything that the app needs from the device. Each entry point builds one and passes it to `AppRoot`. */
export interface Services extends StorageDevices {
  pcmSource: PcmSource;
  audioPlayer: AudioPlayer;
  systemVolume: SystemVolume;
  photoPicker: PhotoPicker;
  loadCallsignFont: () => Promise<SkData>;
  haptics: Haptics;
  keepAwake: KeepAwake;
  systemSettings: SystemSettings;
}
