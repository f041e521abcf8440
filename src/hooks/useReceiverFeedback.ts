import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useHaptics } from '@/context/HapticsContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { ReceiveController } from '@/services/receive/ReceiveController';
import { isPictureArriving, type ReceiverNotice, type ReceiverState } from '@/services/receive/receiverState';
import { getAnnouncement, NOTICE_TEXTS } from '@/services/receive/receiverText';

/** Connects the receiver to the screen lock, haptics, toasts and the screen reader, whichever tab is open. */
export function useReceiverFeedback(receiver: ReceiveController): void {
  const { keepAwake, systemSettings } = useServices();
  const haptics = useHaptics();
  const { showToast } = useToast();
  const announcement = useSyncExternalStore(receiver.subscribe, () => getAnnouncement(receiver.getState()));
  const previousAnnouncementRef = useRef(announcement);

  const handleNotice = useEffectEvent((notice: ReceiverNotice) => {
    if (notice === 'pictureComplete') return haptics.trigger('success');
    if (notice === 'permissionDenied') return haptics.trigger('error');
    const settingsAction = { label: 'Settings', onPress: () => void systemSettings.open() };
    showToast({
      kind: 'error',
      ...NOTICE_TEXTS[notice],
      action: notice === 'autoSaveDenied' ? settingsAction : undefined,
    });
  });

  useEffect(() => receiver.subscribeToNotices((notice) => handleNotice(notice)), [receiver]);

  useEffect(() => holdLockWhile(receiver, isMicrophoneInUse, () => keepAwake.acquireLock()), [receiver, keepAwake]);

  useEffect(() => holdLockWhile(receiver, isPictureArriving, () => haptics.suppress()), [receiver, haptics]);

  useEffect(() => {
    if (announcement === previousAnnouncementRef.current) return;
    previousAnnouncementRef.current = announcement;
    if (announcement !== null) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}

function isMicrophoneInUse({ phase }: ReceiverState): boolean {
  return phase !== 'idle';
}

/** Follows the receiver without waiting for a render, so that the haptic of a finished picture is not suppressed. */
function holdLockWhile(
  receiver: ReceiveController,
  predicate: (state: ReceiverState) => boolean,
  acquireLock: () => () => void,
): () => void {
  let releaseLock: (() => void) | null = null;

  function updateLock(isNeeded: boolean) {
    if (isNeeded) {
      releaseLock ??= acquireLock();
    } else {
      releaseLock?.();
      releaseLock = null;
    }
  }

  const unsubscribe = receiver.subscribe(() => updateLock(predicate(receiver.getState())));
  return () => {
    unsubscribe();
    updateLock(false);
  };
}
