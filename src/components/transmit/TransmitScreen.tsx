import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useTransmitState, useTransmitter } from '@/context/TransmitContext';

import { FramingScreen } from './FramingScreen';
import { OutputScreen } from './OutputScreen';

/** Re-encode opens `/transmit?sessionId=ID`. The parameter is then cleared, so that the same link works again. */
function useReencodeParameter(): void {
  const transmitter = useTransmitter();
  const router = useRouter();
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();

  useEffect(() => {
    if (!sessionId) return;
    void transmitter.loadSession(sessionId);
    router.setParams({ sessionId: undefined });
  }, [sessionId, transmitter, router]);
}

export function TransmitScreen() {
  const transmission = useTransmitState((state) => state.transmission);
  useReencodeParameter();
  return transmission ? <OutputScreen transmission={transmission} /> : <FramingScreen />;
}
