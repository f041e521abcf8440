import { Image } from '@shopify/react-native-skia';
import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { readRgbaPixels } from '@/services/imaging/rasterize';
import { getMode } from '@/sstv/modes';

import { changeAppState } from '../appState';
import { advanceTime, pressAndSettle, pressButton, pressRole } from '../interactions';
import { playWav, renderListeningApp, renderResultSheet } from '../receive/receiveActions';
import { createFade, createHeader, createRows, decodePicture } from '../receive/receiveSignals';
import { renderApp } from '../renderApp';
import { createSilence } from '../signals/audio';
import { measureCardError } from '../signals/testCard';
import { querySessions } from '../storage/querySessions';

/** Returns the image that Skia draws on the canvas. */
function readCanvasPicture() {
  const { image } = within(screen.getByLabelText('Received Robot 36 picture')).UNSAFE_getByType(Image).props;
  return { mode: getMode('robot36'), pixels: readRgbaPixels(image.get()) };
}

async function startWithoutPermission() {
  const services = await renderApp();
  services.pcmSource.isPermissionGranted = false;
  await pressAndSettle('Start');
  return services;
}

it('acceptance check 2: a denied microphone is explained, with a settings button, and the state stays idle', async () => {
  const { systemSettings } = await startWithoutPermission();

  await pressButton('Open system settings');

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(screen.getByText('Idle')).toBeOnTheScreen();
  expect(systemSettings.openCount).toBe(1);
});

it('acceptance check 3: a Robot 36 WAV is detected, fills progressively and completes with 240 lines', async () => {
  const services = await renderListeningApp();

  await playWav(services, createHeader(), createRows(0, 124));
  expect(screen.getByText('Robot 36 · VIS 8')).toBeOnTheScreen();
  expect(screen.getByText(/^12[1-4] \/ 240 lines$/)).toBeOnTheScreen();
  expect(measureCardError(readCanvasPicture(), { endRow: 120 })).toBeLessThan(3);
  await playWav(services, createRows(124), createSilence(0.5));

  expect(screen.getByText('Complete')).toBeOnTheScreen();
  expect(await querySessions(services)).toMatchObject([{ modeId: 'robot36', status: 'complete', linesDecoded: 240 }]);
  expect(services.haptics.triggeredKinds).toEqual(['mediumImpact', 'success']);
});

it('acceptance check 4: a corrupted parity bit shows "Unknown VIS" and creates no session', async () => {
  const services = await renderListeningApp();

  await playWav(services, createHeader({ hasParityError: true }), createRows());
  expect(screen.getByText('Unknown VIS')).toBeOnTheScreen();
  expect(screen.getByText('Listening')).toBeOnTheScreen();
  await pressAndSettle('Stop');

  expect(await querySessions(services)).toEqual([]);
});

it('acceptance check 5: Stop after 50 lines leaves a partial session of 50 lines in History', async () => {
  const services = await renderResultSheet(50);

  await pressAndSettle('Listen again');
  await pressRole('tab', 'History');

  expect(await screen.findByRole('button', { name: /Robot 36.*Partial/ })).toBeOnTheScreen();
  expect(await querySessions(services)).toMatchObject([{ direction: 'rx', status: 'partial', linesDecoded: 50 }]);
});

it('acceptance check 12: Save to Photos adds the image at the resolution of its mode', async () => {
  const { photoLibrary } = await renderResultSheet(240);

  await pressButton('Save to Photos');

  const images = photoLibrary.savedImages.map(decodePicture);
  expect(images).toMatchObject([{ width: 320, height: 240 }]);
  expect(measureCardError(images[0])).toBeLessThan(3);
});

it('offers Start again after access is granted in the system settings', async () => {
  const { pcmSource } = await startWithoutPermission();

  pcmSource.isPermissionGranted = true;
  await act(async () => changeAppState('active'));

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('says why reception stopped, over the picture', async () => {
  const services = await renderListeningApp();
  await playWav(services, createHeader(), createRows(0, 20));

  await act(async () => services.pcmSource.interruptCapture('microphoneLost'));

  expect(screen.getByText('Stopped · Microphone interrupted')).toBeOnTheScreen();
});

it('says why reception stopped when the user returns to another tab', async () => {
  const { pcmSource } = await renderListeningApp();
  await pressRole('tab', 'Settings');
  await act(async () => changeAppState('background'));
  await act(async () => pcmSource.interruptCapture('background'));
  await advanceTime(60_000);

  await act(async () => changeAppState('active'));

  expect(screen.getByLabelText('Receiving stopped. App left the screen')).toBeOnTheScreen();
});

it('decodes from the first row after "Decode as Robot 36"', async () => {
  const services = await renderListeningApp();
  await playWav(services, createHeader({ hasParityError: true }), createRows(0, 30));

  await pressButton('Decode as Robot 36');
  await playWav(services, createRows(30, 40));
  await pressAndSettle('Stop');

  expect(await querySessions(services)).toMatchObject([{ modeId: 'robot36', visCode: null, linesDecoded: 40 }]);
});

it('receives a fixed mode from its line sync', async () => {
  const services = await renderListeningApp();
  await pressButton('Receive mode: Auto (VIS)');
  await pressRole('radio', /Robot 36/);

  await playWav(services, createHeader({ hasParityError: true }), createRows(0, 24));

  expect(screen.getByText('Robot 36 · From line sync')).toBeOnTheScreen();
});

it('shares the picture from the result sheet', async () => {
  const { shareSheet } = await renderResultSheet(20);

  await pressButton('Share image');

  expect(shareSheet.sharedFiles).toMatchObject([{ fileName: expect.stringMatching(/robot36\.png$/) }]);
});

it('deletes a discarded picture and listens after "Listen again"', async () => {
  const services = await renderResultSheet(20);

  await pressRole('radio', 'Discard');
  await pressAndSettle('Listen again');

  expect(await querySessions(services)).toEqual([]);
  expect(screen.getByText('Waiting for a picture')).toBeOnTheScreen();
});

it('stores a picture on Retry after a failed write', async () => {
  const services = await renderListeningApp();
  services.fileStore.freeByteCount = 0;
  await playWav(services, createHeader(), createRows(0, 20));
  await pressAndSettle('Stop');
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();

  services.fileStore.freeByteCount = Infinity;
  await pressButton('Retry');

  expect(screen.getByText('Saved in History')).toBeOnTheScreen();
});

it('continues on another tab, under a progress bar that leads back', async () => {
  const services = await renderListeningApp();
  await pressRole('tab', 'Settings');
  await playWav(services, createHeader(), createRows(0, 10));

  await pressButton('Receiving · Robot 36');

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

it('re-renders only the counters for a new row', async () => {
  const services = await renderListeningApp();
  await playWav(services, createHeader(), createRows(0, 4));
  const getRenderedProps = () =>
    [screen.getByText('Receiving'), screen.getByText('Stop'), ...screen.UNSAFE_getAllByType(Image)].map(
      (element) => element.props,
    );
  const initialProps = getRenderedProps();

  await playWav(services, createRows(4, 12));

  getRenderedProps().forEach((props, index) => expect(props).toBe(initialProps[index]));
});

it('keeps the screen awake only while the microphone is open', async () => {
  const { keepAwake } = await renderListeningApp();
  expect(keepAwake.lockCount).toBe(1);

  await pressButton('Stop');

  expect(keepAwake.lockCount).toBe(0);
});

it('fires no haptic while a picture is arriving', async () => {
  const services = await renderListeningApp();
  await playWav(services, createHeader(), createRows(0, 10));
  services.haptics.triggeredKinds.length = 0;

  await pressButton(/Receive mode/);
  await pressRole('radio', 'Auto (VIS)');

  expect(services.haptics.triggeredKinds).toEqual([]);
});

it('announces each change of the decoder state, and no row', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  const services = await renderListeningApp();

  for (const part of [createHeader(), createRows(0, 10), createRows(10, 20), createFade(20, 28)])
    await playWav(services, part);
  await advanceTime(5000);
  await pressAndSettle('Listen again');
  await pressAndSettle('Stop');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Listening',
    'Receiving Robot 36',
    'Signal lost',
    'Partial. 20 of 240 lines',
    'Signal lost',
    'Idle',
  ]);
});
