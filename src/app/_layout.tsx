import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppNavigator } from '@/components/app/AppNavigator';
import { AppProviders } from '@/components/app/AppProviders';
import { colors, fontFamilies } from '@/constants/theme';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

/** Puts the tabs below a screen that a link opens, so that it has somewhere to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

const FONTS = {
  [fontFamilies.mono]: SpaceMono_400Regular,
  [fontFamilies.monoBold]: SpaceMono_700Bold,
  ...Ionicons.font,
};

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <AppProviders>{(areFontsLoaded || fontError !== null) && <AppNavigator />}</AppProviders>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
