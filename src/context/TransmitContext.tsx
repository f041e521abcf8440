import { createContext, useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useSettingsStore } from '@/hooks/useSettings';
import { TransmitController } from '@/services/transmit/TransmitController';
import type { TransmitFailure, TransmitState } from '@/services/transmit/transmitState';

import { useHaptics } from './HapticsContext';
import { usePlaybackController } from './PlaybackContext';
import { useServices } from './ServicesContext';
import { useSessionStore } from './StorageContext';
import { createStorageToast } from './storageToast';
import { useToast, type ToastMessage } from './ToastContext';

const FAILURE_TOASTS: Record<TransmitFailure, ToastMessage> = {
  unreadablePhoto: {
    kind: 'error',
    title: 'Couldn’t open this photo',
    description: 'It may be damaged. Try another one.',
  },
  unreadableSession: {
    kind: 'error',
    title: 'The original photo is missing',
    description: 'Choose it again from your library.',
  },
  renderFailed: {
    kind: 'error',
    title: 'Couldn’t prepare the picture',
    description: 'Try again, or choose another photo.',
  },
  storageFull: createStorageToast(),
};

const TransmitContext = createContext<TransmitController | null>(null);

/** Holds the draft app-wide, because History can also start one. */
export function TransmitProvider({ children }: PropsWithChildren) {
  const { photoPicker, loadCallsignFont } = useServices();
  const { showToast } = useToast();
  const haptics = useHaptics();
  const playback = usePlaybackController();
  const sessionStore = useSessionStore();
  const settingsStore = useSettingsStore();
  const [controller] = useState(
    () =>
      new TransmitController({
        photoPicker,
        loadCallsignFont,
        haptics,
        playback,
        sessionStore,
        settingsStore,
        onFailure: (failure) => showToast(FAILURE_TOASTS[failure]),
      }),
  );

  useEffect(() => controller.connect(), [controller]);

  return <TransmitContext value={controller}>{children}</TransmitContext>;
}

export function useTransmitter(): TransmitController {
  return useRequiredContext(TransmitContext, 'TransmitProvider');
}

/** `select` must return a primitive or a field of the state. */
export function useTransmitState<Value>(select: (state: TransmitState) => Value): Value {
  const controller = useTransmitter();
  return useSyncExternalStore(controller.subscribe, () => select(controller.getState()));
}
