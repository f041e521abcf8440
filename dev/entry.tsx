import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

declare global {
  /** Set by `public/index.html`; undefined on a phone. */
  var canvasKitReady: Promise<void> | undefined;
}

const DevApp = lazy(async () => {
  // In a browser Skia reads the CanvasKit global when it is imported, so the app is imported afterwards.
  await globalThis.canvasKitReady;
  return Platform.OS === 'web' ? import('./BrowserApp') : import('./PhoneApp');
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
