export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Several locks may be held at once. */
  acquireLock(): () => void;
}
