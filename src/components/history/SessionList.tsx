import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { LoadErrorMessage } from '@/components/session/LoadErrorMessage';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { durationsMs, spacing } from '@/constants/theme';
import { useSessionPages } from '@/hooks/useSessionQueries';
import { useStartOfToday } from '@/hooks/useStartOfToday';
import type { SessionFilter } from '@/services/storage/session';
import { formatDay } from '@/text/format';

import { EmptyHistory } from './EmptyHistory';
import { groupSessionsByDay, type HistoryItem } from './historyItems';
import { HistorySkeleton } from './HistorySkeleton';
import { SwipeableSessionRow } from './SwipeableSessionRow';

const ROW_TRANSITION = LinearTransition.duration(durationsMs.transition);

/** Rows stay mounted for this many screen heights, centred on the visible one. */
const WINDOW_SIZE = 7;

export function SessionList({ filter }: { filter: SessionFilter }) {
  const { sessions, isPending, isError, isPlaceholderData, requestNextPage, refetch } = useSessionPages(filter);
  const items = useMemo(() => groupSessionsByDay(sessions), [sessions]);

  if (isError) return <LoadErrorMessage title="Couldn’t load your history" onRetry={refetch} />;
  if (isPending) return <HistorySkeleton />;
  if (items.length === 0) return isPlaceholderData ? null : <EmptyHistory filter={filter} />;

  // The key resets the scroll position and the open row when the filter changes.
  return <ItemList key={filter} items={items} onEndReached={requestNextPage} />;
}

function ItemList({ items, onEndReached }: { items: HistoryItem[]; onEndReached: () => void }) {
  const todayMs = useStartOfToday();
  const [openSessionId, setOpenSessionId] = useState<string | null>(null);

  const renderItem = ({ item }: { item: HistoryItem }) =>
    item.kind === 'day' ? (
      <SectionHeader title={formatDay(item.dayStartMs, todayMs)} style={styles.day} />
    ) : (
      <SwipeableSessionRow
        session={item.session}
        isOpen={item.key === openSessionId}
        setOpenSessionId={setOpenSessionId}
      />
    );

  return (
    <Animated.FlatList
      aria-label="Sessions"
      data={items}
      renderItem={renderItem}
      itemLayoutAnimation={ROW_TRANSITION}
      windowSize={WINDOW_SIZE}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      onScrollBeginDrag={() => setOpenSessionId(null)}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  day: { paddingTop: spacing.xl, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
});
