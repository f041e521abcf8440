import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/ui/ActionTile';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { usePlayback, usePlaybackPosition } from '@/context/PlaybackContext';
import type { Session } from '@/services/storage/session';
import { formatTimer } from '@/text/format';

interface PlaybackControlsProps {
  session: Session;
  /** The length of the session's WAV. */
  durationMs: number;
  onExport: () => void;
}

export function PlaybackControls({ session, durationMs, onExport }: PlaybackControlsProps) {
  const { isPlaying, play, stop } = usePlayback(session.id);
  return (
    <View style={styles.card}>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? 'Stop audio' : 'Play audio'}
        onPress={isPlaying ? stop : () => play(session)}
        style={[styles.playButton, !isPlaying && styles.playIconOffset]}
      />
      <PlaybackProgress title={isPlaying ? 'Playing' : 'Play audio'} sessionId={session.id} durationMs={durationMs} />
      <View style={styles.exportCell}>
        <ActionTile icon="document-outline" label="Export WAV" onPress={onExport} style={styles.exportTile} />
      </View>
    </View>
  );
}

/** A component of its own, because the position updates ten times a second. */
function PlaybackProgress({ title, sessionId, durationMs }: { title: string; sessionId: string; durationMs: number }) {
  const positionMs = usePlaybackPosition(sessionId);
  return (
    <View style={styles.progress}>
      <View style={styles.progressText}>
        <AppText variant="label" isBold isChrome>
          {title}
        </AppText>
        <AppText variant="monoSmall" color="textTertiary" isChrome>
          <AppText variant="monoSmall">{formatTimer(positionMs)}</AppText>
          {` / ${formatTimer(durationMs)}`}
        </AppText>
      </View>
      <ProgressBar label="Playback progress" progress={positionMs / durationMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: 10,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  playButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, backgroundColor: colors.accentFill },
  // A triangle looks centred only when it sits slightly to the right.
  playIconOffset: { paddingLeft: 2 },
  progress: { flex: 1, gap: spacing.sm, paddingRight: spacing.xs },
  progressText: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  exportCell: { width: 96, flexDirection: 'row', borderLeftWidth: 1, borderLeftColor: colors.hairline },
  exportTile: { minHeight: 48, paddingVertical: 0 },
});
