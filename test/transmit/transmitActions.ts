import { fireEvent, screen } from '@testing-library/react-native';

import type { Session } from '@/services/storage/session';
import type { Settings } from '@/services/storage/settings';

import type { FakeServices } from '../fakes/createFakeServices';
import { advanceTime, pressButton } from '../interactions';
import { pressAndSettle } from '../receive/receiveActions';
import { renderApp } from '../renderApp';
import { createPng } from './createPng';

/** Fit doubles this size in a 320×256 frame, and leaves 48 black rows above and below it. */
export const PHOTO_SIZE = { width: 160, height: 80 };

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
  // The buttons under the finished audio ignore touches at first.
  await advanceTime(500);
}

export async function typeCallsign(text: string): Promise<void> {
  await pressButton(/^Callsign/);
  fireEvent.changeText(screen.getByLabelText('Callsign text'), text);
}

export async function querySessions({ openDatabase }: FakeServices): Promise<Session[]> {
  return (await openDatabase()).query<Session>('SELECT * FROM Session ORDER BY startedAt');
}
