import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { ScanLine } from '@/components/ui/ScanLine';
import { colors } from '@/constants/theme';
import { useReceiver, useReceiverState } from '@/context/ReceiverContext';
import { isPictureArriving } from '@/services/receive/receiverState';
import type { Picture } from '@/sstv/decoder/types';

import { CanvasRuler } from './CanvasRuler';
import { HintChip } from './HintChip';
import { LivePicture } from './LivePicture';
import { ReceiveMessage } from './ReceiveMessage';

/** The picture as it arrives, fitted to the top of the canvas, or a message in its place. */
export function ImageCanvas({ width, height }: { width: number; height: number }) {
  const isFocused = useIsFocused();
  const mode = useReceiverState((state) => (state.hasUnknownVis ? null : state.mode));
  const isArriving = useReceiverState(isPictureArriving);
  const scale = mode ? Math.min(width / mode.width, height / mode.height) : 0;
  const frameHeight = mode ? mode.height * scale : height;

  return (
    <View style={[styles.frame, { height: frameHeight }]}>
      <CanvasRuler width={width} height={frameHeight} hasGuideLines={mode !== null} />
      {mode ? (
        <View accessible role="img" aria-label={`Received ${mode.name} picture`} style={styles.picture}>
          <LivePicture width={mode.width * scale} height={frameHeight} isPaused={!isFocused} />
          {isArriving && <LiveScanLine pictureHeight={frameHeight} />}
        </View>
      ) : (
        <ReceiveMessage />
      )}
      <HintChip canvasHeight={frameHeight} rowHeight={scale} />
    </View>
  );
}

function LiveScanLine({ pictureHeight }: { pictureHeight: number }) {
  const receiver = useReceiver();
  const isSignalLost = useReceiverState((state) => state.phase === 'signalLost');
  const progress = useSharedValue(0);

  useEffect(() => {
    let previousPicture: Picture | null = null;
    return receiver.subscribeToPicture((picture) => {
      if (!picture) return;
      const fraction = picture.rowCount / picture.mode.height;
      const duration = picture === previousPicture ? picture.mode.lineMs : 0;
      previousPicture = picture;
      progress.set(withTiming(fraction, { duration, easing: Easing.linear }));
    });
  }, [receiver, progress]);

  return <ScanLine progress={progress} pictureHeight={pictureHeight} isSignalLost={isSignalLost} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  picture: { flex: 1, alignItems: 'center' },
});
