import { SstvDecoder } from '@/sstv/decoder/SstvDecoder';

import { createTestReceiver, startTestReceiver } from '../../../test/receive/createTestReceiver';
import { createHeader, createRows } from '../../../test/receive/receiveSignals';
import { createSilence, SAMPLE_RATE } from '../../../test/signals/audio';

describe('starting and stopping', () => {
  it('opens the microphone once when started twice', async () => {
    const { receiver } = await createTestReceiver();

    await Promise.all([receiver.start(), receiver.start()]);

    expect(receiver.getState()).toMatchObject({ phase: 'listening', stopReason: null });
  });

  it('releases the microphone when stopped while starting', async () => {
    const { receiver, pcmSource } = await createTestReceiver();

    await Promise.all([receiver.start(), receiver.stop()]);

    expect(receiver.getState().phase).toBe('idle');
    expect(pcmSource.isCapturing).toBe(false);
  });

  it('starts again after the microphone has failed to start', async () => {
    const { receiver, pcmSource } = await createTestReceiver();
    pcmSource.isBusy = true;
    await receiver.start();
    expect(receiver.getState()).toMatchObject({ phase: 'idle', stopReason: 'startFailed' });

    pcmSource.isBusy = false;
    await receiver.start();

    expect(receiver.getState()).toMatchObject({ phase: 'listening', stopReason: null });
  });

  it('stays idle when interrupted before the capture has finished starting', async () => {
    const { receiver, pcmSource } = await createTestReceiver();
    pcmSource.startCapture = async ({ onInterruption }) => {
      onInterruption('background');
      return { stop() {} };
    };

    await receiver.start();

    expect(receiver.getState()).toMatchObject({ phase: 'idle', stopReason: 'background' });
  });

  it('gives no stop reason for playback that begins while it is idle', async () => {
    const { receiver } = await createTestReceiver();

    await receiver.stop('playback');

    expect(receiver.getState().stopReason).toBeNull();
  });

  it.each(['background', 'microphoneLost'])('stores the picture as partial on the interruption %s', async (reason) => {
    const { receiver, pcmSource, playAudio, listSessions } = await startTestReceiver();
    await playAudio(createHeader(), createRows(0, 24));

    pcmSource.interruptCapture(reason);

    expect(await listSessions()).toMatchObject([{ status: 'partial', linesDecoded: 24 }]);
    expect(receiver.getState()).toMatchObject({ phase: 'idle', stopReason: reason });
  });
});

describe('sample rate', () => {
  it.each([44100, 48000])('requests the setting of %d Hz', async (sampleRate) => {
    const { pcmSource } = await startTestReceiver({ sampleRate });

    expect(pcmSource.requestedSampleRate).toBe(sampleRate);
  });

  it('decodes and stores at the delivered rate when it differs from the request', async () => {
    const { playAudio, listSessions } = await startTestReceiver({ sampleRate: 48000 });

    await playAudio(createHeader(), createRows(0, 24));

    expect(await listSessions()).toMatchObject([{ modeId: 'robot36', sampleRate: SAMPLE_RATE }]);
  });

  it('stores the picture and keeps listening when the delivered rate changes', async () => {
    const { receiver, pcmSource, playAudio, listSessions } = await startTestReceiver();
    await playAudio(createHeader(), createRows(0, 24));

    pcmSource.playSamples(createSilence(1), 16000);

    expect(await listSessions()).toMatchObject([{ status: 'partial', linesDecoded: 24 }]);
    expect(receiver.getState().phase).toBe('listening');
  });

  it('reports a rate that the decoder refuses as a failed start', async () => {
    const { receiver, pcmSource } = await startTestReceiver();

    pcmSource.playSamples(createSilence(1), 4000);

    expect(receiver.getState()).toMatchObject({ phase: 'idle', stopReason: 'startFailed' });
  });

  it('applies a new setting while listening', async () => {
    const { pcmSource, settingsStore, playAudio } = await startTestReceiver({ sampleRate: 48000 });

    await settingsStore.updateSettings({ sampleRate: 44100 });
    await playAudio(createSilence(1));

    expect(pcmSource.requestedSampleRate).toBe(44100);
  });

  it('does not apply a new setting during a picture', async () => {
    const { receiver, pcmSource, settingsStore, playAudio } = await startTestReceiver({ sampleRate: 48000 });
    await playAudio(createHeader(), createRows(0, 10));

    await settingsStore.updateSettings({ sampleRate: 44100 });
    await playAudio(createRows(10, 14));

    expect(pcmSource.requestedSampleRate).toBe(48000);
    expect(receiver.getState().phase).toBe('receiving');
  });
});

describe('an exception from the decoder', () => {
  function throwError() {
    throw new RangeError('Injected decoder error');
  }

  async function failDuringPicture() {
    const context = await startTestReceiver();
    await context.playAudio(createHeader(), createRows(0, 24));
    const { rowCount } = context.receiver.getState();
    jest.spyOn(SstvDecoder.prototype, 'pushSamples').mockImplementationOnce(throwError);
    await context.playAudio(createSilence(1));
    return { ...context, rowCount };
  }

  afterEach(() => jest.restoreAllMocks());

  it('stores the rows received so far', async () => {
    const { listSessions, rowCount } = await failDuringPicture();

    expect(await listSessions()).toMatchObject([{ status: 'partial', linesDecoded: rowCount }]);
  });

  it('is reported', async () => {
    const { notices } = await failDuringPicture();

    expect(notices).toEqual(['decodingFailed']);
  });

  it('does not prevent the next picture', async () => {
    const { receiver, playAudio } = await failDuringPicture();

    await playAudio(createHeader(), createRows(0, 10));

    expect(receiver.getState().phase).toBe('receiving');
  });

  it('stops the receiver when a new decoder throws as well', async () => {
    const { receiver, playAudio } = await startTestReceiver();
    await playAudio(createSilence(1));
    jest.spyOn(SstvDecoder.prototype, 'pushSamples').mockImplementation(throwError);

    await playAudio(createSilence(1));

    expect(receiver.getState()).toMatchObject({ phase: 'idle', stopReason: 'startFailed' });
  });

  it('does not prevent a stop', async () => {
    const { receiver, playAudio } = await startTestReceiver();
    await playAudio(createHeader(), createRows(0, 24));
    jest.spyOn(SstvDecoder.prototype, 'flush').mockImplementationOnce(throwError);

    await receiver.stop();

    expect(receiver.getState().phase).toBe('idle');
  });
});

describe('decoder options', () => {
  it.each([
    [true, expect.any(Number)],
    [false, null],
  ])('stores a slant only with slant correction (%s)', async (slantCorrection, slantPpm) => {
    const { playAudio, stopReceiver, listSessions } = await startTestReceiver({ slantCorrection });

    await playAudio(createHeader(), createRows(0, 60));
    await stopReceiver();

    expect(await listSessions()).toMatchObject([{ slantPpm }]);
  });

  it('applies a fixed mode that was chosen while idle', async () => {
    const { receiver, playAudio } = await createTestReceiver();
    receiver.setFixedMode('martin1');

    await receiver.start();
    await playAudio(createHeader(), createRows(0, 20));

    expect(receiver.getState()).toMatchObject({ phase: 'listening', mode: null });
  });
});

describe('signal display', () => {
  it.each([137, 800, 8000])('produces 20 spectra a second from chunks of %d samples', async (chunkLength) => {
    const { receiver, pcmSource } = await startTestReceiver();
    let spectrumCount = 0;
    receiver.subscribeToSignal(({ spectra }) => (spectrumCount += spectra.length));

    for (let offset = 0; offset < SAMPLE_RATE; offset += chunkLength) {
      pcmSource.playChunk({ samples: new Float32Array(chunkLength), sampleRate: SAMPLE_RATE });
    }

    expect(spectrumCount).toBe(20);
  });

  it('publishes no state while the input does not change', async () => {
    const { receiver, playAudio } = await startTestReceiver();
    await playAudio(createSilence(3));
    const listener = jest.fn();
    receiver.subscribe(listener);

    await playAudio(createSilence(2));

    expect(listener).not.toHaveBeenCalled();
  });
});
