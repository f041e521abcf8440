import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../KeepAwake';

/** Both native modules keep the screen on while their set of tags is not empty, so each lock has its own tag. */
export class ExpoKeepAwake implements KeepAwake {
  private nextLockId = 0;

  acquireLock(): () => void {
    const tag = `lock-${this.nextLockId++}`;
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  }
}
