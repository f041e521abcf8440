import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FadeView } from '@/components/ui/FadeView';
import { spacing } from '@/constants/theme';
import { usePlayback } from '@/context/PlaybackContext';
import { useTransmitState, useTransmitter } from '@/context/TransmitContext';
import { useSessionActions } from '@/hooks/useSessionActions';
import { useTransmissionAction } from '@/hooks/useTransmissionAction';
import { PLAY_LOCKOUT_MS } from '@/services/playback/PlaybackController';

/** The output screen's buttons. They ignore touches at first, so mount them anew when `isGenerating` changes. */
export function OutputActions({ isGenerating }: { isGenerating: boolean }) {
  const transmitter = useTransmitter();
  const { isPlaying, play, stop } = usePlayback(useTransmitState((state) => state.sessionId));
  const { exportWav } = useSessionActions();
  const runAction = useTransmissionAction();
  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setAcceptsTouches(true), PLAY_LOCKOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <FadeView style={[styles.row, !acceptsTouches && styles.inert]}>
      {isGenerating ? (
        <Button label="Cancel" variant="neutral" onPress={() => transmitter.discardOutput()} style={styles.button} />
      ) : (
        <>
          <Button
            label="Export WAV"
            icon="document-outline"
            variant="neutral"
            onPress={() => runAction(exportWav)}
            style={styles.exportButton}
          />
          {isPlaying ? (
            <Button label="Stop" icon="stop" variant="neutral" onPress={stop} style={styles.button} />
          ) : (
            <Button label="Play" icon="play" onPress={() => runAction(play)} style={styles.button} />
          )}
        </>
      )}
    </FadeView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  inert: { pointerEvents: 'box-only' },
  button: { flex: 1, paddingHorizontal: spacing.md },
  // Half of the row, or more when large text needs it.
  exportButton: { minWidth: '49%', paddingHorizontal: spacing.md },
});
