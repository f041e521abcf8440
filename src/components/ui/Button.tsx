import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const HEIGHTS = { large: 56, medium: 48, small: 44 };

interface ButtonProps extends PressableScaleProps {
  label: string;
  /** `stop` is drawn as the red square that all Stop buttons share. */
  icon?: IconName;
  variant?: 'primary' | 'neutral' | 'destructive';
  /** Defaults to `large`, or to `medium` in the compact layout. */
  size?: keyof typeof HEIGHTS;
}

export function Button({ label, icon, variant = 'primary', size, style, ...pressableProps }: ButtonProps) {
  const defaultSize = useIsCompact() ? 'medium' : 'large';
  const resolvedSize = size ?? defaultSize;
  return (
    <PressableScale
      aria-label={label}
      {...pressableProps}
      style={[styles.button, styles[variant], { minHeight: HEIGHTS[resolvedSize] }, style]}
    >
      {icon === 'stop' ? <View style={styles.stopSquare} /> : icon && <Icon name={icon} />}
      <AppText
        variant={resolvedSize === 'large' ? 'heading' : 'body'}
        isBold
        isChrome
        isCentered
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.accentFill },
  neutral: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.hairline },
  destructive: { backgroundColor: colors.dangerFill },
  stopSquare: { width: 14, height: 14, margin: 3, borderRadius: 2, backgroundColor: colors.danger },
  label: { flexShrink: 1 },
});
