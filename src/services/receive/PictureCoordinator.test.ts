import { receiveAndLoseSignal, receiveAndStop, startTestReceiver } from '../../../test/receive/createTestReceiver';
import { createHeader, createRows } from '../../../test/receive/receiveSignals';
import { createSilence } from '../../../test/signals/audio';

describe('result sheet', () => {
  it('opens on Keep, 400 ms after the picture ends', async () => {
    const { receiver, playAudio } = await startTestReceiver();
    await playAudio(createHeader(), createRows(0, 20));
    await receiver.stop();

    await jest.advanceTimersByTimeAsync(399);
    expect(receiver.getState().result).toBeNull();
    await jest.advanceTimersByTimeAsync(1);

    expect(receiver.getState().result).toMatchObject({ isComplete: false, rowCount: 20, selection: 'keep' });
  });

  it('opens once the signal has been lost for 5 s', async () => {
    const { receiver, playAudio } = await startTestReceiver();
    await playAudio(createHeader(), createRows(0, 20), createSilence(4));
    expect(receiver.getState()).toMatchObject({ phase: 'signalLost', result: null });

    await playAudio(createSilence(2));

    expect(receiver.getState()).toMatchObject({ phase: 'signalLost', result: { rowCount: 20 } });
  });

  it('closes on a resume', async () => {
    const { receiver, playAudio } = await receiveAndLoseSignal(await startTestReceiver());

    await playAudio(createRows(64, 76));

    expect(receiver.getState()).toMatchObject({ phase: 'receiving', result: null });
  });

  it('does not open again for a lost picture after the user has closed it', async () => {
    const { receiver, stopReceiver } = await receiveAndLoseSignal(await startTestReceiver());

    receiver.closeResult();
    await stopReceiver();

    expect(receiver.getState()).toMatchObject({ mode: null, result: null });
  });

  it('prevents a resume once Discard is selected', async () => {
    const { receiver, playAudio } = await receiveAndLoseSignal(await startTestReceiver());

    receiver.selectResult('discard');
    await playAudio(createRows(64, 96));

    expect(receiver.getState()).toMatchObject({ phase: 'listening', result: { rowCount: 20, selection: 'discard' } });
  });

  it('deletes a discarded session only when it closes', async () => {
    const { receiver, listSessions } = await receiveAndStop(await startTestReceiver());
    receiver.selectResult('discard');
    expect(await listSessions()).toHaveLength(1);

    receiver.closeResult();

    expect(await listSessions()).toEqual([]);
  });

  it('applies Discard to its own session when the next picture closes it', async () => {
    const { receiver, playAudio, stopReceiver, listSessions } = await receiveAndLoseSignal(await startTestReceiver());
    receiver.selectResult('discard');

    await playAudio(createHeader(), createRows(0, 30));
    await stopReceiver();

    expect(await listSessions()).toMatchObject([{ linesDecoded: 30 }]);
    expect(receiver.getState().result).toMatchObject({ rowCount: 30, selection: 'keep' });
  });

  it('closes for an unknown header, so that the offer to decode it can be seen', async () => {
    const { receiver, playAudio } = await receiveAndStop(await startTestReceiver());
    await receiver.start();

    await playAudio(createHeader({ hasParityError: true }), createRows(0, 4));

    expect(receiver.getState()).toMatchObject({ hasUnknownVis: true, result: null });
  });

  it('stays closed for a lost picture that an unknown header ends', async () => {
    const { receiver, playAudio } = await receiveAndLoseSignal(await startTestReceiver());

    await playAudio(createHeader({ hasParityError: true }), createRows(0, 30));

    expect(receiver.getState()).toMatchObject({ suggestedMode: { id: 'robot36' }, result: null });
  });

  it('closes when its session is deleted from History', async () => {
    const { receiver, sessionStore } = await receiveAndStop(await startTestReceiver());

    await sessionStore.deleteAllSessions();

    expect(receiver.getState()).toMatchObject({ mode: null, result: null });
  });
});

describe('failed writes', () => {
  async function receiveOnFullStorage() {
    const context = await startTestReceiver();
    context.fileStore.freeByteCount = 0;
    return receiveAndStop(context);
  }

  it('reports the repeated failures of one picture once', async () => {
    const { notices } = await receiveOnFullStorage();

    expect(notices).toEqual(['saveFailed']);
  });

  it('keeps the picture on the canvas after the sheet closes', async () => {
    const { receiver } = await receiveOnFullStorage();

    receiver.closeResult();

    expect(receiver.getState()).toMatchObject({ rowCount: 20, hasUnsavedPicture: true });
  });

  it('stores every unsaved picture on a retry', async () => {
    const { receiver, fileStore, listSessions } = await receiveAndStop(await receiveOnFullStorage());

    fileStore.freeByteCount = Infinity;
    await receiver.retrySaves();

    expect(await listSessions()).toMatchObject([{ linesDecoded: 20 }, { linesDecoded: 20 }]);
    expect(receiver.getState().hasUnsavedPicture).toBe(false);
  });

  it('opens the sheet when a retry fails, so that the picture can be discarded', async () => {
    const { receiver } = await receiveOnFullStorage();
    receiver.closeResult();
    await receiver.retrySaves();
    await jest.advanceTimersByTimeAsync(0);

    receiver.selectResult('discard');
    receiver.closeResult();

    expect(receiver.getState()).toMatchObject({ mode: null, hasUnsavedPicture: false });
  });
});
