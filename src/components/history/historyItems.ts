import { startOfDay } from 'date-fns/startOfDay';

import type { Session } from '@/services/storage/session';

export type HistoryItem =
  { kind: 'day'; key: string; dayStartMs: number } | { kind: 'session'; key: string; session: Session };

/** Puts a heading before the first session of each local day. `sessions` must be sorted by time. */
export function groupSessionsByDay(sessions: Session[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousDayStartMs: number | null = null;
  for (const session of sessions) {
    const dayStartMs = startOfDay(session.startedAt).getTime();
    if (dayStartMs !== previousDayStartMs) items.push({ kind: 'day', key: String(dayStartMs), dayStartMs });
    items.push({ kind: 'session', key: session.id, session });
    previousDayStartMs = dayStartMs;
  }
  return items;
}
