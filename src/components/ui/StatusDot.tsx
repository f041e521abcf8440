import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, radius, type ColorName } from '@/constants/theme';

const MIN_PULSE_OPACITY = 0.4;

interface StatusDotProps {
  color: ColorName;
  size?: number;
  isPulsing?: boolean;
}

export function StatusDot({ color, size = 10, isPulsing = false }: StatusDotProps) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isPulsing || isMotionReduced) return;
    opacity.set(withRepeat(withTiming(MIN_PULSE_OPACITY, { duration: durationsMs.pulse / 2 }), -1, true));
    return () => opacity.set(1);
  }, [isPulsing, isMotionReduced, opacity]);

  return (
    <Animated.View style={[styles.dot, { width: size, height: size, backgroundColor: colors[color] }, pulseStyle]} />
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.pill },
});
