import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FadeView } from '@/components/ui/FadeView';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, MIN_TOUCH_SIZE, radius, spacing, type ColorName } from '@/constants/theme';
import { useReceiver, useReceiverState } from '@/context/ReceiverContext';
import { useHeldValue } from '@/hooks/useHeldValue';
import { isPictureArriving } from '@/services/receive/receiverState';
import { STOP_REASON_TEXTS } from '@/services/receive/receiverText';
import { selectHint, type Hint } from '@/services/receive/selectHint';
import { STORAGE_ERROR_TITLE } from '@/text/messages';

const HEIGHT = 36;
const MARGIN = spacing.lg;
const MIN_DURATION_MS = 2000;

const HINTS: Record<Hint, { icon: IconName; color: ColorName; title?: string; advice: string }> = {
  unsaved: { icon: 'alert-circle', color: 'warning', title: STORAGE_ERROR_TITLE, advice: 'Retry' },
  // The stop reason replaces this advice, which shows only when the hint outlasts its reason.
  stopped: { icon: 'mic-off-outline', color: 'warning', title: 'Stopped', advice: 'Starting again' },
  deleted: { icon: 'trash-outline', color: 'warning', title: 'Deleted', advice: 'This picture won’t be kept' },
  silent: { icon: 'mic-off-outline', color: 'warning', advice: 'The microphone is silent' },
  signalLost: { icon: 'time-outline', color: 'warning', advice: 'Waiting for the signal to return' },
  tooLoud: { icon: 'warning', color: 'danger', title: 'Too loud', advice: 'Turn the radio down' },
  tooQuiet: { icon: 'volume-low', color: 'warning', title: 'Quiet', advice: 'Move closer to the radio' },
};

/** Advice at the bottom of the canvas. It moves to the top when the scan line reaches it. */
export function HintChip({ canvasHeight, rowHeight }: { canvasHeight: number; rowHeight: number }) {
  const receiver = useReceiver();
  const hint = useHeldValue(useReceiverState(selectHint), MIN_DURATION_MS);
  const isAtTop = useReceiverState(
    (state) => isPictureArriving(state) && state.rowCount * rowHeight > canvasHeight - MARGIN - HEIGHT,
  );

  if (hint === null) return null;
  return (
    <FadeView key={`${hint}-${isAtTop}`} style={[styles.position, isAtTop ? styles.top : styles.bottom]}>
      {hint === 'unsaved' ? (
        <PressableScale hitSlop={(MIN_TOUCH_SIZE - HEIGHT) / 2} onPress={() => void receiver.retrySaves()}>
          <HintContent hint={hint} isAction />
        </PressableScale>
      ) : (
        <HintContent hint={hint} />
      )}
    </FadeView>
  );
}

function HintContent({ hint, isAction = false }: { hint: Hint; isAction?: boolean }) {
  const stopReason = useReceiverState((state) => state.stopReason);
  const { icon, color, title } = HINTS[hint];
  const advice = hint === 'stopped' && stopReason ? STOP_REASON_TEXTS[stopReason].summary : HINTS[hint].advice;

  // The other hints accompany a change of state, which has an announcement of its own.
  useEffect(() => {
    if (hint === 'silent' || hint === 'tooLoud' || hint === 'tooQuiet')
      AccessibilityInfo.announceForAccessibility(advice);
  }, [hint, advice]);

  return (
    <View style={styles.chip}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="label" isChrome adjustsFontSizeToFit style={styles.text}>
        {title && (
          <AppText variant="label" isBold>
            {title}
          </AppText>
        )}
        {title && ' · '}
        <AppText variant="label" color={isAction ? 'accentLight' : 'textPrimary'} isBold={isAction}>
          {advice}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: MARGIN, right: MARGIN, alignItems: 'center', pointerEvents: 'box-none' },
  top: { top: MARGIN },
  bottom: { bottom: MARGIN },
  chip: {
    height: HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  text: { flexShrink: 1 },
});
