import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const ICON_SIZE = 22;

export const LIST_ROW_TEXT_INSET = spacing.lg + ICON_SIZE + spacing.md;

interface ListRowProps {
  icon: IconName;
  title: string;
  description?: string;
  /** The current choice, shown before a chevron. */
  value?: string;
  trailing?: ReactNode;
  /** A full-width control below the text. */
  children?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  icon,
  title,
  description,
  value,
  trailing,
  children,
  isDestructive,
  disabled,
  onPress,
}: ListRowProps) {
  const row = (
    <View style={styles.row}>
      <Icon name={icon} size={ICON_SIZE} color={isDestructive ? 'danger' : 'textSecondary'} />
      <View style={styles.text}>
        <AppText variant="body" color={isDestructive ? 'danger' : 'textPrimary'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textTertiary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <View style={styles.choice}>
          <AppText variant="body" color="textSecondary" isChrome style={styles.value}>
            {value}
          </AppText>
          <Icon name="chevron-forward" size={16} color="textTertiary" />
        </View>
      )}
      {trailing}
    </View>
  );

  return (
    <View>
      {onPress ? (
        <PressableScale
          aria-label={value === undefined ? title : `${title}, ${value}`}
          accessibilityHint={description}
          disabled={disabled}
          onPress={onPress}
        >
          {row}
        </PressableScale>
      ) : (
        row
      )}
      {children && <View style={styles.control}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  choice: { maxWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.xs },
  value: { flexShrink: 1, fontWeight: '400' },
  control: { paddingLeft: LIST_ROW_TEXT_INSET, paddingRight: spacing.lg, paddingBottom: spacing.lg },
});
