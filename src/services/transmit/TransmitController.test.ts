import { FakePhotoPicker } from '../../../test/fakes/FakePhotoPicker';
import { loadTestCallsignFont } from '../../../test/loadTestCallsignFont';
import { createPng } from '../../../test/transmit/createPng';
import { createTestPlayback } from '../../../test/transmit/createTestPlayback';
import * as frameRenderer from '../imaging/renderFrame';
import { TransmitController } from './TransmitController';

async function createDraft() {
  const context = await createTestPlayback({ defaultTxMode: 'robot36' });
  const photoPicker = new FakePhotoPicker();
  photoPicker.photoBytes = createPng(8, 4, () => [0, 128, 128]);
  const onFailure = jest.fn();
  const transmitter = new TransmitController({
    ...context,
    photoPicker,
    loadCallsignFont: loadTestCallsignFont,
    onFailure,
  });
  transmitter.connect();
  await transmitter.choosePhoto();
  return { ...context, transmitter, onFailure };
}

async function createGeneratedAudio(draftChanges = {}) {
  const context = await createDraft();
  context.transmitter.updateDraft(draftChanges);
  await Promise.all([context.transmitter.generateAudio(), jest.runAllTimersAsync()]);
  return context;
}

it('leaves no file and no progress behind when a generation is cancelled', async () => {
  const { transmitter, fileStore, onFailure } = await createDraft();
  transmitter.subscribe(() => transmitter.getState().generationProgress > 0.5 && transmitter.discardOutput());

  await Promise.all([transmitter.generateAudio(), jest.runAllTimersAsync()]);

  expect(transmitter.getState()).toMatchObject({ transmission: null, generationProgress: null });
  expect(fileStore.listFiles()).toEqual([]);
  expect(onFailure).not.toHaveBeenCalled();
});

it('writes one file for two simultaneous requests to generate', async () => {
  const { transmitter, fileStore } = await createDraft();

  await Promise.all([transmitter.generateAudio(), transmitter.generateAudio(), jest.runAllTimersAsync()]);

  expect(fileStore.listFiles()).toHaveLength(1);
});

it('reports a frame that cannot be rendered', async () => {
  const { transmitter, onFailure } = await createDraft();
  jest.spyOn(frameRenderer, 'renderFrame').mockImplementationOnce(() => {
    throw new Error('Cannot allocate a surface');
  });

  await transmitter.generateAudio();

  expect(onFailure.mock.calls).toEqual([['renderFailed']]);
});

it('deletes the audio on an edit', async () => {
  const { transmitter, fileStore } = await createGeneratedAudio();

  transmitter.updateDraft({ modeId: 'pd90' });

  expect(await transmitter.ensureSession()).toBeNull();
  expect(fileStore.listFiles()).toEqual([]);
});

it('creates one generated session for a simultaneous Play and Export', async () => {
  const { transmitter, listSessions } = await createGeneratedAudio();

  await Promise.all([transmitter.ensureSession(), transmitter.ensureSession()]);

  expect(await listSessions()).toMatchObject([{ status: 'generated', durationMs: 36910, sourceAssetId: 'fake-asset' }]);
});

it('keeps the audio for a retry when the session does not fit', async () => {
  const { transmitter, fileStore, onFailure } = await createGeneratedAudio();
  fileStore.freeByteCount = 0;
  await transmitter.ensureSession();
  fileStore.freeByteCount = Infinity;

  const session = await transmitter.ensureSession();

  expect(onFailure.mock.calls).toEqual([['storageFull']]);
  expect(fileStore.getByteCount(session.audioPath)).toBe(44 + 2 * 1_771_680);
});

it('stops the playback on Edit, and leaves the session its audio', async () => {
  const { transmitter, playback, fileStore } = await createGeneratedAudio();
  const session = await transmitter.ensureSession();
  await playback.play(session, 1);

  transmitter.discardOutput();

  expect(playback.isPlaying(session.id)).toBe(false);
  expect(fileStore.listFiles()).toContain(session.audioPath);
});

it('returns to framing when its session is deleted', async () => {
  const { transmitter, sessionStore } = await createGeneratedAudio();

  await sessionStore.deleteSession((await transmitter.ensureSession()).id);

  expect(transmitter.getState().transmission).toBeNull();
});

it('restores the draft of a session that it created', async () => {
  const draft = {
    placement: { fit: 'free', scale: 2, offsetX: 0.25, offsetY: -0.125 },
    overlay: { overlayText: 'N0CALL "73"', overlayPosition: 'bottomLeft', overlayColor: 'green' },
    modeId: 'martin2',
  };
  const { transmitter } = await createGeneratedAudio(draft);
  const session = await transmitter.ensureSession();
  await transmitter.choosePhoto();
  transmitter.updateDraft({ modeId: 'pd90', overlay: { ...draft.overlay, overlayText: '' } });

  await transmitter.loadSession(session.id);

  expect(transmitter.getState()).toMatchObject(draft);
});

it('follows a change of the default TX mode', async () => {
  const { transmitter, settingsStore } = await createDraft();

  await settingsStore.updateSettings({ defaultTxMode: 'scottie2' });

  expect(transmitter.getState().modeId).toBe('scottie2');
});

it('keeps the chosen mode when another setting changes', async () => {
  const { transmitter, settingsStore } = await createDraft();
  transmitter.updateDraft({ modeId: 'pd90' });

  await settingsStore.updateSettings({ keepAudio: true });

  expect(transmitter.getState().modeId).toBe('pd90');
});

it('deletes the audio when the sample rate changes', async () => {
  const { settingsStore, fileStore } = await createGeneratedAudio();

  await settingsStore.updateSettings({ sampleRate: 44100 });

  expect(fileStore.listFiles()).toEqual([]);
});

it('finishes a running playback before a new sample rate invalidates the audio', async () => {
  const { transmitter, playback, settingsStore, onEnd } = await createGeneratedAudio();
  await playback.play(await transmitter.ensureSession(), 1);

  await settingsStore.updateSettings({ sampleRate: 44100 });
  await jest.advanceTimersByTimeAsync(37_000);

  expect(onEnd).toHaveBeenCalledWith('finished');
  expect(transmitter.getState().transmission).toBeNull();
});
