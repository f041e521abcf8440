import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { durationsMs } from '@/constants/theme';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export interface ToastMessage {
  kind: 'success' | 'info' | 'error';
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
}

interface ToastActions {
  /** Shows `message` in place of the current toast. */
  showToast: (message: ToastMessage) => void;
  hideToast: () => void;
}

const ToastActionsContext = createContext<ToastActions | null>(null);
const ToastMessageContext = createContext<ToastMessage | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const actions = useMemo<ToastActions>(
    // The copy restarts the timeout when the same message object is shown again.
    () => ({ showToast: (nextMessage) => setMessage({ ...nextMessage }), hideToast: () => setMessage(null) }),
    [],
  );

  useEffect(() => {
    if (message === null) return;
    const timeout = setTimeout(actions.hideToast, durationsMs.toast);
    return () => clearTimeout(timeout);
  }, [message, actions]);

  return (
    <ToastActionsContext value={actions}>
      <ToastMessageContext value={message}>{children}</ToastMessageContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastActionsContext, 'ToastProvider');
}

export function useToastMessage(): ToastMessage | null {
  return use(ToastMessageContext);
}
