import { Canvas, Image } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSharedImage } from '@/hooks/useSharedImage';
import { useSignalFrames } from '@/hooks/useSignalFrames';
import { createRgbaImage } from '@/services/imaging/rgbaImage';
import { SPECTRUM_INTERVAL_S, type SignalFrame } from '@/services/receive/DecodingPipeline';
import { SPECTRUM_BIN_COUNT } from '@/sstv/decoder/SpectrumAnalyzer';

import { WaterfallBitmap } from './WaterfallBitmap';

const VISIBLE_DURATION_S = 5;
const VISIBLE_ROW_COUNT = Math.round(VISIBLE_DURATION_S / SPECTRUM_INTERVAL_S);
/** New rows start above the top edge and slide in, so the bitmap is taller than the view by this many rows. */
const MAX_SLIDING_ROW_COUNT = 8;

export function Waterfall() {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const [bitmap] = useState(() => new WaterfallBitmap(SPECTRUM_BIN_COUNT, VISIBLE_ROW_COUNT + MAX_SLIDING_ROW_COUNT));
  const [image, setImage] = useSharedImage();
  const hiddenRowCount = useSharedValue(0);
  const rowHeight = height / VISIBLE_ROW_COUNT;
  const imageY = useDerivedValue(() => -hiddenRowCount.get() * rowHeight);

  function drawFrame({ spectra }: SignalFrame) {
    if (spectra.length === 0) return;
    spectra.forEach((spectrum) => bitmap.pushRow(spectrum));
    setImage(createRgbaImage(bitmap.pixels, bitmap));

    const slidingRowCount = Math.min(spectra.length, MAX_SLIDING_ROW_COUNT);
    hiddenRowCount.set(slidingRowCount);
    hiddenRowCount.set(
      withTiming(0, { duration: slidingRowCount * SPECTRUM_INTERVAL_S * 1000, easing: Easing.linear }),
    );
  }

  function clearWaterfall() {
    bitmap.clear();
    setImage(null);
  }

  useSignalFrames(drawFrame, clearWaterfall);

  return (
    <View onLayout={handleLayout} style={styles.waterfall}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Image image={image} x={0} y={imageY} width={width} height={bitmap.height * rowHeight} fit="fill" />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  waterfall: { flex: 1, backgroundColor: colors.waterfallFloor },
});
