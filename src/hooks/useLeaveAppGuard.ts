import { useCallback } from 'react';
import { Platform } from 'react-native';

import { APP_NAME } from '@/constants/app';
import { useConfirm, type ConfirmOptions } from '@/context/ConfirmContext';
import { useReceiver } from '@/context/ReceiverContext';
import { isPictureArriving } from '@/services/receive/receiverState';

const CONFIRM_OPTIONS: ConfirmOptions = {
  title: 'Stop receiving?',
  message: `A picture is still arriving, and ${APP_NAME} can’t listen while another screen is open. The rest of the picture will be missed.`,
  confirmLabel: 'Stop and continue',
  cancelLabel: 'Keep receiving',
};

/**
 * Returns a wrapper for an action that opens system UI, such as the share sheet or the photo picker. Android treats
 * that as leaving the app, so the wrapper asks first while a picture is arriving and listens again afterwards.
 * It resolves to undefined when the user declines.
 */
export function useLeaveAppGuard() {
  const receiver = useReceiver();
  const confirm = useConfirm();

  return useCallback(
    async <Result>(action: () => Promise<Result>): Promise<Result | undefined> => {
      if (Platform.OS !== 'android' || receiver.getState().phase === 'idle') return action();
      if (isPictureArriving(receiver.getState()) && !(await confirm(CONFIRM_OPTIONS))) return undefined;

      await receiver.stop();
      try {
        return await action();
      } finally {
        void receiver.start();
      }
    },
    [receiver, confirm],
  );
}
