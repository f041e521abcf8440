import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { APP_NAME } from '@/constants/app';
import { colors, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

const ICON_RADIUS_RATIO = 0.225;

export function AppIdentity() {
  const iconSize = useIsCompact() ? 88 : 120;
  return (
    <View style={styles.identity}>
      <Image
        source={require('../../../assets/icon.png')}
        style={[styles.icon, { width: iconSize, height: iconSize, borderRadius: iconSize * ICON_RADIUS_RATIO }]}
      />
      <AppText variant="display" role="heading" isChrome>
        {APP_NAME}
      </AppText>
      <AppText variant="body" color="textTertiary" isChrome style={styles.tagline}>
        Pictures, sent as sound.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  icon: { marginBottom: spacing.xl, borderWidth: 1, borderColor: colors.hairline },
  tagline: { fontWeight: '400' },
});
