import { NativeModules } from 'react-native';

import { NativeSystemVolume } from './NativeSystemVolume';

afterEach(() => delete NativeModules.VolumeManager);

it('reads the media volume', async () => {
  NativeModules.VolumeManager = { getVolume: async () => ({ volume: 0.4, ring: 1 }) };

  expect(await new NativeSystemVolume().getVolume()).toBe(0.4);
});

it('resolves to null in a build without the native module', async () => {
  expect(await new NativeSystemVolume().getVolume()).toBeNull();
});
