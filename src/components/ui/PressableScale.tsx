import { useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY, durationsMs } from '@/constants/theme';
import { useHaptics } from '@/context/HapticsContext';
import type { HapticKind } from '@/services/device/Haptics';

const PRESSED_SCALE_REDUCTION = 0.02;
const PRESSED_OPACITY_REDUCTION = 0.25;
const DOUBLE_TAP_INTERVAL_MS = 300;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shows the press, fires `haptic`, and treats a double tap as one tap. */
export function PressableScale({ onPress, haptic, disabled, style, ...pressableProps }: PressableScaleProps) {
  const haptics = useHaptics();
  const scaleReduction = useReducedMotion() ? 0 : PRESSED_SCALE_REDUCTION;
  const pressProgress = useSharedValue(0);
  const lastPressTimeMs = useRef(-Infinity);

  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - PRESSED_OPACITY_REDUCTION * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
  }));

  function handlePress() {
    const nowMs = Date.now();
    if (Math.abs(nowMs - lastPressTimeMs.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTimeMs.current = nowMs;
    if (haptic) haptics.trigger(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durationsMs.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.press }))}
      style={[style, pressStyle]}
    />
  );
}
