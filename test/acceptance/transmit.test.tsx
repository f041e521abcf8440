import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { WaveFile } from 'wavefile';

import { advanceTime, pressAndSettle, pressButton, pressRole } from '../interactions';
import { launchApp, renderApp } from '../renderApp';
import { measurePngError } from '../signals/imageError';
import { querySessions } from '../storage/querySessions';
import { createPng } from '../transmit/createPng';
import {
  generateAudio,
  getPhotoColor,
  renderDraft,
  renderGeneratedAudio,
  typeCallsign,
} from '../transmit/transmitActions';

async function exportFittedPhoto(sampleRate) {
  const services = await renderDraft({ sampleRate });
  await pressRole('radio', 'Fit');
  await pressButton(/^Mode/);
  await pressRole('radio', /Martin M1/);
  await generateAudio();
  await pressAndSettle('Export WAV');
  return services;
}

function layOutEditor() {
  fireEvent(screen.getByTestId('framing-area'), 'layout', { nativeEvent: { layout: { width: 380, height: 400 } } });
}

it.each([44100, 48000])(
  'acceptance check 8: a fitted photo is exported as a Martin M1 WAV at %d Hz',
  async (sampleRate) => {
    const services = await exportFittedPhoto(sampleRate);

    const wav = new WaveFile(services.shareSheet.sharedFiles[0].bytes);
    expect(wav.fmt).toMatchObject({ sampleRate, numChannels: 1, bitsPerSample: 16 });
    // The quoted 114 s are the lines alone (114.29 s). The header adds 0.91 s.
    expect(wav.data.chunkSize / 2 / sampleRate).toBeCloseTo(115.2, 3);
    expect(await querySessions(services)).toMatchObject([
      { direction: 'tx', modeId: 'martin1', status: 'exported', sampleRate },
    ]);
  },
);

it('acceptance check 9: the exported WAV is received as Martin M1 and matches the photo', async () => {
  const services = await exportFittedPhoto(44100);
  await pressRole('tab', 'Receive');
  await pressAndSettle('Start');

  await act(async () => services.pcmSource.playWav(services.shareSheet.sharedFiles[0].bytes));
  await pressAndSettle('Stop');

  const [, reception] = await querySessions(services);
  expect(reception).toMatchObject({ direction: 'rx', modeId: 'martin1', status: 'complete' });
  const expectedPng = createPng(320, 256, (x, y) =>
    y < 48 || y >= 208 ? [0, 0, 0] : getPhotoColor(x / 2, (y - 48) / 2),
  );
  expect(measurePngError(services.fileStore.readBytes(reception.imagePath), expectedPng)).toBeLessThan(2);
});

describe('choosing a photo', () => {
  it('shows that a photo is loading', async () => {
    const { photoPicker } = await renderApp({ initialUrl: '/transmit' });
    photoPicker.photoBytes = new Promise(() => {});

    await pressButton('Choose photo');

    expect(screen.getByText('Opening photo…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose photo' })).toBeDisabled();
  });

  it.each([
    ['the picker is cancelled', null, 0],
    ['the photo is unreadable', Uint8Array.of(1, 2, 3), 1],
  ])('keeps the draft when %s', async (_cause, photoBytes, expectedMessageCount) => {
    const { photoPicker } = await renderDraft();
    await pressRole('radio', 'Fit');
    photoPicker.photoBytes = photoBytes;

    await pressButton('Choose photo');

    expect(screen.getByRole('radio', { name: 'Fit' })).toBeChecked();
    expect(screen.queryAllByText('Couldn’t open this photo')).toHaveLength(expectedMessageCount);
  });
});

describe('framing', () => {
  it.each([
    [
      'a pinch',
      '2.00×',
      () => fireGestureHandler(getByGestureTestId('framing-pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]),
    ],
    ['a drag', '1.00×', () => fireGestureHandler(getByGestureTestId('framing-pan'), [{}, {}, { translationX: 20 }])],
    ['the slider', '4.00×', () => fireEvent(screen.getByLabelText('Scale'), 'valueChange', 1)],
  ])('selects Free after %s', async (_input, expectedScale, applyInput) => {
    await renderDraft();
    layOutEditor();

    await act(async () => applyInput());
    await advanceTime(0);

    expect(screen.getByRole('radio', { name: 'Free' })).toBeChecked();
    expect(screen.getByText(expectedScale)).toBeOnTheScreen();
  });

  it('keeps the framing when the mode changes', async () => {
    await renderDraft();
    fireEvent(screen.getByLabelText('Scale'), 'valueChange', 1);

    await pressButton(/^Mode/);
    await pressRole('radio', /PD 120/);

    expect(screen.getByText('4.00×')).toBeOnTheScreen();
  });

  it('remembers the callsign, its corner and its colour after a relaunch', async () => {
    const services = await renderApp({ initialUrl: '/transmit' });
    await typeCallsign('N0CALL');
    await pressRole('radio', 'Bottom right');
    await pressRole('radio', 'Yellow');
    await pressAndSettle('Done');

    screen.unmount();
    await launchApp(services, '/transmit');

    expect(screen.getByText('N0CALL')).toBeOnTheScreen();
    expect(screen.getByText('Bottom right · Yellow')).toBeOnTheScreen();
  });
});

describe('generating', () => {
  it('returns to framing and deletes unused audio on Edit', async () => {
    const services = await renderGeneratedAudio();

    await pressButton('Edit');

    expect(screen.getByRole('button', { name: 'Generate' })).toBeOnTheScreen();
    expect(services.fileStore.listFiles()).toEqual([]);
    expect(await querySessions(services)).toEqual([]);
  });

  it('shows "Not enough storage" and leaves no file when the WAV does not fit', async () => {
    const { fileStore } = await renderDraft();
    fileStore.freeByteCount = 1_000_000;

    await generateAudio();

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(fileStore.listFiles()).toEqual([]);
  });
});
