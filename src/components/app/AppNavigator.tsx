import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SheetHost } from '@/components/ui/SheetHost';
import { colors } from '@/constants/theme';
import { useSettings } from '@/hooks/useSettings';

import { AppToast } from './AppToast';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** The screen stack, with the sheets and the toast above it. */
export function AppNavigator() {
  const { noticeAccepted } = useSettings().settings;
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <SheetHost overlay={<AppToast />}>
        <Stack screenOptions={{ headerShown: false, animation }}>
          <Stack.Protected guard={noticeAccepted}>
            <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
            <Stack.Screen name="session/[id]" />
            <Stack.Screen name="+not-found" />
          </Stack.Protected>
          <Stack.Protected guard={!noticeAccepted}>
            <Stack.Screen name="notice" />
          </Stack.Protected>
        </Stack>
        <ConfirmSheet />
      </SheetHost>
    </ThemeProvider>
  );
}
