import type { PcmSource } from '../device/PcmSource';
import type { PhotoLibrary } from '../device/PhotoLibrary';
import type { SessionStore } from '../storage/SessionStore';
import type { SettingsStore } from '../storage/SettingsStore';

export interface ReceiverDependencies {
  pcmSource: PcmSource;
  photoLibrary: PhotoLibrary;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
}
