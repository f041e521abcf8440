import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/device/expo/createDeviceServices';

import { createSamplePcmSource } from './receive/scenarios';

const services = { ...createDeviceServices(), pcmSource: createSamplePcmSource(null) };

/** The real app, except that it hears sample transmissions instead of the microphone. */
export default function PhoneApp() {
  return <AppRoot services={services} />;
}
