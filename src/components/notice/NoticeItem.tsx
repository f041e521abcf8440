import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, radius, spacing } from '@/constants/theme';

interface NoticeItemProps {
  icon: IconName;
  title: string;
  description: string;
}

export function NoticeItem({ icon, title, description }: NoticeItemProps) {
  return (
    <View accessible style={styles.item}>
      <View style={styles.iconTile}>
        <Icon name={icon} size={24} color="accent" />
      </View>
      <View style={styles.text}>
        <AppText variant="body" isBold>
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.lg },
  iconTile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
});
