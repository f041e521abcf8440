import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { colors } from '@/constants/theme';

const THICKNESS = 2;

interface ScanLineProps {
  /** The position in the picture, from 0 (top) to 1 (bottom). */
  progress: DerivedValue<number>;
  pictureHeight: number;
  isSignalLost?: boolean;
}

/** Marks the row being received or sent. It is positioned from the top of its parent. */
export function ScanLine({ progress, pictureHeight, isSignalLost = false }: ScanLineProps) {
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: progress.get() * pictureHeight }] }));
  return (
    <Animated.View style={[styles.scanLine, positionStyle]}>
      {isSignalLost ? (
        <Svg width="100%" height={THICKNESS}>
          <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.warning} strokeWidth={1.5} strokeDasharray="6 4" />
        </Svg>
      ) : (
        <View style={styles.solidLine} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scanLine: { position: 'absolute', top: -THICKNESS / 2, left: 0, right: 0, pointerEvents: 'none' },
  solidLine: {
    height: THICKNESS,
    borderTopWidth: 1,
    borderTopColor: colors.textPrimary,
    backgroundColor: colors.accent,
    boxShadow: `0 3px 8px ${colors.accentGlow}`,
  },
});
