import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { changeAppState } from '../appState';
import { advanceTime, pressAndSettle, pressButton, pressRole } from '../interactions';
import { playWav } from '../receive/receiveActions';
import { createHeader, createRows } from '../receive/receiveSignals';
import { querySessions } from '../storage/querySessions';
import { renderGeneratedAudio } from '../transmit/transmitActions';

it('shows the elapsed time and the rows sent', async () => {
  await renderGeneratedAudio();

  await pressButton('Play');
  await advanceTime(4000);

  expect(screen.getByText('0:04 / 0:37')).toBeOnTheScreen();
  expect(screen.getByText('20 / 240 lines')).toBeOnTheScreen();
});

it('stores one played session, however often the audio is replayed', async () => {
  const services = await renderGeneratedAudio();

  for (const name of ['Play', 'Stop', 'Play']) await pressAndSettle(name);

  expect(await querySessions(services)).toMatchObject([{ status: 'played' }]);
  expect(services.fileStore.listFiles().filter((path) => path.endsWith('.wav'))).toHaveLength(1);
});

it('applies the volume slider to the running playback and to the next one', async () => {
  const { audioPlayer } = await renderGeneratedAudio();
  await pressAndSettle('Play');

  fireEvent(screen.getByLabelText('Playback volume'), 'valueChange', 35);

  expect(audioPlayer.activePlaybacks).toMatchObject([{ volume: 0.35 }]);
  for (const name of ['Stop', 'Play']) await pressAndSettle(name);
  expect(audioPlayer.activePlaybacks).toMatchObject([{ volume: 0.35 }]);
});

it('warns only while the system volume is known to be below 50%', async () => {
  const { systemVolume } = await renderGeneratedAudio();
  const warningCounts = [];

  for (const volume of [0.49, 0.5, 0, null]) {
    systemVolume.volume = volume;
    await advanceTime(1000);
    warningCounts.push(screen.queryAllByText('System volume is below 50%').length);
  }

  expect(warningCounts).toEqual([1, 0, 1, 0]);
});

it('says that a call stopped the playback, and offers Play again', async () => {
  const { audioPlayer } = await renderGeneratedAudio();
  await pressAndSettle('Play');

  act(() => audioPlayer.activePlaybacks[0].end('interrupted'));

  expect(screen.getByText('Playback stopped')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it.each([
  ['the app', () => act(async () => ['background', 'active'].forEach(changeAppState))],
  ['the tab', () => pressRole('tab', 'Receive')],
])('stays silent when the user leaves %s while the session is being stored', async (_target, leaveScreen) => {
  const services = await renderGeneratedAudio();
  services.renderThumbnail = () => new Promise((resolve) => setTimeout(resolve, 2000, Uint8Array.of(0)));
  await pressButton('Play');

  await leaveScreen();
  await advanceTime(2000);

  expect(services.audioPlayer.activePlaybacks).toEqual([]);
});

it('keeps the screen reader from speaking over the audio when it stops reception', async () => {
  await renderGeneratedAudio();
  await pressRole('tab', 'Receive');
  await pressAndSettle('Start');
  await pressRole('tab', 'Transmit');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressAndSettle('Play');

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it.each([
  ['Keep receiving', { isCapturing: true, playbackCount: 0 }],
  ['Stop and play', { isCapturing: false, playbackCount: 1 }],
])('asks while a picture is arriving, and follows the answer "%s"', async (answer, expectedAudio) => {
  const services = await renderGeneratedAudio();
  await pressRole('tab', 'Receive');
  await pressAndSettle('Start');
  await playWav(services, createHeader(), createRows(0, 20));
  await pressRole('tab', 'Transmit');

  await pressAndSettle('Play');
  await pressAndSettle(answer);

  const { pcmSource, audioPlayer } = services;
  expect({ isCapturing: pcmSource.isCapturing, playbackCount: audioPlayer.activePlaybacks.length }).toEqual(
    expectedAudio,
  );
});
