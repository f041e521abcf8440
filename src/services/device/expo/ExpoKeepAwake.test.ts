import { ExpoKeepAwake } from './ExpoKeepAwake';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

it('keeps the screen on until the last lock is released', () => {
  const keepAwake = new ExpoKeepAwake();
  const releaseFirst = keepAwake.acquireLock();
  const releaseSecond = keepAwake.acquireLock();

  releaseFirst();
  expect(mockActiveTags.size).toBe(1);

  releaseSecond();
  expect(mockActiveTags.size).toBe(0);
});
