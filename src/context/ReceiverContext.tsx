import { createContext, useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { useReceiverFeedback } from '@/hooks/useReceiverFeedback';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useSettingsStore } from '@/hooks/useSettings';
import { ReceiveController } from '@/services/receive/ReceiveController';
import type { ReceiverState } from '@/services/receive/receiverState';

import { useServices } from './ServicesContext';
import { useSessionStore } from './StorageContext';

const ReceiverContext = createContext<ReceiveController | null>(null);

export function ReceiverProvider({ children }: PropsWithChildren) {
  const { pcmSource, photoLibrary } = useServices();
  const sessionStore = useSessionStore();
  const settingsStore = useSettingsStore();
  const [receiver] = useState(() => new ReceiveController({ pcmSource, photoLibrary, sessionStore, settingsStore }));
  useReceiverFeedback(receiver);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      receiver.setAppActive(appState === 'active');
      if (appState === 'active') void receiver.refreshPermission();
    });
    return () => {
      subscription.remove();
      void receiver.stop();
    };
  }, [receiver]);

  return <ReceiverContext value={receiver}>{children}</ReceiverContext>;
}

export function useReceiver(): ReceiveController {
  return useRequiredContext(ReceiverContext, 'ReceiverProvider');
}

/** Re-renders the caller only when the selected value changes. `selector` must not create an object. */
export function useReceiverState<Value>(selector: (state: ReceiverState) => Value): Value {
  const receiver = useReceiver();
  return useSyncExternalStore(receiver.subscribe, () => selector(receiver.getState()));
}
