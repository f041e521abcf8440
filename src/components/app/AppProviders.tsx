import type { PropsWithChildren } from 'react';

import { ConfirmProvider } from '@/context/ConfirmContext';
import { HapticsProvider } from '@/context/HapticsContext';
import { PlaybackProvider } from '@/context/PlaybackContext';
import { ReceiverProvider } from '@/context/ReceiverContext';
import { StorageProvider } from '@/context/StorageContext';
import { ToastProvider } from '@/context/ToastContext';
import { TransmitProvider } from '@/context/TransmitContext';

import { StorageErrorScreen } from './StorageErrorScreen';

/** The app-wide state. Each provider may use those above it. */
export function AppProviders({ children }: PropsWithChildren) {
  return (
    <HapticsProvider>
      <ToastProvider>
        <ConfirmProvider>
          <StorageProvider ErrorScreen={StorageErrorScreen}>
            <ReceiverProvider>
              <PlaybackProvider>
                <TransmitProvider>{children}</TransmitProvider>
              </PlaybackProvider>
            </ReceiverProvider>
          </StorageProvider>
        </ConfirmProvider>
      </ToastProvider>
    </HapticsProvider>
  );
}
