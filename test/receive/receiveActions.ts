import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import { advanceTime, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { createWav } from './receiveSignals';

/** Longer than the delay of the result sheet, and than the interval within which a second tap is ignored. */
const SETTLE_MS = 500;

export async function pressAndSettle(name: string | RegExp): Promise<void> {
  await pressButton(name);
  await advanceTime(SETTLE_MS);
}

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
