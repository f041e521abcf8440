import type { HapticKind, Haptics } from './device/Haptics';

/** Haptics that can be suppressed while a picture is received or played, because the motor disturbs the audio. */
export class SuppressibleHaptics implements Haptics {
  private readonly suppressions = new Set<symbol>();

  constructor(private readonly haptics: Haptics) {}

  trigger(kind: HapticKind): void {
    if (this.suppressions.size === 0) this.haptics.trigger(kind);
  }

  /** Drops every haptic until the returned function is called. */
  suppress(): () => void {
    const suppression = Symbol();
    this.suppressions.add(suppression);
    return () => void this.suppressions.delete(suppression);
  }
}
