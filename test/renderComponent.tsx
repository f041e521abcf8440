import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SheetHost } from '@/components/ui/SheetHost';
import { Toast } from '@/components/ui/Toast';
import { ConfirmProvider } from '@/context/ConfirmContext';
import { HapticsProvider } from '@/context/HapticsContext';
import { ServicesContext } from '@/context/ServicesContext';
import { ToastProvider } from '@/context/ToastContext';

import { createFakeServices } from './fakes/createFakeServices';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `element` with the providers of the shared components, but without routes or storage. */
export function renderComponent(element: ReactElement) {
  jest.useFakeTimers();
  const services = createFakeServices();
  const Providers = ({ children }: PropsWithChildren) => (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <ServicesContext value={services}>
        <HapticsProvider>
          <ToastProvider>
            <ConfirmProvider>
              <SheetHost overlay={<Toast bottomOffset={0} />}>
                {children}
                <ConfirmSheet />
              </SheetHost>
            </ConfirmProvider>
          </ToastProvider>
        </HapticsProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
  render(element, { wrapper: Providers });
  return services;
}
