import type { SystemVolume } from '@/services/device/SystemVolume';

export class FakeSystemVolume implements SystemVolume {
  constructor(public volume: number | null = 1) {}

  async getVolume(): Promise<number | null> {
    return this.volume;
  }
}
