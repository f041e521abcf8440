import { addTransmission } from '../../../test/storage/sessionBuilders';
import { createTestPlayback } from '../../../test/transmit/createTestPlayback';

async function startPlayback() {
  const context = await createTestPlayback();
  const session = await addTransmission(context.sessionStore);
  await context.playback.play(session, 1);
  return { ...context, session };
}

it('replaces the current playback with the next one', async () => {
  const { playback, audioPlayer, sessionStore } = await startPlayback();
  const nextSession = await addTransmission(sessionStore);

  await playback.play(nextSession, 1);

  expect(audioPlayer.activePlaybacks).toMatchObject([{ uri: sessionStore.getUri(nextSession.audioPath) }]);
});

it('starts one player for two simultaneous requests', async () => {
  const { playback, audioPlayer, session } = await startPlayback();

  const results = await Promise.all([playback.play(session, 1), playback.play(session, 1)]);

  expect(results).toEqual([false, true]);
  expect(audioPlayer.activePlaybacks).toHaveLength(1);
});

it('releases the microphone before the player starts', async () => {
  const { playback, audioPlayer, receiver, pcmSource, session } = await startPlayback();
  await receiver.start();
  const play = jest.spyOn(audioPlayer, 'play').mockImplementation(() => ({ wasCapturing: pcmSource.isCapturing }));

  await playback.play(session, 1);

  expect(play).toHaveReturnedWith({ wasCapturing: false });
});

it.each([
  ['it is stopped', ({ playback }) => playback.stop()],
  ['the audio ends', () => jest.advanceTimersByTimeAsync(1100)],
  ['reception starts', ({ receiver }) => receiver.start()],
  ['its session is deleted', ({ sessionStore, session }) => sessionStore.deleteSession(session.id)],
])('releases the player and the screen lock when %s', async (_cause, endPlayback) => {
  const context = await startPlayback();
  expect(context.keepAwake.lockCount).toBe(1);

  await endPlayback(context);

  expect(context.playback.isPlaying(context.session.id)).toBe(false);
  expect(context.audioPlayer.activePlaybacks).toEqual([]);
  expect(context.keepAwake.lockCount).toBe(0);
});

it.each(['finished', 'interrupted'])('ignores a request just after a playback has %s', async (reason) => {
  const { playback, audioPlayer, session } = await startPlayback();
  audioPlayer.activePlaybacks[0].end(reason);
  await jest.advanceTimersByTimeAsync(400);

  await playback.play(session, 1);

  expect(audioPlayer.activePlaybacks).toEqual([]);
});

it('plays again a second after a playback has finished', async () => {
  const { playback, audioPlayer, session } = await startPlayback();
  audioPlayer.activePlaybacks[0].end('finished');
  await jest.advanceTimersByTimeAsync(1000);

  await playback.play(session, 1);

  expect(audioPlayer.activePlaybacks).toHaveLength(1);
});

it('keeps playing when another session is deleted', async () => {
  const { playback, sessionStore, session } = await startPlayback();

  await sessionStore.deleteSession((await addTransmission(sessionStore)).id);

  expect(playback.isPlaying(session.id)).toBe(true);
});

it('suppresses haptics only while it plays', async () => {
  const { playback, haptics, deviceHaptics } = await startPlayback();

  haptics.trigger('selection');
  playback.stop();
  haptics.trigger('success');

  expect(deviceHaptics.triggeredKinds).toEqual(['success']);
});
