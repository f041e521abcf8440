import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, MIN_TOUCH_SIZE, radius, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const PADDING = 3;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: ViewProps['style'];
}

export function SegmentedControl<Value>({ label, options, value, onChange, style }: SegmentedControlProps<Value>) {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const widthPercent = 100 / options.length;
  const leftPercent = useDerivedValue(() =>
    withTiming(selectedIndex * widthPercent, { duration: durationsMs.transition }),
  );
  const slideStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));
  const backgroundColor = options[selectedIndex]?.isDestructive ? colors.dangerFill : colors.track;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={styles.segments}>
        <Animated.View style={[styles.indicator, { width: `${widthPercent}%`, backgroundColor }, slideStyle]} />
        {options.map((option, index) => (
          <Segment
            key={option.label}
            option={option}
            isSelected={index === selectedIndex}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

interface SegmentProps {
  option: SegmentOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function Segment({ option, isSelected, onPress }: SegmentProps) {
  const unselectedColor: ColorName = option.isDestructive ? 'danger' : 'textTertiary';
  const color = isSelected ? 'textPrimary' : unselectedColor;
  return (
    <PressableScale
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.segment}
    >
      {option.icon && <Icon name={option.icon} size={16} color={color} />}
      <AppText variant="label" color={color} isBold isChrome>
        {option.label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: PADDING, borderRadius: radius.control, backgroundColor: colors.surfaceRaised },
  segments: { height: MIN_TOUCH_SIZE, flexDirection: 'row' },
  indicator: { position: 'absolute', top: PADDING, bottom: PADDING, borderRadius: radius.control - PADDING },
  segment: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
