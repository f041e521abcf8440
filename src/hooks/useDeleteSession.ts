import { useCallback } from 'react';

import { useConfirm } from '@/context/ConfirmContext';
import { useSessionStore } from '@/context/StorageContext';
import { createStorageToast } from '@/context/storageToast';
import { useToast } from '@/context/ToastContext';
import type { Session } from '@/services/storage/session';
import { getMode } from '@/sstv/modes';
import { formatDayAndTime } from '@/text/format';

/** Returns a function that asks, deletes, and resolves to whether the session is gone. */
export function useDeleteSession(): (session: Session) => Promise<boolean> {
  const store = useSessionStore();
  const confirm = useConfirm();
  const { showToast } = useToast();

  return useCallback(
    async (session) => {
      const isConfirmed = await confirm({
        title: 'Delete this session?',
        subtitle: `${getMode(session.modeId).name} · ${formatDayAndTime(session.startedAt)}`,
        message: `Its ${session.audioPath ? 'image and audio are' : 'image is'} removed from this phone.\nThis cannot be undone.`,
        imageUri: store.hasFile(session.thumbPath) ? store.getUri(session.thumbPath) : undefined,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      try {
        await store.deleteSession(session.id);
        return true;
      } catch {
        showToast(createStorageToast('The session was not deleted.'));
        return false;
      }
    },
    [store, confirm, showToast],
  );
}
