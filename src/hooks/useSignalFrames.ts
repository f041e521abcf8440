import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useReceiver, useReceiverState } from '@/context/ReceiverContext';
import type { SignalFrame } from '@/services/receive/DecodingPipeline';

/** Calls `onFrame` for each chunk while the screen is focused, and `onEnd` when it loses focus or the receiver stops. */
export function useSignalFrames(onFrame: (frame: SignalFrame) => void, onEnd: () => void): void {
  const receiver = useReceiver();
  const isIdle = useReceiverState((state) => state.phase === 'idle');
  const isActive = useIsFocused() && !isIdle;
  const handleFrame = useEffectEvent(onFrame);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isActive) return;
    const unsubscribe = receiver.subscribeToSignal((frame) => handleFrame(frame));
    return () => {
      unsubscribe();
      handleEnd();
    };
  }, [receiver, isActive]);
}
