import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from './AppText';

interface ScreenHeaderProps {
  /** A string is set as the screen title; any other node fills the space between `leading` and `trailing`. */
  title: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function useHeaderHeight(): number {
  return useIsCompact() ? 48 : 56;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps) {
  const minHeight = useHeaderHeight();
  return (
    <View style={[styles.header, { minHeight }]}>
      {leading}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText variant="title" role="heading" isChrome>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  title: { flex: 1, paddingVertical: spacing.xs },
});
