import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, radius } from '@/constants/theme';
import type { Direction } from '@/services/storage/session';

import { DIRECTION_LABELS } from './sessionLabels';

export function DirectionBadge({ direction }: { direction: Direction }) {
  return (
    <View accessible aria-label={DIRECTION_LABELS[direction]} style={styles.badge}>
      <Icon name={direction === 'rx' ? 'arrow-down' : 'arrow-up'} size={11} color="textSecondary" />
      <AppText variant="monoSmall" color="textSecondary" isBold isChrome style={styles.label}>
        {direction.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 5,
    paddingRight: 7,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  label: { fontSize: 11 },
});
