import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from './AppText';
import { FadeView } from './FadeView';

interface StatusRowProps {
  /** A `StatusDot` or an `Icon`. */
  indicator: ReactNode;
  title: string;
  titleColor?: ColorName;
  modeName?: string;
  /** Follows `modeName`, or stands alone without one. */
  detail: string;
  /** The two lines on the right. Each may nest `AppText` for its bold value or its words. */
  counter: ReactNode;
  counterDetail?: ReactNode;
  style?: ViewProps['style'];
}

export function StatusRow({
  indicator,
  title,
  titleColor,
  modeName,
  detail,
  counter,
  counterDetail,
  style,
}: StatusRowProps) {
  const minHeight = useIsCompact() ? 52 : 70;
  return (
    <View style={[styles.status, { minHeight }, style]}>
      <View style={styles.line}>
        <FadeView key={title} style={styles.state}>
          {indicator}
          <AppText variant="heading" color={titleColor} isChrome style={styles.shrinking}>
            {title}
          </AppText>
        </FadeView>
        <AppText variant="monoLarge" color="textTertiary" isChrome>
          {counter}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="label" color="textTertiary" isChrome style={styles.shrinking}>
          {modeName !== undefined && (
            <>
              <AppText variant="label" isBold>
                {modeName}
              </AppText>
              {' · '}
            </>
          )}
          {detail}
        </AppText>
        <AppText variant="monoMedium" color="textSecondary" isChrome>
          {counterDetail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center', paddingVertical: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  state: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinking: { flexShrink: 1 },
});
