import { openStorage } from '@/services/storage/openStorage';

import { startTestReceiver } from '../../../test/receive/createTestReceiver';
import { createFade, createHeader, createRows, decodePicture } from '../../../test/receive/receiveSignals';
import { createSilence, SAMPLE_RATE } from '../../../test/signals/audio';
import { measurePngError } from '../../../test/signals/imageError';
import { measureCardError } from '../../../test/signals/testCard';
import { expectConsistentStorage, readWavSamples } from '../../../test/storage/storageAssertions';

describe('checkpoints', () => {
  it('inserts the session as receiving at 16 rows', async () => {
    const { playAudio, listSessions } = await startTestReceiver();
    await playAudio(createHeader(), createRows(0, 15));
    expect(await listSessions()).toEqual([]);

    await playAudio(createRows(15, 20));

    expect(await listSessions()).toMatchObject([{ status: 'receiving', linesDecoded: 16, visCode: 8 }]);
  });

  it('leaves nothing of a picture that ends with 15 rows', async () => {
    const { fileStore, playAudio, stopReceiver, listSessions } = await startTestReceiver({ keepAudio: true });

    await playAudio(createHeader(), createRows(0, 15));
    await stopReceiver();

    expect(await listSessions()).toEqual([]);
    expect(fileStore.listFiles()).toEqual([]);
  });

  it('loses at most 10 s of rows when the app is killed', async () => {
    const { devices, playAudio } = await startTestReceiver();
    await playAudio(createHeader(), createRows(0, 100));

    const { sessionStore } = await openStorage(devices);

    const [session] = (await sessionStore.listSessions()).sessions;
    expect(session.status).toBe('partial');
    expect(session.linesDecoded).toBeGreaterThan(100 - 67);
  });

  it('dates the session from the start of its header', async () => {
    const { playAudio, listSessions } = await startTestReceiver();
    await playAudio(createSilence(3));
    const headerStartMs = Date.now();

    await playAudio(createHeader(), createRows(0, 20));

    const [session] = await listSessions();
    expect(Math.abs(session.startedAt - headerStartMs)).toBeLessThanOrEqual(1000);
  });
});

describe('fades', () => {
  it('stores the session as partial when the signal is lost', async () => {
    const { playAudio, listSessions } = await startTestReceiver();

    await playAudio(createHeader(), createRows(0, 30), createFade(30, 40));

    expect(await listSessions()).toMatchObject([{ status: 'partial', linesDecoded: 30 }]);
  });

  it.each([10, 30])('resumes the same session at the correct row after a fade from row %d', async (fadeRow) => {
    const { fileStore, playAudio, stopReceiver, listSessions } = await startTestReceiver();

    await playAudio(createHeader(), createRows(0, fadeRow), createFade(fadeRow, 44), createRows(44, 60));
    await stopReceiver();

    const sessions = await listSessions();
    expect(sessions).toMatchObject([{ linesDecoded: 60 }]);
    const picture = decodePicture(fileStore.readBytes(sessions[0].imagePath));
    expect(measureCardError(picture, { startRow: 46, endRow: 60 })).toBeLessThan(3);
  });
});

describe('kept audio', () => {
  /** Receives `parts` with kept audio, and then receives the kept WAV. Returns both sessions with their PNG files. */
  async function receiveTwice(...parts) {
    const { receiver, pcmSource, fileStore, playAudio, stopReceiver, listSessions } = await startTestReceiver({
      keepAudio: true,
    });
    await playAudio(createSilence(2), ...parts);
    await stopReceiver();
    const [{ id, audioPath }] = await listSessions();

    await receiver.start();
    pcmSource.playWav(fileStore.readBytes(audioPath));
    await stopReceiver();

    const results = (await listSessions()).map((session) => ({
      ...session,
      png: fileStore.readBytes(session.imagePath),
    }));
    return { original: results.find((result) => result.id === id), replay: results.find((result) => result.id !== id) };
  }

  it.each([
    ['its header', () => [createHeader(), createRows(0, 40)], 8],
    ['the rows before a late lock', () => [createRows(100, 140)], null],
    ['a fade', () => [createHeader(), createRows(0, 20), createFade(20, 30), createRows(30, 40)], 8],
  ])('includes %s, and decodes again to the same picture', async (_name, createParts, visCode) => {
    const { original, replay } = await receiveTwice(...createParts());

    expect([original.linesDecoded, replay.linesDecoded, replay.visCode]).toEqual([40, 40, visCode]);
    expect(measurePngError(replay.png, original.png, 40)).toBeLessThan(1);
  });

  it('omits the audio before the transmission and after a signal that never returns', async () => {
    const { fileStore, playAudio, stopReceiver, listSessions } = await startTestReceiver({ keepAudio: true });

    await playAudio(createSilence(3), createHeader(), createRows(0, 20), createFade(20, 60));
    await stopReceiver();

    const [{ audioPath, durationMs }] = await listSessions();
    const audioDurationS = readWavSamples(fileStore.readBytes(audioPath)).length / SAMPLE_RATE;
    expect(audioDurationS - durationMs / 1000).toBeGreaterThan(0);
    expect(audioDurationS - durationMs / 1000).toBeLessThan(1.5);
  });

  it('is not written while the setting is off', async () => {
    const { devices, playAudio, stopReceiver, listSessions } = await startTestReceiver({ keepAudio: false });

    await playAudio(createHeader(), createRows(0, 20));
    await stopReceiver();

    expect(await listSessions()).toMatchObject([{ audioPath: null }]);
    await expectConsistentStorage(devices);
  });

  it('covers the whole picture when the setting is turned off during it', async () => {
    const { fileStore, settingsStore, playAudio, stopReceiver, listSessions } = await startTestReceiver({
      keepAudio: true,
    });
    await playAudio(createHeader(), createRows(0, 10));

    await settingsStore.updateSettings({ keepAudio: false });
    await playAudio(createRows(10, 20));
    await stopReceiver();

    const [{ audioPath }] = await listSessions();
    expect(readWavSamples(fileStore.readBytes(audioPath)).length).toBe(
      createHeader().length + createRows(0, 20).length,
    );
  });

  it('is given up first when storage runs out', async () => {
    const { fileStore, notices, playAudio, stopReceiver, listSessions } = await startTestReceiver({ keepAudio: true });
    fileStore.freeByteCount = 100_000;

    await playAudio(createHeader(), createRows(0, 50));
    await stopReceiver();

    expect(await listSessions()).toMatchObject([{ linesDecoded: 50, audioPath: null }]);
    expect(notices).toEqual(['audioLost']);
  });
});

describe('deletion during reception', () => {
  it('does not store a picture again after its session is deleted', async () => {
    const { receiver, sessionStore, fileStore, playAudio, stopReceiver, listSessions } = await startTestReceiver({
      keepAudio: true,
    });
    await playAudio(createHeader(), createRows(0, 20));

    await sessionStore.deleteSession((await listSessions())[0].id);
    await playAudio(createRows(20, 90));
    expect(receiver.getState()).toMatchObject({ phase: 'receiving', isSessionDeleted: true });
    await stopReceiver();

    expect(await listSessions()).toEqual([]);
    expect(fileStore.listFiles()).toEqual([]);
    expect(receiver.getState().result).toBeNull();
  });

  it('keeps the arriving picture when all history is deleted', async () => {
    const { devices, sessionStore, playAudio, stopReceiver, listSessions } = await startTestReceiver({
      keepAudio: true,
    });
    await playAudio(createHeader(), createRows(0, 20));

    await sessionStore.deleteAllSessions();
    await playAudio(createRows(20, 30));
    await stopReceiver();

    expect(await listSessions()).toMatchObject([{ linesDecoded: 30, audioPath: expect.any(String) }]);
    await expectConsistentStorage(devices);
  });

  it('keeps a picture that is in a fade when all history is deleted', async () => {
    const { sessionStore, playAudio, stopReceiver, listSessions } = await startTestReceiver();
    await playAudio(createHeader(), createRows(0, 20), createFade(20, 30));

    await sessionStore.deleteAllSessions();
    await playAudio(createRows(30, 44));
    await stopReceiver();

    expect(await listSessions()).toMatchObject([{ linesDecoded: 44 }]);
  });
});
