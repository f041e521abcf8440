import { useRef } from 'react';
import { View } from 'react-native';
import { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { colors } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSignalFrames } from '@/hooks/useSignalFrames';
import { SPECTRUM_INTERVAL_S, type SignalFrame } from '@/services/receive/DecodingPipeline';

import { AnimatedPath, EMPTY_PATH } from './AnimatedPath';

const POINT_COUNT = 96;
/** The share of its height that a peak keeps per spectrum, so that a sync pulse stays visible until the next one. */
const PEAK_DECAY = 0.93;
const STROKE_WIDTH = 1.25;

/** Point heights from 0 to 1, at the start and the end of the current animation. */
interface TraceKeyframes {
  start: number[];
  end: number[];
}

export function SpectrumTrace({ height }: { height: number }) {
  const [{ width }, handleLayout] = useLayoutSize();
  const latestPointsRef = useRef<number[] | null>(null);
  const keyframes = useSharedValue<TraceKeyframes | null>(null);
  const progress = useSharedValue(1);
  const pathProps = useAnimatedProps(() => ({ d: buildTracePath(keyframes.get(), progress.get(), width, height) }));

  function drawFrame({ spectra }: SignalFrame) {
    if (spectra.length === 0) return;
    const start = latestPointsRef.current ?? new Array<number>(POINT_COUNT).fill(0);
    const end = spectra.reduce(addSpectrum, start);
    latestPointsRef.current = end;
    keyframes.set({ start, end });
    progress.set(0);
    progress.set(withTiming(1, { duration: spectra.length * SPECTRUM_INTERVAL_S * 1000, easing: Easing.linear }));
  }

  function clearTrace() {
    latestPointsRef.current = null;
    keyframes.set(null);
  }

  useSignalFrames(drawFrame, clearTrace);

  return (
    <View onLayout={handleLayout} style={{ height }}>
      <Svg width="100%" height={height}>
        <AnimatedPath
          animatedProps={pathProps}
          fill={colors.accent}
          fillOpacity={0.2}
          stroke={colors.accentLight}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function addSpectrum(points: number[], spectrum: Float32Array): number[] {
  const binCount = spectrum.length;
  const nextPoints = points.map((point) => point * PEAK_DECAY);
  for (let binIndex = 0; binIndex < binCount; binIndex++) {
    const pointIndex = Math.round((binIndex * (POINT_COUNT - 1)) / (binCount - 1));
    nextPoints[pointIndex] = Math.max(nextPoints[pointIndex], spectrum[binIndex]);
  }
  return nextPoints;
}

/** The path closes outside the view, so that only its top edge shows a stroke. */
function buildTracePath(keyframes: TraceKeyframes | null, progress: number, width: number, height: number): string {
  'worklet';
  if (!keyframes) return EMPTY_PATH;
  const { start, end } = keyframes;
  const bottom = height + STROKE_WIDTH;
  let path = `M${-STROKE_WIDTH} ${bottom}`;
  for (let index = 0; index < POINT_COUNT; index++) {
    const intensity = start[index] + (end[index] - start[index]) * progress;
    const x = (index * (width + 2 * STROKE_WIDTH)) / (POINT_COUNT - 1) - STROKE_WIDTH;
    const y = STROKE_WIDTH + (1 - intensity) * (height - 2 * STROKE_WIDTH);
    path += `L${x.toFixed(1)} ${y.toFixed(1)}`;
  }
  return `${path}V${bottom}Z`;
}
