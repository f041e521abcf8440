import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';

import { rowStyles } from './SessionRow';

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

export function HistorySkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading history" style={styles.skeleton}>
      <View style={[styles.bar, styles.dayBar]} />
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[rowStyles.row, { opacity }]}>
          <View style={rowStyles.thumbnail} />
          <View style={rowStyles.text}>
            <View style={[styles.bar, styles.titleBar]} />
            <View style={[styles.bar, styles.statusBar]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  bar: { height: 16, borderRadius: radius.pill, backgroundColor: colors.surfaceRaised },
  dayBar: { width: 56, marginTop: spacing.xl, marginBottom: spacing.xs, marginLeft: spacing.lg },
  titleBar: { width: 88 },
  statusBar: { width: 136 },
});
