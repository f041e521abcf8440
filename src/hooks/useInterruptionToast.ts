import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useReceiver } from '@/context/ReceiverContext';
import { useToast } from '@/context/ToastContext';
import { STOP_REASON_TEXTS } from '@/services/receive/receiverText';

/** While `isEnabled`, says in a toast why reception was interrupted, as soon as the app is in the foreground. */
export function useInterruptionToast(isEnabled: boolean): void {
  const receiver = useReceiver();
  const { showToast } = useToast();

  useEffect(() => {
    if (!isEnabled) return;
    let reportedReason = receiver.getState().stopReason;

    function reportInterruption() {
      const { stopReason } = receiver.getState();
      if (stopReason === reportedReason || AppState.currentState !== 'active') return;
      reportedReason = stopReason;
      if (stopReason !== 'background' && stopReason !== 'microphoneLost') return;
      const { title, summary } = STOP_REASON_TEXTS[stopReason];
      showToast({ kind: 'info', title, description: summary });
    }

    const unsubscribe = receiver.subscribe(reportInterruption);
    const subscription = AppState.addEventListener('change', reportInterruption);
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [isEnabled, receiver, showToast]);
}
