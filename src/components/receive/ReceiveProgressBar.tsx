import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors, spacing } from '@/constants/theme';
import { useReceiverState } from '@/context/ReceiverContext';
import { isPictureArriving } from '@/services/receive/receiverState';
import { PHASE_TITLES } from '@/services/receive/receiverText';
import type { Mode } from '@/sstv/modes';
import { formatTimer } from '@/text/format';

import { LivePicture } from './LivePicture';
import { PhaseDot } from './PhaseDot';

export const RECEIVE_PROGRESS_BAR_HEIGHT = 56;
const THUMBNAIL_SIZE = { width: 45, height: 36 };

/** Shows an arriving picture on the other tabs. A tap opens Receive. */
export function ReceiveProgressBar() {
  const mode = useReceiverState((state) => (isPictureArriving(state) ? state.mode : null));
  const phase = useReceiverState((state) => state.phase);
  if (mode === null) return null;

  const title = `${PHASE_TITLES[phase]} · ${mode.name}`;
  return (
    <View style={styles.bar}>
      <RowProgress mode={mode} />
      <PressableScale
        aria-label={title}
        accessibilityHint="Opens Receive"
        onPress={() => router.navigate('/')}
        style={styles.content}
      >
        <View style={styles.thumbnail}>
          <LivePicture {...THUMBNAIL_SIZE} />
        </View>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <PhaseDot phase={phase} size={8} />
            <AppText variant="label" isBold isChrome>
              {title}
            </AppText>
          </View>
          <Counters mode={mode} />
        </View>
        <Icon name="chevron-forward" color="textSecondary" />
      </PressableScale>
    </View>
  );
}

function RowProgress({ mode }: { mode: Mode }) {
  const rowCount = useReceiverState((state) => state.rowCount);
  return <ProgressBar label="Lines received" progress={rowCount / mode.height} style={styles.progress} />;
}

function Counters({ mode }: { mode: Mode }) {
  const rowCount = useReceiverState((state) => state.rowCount);
  const remainingS = useReceiverState((state) => state.remainingS ?? 0);
  return (
    <AppText variant="caption" color="textSecondary" isChrome>
      <AppText variant="monoSmall" color="textSecondary">{`${rowCount} / ${mode.height}`}</AppText>
      {' lines · '}
      <AppText variant="monoSmall" color="textSecondary">
        {formatTimer(remainingS * 1000)}
      </AppText>
      {' left'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: { height: RECEIVE_PROGRESS_BAR_HEIGHT, backgroundColor: colors.surfaceRaised },
  progress: { height: 2, borderRadius: 0 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  thumbnail: { ...THUMBNAIL_SIZE, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.background },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
