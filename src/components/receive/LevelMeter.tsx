import { useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, spacing, type ColorName } from '@/constants/theme';
import { useReceiverState } from '@/context/ReceiverContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSignalFrames } from '@/hooks/useSignalFrames';
import { TOO_LOUD_LEVEL, type LevelRating } from '@/services/receive/LevelMonitor';

import { AnimatedPath, EMPTY_PATH } from './AnimatedPath';

const SEGMENT_WIDTH = 3;
const SEGMENT_HEIGHT = 12;
const SEGMENT_PITCH = 6;
const RISE_MS = 50;
const FALL_MS = 300;
const WARNING_LEVEL = 0.75;

const ZONES = [
  { startLevel: 0, endLevel: WARNING_LEVEL, color: colors.success },
  { startLevel: WARNING_LEVEL, endLevel: TOO_LOUD_LEVEL, color: colors.warning },
  { startLevel: TOO_LOUD_LEVEL, endLevel: 1, color: colors.danger },
];

const LABELS: Record<LevelRating, { text: string; color: ColorName }> = {
  off: { text: 'Mic off', color: 'textTertiary' },
  silent: { text: 'Quiet', color: 'textSecondary' },
  quiet: { text: 'Quiet', color: 'textSecondary' },
  good: { text: 'Good', color: 'textSecondary' },
  tooLoud: { text: 'Too loud', color: 'danger' },
};

/** Shows as many segments as its width holds. */
export function LevelMeter({ style }: Pick<ViewProps, 'style'>) {
  const rating = useReceiverState((state) => state.levelRating);
  const [{ width }, handleLayout] = useLayoutSize();
  const level = useMeterLevel();
  const segmentCount = Math.round(width / SEGMENT_PITCH);
  const litCount = useDerivedValue(() => Math.round(level.get() * segmentCount));
  const label = LABELS[rating];
  const isQuiet = rating === 'quiet' || rating === 'silent';

  return (
    <View accessible role="img" aria-label={`Microphone level: ${label.text}`} style={[styles.meter, style]}>
      <Icon name={rating === 'off' ? 'mic-off-outline' : 'mic'} size={16} color={label.color} />
      <View onLayout={handleLayout} style={styles.segments}>
        <Svg width="100%" height={SEGMENT_HEIGHT}>
          <G strokeWidth={SEGMENT_WIDTH} strokeLinecap="round">
            <Path d={buildSegmentsPath(0, segmentCount)} stroke={colors.track} />
            {ZONES.map(({ startLevel, endLevel, color }) => (
              <LitSegments
                key={startLevel}
                startIndex={Math.round(startLevel * segmentCount)}
                endIndex={Math.round(endLevel * segmentCount)}
                litCount={litCount}
                color={isQuiet ? colors.textSecondary : color}
              />
            ))}
          </G>
        </Svg>
      </View>
      <AppText variant="caption" color={label.color} isBold isChrome style={styles.label}>
        {label.text}
      </AppText>
    </View>
  );
}

function useMeterLevel(): DerivedValue<number> {
  const level = useSharedValue(0);
  const targetLevelRef = useRef(0);

  function animateLevel(targetLevel: number) {
    const duration = targetLevel > targetLevelRef.current ? RISE_MS : FALL_MS;
    targetLevelRef.current = targetLevel;
    level.set(withTiming(targetLevel, { duration, easing: Easing.linear }));
  }

  useSignalFrames(
    (frame) => animateLevel(frame.level),
    () => animateLevel(0),
  );
  return level;
}

interface LitSegmentsProps {
  startIndex: number;
  endIndex: number;
  litCount: DerivedValue<number>;
  color: string;
}

function LitSegments({ startIndex, endIndex, litCount, color }: LitSegmentsProps) {
  const pathProps = useAnimatedProps(() => ({ d: buildSegmentsPath(startIndex, Math.min(endIndex, litCount.get())) }));
  return <AnimatedPath animatedProps={pathProps} stroke={color} />;
}

function buildSegmentsPath(startIndex: number, endIndex: number): string {
  'worklet';
  const capRadius = SEGMENT_WIDTH / 2;
  let path = EMPTY_PATH;
  for (let index = startIndex; index < endIndex; index++) {
    path += `M${index * SEGMENT_PITCH + capRadius} ${capRadius}V${SEGMENT_HEIGHT - capRadius}`;
  }
  return path;
}

const styles = StyleSheet.create({
  meter: { height: 36, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  segments: { flex: 1, marginLeft: spacing.xs },
  label: { minWidth: 58, textAlign: 'right' },
});
