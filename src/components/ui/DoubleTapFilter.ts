const MAX_INTERVAL_MS = 300;
const MAX_DISTANCE = 20;

export interface Tap {
  controlId: string;
  timeMs: number;
  /** Null for a screen reader's activation. Its time is the system's, which a slow render does not delay. */
  touch: { x: number; y: number; timeMs: number } | null;
}

function isWithinInterval(first: { timeMs: number }, second: { timeMs: number }): boolean {
  return Math.abs(second.timeMs - first.timeMs) < MAX_INTERVAL_MS;
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  if (first.controlId === second.controlId && isWithinInterval(first, second)) return true;
  if (first.touch === null || second.touch === null) return false;
  const distance = Math.hypot(second.touch.x - first.touch.x, second.touch.y - first.touch.y);
  return distance < MAX_DISTANCE && isWithinInterval(first.touch, second.touch);
}

/** Rejects the second half of a double tap, also when the first half put another control under the finger. */
export class DoubleTapFilter {
  private acceptedTap: Tap | null = null;

  acceptTap(tap: Tap): boolean {
    if (this.acceptedTap !== null && isDoubleTap(this.acceptedTap, tap)) return false;
    this.acceptedTap = tap;
    return true;
  }
}
