import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { colors, spacing } from '@/constants/theme';

const CARD_HEIGHTS = [64, 140, 84];

export function SessionSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading session" style={styles.skeleton}>
      <View style={styles.picture} />
      {CARD_HEIGHTS.map((height) => (
        <Card key={height} style={[styles.card, { height }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.sm, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 5 / 4, marginBottom: spacing.xs, backgroundColor: colors.surface },
  card: { marginHorizontal: spacing.lg },
});
