import {
  addReception,
  createPcm,
  createPixels,
  createProgress,
  RECEPTION_OPTIONS,
  TEST_MODE,
} from '../../../test/storage/sessionBuilders';
import { expectConsistentStorage, launchStorage, readWavSamples } from '../../../test/storage/storageAssertions';
import { encodePng } from '../imaging/rgbaImage';

async function beginReception() {
  const storage = await launchStorage();
  const onAudioLost = jest.fn();
  return { ...storage, onAudioLost, writer: storage.store.beginReception({ ...RECEPTION_OPTIONS, onAudioLost }) };
}

it('lists the session as receiving from its first save', async () => {
  const { store, writer } = await beginReception();

  await writer.save(createProgress('receiving', 16));

  expect((await store.listSessions()).sessions).toMatchObject([
    {
      direction: 'rx',
      status: 'receiving',
      linesDecoded: 16,
      linesTotal: 240,
      width: 320,
      height: 240,
      audioPath: null,
    },
  ]);
});

it('keeps only the latest revision of the picture', async () => {
  const { fileStore, writer } = await beginReception();

  await writer.save(createProgress('receiving', 16));
  const session = await writer.save(createProgress('receiving', 80));

  expect(fileStore.listFiles()).toEqual([session.imagePath, session.thumbPath]);
});

it('stores the pixels as they were at the call', async () => {
  const { fileStore, writer } = await beginReception();
  const progress = createProgress('receiving', 16);

  const pendingSession = writer.save(progress);
  progress.pixels.fill(255);

  expect([...fileStore.readBytes((await pendingSession).imagePath)]).toEqual([
    ...encodePng(createPixels(16), TEST_MODE),
  ]);
});

it('keeps the audio from before, during and after a save in order', async () => {
  const { fileStore, writer } = await beginReception();

  writer.appendAudio(Int16Array.of(1, 2));
  const pendingSave = writer.save(createProgress('receiving', 16));
  writer.appendAudio(Int16Array.of(-3));
  await pendingSave;
  writer.appendAudio(Int16Array.of(0, 4, 0).subarray(1, 2));
  const session = await writer.finish(createProgress('complete'));

  expect(readWavSamples(fileStore.readBytes(session.audioPath))).toEqual([1, 2, -3, 4]);
});

it('is recovered after a kill as partial, with the audio that followed the last save', async () => {
  const { devices, fileStore, writer } = await beginReception();
  writer.appendAudio(Int16Array.of(1));
  await writer.save(createProgress('receiving', 50));
  writer.appendAudio(Int16Array.of(2, 3));

  const session = await (await launchStorage(devices)).store.getSession(writer.sessionId);

  expect(session).toMatchObject({ status: 'partial', linesDecoded: 50 });
  expect(readWavSamples(fileStore.readBytes(session.audioPath))).toEqual([1, 2, 3]);
});

it('keeps a note that was written during the reception', async () => {
  const { store, writer } = await beginReception();
  await writer.save(createProgress('receiving', 16));

  await store.updateNote(writer.sessionId, 'ISS pass');

  expect(await writer.finish(createProgress('complete'))).toMatchObject({ note: 'ISS pass' });
});

it.each(['appendAudio', 'save', 'finish'])('leaves nothing when it is discarded after %s', async (lastCall) => {
  const { devices, fileStore, writer } = await beginReception();
  writer.appendAudio(createPcm());
  if (lastCall !== 'appendAudio') await writer[lastCall](createProgress('partial', 20));

  await writer.discard();

  expect(fileStore.listFiles()).toEqual([]);
  await expectConsistentStorage(devices);
});

describe('when space runs out', () => {
  it('gives up the audio once, and keeps the picture', async () => {
    const { devices, fileStore, writer, onAudioLost } = await beginReception();
    fileStore.freeByteCount = 40_000;

    for (let second = 0; second < 5; second++) writer.appendAudio(createPcm());
    const session = await writer.finish(createProgress('complete'));

    expect(session).toMatchObject({ status: 'complete', audioPath: null });
    expect(onAudioLost).toHaveBeenCalledTimes(1);
    await expectConsistentStorage(devices);
  });

  it('deletes the stored audio to make room for the picture', async () => {
    const { fileStore, writer, onAudioLost } = await beginReception();
    writer.appendAudio(createPcm());
    await writer.save(createProgress('receiving', 16));
    fileStore.freeByteCount = 0;

    const session = await writer.finish(createProgress('complete'));

    expect(session).toMatchObject({ status: 'complete', audioPath: null });
    expect(onAudioLost).toHaveBeenCalledTimes(1);
  });

  it('rejects, and keeps the last checkpoint as partial, if the picture does not fit either', async () => {
    const { fileStore, store, writer } = await beginReception();
    await writer.save(createProgress('receiving', 16));
    fileStore.freeByteCount = 0;

    await expect(writer.finish(createProgress('complete'))).rejects.toThrow('ENOSPC');

    expect(await store.getSession(writer.sessionId)).toMatchObject({ status: 'partial', linesDecoded: 16 });
  });

  it('stores the picture on a retry after "Delete all history" has made room', async () => {
    const { devices, fileStore, store, writer } = await beginReception();
    await addReception(store, { audioDurationS: 1 });
    await writer.save(createProgress('receiving', 16));
    fileStore.freeByteCount = 0;
    await expect(writer.finish(createProgress('complete'))).rejects.toThrow('ENOSPC');

    await store.deleteAllSessions();

    expect(await writer.finish(createProgress('complete'))).toMatchObject({ status: 'complete' });
    await expectConsistentStorage(devices);
  });
});

describe('when sessions are deleted meanwhile', () => {
  it('ignores every write after its own session is deleted', async () => {
    const { fileStore, store, writer, onAudioLost } = await beginReception();
    writer.appendAudio(createPcm());
    void writer.save(createProgress('receiving', 16));

    await store.deleteSession(writer.sessionId);
    writer.appendAudio(createPcm());

    expect(await writer.finish(createProgress('complete'))).toBeNull();
    expect(fileStore.listFiles()).toEqual([]);
    expect(onAudioLost).not.toHaveBeenCalled();
  });

  it('survives "Delete all history" while the picture is arriving', async () => {
    const { devices, store, writer } = await beginReception();
    await addReception(store);
    writer.appendAudio(createPcm());
    await writer.save(createProgress('receiving', 16));

    await Promise.all([store.deleteAllSessions(), writer.finish(createProgress('complete'))]);

    expect((await store.listSessions()).sessions).toMatchObject([
      { id: writer.sessionId, audioPath: expect.any(String) },
    ]);
    await expectConsistentStorage(devices);
  });
});
