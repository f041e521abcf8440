import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { AppState } from 'react-native';

import { useTransmitter } from '@/context/TransmitContext';
import type { Session } from '@/services/storage/session';

/**
 * Returns a function that stores the generated audio as a session and then runs `action` on it. Leaving the screen or
 * the app meanwhile, or a newer call, cancels `action`: audio that started later could key a radio unexpectedly.
 */
export function useTransmissionAction() {
  const transmitter = useTransmitter();
  const requestRef = useRef<AbortController>(null);

  useFocusEffect(
    useCallback(() => {
      const cancelRequest = () => requestRef.current?.abort();
      const subscription = AppState.addEventListener('change', cancelRequest);
      return () => {
        subscription.remove();
        cancelRequest();
      };
    }, []),
  );

  return async function runAction(action: (session: Session) => Promise<unknown>): Promise<void> {
    const request = new AbortController();
    requestRef.current?.abort();
    requestRef.current = request;
    const session = await transmitter.ensureSession();
    if (session && !request.signal.aborted) await action(session);
  };
}
