import { createContext, useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useSettingsStore } from '@/hooks/useSettings';
import { PlaybackController } from '@/services/playback/PlaybackController';
import { isPictureArriving } from '@/services/receive/receiverState';
import type { Session } from '@/services/storage/session';

import { useConfirm, type ConfirmOptions } from './ConfirmContext';
import { useHaptics } from './HapticsContext';
import { useReceiver } from './ReceiverContext';
import { useServices } from './ServicesContext';
import { useSessionStore } from './StorageContext';
import { createStorageToast } from './storageToast';
import { useToast, type ToastMessage } from './ToastContext';

const END_TOASTS = {
  interrupted: {
    kind: 'info',
    title: 'Playback stopped',
    description: 'It was interrupted. Play again to start from the top.',
  },
  failed: { kind: 'error', title: 'Couldn’t play the audio', description: 'End any call, then try again.' },
} satisfies Record<string, ToastMessage>;

const STOP_RECEIVING_CONFIRMATION: ConfirmOptions = {
  title: 'Stop receiving?',
  message: 'A picture is arriving. Playing audio stops it, and keeps only the part received so far.',
  confirmLabel: 'Stop and play',
  cancelLabel: 'Keep receiving',
};

const PlaybackContext = createContext<PlaybackController | null>(null);

export function PlaybackProvider({ children }: PropsWithChildren) {
  const { audioPlayer, keepAwake } = useServices();
  const { showToast } = useToast();
  const haptics = useHaptics();
  const receiver = useReceiver();
  const sessionStore = useSessionStore();
  const [controller] = useState(
    () =>
      new PlaybackController({
        audioPlayer,
        keepAwake,
        haptics,
        receiver,
        sessionStore,
        onEnd: (reason) => {
          if (reason !== 'finished') showToast(END_TOASTS[reason]);
        },
      }),
  );

  useEffect(() => () => controller.stop(), [controller]);

  return <PlaybackContext value={controller}>{children}</PlaybackContext>;
}

export function usePlaybackController(): PlaybackController {
  return useRequiredContext(PlaybackContext, 'PlaybackProvider');
}

/** Returns whether session `sessionId` is playing, and the actions of a Play/Stop button. */
export function usePlayback(sessionId: string | null) {
  const controller = usePlaybackController();
  const confirm = useConfirm();
  const haptics = useHaptics();
  const receiver = useReceiver();
  const sessionStore = useSessionStore();
  const settingsStore = useSettingsStore();
  const { showToast } = useToast();
  const isPlaying = useSyncExternalStore(controller.subscribe, () => controller.isPlaying(sessionId));

  async function play(session: Session): Promise<void> {
    if (isPictureArriving(receiver.getState()) && !(await confirm(STOP_RECEIVING_CONFIRMATION))) return;
    haptics.trigger('mediumImpact');
    const isTransmission = session.direction === 'tx';
    const hasStarted = await controller.play(session, isTransmission ? settingsStore.getSettings().playbackVolume : 1);
    if (hasStarted && isTransmission) {
      await sessionStore
        .updateStatus(session.id, 'played')
        .catch(() => showToast(createStorageToast('History could not record the playback.')));
    }
  }

  function stop(): void {
    controller.stop();
    haptics.trigger('mediumImpact');
  }

  return { isPlaying, play, stop };
}

/** Returns the position in ms, or 0 unless session `sessionId` is playing. It changes ten times a second. */
export function usePlaybackPosition(sessionId: string | null): number {
  const controller = usePlaybackController();
  return useSyncExternalStore(controller.subscribe, () => controller.getPositionMs(sessionId));
}
