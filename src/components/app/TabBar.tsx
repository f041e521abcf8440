import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { ReceiveProgressBar } from '@/components/receive/ReceiveProgressBar';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { TabList } from '@/components/ui/TabList';
import { colors } from '@/constants/theme';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';

export const TABS = [
  { routeName: 'index', label: 'Receive', icon: 'radio' },
  { routeName: 'transmit', label: 'Transmit', icon: 'volume-high' },
  { routeName: 'history', label: 'History', icon: 'images' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const height = useTabBarHeight();

  function selectTab(index: number) {
    const route = state.routes[index];
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name, route.params);
  }

  return (
    <View>
      {TABS[state.index].routeName !== 'index' && <ReceiveProgressBar />}
      <TabList style={[styles.bar, { height }]}>
        {TABS.map(({ label, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textTertiary';
          return (
            <PressableScale
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText variant="captionSmall" color={color} isChrome>
                {label}
              </AppText>
            </PressableScale>
          );
        })}
      </TabList>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.background },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 5 },
});
