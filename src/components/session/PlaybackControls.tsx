import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/ui/ActionTile';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { usePlayback, usePlaybackController, usePlaybackPosition } from '@/context/PlaybackContext';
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
  const controller = usePlaybackController();
  const hasStartedHereRef = useRef(false);

  // Audio that was started here ends with the screen, because no other screen would show its Stop button.
  useEffect(
    () => () => {
      if (hasStartedHereRef.current && controller.isPlaying(session.id)) controller.stop();
    },
    [controller, session.id],
  );

  function startPlayback() {
    hasStartedHereRef.current = true;
    void play(session);
  }

  return (
    <View style={styles.card}>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? 'Stop audio' : 'Play audio'}
        onPress={isPlaying ? stop : startPlayback}
        color={isPlaying ? 'danger' : 'textPrimary'}
        style={[styles.button, isPlaying ? styles.stopButton : styles.playButton]}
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
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  // A triangle looks centred only when it sits slightly to the right.
  playButton: { paddingLeft: 2, backgroundColor: colors.accentFill },
  stopButton: { borderWidth: 1, borderColor: colors.hairline },
  progress: { flex: 1, gap: spacing.sm, paddingRight: spacing.xs },
  progressText: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  exportCell: { width: 96, flexDirection: 'row', borderLeftWidth: 1, borderLeftColor: colors.hairline },
  exportTile: { minHeight: 48, paddingVertical: 0 },
});
