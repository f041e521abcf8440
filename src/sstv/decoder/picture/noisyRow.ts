/** A demodulated scan, with the measurements that tell the denoiser how far to trust each pixel. */
export interface NoisyRow {
  levels: Float32Array;
  /** Noise alone, with the same power and spectrum as the noise in `levels`, but independent of it. */
  noise: Float32Array;
  /** The local noise power relative to the signal's. */
  errorPowers: Float32Array;
}

export function createNoisyRow(width: number): NoisyRow {
  return { levels: new Float32Array(width), noise: new Float32Array(width), errorPowers: new Float32Array(width) };
}

/** The scans of one plane from the top. A scan is undefined until it is demodulated, and when its line has no signal. */
export type ScanPlane = (NoisyRow | undefined)[];
