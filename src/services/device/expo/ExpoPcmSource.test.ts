import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { changeAppState } from '../../../../test/appState';
import { ExpoPcmSource } from './ExpoPcmSource';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));

/** Mirrors the native stream, whose `stop` does nothing until `start` has finished. */
class FakeAudioStream {
  isStreaming = false;
  isReleased = false;
  listeners = new Set();
  startResult = Promise.resolve();

  async start() {
    await this.startResult;
    this.isStreaming = true;
  }

  stop() {
    if (this.isReleased) throw new Error('The shared object has been released');
    this.isStreaming = false;
  }

  release() {
    this.isReleased = true;
  }

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitBuffer(samples = new Int16Array(4800), { sampleRate = 48000, channels = 1 } = {}) {
    this.listeners.forEach((listener) => listener({ data: samples.buffer, sampleRate, channels }));
  }
}

let stream;
let options;

const startCapture = () => new ExpoPcmSource().startCapture(options);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  stream = new FakeAudioStream();
  options = { sampleRate: 48000, onChunk: jest.fn(), onInterruption: jest.fn() };
  AudioModule.AudioStream.mockImplementation(() => stream);
});

describe('permission', () => {
  it('does not prompt when access is already granted', async () => {
    getRecordingPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await new ExpoPcmSource().requestPermission()).toBe(true);
    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([true, false])('returns the answer %s of the prompt', async (granted) => {
    getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
    requestRecordingPermissionsAsync.mockResolvedValue({ granted });

    expect(await new ExpoPcmSource().requestPermission()).toBe(granted);
  });
});

describe('buffers', () => {
  it('requests mono 16-bit PCM at the given sample rate', async () => {
    await startCapture();

    expect(AudioModule.AudioStream).toHaveBeenCalledWith({ sampleRate: 48000, channels: 1, encoding: 'int16' });
  });

  it('scales samples to the range -1 to 1', async () => {
    await startCapture();

    stream.emitBuffer(Int16Array.of(0, 32767, -32767));

    expect(options.onChunk).toHaveBeenCalledWith({ samples: Float32Array.of(0, 1, -1), sampleRate: 48000 });
  });

  it('reads the fallback format of the platform as mono at its reported sample rate', async () => {
    const { samples, channels } = Platform.select({
      ios: { samples: Float32Array.of(1, -1, 0.5, 0.5), channels: 2 },
      android: { samples: Int16Array.of(32767, -32767), channels: 1 },
    });
    await startCapture();

    stream.emitBuffer(samples, { sampleRate: 16000, channels });

    expect(options.onChunk).toHaveBeenCalledWith({ samples: Float32Array.of(1, -1), sampleRate: 16000 });
  });
});

describe('watchdog', () => {
  it('releases the microphone and reports its loss when buffers stop', async () => {
    await startCapture();
    stream.emitBuffer();

    jest.advanceTimersByTime(1500);

    expect(options.onInterruption.mock.calls).toEqual([['microphoneLost']]);
    expect(stream).toMatchObject({ isStreaming: false, isReleased: true });
  });

  it('accepts buffers that were queued behind a blocked JS thread', async () => {
    await startCapture();

    jest.advanceTimersToNextTimer();
    stream.emitBuffer();
    jest.advanceTimersByTime(900);

    expect(options.onInterruption).not.toHaveBeenCalled();
  });

  it('does not treat exact zeros as an interruption', async () => {
    await startCapture();

    for (let index = 0; index < 50; index++) {
      stream.emitBuffer(new Int16Array(4800));
      jest.advanceTimersByTime(100);
    }

    expect(options.onInterruption).not.toHaveBeenCalled();
  });
});

describe('app state', () => {
  it('stops in the background', async () => {
    await startCapture();

    changeAppState('background');

    expect(options.onInterruption.mock.calls).toEqual([['background']]);
    expect(stream.isStreaming).toBe(false);
  });

  it('continues while the app is inactive', async () => {
    await startCapture();

    changeAppState('inactive');

    expect(stream.isStreaming).toBe(true);
  });

  it('waits for the foreground before it opens the microphone', async () => {
    changeAppState('background');
    const pendingCapture = startCapture();
    await jest.advanceTimersByTimeAsync(5000);
    expect(stream.isStreaming).toBe(false);

    changeAppState('active');
    await pendingCapture;

    expect(stream.isStreaming).toBe(true);
  });

  it('stops a stream that finishes starting in the background', async () => {
    stream.startResult = new Promise((resolve) => setTimeout(resolve, 200));
    void startCapture();
    await jest.advanceTimersByTimeAsync(100);

    changeAppState('background');
    await jest.advanceTimersByTimeAsync(100);

    expect(options.onInterruption.mock.calls).toEqual([['background']]);
    expect(stream.isStreaming).toBe(false);
  });
});

describe('release', () => {
  it('fires no callback after stop', async () => {
    const capture = await startCapture();

    capture.stop();
    stream.emitBuffer();
    changeAppState('background');
    jest.advanceTimersByTime(5000);

    expect(options.onChunk).not.toHaveBeenCalled();
    expect(options.onInterruption).not.toHaveBeenCalled();
  });

  it('ignores a second stop', async () => {
    const capture = await startCapture();
    capture.stop();

    expect(() => capture.stop()).not.toThrow();
  });

  it('releases a stream that fails to start', async () => {
    stream.start = () => Promise.reject(new Error('The microphone is held by another app'));

    await expect(startCapture()).rejects.toThrow('another app');
    expect(stream.isReleased).toBe(true);
  });
});
