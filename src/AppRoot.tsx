import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services/Services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
