/**
 * Maps spectra to display intensities. A radio across a table is 20 dB or more below full scale at the microphone,
 * which a fixed range would draw almost black, so the top of the range follows the strongest recent tone.
 */

const RANGE_DB = 48;
const MAX_CEILING_DBFS = -2;
/** Keeps the noise of a quiet room near the bottom of the range. */
const MIN_CEILING_DBFS = -26;
/** Slow enough for a fade to show as one. */
const CEILING_DECAY_DB_PER_SPECTRUM = 0.02;

export class SpectrumScaler {
  private ceilingDbfs = MIN_CEILING_DBFS;

  /** Returns an intensity from 0 to 1 for each level of `spectrumDbfs`. */
  computeIntensities(spectrumDbfs: Float32Array): Float32Array {
    const binCount = spectrumDbfs.length;
    let peakDbfs = Math.max(this.ceilingDbfs - CEILING_DECAY_DB_PER_SPECTRUM, MIN_CEILING_DBFS);
    for (let index = 0; index < binCount; index++) {
      if (spectrumDbfs[index] > peakDbfs) peakDbfs = spectrumDbfs[index];
    }
    this.ceilingDbfs = Math.min(peakDbfs, MAX_CEILING_DBFS);

    const floorDbfs = this.ceilingDbfs - RANGE_DB;
    const intensities = new Float32Array(binCount);
    for (let index = 0; index < binCount; index++) {
      const intensity = (spectrumDbfs[index] - floorDbfs) / RANGE_DB;
      if (intensity > 0) intensities[index] = intensity < 1 ? intensity : 1;
    }
    return intensities;
  }
}
