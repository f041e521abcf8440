import { openStorage } from '@/services/storage/openStorage';
import type { Session } from '@/services/storage/session';
import type { SessionStore } from '@/services/storage/SessionStore';

import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../renderApp';

/** Stores sessions, then launches the app at `initialUrl`, or else on the session that `addSessions` returns. */
export async function renderWithSessions(addSessions: (store: SessionStore) => Promise<Session>, initialUrl?: string) {
  const services = createFakeServices();
  const { sessionStore: store } = await openStorage(services);
  const session = await addSessions(store);
  await renderApp({ services, initialUrl: initialUrl ?? `/session/${session.id}` });
  return { services, store, session };
}
