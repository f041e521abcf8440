import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { changeAppState } from '../../../../test/appState';
import { ExpoAudioPlayer } from './ExpoAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));

const URI = 'file:///documents/audio.wav';

let nativePlayer;
let nativeCalls;
let options;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  nativeCalls = [];
  nativePlayer = {
    currentStatus: { playing: false, currentTime: 0, duration: 37 },
    addListener: (_eventName, listener) => {
      nativePlayer.emitStatus = listener;
      return { remove: jest.fn() };
    },
    ...Object.fromEntries(['play', 'pause', 'remove', 'release'].map((name) => [name, () => nativeCalls.push(name)])),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  options = { volume: 0.8, onProgress: jest.fn(), onEnd: jest.fn() };
});

afterEach(() => jest.clearAllTimers());

/** Changes the status without an event, and waits for the next poll. */
async function changeStatus(changes) {
  Object.assign(nativePlayer.currentStatus, changes);
  await jest.advanceTimersByTimeAsync(100);
}

async function startPlayback() {
  const playback = new ExpoAudioPlayer().play(URI, options);
  await changeStatus({ playing: true });
  return playback;
}

it('leaves the record category before every playback', async () => {
  (await startPlayback()).stop();
  await startPlayback();

  const expectedMode = { playsInSilentMode: true, interruptionMode: 'doNotMix', allowsRecording: false };
  expect(setAudioModeAsync.mock.calls).toEqual([[expectedMode], [expectedMode]]);
});

it('keeps the audio session active for a capture that follows', async () => {
  await startPlayback();

  expect(createAudioPlayer).toHaveBeenCalledWith(URI, { keepAudioSessionActive: true });
});

it('reports the position in milliseconds', async () => {
  await startPlayback();

  await changeStatus({ currentTime: 1.5 });

  expect(options.onProgress).toHaveBeenLastCalledWith(1500);
});

it('applies a volume that was set while loading', async () => {
  new ExpoAudioPlayer().play(URI, options).setVolume(0.3);

  await changeStatus({ playing: true });

  expect(nativePlayer.volume).toBe(0.3);
});

it.each([
  ['the system pauses it', 'interrupted', () => changeStatus({ playing: false, currentTime: 12 })],
  ['the app enters the background', 'interrupted', () => changeAppState('background')],
  ['it reports its finish', 'finished', () => nativePlayer.emitStatus({ didJustFinish: true })],
  [
    'it stops at the end before its finish event',
    'finished',
    () => changeStatus({ playing: false, currentTime: 36.99 }),
  ],
  ['it reports an error', 'failed', () => nativePlayer.emitStatus({ error: 'Source error' })],
])('releases the player, so that it cannot resume, when %s', async (_cause, expectedReason, causeEnd) => {
  await startPlayback();

  await causeEnd();

  expect(nativeCalls).toEqual(['play', 'pause', 'remove', 'release']);
  expect(options.onEnd.mock.calls).toEqual([[expectedReason]]);
});

it('keeps playing while the app is only inactive, as under Control Centre', async () => {
  await startPlayback();

  changeAppState('inactive');

  expect(nativeCalls).toEqual(['play']);
});

it('creates no player when it is stopped while loading', async () => {
  new ExpoAudioPlayer().play(URI, options).stop();

  await jest.runAllTimersAsync();

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

it('creates no player when the app is already in the background', async () => {
  changeAppState('background');

  await startPlayback();

  expect(createAudioPlayer).not.toHaveBeenCalled();
  expect(options.onEnd.mock.calls).toEqual([['interrupted']]);
});

it('reports nothing after a stop', async () => {
  (await startPlayback()).stop();

  changeAppState('background');

  expect(options.onEnd).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

it('fails when the audio session cannot be activated, as during a call', async () => {
  nativePlayer.play = () => {
    throw new Error('Session activation failed');
  };

  await startPlayback();

  expect(options.onEnd.mock.calls).toEqual([['failed']]);
});

it('fails when the player has not started after 5 s', async () => {
  new ExpoAudioPlayer().play(URI, options);

  await jest.advanceTimersByTimeAsync(5000);

  expect(options.onEnd.mock.calls).toEqual([['failed']]);
});
