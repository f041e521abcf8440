import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { FadeView } from './FadeView';
import { Icon } from './Icon';

export function WarningBanner({ title, description }: { title: string; description: string }) {
  return (
    <FadeView accessible role="alert" style={styles.banner}>
      <Icon name="warning" size={22} color="warning" />
      <View style={styles.text}>
        <AppText variant="label" color="warning" isBold>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </FadeView>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.warningSurface,
  },
  text: { flex: 1, gap: 2 },
});
