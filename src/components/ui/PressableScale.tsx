import { useId, useRef } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY, durationsMs } from '@/constants/theme';
import { useHaptics } from '@/context/HapticsContext';
import type { HapticKind } from '@/services/device/Haptics';

import { DoubleTapFilter, type Tap } from './DoubleTapFilter';

const PRESSED_SCALE_REDUCTION = 0.02;
const PRESSED_OPACITY_REDUCTION = 0.25;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const doubleTapFilter = new DoubleTapFilter();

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
  const controlId = useId();
  const touchRef = useRef<Tap['touch']>(null);

  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - PRESSED_OPACITY_REDUCTION * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
  }));

  function handlePressIn({ nativeEvent }: GestureResponderEvent) {
    touchRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: nativeEvent.timestamp };
    pressProgress.set(withTiming(1, { duration: durationsMs.press }));
  }

  function handlePress() {
    const tap = { controlId, timeMs: Date.now(), touch: touchRef.current };
    touchRef.current = null;
    if (!doubleTapFilter.acceptTap(tap)) return;
    if (haptic) haptics.trigger(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={handlePressIn}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.press }))}
      style={[style, pressStyle]}
    />
  );
}
