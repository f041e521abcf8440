import { use } from 'react';

import { AppRoot } from '@/AppRoot';

import { createBrowserServices } from './browserServices';
import { PhoneFrame } from './PhoneFrame';
import './transmit/textInputPolyfill';

const MAX_PHONE_WIDTH = 600;

const scenarioName = new URLSearchParams(location.search).get('scenario');
const servicesReady = innerWidth <= MAX_PHONE_WIDTH ? createBrowserServices(scenarioName) : null;

/** The app, or in a wide window a frame that loads this page again at the size of a phone. */
export default function BrowserApp() {
  return servicesReady ? <AppRoot services={use(servicesReady)} /> : <PhoneFrame scenarioName={scenarioName} />;
}
