import { renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@/context/ServicesContext';
import { openStorage } from '@/services/storage/openStorage';
import type { Settings } from '@/services/storage/settings';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { FakeSqlDatabase } from './fakes/FakeSqlDatabase';
import { advanceTime } from './interactions';

interface RenderAppOptions {
  initialUrl?: string;
  services?: FakeServices;
  settings?: Partial<Settings>;
}

/** Launches the real routes on `services` as they are, and switches to fake timers. */
export async function launchApp(services: FakeServices, initialUrl = '/'): Promise<void> {
  // sql.js compiles its WebAssembly in real time, which fake timers would not wait for.
  await FakeSqlDatabase.open();
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  await screen.findAllByRole(/heading|button/);
  await advanceTime(0);
}

/** Stores `settings` and the acceptance of the first-run notice, then launches the app. */
export async function renderApp({ initialUrl, services = createFakeServices(), settings }: RenderAppOptions = {}) {
  const { settingsStore } = await openStorage(services);
  await settingsStore.updateSettings({ noticeAccepted: true, ...settings });
  await launchApp(services, initialUrl);
  return services;
}
