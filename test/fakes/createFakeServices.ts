import type { Services } from '@/services/Services';

import { createFakeStorageDevices } from './createFakeStorageDevices';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakePcmSource } from './FakePcmSource';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeSystemSettings } from './FakeSystemSettings';
import { FakeSystemVolume } from './FakeSystemVolume';

function createDefaultFakes() {
  return {
    ...createFakeStorageDevices(),
    pcmSource: new FakePcmSource(),
    audioPlayer: new FakeAudioPlayer(),
    systemVolume: new FakeSystemVolume(),
    photoPicker: new FakePhotoPicker(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    systemSettings: new FakeSystemSettings(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createDefaultFakes>;

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return { ...createDefaultFakes(), ...overrides };
}
