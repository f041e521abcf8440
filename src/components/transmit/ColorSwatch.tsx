import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, MIN_TOUCH_SIZE, radius } from '@/constants/theme';
import { OVERLAY_COLOR_VALUES } from '@/services/imaging/callsign';
import type { OverlayColor } from '@/services/imaging/framing';

import { COLOR_LABELS } from './overlayLabels';

const DARK_COLORS: OverlayColor[] = ['black', 'red', 'blue'];

interface ColorSwatchProps {
  color: OverlayColor;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorSwatch({ color, isSelected, onPress }: ColorSwatchProps) {
  return (
    <PressableScale
      role="radio"
      aria-label={COLOR_LABELS[color]}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.circle, styles.target, isSelected && styles.selectedTarget]}
    >
      <View
        style={[
          styles.circle,
          styles.swatch,
          color === 'black' && styles.outlinedSwatch,
          { backgroundColor: OVERLAY_COLOR_VALUES[color] },
        ]}
      >
        {isSelected && <Icon name="checkmark" color={DARK_COLORS.includes(color) ? 'textPrimary' : 'background'} />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  selectedTarget: { borderWidth: 2, borderColor: colors.accent },
  swatch: { width: 34, height: 34 },
  outlinedSwatch: { borderWidth: 1, borderColor: colors.textTertiary },
});
