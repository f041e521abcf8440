import type { KeepAwake } from '@/services/device/KeepAwake';

export class FakeKeepAwake implements KeepAwake {
  lockCount = 0;

  acquireLock(): () => void {
    this.lockCount++;
    return () => void this.lockCount--;
  }
}
