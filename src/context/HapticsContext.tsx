import { createContext, useState, type PropsWithChildren } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { SuppressibleHaptics } from '@/services/SuppressibleHaptics';

import { useServices } from './ServicesContext';

const HapticsContext = createContext<SuppressibleHaptics | null>(null);

export function HapticsProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [haptics] = useState(() => new SuppressibleHaptics(services.haptics));
  return <HapticsContext value={haptics}>{children}</HapticsContext>;
}

export function useHaptics(): SuppressibleHaptics {
  return useRequiredContext(HapticsContext, 'HapticsProvider');
}
