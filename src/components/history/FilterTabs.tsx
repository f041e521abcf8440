import { useState } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DIRECTION_LABELS } from '@/components/session/sessionLabels';
import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { TabList } from '@/components/ui/TabList';
import { colors, durationsMs, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import type { SessionFilter } from '@/services/storage/session';

const FILTERS: SessionFilter[] = ['all', 'rx', 'tx'];
const FILTER_LABELS: Record<SessionFilter, string> = { all: 'All', ...DIRECTION_LABELS };
const TAB_PADDING = 14;

interface FilterTabsProps {
  selectedFilter: SessionFilter;
  onSelect: (filter: SessionFilter) => void;
}

export function FilterTabs({ selectedFilter, onSelect }: FilterTabsProps) {
  const [tabLayouts, setTabLayouts] = useState<Partial<Record<SessionFilter, LayoutRectangle>>>({});
  const selectedLayout = tabLayouts[selectedFilter];
  return (
    <TabList style={styles.tabs}>
      {FILTERS.map((filter) => {
        const isSelected = filter === selectedFilter;
        return (
          <PressableScale
            key={filter}
            role="tab"
            aria-label={FILTER_LABELS[filter]}
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => onSelect(filter)}
            onLayout={({ nativeEvent: { layout } }) => setTabLayouts((layouts) => ({ ...layouts, [filter]: layout }))}
            style={styles.tab}
          >
            <AppText variant="body" color={isSelected ? 'textPrimary' : 'textTertiary'} isChrome>
              {FILTER_LABELS[filter]}
            </AppText>
          </PressableScale>
        );
      })}
      {selectedLayout && (
        <Underline left={selectedLayout.x + TAB_PADDING} width={selectedLayout.width - 2 * TAB_PADDING} />
      )}
    </TabList>
  );
}

function Underline({ left, width }: { left: number; width: number }) {
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(left, { duration: durationsMs.transition }),
    width: withTiming(width, { duration: durationsMs.transition }),
  }));
  return <Animated.View style={[styles.underline, slideStyle]} />;
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg - TAB_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  tab: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: TAB_PADDING },
  underline: { position: 'absolute', bottom: -1, height: 2, borderRadius: 1, backgroundColor: colors.accent },
});
