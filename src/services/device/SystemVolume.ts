export interface SystemVolume {
  /** Resolves to the media volume from 0 to 1, or to null in a build that cannot read it. */
  getVolume(): Promise<number | null>;
}
