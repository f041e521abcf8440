import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FadeView } from '@/components/ui/FadeView';
import { spacing } from '@/constants/theme';
import { usePlayback } from '@/context/PlaybackContext';
import { useTransmitState, useTransmitter } from '@/context/TransmitContext';
import { useSessionActions } from '@/hooks/useSessionActions';
import type { Session } from '@/services/storage/session';

/** Generate, Cancel and Play follow each other in one position. A tap meant for one must not reach the next. */
const TOUCH_DELAY_MS = 300;

/** The buttons at the bottom of the output screen. Mount it anew when `isGenerating` changes. */
export function OutputActions({ isGenerating }: { isGenerating: boolean }) {
  const transmitter = useTransmitter();
  const { isPlaying, play, stop } = usePlayback(useTransmitState((state) => state.sessionId));
  const { exportWav } = useSessionActions();
  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setAcceptsTouches(true), TOUCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  async function runWithSession(action: (session: Session) => Promise<unknown>) {
    const session = await transmitter.ensureSession();
    if (session) await action(session);
  }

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
            onPress={() => runWithSession(exportWav)}
            style={styles.button}
          />
          {isPlaying ? (
            <Button label="Stop" icon="stop" variant="neutral" onPress={stop} style={styles.button} />
          ) : (
            <Button label="Play" icon="play" onPress={() => runWithSession(play)} style={styles.button} />
          )}
        </>
      )}
    </FadeView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  inert: { pointerEvents: 'box-only' },
  button: { flexBasis: '50%', flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
