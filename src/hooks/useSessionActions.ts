import { useRef } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSessionStore } from '@/context/StorageContext';
import { createStorageToast } from '@/context/storageToast';
import { useToast } from '@/context/ToastContext';
import type { SharedMimeType } from '@/services/device/ShareSheet';
import type { Session } from '@/services/storage/session';

import { useLeaveAppGuard } from './useLeaveAppGuard';
import { usePhotoPermission } from './usePhotoPermission';

/** Resolves to whether the action was carried out. */
type SessionAction = (session: Pick<Session, 'id'>) => Promise<boolean>;

type FileColumn = 'imagePath' | 'audioPath';

class MissingFileError extends Error {}

/** Save to Photos, Share image and Export WAV. One runs at a time, and a failure shows a toast instead of rejecting. */
export function useSessionActions() {
  const { photoLibrary, shareSheet } = useServices();
  const store = useSessionStore();
  const { showToast } = useToast();
  const guardLeaveApp = useLeaveAppGuard();
  const requestPhotoPermission = usePhotoPermission();
  const isBusyRef = useRef(false);

  /** Reads the row again, because the paths of a session change while it is being received. */
  async function createCopyUri(id: string, column: FileColumn): Promise<string> {
    const session = await store.getSession(id);
    const path = session?.[column];
    if (!path || !store.hasFile(path)) throw new MissingFileError(`Session ${id} has no file at ${column}`);
    return store.createShareUri(session, path);
  }

  async function shareFile(id: string, column: FileColumn, mimeType: SharedMimeType): Promise<boolean> {
    const isShared = await guardLeaveApp(async () => {
      await shareSheet.shareFile(await createCopyUri(id, column), mimeType);
      return true;
    });
    return isShared === true;
  }

  async function saveImage(id: string): Promise<boolean> {
    if (!(await requestPhotoPermission())) return false;
    await photoLibrary.saveImage(await createCopyUri(id, 'imagePath'));
    showToast({ kind: 'success', title: 'Saved to Photos' });
    return true;
  }

  async function shareAudio(id: string): Promise<boolean> {
    if (!(await shareFile(id, 'audioPath', 'audio/wav'))) return false;
    if ((await store.getSession(id))?.direction === 'tx') {
      await store
        .updateStatus(id, 'exported')
        .catch(() => showToast(createStorageToast('History could not record the export.')));
    }
    return true;
  }

  async function runAction(failureTitle: string, action: () => Promise<boolean>): Promise<boolean> {
    if (isBusyRef.current) return false;
    isBusyRef.current = true;
    try {
      return await action();
    } catch (error) {
      const description =
        error instanceof MissingFileError
          ? 'Its file is no longer on this phone.'
          : 'Check that the phone has free space, then try again.';
      showToast({ kind: 'error', title: failureTitle, description });
      return false;
    } finally {
      isBusyRef.current = false;
    }
  }

  const saveToPhotos: SessionAction = ({ id }) => runAction('Couldn’t save the image', () => saveImage(id));
  const shareImage: SessionAction = ({ id }) =>
    runAction('Couldn’t share the image', () => shareFile(id, 'imagePath', 'image/png'));
  const exportWav: SessionAction = ({ id }) => runAction('Couldn’t export the audio', () => shareAudio(id));
  return { saveToPhotos, shareImage, exportWav };
}
