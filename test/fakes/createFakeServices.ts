import type { Services } from '@/services/Services';

import { loadTestCallsignFont } from '../loadTestCallsignFont';
import { createFakeStorageDevices } from './createFakeStorageDevices';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakePcmSource } from './FakePcmSource';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeSystemSettings } from './FakeSystemSettings';
import { FakeSystemVolume } from './FakeSystemVolume';

export function createFakeServices() {
  const storageDevices = createFakeStorageDevices();
  return {
    ...storageDevices,
    pcmSource: new FakePcmSource(),
    audioPlayer: new FakeAudioPlayer(storageDevices.fileStore),
    systemVolume: new FakeSystemVolume(),
    photoPicker: new FakePhotoPicker(),
    loadCallsignFont: loadTestCallsignFont,
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    systemSettings: new FakeSystemSettings(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
