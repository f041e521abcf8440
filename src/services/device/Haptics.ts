export type HapticKind = 'selection' | 'lightImpact' | 'mediumImpact' | 'success' | 'warning' | 'error';

/** The vibration motor. Screens reach it through `useHaptics`, which can suppress it. */
export interface Haptics {
  trigger(kind: HapticKind): void;
}
