import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { NO_ZOOM, scaleZoom, translateZoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent, and lets the user pinch or double-tap to magnify `children` and drag to move them. */
export function ZoomView({ children }: PropsWithChildren) {
  const zoom = useSharedValue({ ...NO_ZOOM });
  const [viewport, handleLayout] = useLayoutSize();
  const [isZoomed, setIsZoomed] = useState(false);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.set(scaleZoom(zoom.get(), scaleChange, focalX, focalY, viewport)),
    )
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));

  // Without zoom, a drag on the picture scrolls the screen instead.
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .minDistance(2)
    .onChange(({ changeX, changeY }) => zoom.set(translateZoom(zoom.get(), changeX, changeY, viewport)));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const target = isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, x, y, viewport);
      zoom.set(withTiming({ scale: target.scale, x: target.x, y: target.y }, { duration: durationsMs.transition }));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
