import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';

/** Fades in when it mounts, and follows `isVisible` afterwards. Fades also run under Reduce Motion. */
export function FadeView({ isVisible = true, style, ...viewProps }: ViewProps & { isVisible?: boolean }) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: durationsMs.transition, reduceMotion: ReduceMotion.Never }));
  }, [isVisible, opacity]);

  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
