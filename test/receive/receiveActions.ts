import { act, screen } from '@testing-library/react-native';

import type { Settings } from '@/services/storage/settings';

import type { FakeServices } from '../fakes/createFakeServices';
import { advanceTime, pressAndSettle, SETTLE_MS } from '../interactions';
import { renderApp } from '../renderApp';
import { createHeader, createRows, createWav } from './receiveSignals';

export async function renderListeningApp(options?: Parameters<typeof renderApp>[0]): Promise<FakeServices> {
  const services = await renderApp(options);
  await pressAndSettle('Start');
  await screen.findByText('Listening');
  return services;
}

/** Plays `parts` to the microphone as one WAV file. */
export async function playWav({ pcmSource }: FakeServices, ...parts: Float32Array[]): Promise<void> {
  await act(async () => pcmSource.playWav(createWav(...parts)));
  await advanceTime(SETTLE_MS);
}

/** Receives `rowCount` rows and presses Stop. */
export async function renderResultSheet(rowCount: number, settings?: Partial<Settings>): Promise<FakeServices> {
  const services = await renderListeningApp({ settings });
  await playWav(services, createHeader(), createRows(0, rowCount));
  await pressAndSettle('Stop');
  return services;
}
