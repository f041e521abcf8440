import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface RadioRowProps extends PressableScaleProps {
  isSelected: boolean;
  children: ReactNode;
}

export function RadioRow({ isSelected, style, children, ...pressableProps }: RadioRowProps) {
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      {...pressableProps}
      style={[styles.row, style]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'accent' : 'textTertiary'}
      />
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
});
