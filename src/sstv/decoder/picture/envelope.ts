/**
 * An SSTV signal has a constant amplitude, so any variation of its envelope comes from noise, echo or interference.
 * That gives a measure of signal quality that needs no knowledge of the picture.
 */
import type { ComplexSignal } from '../../dsp/complexSignal';

/** 16 ms: short enough that fading does not count as variation. */
export const SEGMENT_SIZE = 64;
/** Keeps divisions finite in digital silence. It is far below the power of any audible signal. */
export const MIN_POWER = 1e-24;
/** The relative variance of a clean signal, which the band limit alone causes. */
export const CLEAN_VARIANCE = 0.001;

/** Statistics of the magnitude in each whole segment of a signal. */
export interface Envelope {
  means: number[];
  variances: number[];
  /** Variance over squared mean: from 0.001 for a clean signal to about 0.27 for noise alone. */
  relativeVariances: number[];
}

export function measureEnvelope({ real, imag }: ComplexSignal): Envelope {
  const { sqrt, max } = Math;
  const envelope: Envelope = { means: [], variances: [], relativeVariances: [] };
  for (let end = SEGMENT_SIZE; end <= real.length; end += SEGMENT_SIZE) {
    let magnitudeSum = 0;
    let powerSum = 0;
    for (let index = end - SEGMENT_SIZE; index < end; index++) {
      const x = real[index];
      const y = imag[index];
      const power = x * x + y * y;
      powerSum += power;
      magnitudeSum += sqrt(power);
    }
    const mean = magnitudeSum / SEGMENT_SIZE;
    const variance = max(0, powerSum / SEGMENT_SIZE - mean * mean);
    envelope.means.push(mean);
    envelope.variances.push(variance);
    envelope.relativeVariances.push(variance / (mean * mean + MIN_POWER) + CLEAN_VARIANCE);
  }
  return envelope;
}
