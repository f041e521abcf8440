import NativeSlider from '@react-native-community/slider';
import { Platform, StyleSheet, View, type AccessibilityActionEvent, type ViewProps } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { colors, MIN_TOUCH_SIZE } from '@/constants/theme';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader moves a slider without `step` through its range in this many steps. */
const DEFAULT_STEP_COUNT = 20;

interface SliderProps {
  /** Read by screen readers, followed by `valueText`. */
  label: string;
  valueText: string;
  value: number;
  minimumValue?: number;
  maximumValue?: number;
  step?: number;
  onValueChange: (value: number) => void;
  style?: ViewProps['style'];
}

/** Screen readers operate the outer view, because on iOS the library passes no label or value text to its control. */
export function Slider({ label, valueText, style, ...sliderProps }: SliderProps) {
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const { value, minimumValue = 0, maximumValue = 1, step, onValueChange } = sliderProps;
    const stepSize = step ?? (maximumValue - minimumValue) / DEFAULT_STEP_COUNT;
    const change = nativeEvent.actionName === 'increment' ? stepSize : -stepSize;
    onValueChange(clamp(value + change, minimumValue, maximumValue));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={style}
    >
      <NativeSlider
        importantForAccessibility="no"
        minimumTrackTintColor={colors.textSecondary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.textPrimary}
        thumbSize={24}
        tapToSeek
        {...sliderProps}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The library styles only its wrapper. In a row, Android's thin control stretches to the height of a touch target.
  slider: { height: MIN_TOUCH_SIZE, flexDirection: Platform.OS === 'android' ? 'row' : 'column' },
});
