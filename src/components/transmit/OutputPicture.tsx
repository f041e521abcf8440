import { Canvas, Image, MitchellCubicSampling, type SkImage } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { ScanLine } from '@/components/ui/ScanLine';
import { colors } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { createRgbaImage } from '@/services/imaging/rgbaImage';
import type { Transmission } from '@/services/transmit/Transmission';

/** Spans the time between two progress reports, so that the line moves evenly. */
const SCAN_ANIMATION = { duration: 100, easing: Easing.linear };

interface OutputPictureProps {
  transmission: Transmission;
  /** The share of rows sent, from 0 to 1. Null shows the whole picture without a scan line. */
  progress: number | null;
}

/** The transmitted bitmap, at full width unless the controls below it need the height. */
export function OutputPicture({ transmission: { mode, pixels }, progress }: OutputPictureProps) {
  const image = useMemo(() => createRgbaImage(pixels, mode), [pixels, mode]);
  const aspect = mode.width / mode.height;
  const fullHeight = useWindowDimensions().width / aspect;
  const [{ height }, handleLayout] = useLayoutSize();
  const width = height * aspect;

  return (
    <View
      accessible
      role="img"
      aria-label="Picture to transmit"
      onLayout={handleLayout}
      style={[styles.area, { height: fullHeight }]}
    >
      <View style={[styles.picture, { width, height }]}>
        <Bitmap image={image} width={width} height={height} />
        {progress !== null && <ScanOverlay progress={progress} height={height} />}
      </View>
    </View>
  );
}

/** Memoised, because a canvas redraws whenever it renders. */
const Bitmap = memo(function Bitmap({ image, width, height }: { image: SkImage; width: number; height: number }) {
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Image image={image} x={0} y={0} width={width} height={height} fit="fill" sampling={MitchellCubicSampling} />
    </Canvas>
  );
});

function ScanOverlay({ progress, height }: { progress: number; height: number }) {
  const animatedProgress = useDerivedValue(() => withTiming(progress, SCAN_ANIMATION));
  const dimStyle = useAnimatedStyle(() => ({ transform: [{ translateY: animatedProgress.get() * height }] }));
  return (
    <>
      <Animated.View style={[styles.unsentRows, dimStyle]} />
      <ScanLine progress={animatedProgress} pictureHeight={height} />
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1, alignItems: 'center', overflow: 'hidden' },
  picture: { overflow: 'hidden' },
  unsentRows: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
