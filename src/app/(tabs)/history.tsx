import { useState } from 'react';

import { FilterTabs } from '@/components/history/FilterTabs';
import { SessionList } from '@/components/history/SessionList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { SessionFilter } from '@/services/storage/session';

export default function HistoryScreen() {
  const [filter, setFilter] = useState<SessionFilter>('all');
  return (
    <Screen>
      <ScreenHeader title="History" />
      <FilterTabs selectedFilter={filter} onSelect={setFilter} />
      <SessionList filter={filter} />
    </Screen>
  );
}
