import { StyleSheet, View } from 'react-native';

import { CanvasMessage } from '@/components/ui/CanvasMessage';
import { colors } from '@/constants/theme';
import type { Session } from '@/services/storage/session';
import { getMode } from '@/sstv/modes';

import { DIRECTION_LABELS } from './sessionLabels';
import { SessionPicture } from './SessionPicture';
import { ZoomView } from './ZoomView';

export function PictureViewer({ session, hasImage }: { session: Session; hasImage: boolean }) {
  const frameStyle = [styles.frame, { aspectRatio: session.width / session.height }];
  const unavailableMessage = (
    <CanvasMessage
      icon="image-outline"
      title="Image unavailable"
      description="Its file is missing or damaged. The details and your note are still here."
    />
  );
  if (!hasImage) return <View style={frameStyle}>{unavailableMessage}</View>;

  const label = `${DIRECTION_LABELS[session.direction]} ${getMode(session.modeId).name} picture`;
  return (
    <View accessible role="img" aria-label={label} style={frameStyle}>
      <ZoomView>
        <SessionPicture session={session} path={session.imagePath} fallback={unavailableMessage} />
      </ZoomView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', backgroundColor: colors.surface },
});
