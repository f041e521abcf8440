import type { HapticKind, Haptics } from '@/services/device/Haptics';

export class FakeHaptics implements Haptics {
  readonly triggeredKinds: HapticKind[] = [];

  trigger(kind: HapticKind): void {
    this.triggeredKinds.push(kind);
  }
}
