import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

const DIVISION_COUNT = 32;
const MAJOR_TICK_INTERVAL = 8;
const MINOR_TICK_LENGTH = 5;
const MAJOR_TICK_LENGTH = 12;

interface CanvasRulerProps {
  width: number;
  height: number;
  /** Joins the ticks across the canvas, to mark the rows that are still to come. */
  hasGuideLines: boolean;
}

export function CanvasRuler({ width, height, hasGuideLines }: CanvasRulerProps) {
  const offsets = Array.from(
    { length: DIVISION_COUNT - 1 },
    (_, index) => Math.round(((index + 1) * height) / DIVISION_COUNT) + 0.5,
  );
  const majorOffsets = offsets.filter((_, index) => (index + 1) % MAJOR_TICK_INTERVAL === 0);
  const buildTicksPath = (tickOffsets: number[], length: number) =>
    tickOffsets.map((y) => `M0 ${y}h${length}M${width} ${y}h${-length}`).join('');

  return (
    <Svg width={width} height={height} aria-hidden style={StyleSheet.absoluteFill}>
      {hasGuideLines && <Path d={buildTicksPath(offsets, width / 2)} stroke={colors.guideLine} />}
      <Path d={buildTicksPath(offsets, MINOR_TICK_LENGTH)} stroke={colors.track} />
      <Path d={buildTicksPath(majorOffsets, MAJOR_TICK_LENGTH)} stroke={colors.handle} />
    </Svg>
  );
}
