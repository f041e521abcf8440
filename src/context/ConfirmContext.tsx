import { createContext, use, useCallback, useRef, useState, type PropsWithChildren } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { useHaptics } from './HapticsContext';

export interface ConfirmOptions {
  title: string;
  /** Names the subject, as in "Martin M1 · Today, 09:18". */
  subtitle?: string;
  message: string;
  imageUri?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends ConfirmOptions {
  respond: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);
const PendingConfirmationContext = createContext<PendingConfirmation | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const haptics = useHaptics();
  const [pendingConfirmation, setPendingConfirmation] = useState<PendingConfirmation | null>(null);
  const resolvePreviousRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        resolvePreviousRef.current?.(false);
        resolvePreviousRef.current = resolve;
        if (options.isDestructive) haptics.trigger('warning');
        const respond = (isConfirmed: boolean) => {
          setPendingConfirmation(null);
          resolve(isConfirmed);
        };
        setPendingConfirmation({ ...options, respond });
      }),
    [haptics],
  );

  return (
    <ConfirmContext value={confirm}>
      <PendingConfirmationContext value={pendingConfirmation}>{children}</PendingConfirmationContext>
    </ConfirmContext>
  );
}

/** Returns a function that asks in a sheet. Dismissing the sheet, or asking again, resolves to false. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function usePendingConfirmation(): PendingConfirmation | null {
  return use(PendingConfirmationContext);
}
