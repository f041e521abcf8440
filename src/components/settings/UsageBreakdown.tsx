import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatusDot } from '@/components/ui/StatusDot';
import { colors, radius, spacing } from '@/constants/theme';
import type { StorageUsage } from '@/services/storage/session';
import { formatByteCount } from '@/text/format';

export function UsageBreakdown({ usage }: { usage: StorageUsage }) {
  const categories = [
    { label: 'Images', color: 'textSecondary', byteCount: usage.imageByteCount },
    { label: 'Audio', color: 'accent', byteCount: usage.audioByteCount },
  ] as const;
  const usedCategories = categories.filter(({ byteCount }) => byteCount > 0);

  return (
    <View style={styles.breakdown}>
      <View style={[styles.bar, usedCategories.length === 0 && styles.emptyBar]}>
        {usedCategories.map(({ label, color, byteCount }) => (
          <View key={label} style={[styles.segment, { flexGrow: byteCount, backgroundColor: colors[color] }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {categories.map(({ label, color, byteCount }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${formatByteCount(byteCount)}`}
            style={styles.legendEntry}
          >
            <StatusDot color={color} size={8} />
            <AppText variant="caption" color="textTertiary">
              {label}
            </AppText>
            <AppText variant="monoSmall" color="textSecondary">
              {formatByteCount(byteCount)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: 10 },
  bar: { height: 6, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.pill },
  emptyBar: { backgroundColor: colors.track },
  segment: { minWidth: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
