import NativeSlider, { type SliderProps as NativeSliderProps } from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE } from '@/constants/theme';

interface SliderProps extends Omit<NativeSliderProps, 'ref'> {
  /** Read by screen readers, followed by `valueText`. */
  label: string;
  valueText: string;
}

export function Slider({ label, valueText, style, ...sliderProps }: SliderProps) {
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumTrackTintColor={colors.textSecondary}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.textPrimary}
      thumbSize={24}
      tapToSeek
      {...sliderProps}
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
