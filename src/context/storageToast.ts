import { STORAGE_ERROR_TITLE } from '@/text/messages';

import type { ToastMessage } from './ToastContext';

/** The toast for any failed write. `description` says what that means for the user's data. */
export function createStorageToast(description = 'Free up some space and try again.'): ToastMessage {
  return { kind: 'error', title: STORAGE_ERROR_TITLE, description };
}
