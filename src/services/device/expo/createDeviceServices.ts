import { openSettings } from 'expo-linking';

import type { Services } from '../../Services';
import { createExpoStorageDevices } from './createExpoStorageDevices';
import { ExpoAudioPlayer } from './ExpoAudioPlayer';
import { ExpoHaptics } from './ExpoHaptics';
import { ExpoKeepAwake } from './ExpoKeepAwake';
import { ExpoPcmSource } from './ExpoPcmSource';
import { ExpoPhotoPicker } from './ExpoPhotoPicker';
import { loadBundledCallsignFont } from './loadBundledCallsignFont';
import { NativeSystemVolume } from './NativeSystemVolume';

export function createDeviceServices(): Services {
  return {
    // First, because loading its native module on iOS changes the audio session.
    systemVolume: new NativeSystemVolume(),
    pcmSource: new ExpoPcmSource(),
    audioPlayer: new ExpoAudioPlayer(),
    photoPicker: new ExpoPhotoPicker(),
    loadCallsignFont: loadBundledCallsignFont,
    haptics: new ExpoHaptics(),
    keepAwake: new ExpoKeepAwake(),
    systemSettings: { open: openSettings },
    ...createExpoStorageDevices(),
  };
}
