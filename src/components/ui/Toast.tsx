import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, durationsMs, radius, spacing, type ColorName } from '@/constants/theme';
import { useHaptics } from '@/context/HapticsContext';
import { useToast, useToastMessage, type ToastMessage } from '@/context/ToastContext';
import { useRetainedValue } from '@/hooks/useRetainedValue';

import { AppText } from './AppText';
import { FadeView } from './FadeView';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';
import { PressableScale } from './PressableScale';

const ICONS: Record<ToastMessage['kind'], { name: IconName; color: ColorName }> = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'accentLight' },
  error: { name: 'alert-circle', color: 'warning' },
};

/** Shows the current toast above the lowest `bottomOffset` points of the window. A tap dismisses it. */
export function Toast({ bottomOffset }: { bottomOffset: number }) {
  const haptics = useHaptics();
  const { hideToast } = useToast();
  const currentMessage = useToastMessage();
  const message = useRetainedValue(currentMessage, durationsMs.transition);

  useEffect(() => {
    if (currentMessage === null) return;
    if (currentMessage.kind !== 'info') haptics.trigger(currentMessage.kind);
    AccessibilityInfo.announceForAccessibility(getSpokenText(currentMessage));
  }, [currentMessage, haptics]);

  if (message === null) return null;
  const { kind, title, description, action } = message;

  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <FadeView isVisible={currentMessage !== null} style={[styles.toast, { bottom: bottomOffset + spacing.sm }]}>
      <PressableScale role="alert" aria-label={getSpokenText(message)} onPress={hideToast} style={styles.message}>
        <Icon {...ICONS[kind]} size={24} />
        <View style={styles.text}>
          <AppText variant="label" isBold>
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
      </PressableScale>
      {action && <PillButton label={action.label} onPress={runAction} />}
    </FadeView>
  );
}

function getSpokenText({ title, description }: ToastMessage): string {
  return description === undefined ? title : `${title}. ${description}`;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
  message: { flex: 1, minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2, paddingVertical: spacing.md },
});
