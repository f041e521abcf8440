import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ComponentType, type PropsWithChildren } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { openStorage, type Storage } from '@/services/storage/openStorage';
import type { SessionStore } from '@/services/storage/SessionStore';

import { useServices } from './ServicesContext';

export interface StorageErrorProps {
  error: unknown;
  onRetry: () => void;
}

interface StorageProviderProps extends PropsWithChildren {
  /** Replaces the app when the database cannot be opened. */
  ErrorScreen: ComponentType<StorageErrorProps>;
}

type OpenState = { phase: 'opening' } | { phase: 'open'; storage: Storage } | { phase: 'failed'; error: unknown };

const StorageContext = createContext<Storage | null>(null);

/** Renders `children` once the database is open and the previous run's sessions are recovered. */
export function StorageProvider({ ErrorScreen, children }: StorageProviderProps) {
  const services = useServices();
  const [state, setState] = useState<OpenState>({ phase: 'opening' });

  useEffect(() => {
    if (state.phase !== 'opening') return;
    openStorage(services).then(
      (storage) => setState({ phase: 'open', storage }),
      (error: unknown) => setState({ phase: 'failed', error }),
    );
  }, [services, state.phase]);

  if (state.phase === 'opening') return null;
  if (state.phase === 'failed')
    return <ErrorScreen error={state.error} onRetry={() => setState({ phase: 'opening' })} />;
  return (
    <StorageContext value={state.storage}>
      <SessionQueryProvider>{children}</SessionQueryProvider>
    </StorageContext>
  );
}

/** Queries read the local database, so they ignore connectivity, and only a store event makes them stale. */
function SessionQueryProvider({ children }: PropsWithChildren) {
  const store = useSessionStore();
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
      }),
  );

  useEffect(() => {
    // Invalidation alone would accept the result of a first read that began before the change.
    const refreshQueries = () => queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
    return store.subscribe(refreshQueries);
  }, [store, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

export function useStorage(): Storage {
  return useRequiredContext(StorageContext, 'StorageProvider');
}

export function useSessionStore(): SessionStore {
  return useStorage().sessionStore;
}
