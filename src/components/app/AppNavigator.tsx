import { DarkTheme, Stack, ThemeProvider, useSegments } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SheetHost } from '@/components/ui/SheetHost';
import { Toast } from '@/components/ui/Toast';
import { colors } from '@/constants/theme';
import { useSettings } from '@/context/SettingsContext';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** The screen stack, with the sheets and the toast above it. */
export function AppNavigator() {
  const { noticeAccepted } = useSettings().settings;
  const animation = useReducedMotion() ? 'fade' : 'default';
  const hasTabBar = useSegments()[0] === '(tabs)';
  const tabBarHeight = useTabBarHeight();
  const insets = useSafeAreaInsets();

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <SheetHost>
        <Stack screenOptions={{ headerShown: false, animation }}>
          <Stack.Protected guard={noticeAccepted}>
            <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
            <Stack.Screen name="session/[id]" />
          </Stack.Protected>
          <Stack.Protected guard={!noticeAccepted}>
            <Stack.Screen name="notice" />
          </Stack.Protected>
        </Stack>
        <ConfirmSheet />
      </SheetHost>
      <Toast bottomOffset={hasTabBar ? tabBarHeight : insets.bottom} />
    </ThemeProvider>
  );
}
