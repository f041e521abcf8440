import { loadBundledCallsignFont } from '@/services/device/expo/loadBundledCallsignFont';
import type { Services } from '@/services/Services';

import { FakeHaptics } from '../test/fakes/FakeHaptics';
import { FakeKeepAwake } from '../test/fakes/FakeKeepAwake';
import { FakeSystemSettings } from '../test/fakes/FakeSystemSettings';
import { FakeSystemVolume } from '../test/fakes/FakeSystemVolume';
import { createSamplePcmSource, RECEIVE_SCENARIOS } from './receive/scenarios';
import { createDevStorageDevices, STORAGE_SCENARIOS } from './storage/scenarios';
import { BrowserAudioPlayer } from './transmit/BrowserAudioPlayer';
import { BrowserPhotoPicker } from './transmit/BrowserPhotoPicker';

const LOW_VOLUME_SCENARIO = 'low-volume';

/** The values of the `scenario` query parameter. */
export const SCENARIO_NAMES = [...Object.keys(RECEIVE_SCENARIOS), ...STORAGE_SCENARIOS, LOW_VOLUME_SCENARIO];

/** Builds fakes of the hardware that a browser lacks. Each area uses its default unless `scenarioName` is its own. */
export async function createBrowserServices(scenarioName: string | null): Promise<Services> {
  return {
    ...(await createDevStorageDevices(scenarioName)),
    pcmSource: createSamplePcmSource(scenarioName),
    audioPlayer: new BrowserAudioPlayer(),
    systemVolume: new FakeSystemVolume(scenarioName === LOW_VOLUME_SCENARIO ? 0.3 : 1),
    photoPicker: new BrowserPhotoPicker(),
    loadCallsignFont: loadBundledCallsignFont,
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    systemSettings: new FakeSystemSettings(),
  };
}
