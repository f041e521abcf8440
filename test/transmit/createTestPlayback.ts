import { PlaybackController } from '@/services/playback/PlaybackController';
import type { Settings } from '@/services/storage/settings';
import { SuppressibleHaptics } from '@/services/SuppressibleHaptics';

import { FakeAudioPlayer } from '../fakes/FakeAudioPlayer';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeKeepAwake } from '../fakes/FakeKeepAwake';
import { createTestReceiver } from '../receive/createTestReceiver';

/** Builds a player on the real receiver and real storage, and switches to fake timers. */
export async function createTestPlayback(settings?: Partial<Settings>) {
  const context = await createTestReceiver(settings);
  const deviceHaptics = new FakeHaptics();
  const dependencies = {
    ...context,
    audioPlayer: new FakeAudioPlayer(context.fileStore),
    keepAwake: new FakeKeepAwake(),
    haptics: new SuppressibleHaptics(deviceHaptics),
    onEnd: jest.fn(),
  };
  return { ...dependencies, deviceHaptics, playback: new PlaybackController(dependencies) };
}
