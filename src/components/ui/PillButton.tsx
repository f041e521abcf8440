import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const HEIGHT = 40;

interface PillButtonProps extends PressableScaleProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function PillButton({ label, icon, trailingIcon, style, ...pressableProps }: PillButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      hitSlop={(MIN_TOUCH_SIZE - HEIGHT) / 2}
      {...pressableProps}
      style={[styles.pill, style]}
    >
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="label" isBold isChrome>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color="textSecondary" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
