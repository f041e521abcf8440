import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';

import { useLeaveAppGuard } from './useLeaveAppGuard';

/** Returns a function that obtains add-only access to Photos, or explains in a toast why it could not. */
export function usePhotoPermission(): () => Promise<boolean> {
  const { photoLibrary, systemSettings } = useServices();
  const { showToast } = useToast();
  const guardLeaveApp = useLeaveAppGuard();

  return async function requestPhotoPermission() {
    if (await photoLibrary.hasPermission()) return true;
    const isGranted = await guardLeaveApp(() => photoLibrary.requestPermission());
    if (isGranted === false) {
      showToast({
        kind: 'error',
        title: 'Photos access is off',
        description: 'Turn it on to save images.',
        action: { label: 'Settings', onPress: () => void systemSettings.open() },
      });
    }
    return isGranted === true;
  };
}
