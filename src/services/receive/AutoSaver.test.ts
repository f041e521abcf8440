import { receiveAndLoseSignal, receiveAndStop, startTestReceiver } from '../../../test/receive/createTestReceiver';
import { createFade, createHeader, createRows } from '../../../test/receive/receiveSignals';
import { createSilence } from '../../../test/signals/audio';

const startAutoSaving = () => startTestReceiver({ autoSave: true });

async function listSavedImages({ photoLibrary }) {
  await jest.advanceTimersByTimeAsync(0);
  return photoLibrary.savedImages;
}

it.each([
  ['the user closes its sheet', ({ receiver }) => receiver.closeResult()],
  ['the next picture closes its sheet', receiveAndStop],
  ['the user leaves the app', ({ receiver }) => receiver.setAppActive(false)],
])('writes a kept picture to Photos when %s', async (_cause, keepPicture) => {
  const context = await receiveAndStop(await startAutoSaving());
  const [session] = await context.listSessions();

  await keepPicture(context);

  expect(await listSavedImages(context)).toEqual([context.fileStore.readBytes(session.imagePath)]);
});

it('writes a picture that ends because the user leaves the app', async () => {
  const context = await startAutoSaving();
  await context.playAudio(createHeader(), createRows(0, 20));

  context.receiver.setAppActive(false);
  context.pcmSource.interruptCapture('background');

  expect(await listSavedImages(context)).toHaveLength(1);
});

it('never writes a picture that is discarded on its sheet', async () => {
  const context = await receiveAndStop(await startAutoSaving());

  context.receiver.selectResult('discard');
  context.receiver.closeResult();

  expect(await listSavedImages(context)).toHaveLength(0);
});

it('writes nothing when the user leaves the app with Discard selected', async () => {
  const context = await receiveAndStop(await startAutoSaving());

  context.receiver.selectResult('discard');
  context.receiver.setAppActive(false);

  expect(await listSavedImages(context)).toHaveLength(0);
});

it('writes a picture once', async () => {
  const context = await receiveAndStop(await startAutoSaving());

  context.receiver.setAppActive(false);
  context.receiver.closeResult();

  expect(await listSavedImages(context)).toHaveLength(1);
});

it('names the file as "Save to Photos" does', async () => {
  const context = await receiveAndStop(await startAutoSaving());
  const saveImage = jest.spyOn(context.photoLibrary, 'saveImage');

  context.receiver.closeResult();
  await jest.advanceTimersByTimeAsync(0);

  expect(saveImage).toHaveBeenCalledWith(expect.stringMatching(/skyraster-\d{8}-\d{6}Z-robot36\.png$/));
});

it('writes nothing while the setting is off', async () => {
  const context = await receiveAndStop(await startTestReceiver({ autoSave: false }));

  context.receiver.closeResult();

  expect(await listSavedImages(context)).toHaveLength(0);
});

it('waits until a lost picture can no longer resume', async () => {
  const context = await receiveAndLoseSignal(await startAutoSaving());
  context.receiver.closeResult();
  expect(await listSavedImages(context)).toHaveLength(0);

  await context.playAudio(createFade(64), createSilence(1));

  expect(await listSavedImages(context)).toHaveLength(1);
});

it('reports a missing permission instead of prompting', async () => {
  const { receiver, photoLibrary, notices } = await receiveAndStop(await startAutoSaving());
  photoLibrary.permission = 'undetermined';

  receiver.closeResult();
  await jest.advanceTimersByTimeAsync(0);

  expect(notices).toEqual(['autoSaveDenied']);
  expect(photoLibrary.permission).toBe('undetermined');
});
