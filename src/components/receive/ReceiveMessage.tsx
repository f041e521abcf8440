import { CanvasMessage } from '@/components/ui/CanvasMessage';
import type { IconName } from '@/components/ui/Icon';
import { useReceiver, useReceiverState } from '@/context/ReceiverContext';
import type { StopReason } from '@/services/receive/receiverState';
import { STOP_REASON_TEXTS, UNKNOWN_VIS_TITLE } from '@/services/receive/receiverText';

const STOP_REASON_ICONS: Record<StopReason, IconName> = {
  permissionDenied: 'mic-off-outline',
  startFailed: 'mic-off-outline',
  microphoneLost: 'mic-off-outline',
  background: 'pause-outline',
  playback: 'volume-high-outline',
};

/** What the canvas says while it has no picture. */
export function ReceiveMessage() {
  const isListening = useReceiverState((state) => state.phase === 'listening');
  const hasUnknownVis = useReceiverState((state) => state.hasUnknownVis);
  const stopReason = useReceiverState((state) => state.stopReason);

  if (stopReason) {
    const { title, description } = STOP_REASON_TEXTS[stopReason];
    return <CanvasMessage icon={STOP_REASON_ICONS[stopReason]} title={title} description={description} />;
  }
  if (hasUnknownVis) return <UnknownVisMessage />;
  if (isListening) {
    return (
      <CanvasMessage
        isMarkActive
        title="Waiting for a picture"
        description={'It appears here line by line as\nsoon as a transmission starts.'}
      />
    );
  }
  return (
    <CanvasMessage title="Ready to receive" description={'Hold the phone near the radio’s\nspeaker, then tap Start.'} />
  );
}

function UnknownVisMessage() {
  const receiver = useReceiver();
  const mode = useReceiverState((state) => state.suggestedMode);
  return (
    <CanvasMessage
      icon="help-outline"
      title={UNKNOWN_VIS_TITLE}
      description={
        mode
          ? `The header was unreadable, but the line timing matches ${mode.name}.`
          : 'The header was unreadable, or it names a mode that isn’t supported.'
      }
      action={mode ? { label: `Decode as ${mode.name}`, onPress: () => receiver.acceptSuggestedMode() } : undefined}
    />
  );
}
