import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { clamp, Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, radius } from '@/constants/theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  style?: ViewProps['style'];
}

export function ProgressBar({ label, progress, style }: ProgressBarProps) {
  const fraction = clamp(progress, 0, 1);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, { duration: durationsMs.transition, easing: Easing.linear }) }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
});
