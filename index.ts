import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/device/expo/createDeviceServices';

// The first `Screen` to mount hides the splash screen.
void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
