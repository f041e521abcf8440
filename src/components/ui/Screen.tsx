import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

interface ScreenProps extends PropsWithChildren {
  /** The main button, pinned below the content. */
  footer?: ReactNode;
  /** For a screen without the tab bar, which otherwise covers the bottom inset. */
  hasBottomInset?: boolean;
}

export function Screen({ footer, hasBottomInset = false, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const footerPadding = useIsCompact() ? spacing.sm : spacing.md;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };

  // Any screen can be the first, an error screen included.
  useEffect(() => hideSplashScreen(), []);

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <View style={styles.content}>{children}</View>
      {footer && <View style={[styles.footer, { paddingVertical: footerPadding }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
