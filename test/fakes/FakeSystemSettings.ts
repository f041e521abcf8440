import type { SystemSettings } from '@/services/device/SystemSettings';

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  async open(): Promise<void> {
    this.openCount++;
  }
}
