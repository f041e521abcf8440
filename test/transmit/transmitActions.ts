import { fireEvent, screen } from '@testing-library/react-native';

import { PLAY_LOCKOUT_MS } from '@/services/playback/PlaybackController';
import type { Settings } from '@/services/storage/settings';

import type { FakeServices } from '../fakes/createFakeServices';
import { advanceTime, pressAndSettle, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { createPng } from './createPng';

/** Fit doubles this size in a 320×256 frame, and leaves 48 black rows above and below it. */
const PHOTO_SIZE = { width: 160, height: 80 };

export function getPhotoColor(x: number, y: number): number[] {
  return [40 + x, 40 + 2 * y, 200 - x];
}

export async function choosePhoto({ photoPicker }: FakeServices): Promise<void> {
  photoPicker.photoBytes = createPng(PHOTO_SIZE.width, PHOTO_SIZE.height, getPhotoColor);
  await pressAndSettle('Choose photo');
}

/** Opens Transmit with a photo chosen. The mode defaults to the shortest one. */
export async function renderDraft(settings?: Partial<Settings>): Promise<FakeServices> {
  const services = await renderApp({ initialUrl: '/transmit', settings: { defaultTxMode: 'robot36', ...settings } });
  await choosePhoto(services);
  return services;
}

export async function renderGeneratedAudio(settings?: Partial<Settings>): Promise<FakeServices> {
  const services = await renderDraft(settings);
  await generateAudio();
  return services;
}

export async function generateAudio(): Promise<void> {
  await pressAndSettle('Generate');
  await advanceTime(PLAY_LOCKOUT_MS);
}

export async function typeCallsign(text: string): Promise<void> {
  await pressButton(/^Callsign/);
  fireEvent.changeText(screen.getByLabelText('Callsign text'), text);
}
