import { injectFault, type FaultKind } from '../../../test/storage/injectFault';
import {
  addReception,
  addTransmission,
  createPcm,
  createPixels,
  createProgress,
  RECEPTION_OPTIONS,
  TEST_MODE,
} from '../../../test/storage/sessionBuilders';
import { expectConsistentStorage, launchStorage } from '../../../test/storage/storageAssertions';
import { encodePng } from '../imaging/rgbaImage';
import type { Session } from './session';
import type { SessionStore } from './SessionStore';

// Hundreds of trials store the same few pictures, so one byte per row stands in for the PNG.
jest.mock('../imaging/rgbaImage', () => ({
  ...jest.requireActual('../imaging/rgbaImage'),
  encodePng: (pixels, { width, height }) => Uint8Array.from({ length: height }, (_, row) => pixels[row * width * 4]),
}));

interface Trial {
  /** Runs under the fault, and stops at its first rejection. */
  runOperation: () => Promise<unknown>;
  /** Receives the sessions that the next launch finds. */
  checkSessions: (sessions: Session[], hasSucceeded: boolean) => void;
}

/** Repeats a trial with a fault at its first write, then its second, and so on. Returns the number of writes. */
async function faultEachWrite(kind: FaultKind, prepareTrial: (store: SessionStore) => Promise<Trial>): Promise<number> {
  for (let writeIndex = 0; ; writeIndex++) {
    const { devices, fileStore, store } = await launchStorage();
    devices.renderThumbnail = async (imageUri) => fileStore.readUri(imageUri);
    const { runOperation, checkSessions } = await prepareTrial(store);
    const fault = await injectFault(devices, kind, writeIndex);
    const [outcome] = await Promise.allSettled([runOperation()]);
    fault.remove();
    if (outcome.status === 'rejected') expect(outcome.reason.message).toMatch(/^Injected/);

    const { sessions } = await (await launchStorage(devices)).store.listSessions();

    await expectConsistentStorage(devices);
    checkSessions(sessions, outcome.status === 'fulfilled');
    for (const { imagePath, linesDecoded } of sessions) {
      expect(Buffer.compare(fileStore.readBytes(imagePath), encodePng(createPixels(linesDecoded), TEST_MODE))).toBe(0);
    }
    if (!fault.hasTriggered()) return writeIndex;
  }
}

describe.each<FaultKind>(['failure', 'kill'])('after a %s at any write, the next launch', (kind) => {
  it('finds at least the last acknowledged lines of a reception', async () => {
    const writeCount = await faultEachWrite(kind, async (store) => {
      let acknowledgedLineCount = 0;
      return {
        runOperation: async () => {
          const writer = store.beginReception(RECEPTION_OPTIONS);
          for (const progress of [
            createProgress('receiving', 16),
            createProgress('partial', 90),
            createProgress('complete'),
          ]) {
            writer.appendAudio(createPcm(0.1));
            await (progress.status === 'complete' ? writer.finish(progress) : writer.save(progress));
            acknowledgedLineCount = progress.linesDecoded;
          }
        },
        checkSessions: ([session]) => expect(session?.linesDecoded ?? 0).toBeGreaterThanOrEqual(acknowledgedLineCount),
      };
    });

    expect(writeCount).toBeGreaterThan(30);
  });

  it('finds a whole transmission if it was acknowledged, and otherwise none', async () => {
    const writeCount = await faultEachWrite(kind, async (store) => ({
      runOperation: async () => addTransmission(store),
      checkSessions: (sessions, hasSucceeded) =>
        expect(sessions).toMatchObject(
          hasSucceeded ? [{ audioPath: expect.any(String), sourcePath: expect.any(String) }] : [],
        ),
    }));

    expect(writeCount).toBeGreaterThan(12);
  });

  it('finds a deleted session gone if that was acknowledged, and otherwise intact', async () => {
    const writeCount = await faultEachWrite(kind, async (store) => {
      const keptSession = await addReception(store, { audioDurationS: 0.1 });
      const deletedSession = await addTransmission(store);
      return {
        runOperation: () => store.deleteSession(deletedSession.id),
        checkSessions: (sessions, hasSucceeded) =>
          expect(sessions).toEqual(hasSucceeded ? [keptSession] : [deletedSession, keptSession]),
      };
    });

    expect(writeCount).toBeGreaterThan(6);
  });

  it('finds all of a deleted history or none of it', async () => {
    const writeCount = await faultEachWrite(kind, async (store) => {
      await addReception(store, { audioDurationS: 0.1 });
      await addTransmission(store);
      return {
        runOperation: () => store.deleteAllSessions(),
        checkSessions: (sessions, hasSucceeded) => expect(sessions).toHaveLength(hasSucceeded ? 0 : 2),
      };
    });

    expect(writeCount).toBeGreaterThan(10);
  });
});

it('stores the complete picture when a final save that failed at any write is repeated', async () => {
  await faultEachWrite('failure', async (store) => {
    const writer = store.beginReception(RECEPTION_OPTIONS);
    await writer.save(createProgress('receiving', 16));
    const finishPicture = () => writer.finish(createProgress('complete'));
    return {
      runOperation: () => finishPicture().catch(finishPicture),
      checkSessions: (sessions) => expect(sessions).toMatchObject([{ status: 'complete', linesDecoded: 240 }]),
    };
  });
});
