/** Reads of the session store. Each one refreshes whenever a session changes. */
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useSessionStore } from '@/context/StorageContext';
import type { SessionCursor, SessionFilter } from '@/services/storage/session';

export function useSessionPages(filter: SessionFilter) {
  const store = useSessionStore();
  const { data, isPending, isError, isPlaceholderData, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['sessions', filter],
    queryFn: ({ pageParam }) => store.listSessions(filter, pageParam),
    initialPageParam: null as SessionCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const sessions = useMemo(() => data?.pages.flatMap((page) => page.sessions) ?? [], [data]);

  // A refresh and a page fetch cancel each other, so the request is kept as state until its page has arrived.
  const [requestedCursorId, setRequestedCursorId] = useState<string>();
  const nextCursorId = data?.pages[data.pages.length - 1].nextCursor?.id;
  const isPageDue = nextCursorId !== undefined && nextCursorId === requestedCursorId && !isFetching && !isError;
  useEffect(() => {
    if (isPageDue) void fetchNextPage({ cancelRefetch: false });
  }, [isPageDue, fetchNextPage]);

  const requestNextPage = () => setRequestedCursorId(nextCursorId);
  return { sessions, isPending, isError, isPlaceholderData, requestNextPage, refetch };
}

export function useSession(id: string) {
  const store = useSessionStore();
  return useQuery({ queryKey: ['session', id], queryFn: () => store.getSession(id) });
}

export function useStorageUsage() {
  const store = useSessionStore();
  return useQuery({ queryKey: ['usage'], queryFn: () => store.getUsage() });
}
