import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface ActionTileProps extends PressableScaleProps {
  icon: IconName;
  label: string;
  /** A tile on a sheet is lighter, and larger where there is room. */
  isOnSheet?: boolean;
}

export function ActionTile({ icon, label, isOnSheet = false, style, ...pressableProps }: ActionTileProps) {
  const isLarge = !useIsCompact() && isOnSheet;
  return (
    <PressableScale
      aria-label={label}
      {...pressableProps}
      style={[styles.tile, isOnSheet && styles.raised, isLarge && styles.large, style]}
    >
      <Icon name={icon} size={isLarge ? 26 : 22} />
      <AppText variant={isLarge ? 'label' : 'caption'} isBold isCentered isChrome numberOfLines={2}>
        {label}
      </AppText>
    </PressableScale>
  );
}

export function ActionTileRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  raised: { backgroundColor: colors.surfaceRaised },
  large: { minHeight: 88, gap: spacing.sm },
});
