import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppMark } from './AppMark';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeView } from './FadeView';
import { Icon, type IconName } from './Icon';

interface CanvasMessageProps {
  title: string;
  description?: string;
  /** Shown in a circle, in place of the app's mark. */
  icon?: IconName;
  isMarkActive?: boolean;
  action?: { label: string; onPress: () => void };
}

/** An empty, waiting or error state, centred in its parent. */
export function CanvasMessage({ title, description, icon, isMarkActive, action }: CanvasMessageProps) {
  const gap = useIsCompact() ? spacing.md : spacing.lg;
  return (
    <FadeView key={title} style={[styles.message, { gap }]}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={28} color="warning" />
        </View>
      ) : (
        <AppMark isActive={isMarkActive} />
      )}
      <View style={styles.text}>
        <AppText variant="heading" role="heading" isCentered isChrome numberOfLines={2}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="label" color="textSecondary" isCentered isChrome numberOfLines={6}>
            {description}
          </AppText>
        )}
      </View>
      {action && <Button size="small" label={action.label} onPress={action.onPress} />}
    </FadeView>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xxl },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  text: { maxWidth: 290, gap: spacing.xs },
});
