import { useTransmitter } from '@/context/TransmitContext';

import { useLeaveAppGuard } from './useLeaveAppGuard';

/** Returns a function that opens the photo picker for the draft. */
export function useChoosePhoto(): () => Promise<void> {
  const transmitter = useTransmitter();
  const guardLeaveApp = useLeaveAppGuard();
  return () => guardLeaveApp(() => transmitter.choosePhoto());
}
