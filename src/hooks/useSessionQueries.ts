/** Reads of the session store. Each one refreshes whenever a session changes. */
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useSessionStore } from '@/context/StorageContext';
import type { SessionCursor, SessionFilter } from '@/services/storage/session';

export function useSessionPages(filter: SessionFilter) {
  const store = useSessionStore();
  return useInfiniteQuery({
    queryKey: ['sessions', filter],
    queryFn: ({ pageParam }) => store.listSessions(filter, pageParam),
    initialPageParam: null as SessionCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}

export function useSession(id: string) {
  const store = useSessionStore();
  return useQuery({ queryKey: ['session', id], queryFn: () => store.getSession(id) });
}

export function useStorageUsage() {
  const store = useSessionStore();
  return useQuery({ queryKey: ['usage'], queryFn: () => store.getUsage() });
}
