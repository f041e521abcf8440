import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusDot } from '@/components/ui/StatusDot';
import { StatusRow } from '@/components/ui/StatusRow';
import { spacing } from '@/constants/theme';
import { usePlayback, usePlaybackPosition } from '@/context/PlaybackContext';
import { useTransmitState } from '@/context/TransmitContext';
import { computePictureProgress } from '@/services/transmit/pictureProgress';
import type { Transmission } from '@/services/transmit/Transmission';
import { formatDimensions, formatTimer } from '@/text/format';

import { OutputPicture } from './OutputPicture';

const PHASES = {
  generating: { title: 'Generating', color: 'accent' },
  ready: { title: 'Ready', color: 'textTertiary' },
  playing: { title: 'Playing', color: 'success' },
} as const;

/** The picture, status and progress bar: the only parts that update while audio is generated or played. */
export function OutputProgress({ transmission }: { transmission: Transmission }) {
  const { mode } = transmission;
  const sessionId = useTransmitState((state) => state.sessionId);
  const generatedPercent = useTransmitState(({ generationProgress }) =>
    generationProgress === null ? null : Math.floor(generationProgress * 100),
  );
  const { isPlaying } = usePlayback(sessionId);
  const playbackPositionMs = usePlaybackPosition(sessionId);

  const isGenerating = generatedPercent !== null;
  const playbackPhase = isPlaying ? PHASES.playing : PHASES.ready;
  const phase = isGenerating ? PHASES.generating : playbackPhase;
  const positionMs = isGenerating ? (generatedPercent / 100) * mode.durationMs : playbackPositionMs;
  const pictureProgress = computePictureProgress(mode, positionMs);

  // Playback is not announced, because the speech would be transmitted with the picture.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(isGenerating ? 'Generating audio' : 'Audio ready');
  }, [isGenerating]);

  return (
    <>
      <OutputPicture transmission={transmission} progress={phase === PHASES.ready ? null : pictureProgress} />
      <View style={styles.status}>
        <StatusRow
          indicator={<StatusDot color={phase.color} />}
          title={phase.title}
          modeName={mode.name}
          detail={formatDimensions(mode)}
          counter={
            <>
              <AppText variant="monoLarge" isBold>
                {isGenerating ? `${generatedPercent}%` : formatTimer(positionMs)}
              </AppText>
              {!isGenerating && (
                <AppText variant="monoLarge" color="textTertiary">{` / ${formatTimer(mode.durationMs)}`}</AppText>
              )}
            </>
          }
          counterDetail={
            <>
              {Math.floor(pictureProgress * mode.height)}
              <AppText variant="monoMedium" color="textTertiary">{` / ${mode.height} `}</AppText>
              <AppText variant="label" color="textTertiary">
                lines
              </AppText>
            </>
          }
        />
        <ProgressBar
          label={isGenerating ? 'Generation progress' : 'Playback progress'}
          progress={positionMs / mode.durationMs}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg },
});
