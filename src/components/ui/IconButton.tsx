import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radius, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const DIAMETER = 40;

interface IconButtonProps extends PressableScaleProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...pressableProps }: IconButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      hitSlop={(MIN_TOUCH_SIZE - DIAMETER) / 2}
      {...pressableProps}
      style={[styles.circle, style]}
    >
      <Icon name={icon} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
