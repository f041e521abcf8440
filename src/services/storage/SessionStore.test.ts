import {
  addReception,
  addTransmission,
  createPcm,
  createTransmission,
  RECEPTION_OPTIONS,
} from '../../../test/storage/sessionBuilders';
import { launchStorage, readWavSamples } from '../../../test/storage/storageAssertions';
import { createShareCopy } from './shareCopies';

describe('a transmission', () => {
  it('takes over the draft WAV, which discarding the draft then leaves alone', async () => {
    const { fileStore, store } = await launchStorage();
    const transmission = createTransmission(store);

    const session = await store.createTransmission(transmission);
    transmission.audio.discard();

    expect(readWavSamples(fileStore.readBytes(session.audioPath))).toHaveLength(8000);
  });

  it('leaves only the draft WAV when it cannot be stored', async () => {
    const { fileStore, store } = await launchStorage();
    const transmission = createTransmission(store);
    const draftPath = transmission.audio.path;
    fileStore.freeByteCount = transmission.sourcePhoto.length;

    await expect(store.createTransmission(transmission)).rejects.toThrow('ENOSPC');

    expect(fileStore.listFiles()).toEqual([draftPath]);
  });

  it('is not brought back by a status update after its deletion', async () => {
    const { store } = await launchStorage();
    const { id } = await addTransmission(store);

    await Promise.all([store.deleteSession(id), store.updateStatus(id, 'played')]);

    expect(await store.getSession(id)).toBeNull();
  });

  it('leaves no file at the next launch when its draft was never used', async () => {
    const { devices, fileStore, store } = await launchStorage();
    store.createWavDraft(8000).append(createPcm());

    await launchStorage(devices);

    expect(fileStore.listFiles()).toEqual([]);
  });
});

describe('a note', () => {
  it.each(["'); DROP TABLE Session; --", '73 📡\nДо связи', '007', 'x'.repeat(200)])(
    'is stored verbatim: %j',
    async (note) => {
      const { store } = await launchStorage();
      const { id } = await addReception(store);

      await store.updateNote(id, note);

      expect(await store.getSession(id)).toMatchObject({ note });
    },
  );

  it('is refused beyond 200 characters', async () => {
    const { store } = await launchStorage();

    await expect(store.updateNote('id', 'x'.repeat(201))).rejects.toThrow('note has 201 characters; the limit is 200');
  });
});

describe('a share copy', () => {
  it('is named after the UTC start time and the mode', async () => {
    const { fileStore, store } = await launchStorage();
    const session = await addReception(store, { startedAt: Date.UTC(2027, 0, 8, 9, 32, 0, 750) });

    const path = await createShareCopy(fileStore, session, session.imagePath);

    expect(path).toBe('temporary/share/skyraster-20270108-093200Z-robot36.png');
  });

  it('is removed when a session is deleted', async () => {
    const { fileStore, store } = await launchStorage();
    const session = await addReception(store);
    await createShareCopy(fileStore, session, session.imagePath);

    await store.deleteSession(session.id);

    expect(fileStore.listFiles()).toEqual([]);
  });

  it('outlives a picture that is dropped before its first save', async () => {
    const { fileStore, store } = await launchStorage();
    const session = await addReception(store);
    const copyPath = await createShareCopy(fileStore, session, session.imagePath);

    await store.beginReception(RECEPTION_OPTIONS).discard();

    expect(store.hasFile(copyPath)).toBe(true);
  });

  it('gives way to the original file on a full disk', async () => {
    const { fileStore, store } = await launchStorage();
    const session = await addReception(store, { audioDurationS: 1 });
    fileStore.freeByteCount = 100;

    expect(await createShareCopy(fileStore, session, session.audioPath)).toBe(session.audioPath);
    expect(fileStore.listDirectory('temporary/share')).toEqual([]);
  });
});

it('announces a deletion while the files still exist', async () => {
  const { store } = await launchStorage();
  const { id, audioPath } = await addTransmission(store);
  const observations = [];
  store.subscribe((event) => observations.push({ ...event, hasAudio: store.hasFile(audioPath) }));

  await store.deleteAllSessions();

  expect(observations).toEqual([{ type: 'deleted', sessionIds: [id], hasAudio: true }]);
});

it('reports the storage used by images and by audio', async () => {
  const { fileStore, store } = await launchStorage();
  const { imagePath, thumbPath } = await addReception(store, { audioDurationS: 1 });

  expect(await store.getUsage()).toEqual({
    sessionCount: 1,
    imageByteCount: fileStore.getByteCount(imagePath) + fileStore.getByteCount(thumbPath),
    audioByteCount: 44 + 16_000,
  });
});
