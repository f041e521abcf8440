/** Detects a strong sync pulse of any mode, without knowing its period. */
import type { ToneMeter } from '../ToneMeter';
import { measureSyncProfile } from '../tracking/syncProfile';
import { getSyncGeometry } from '../tracking/syncTrain';

/** No mode's pulse is shorter than Martin's, so this filter lies inside the pulses of all. */
const GEOMETRY = getSyncGeometry('martin1');
export const PROBE_LENGTH = GEOMETRY.period;
/** A pulse at 4 dB SNR reaches this ratio, and noise about once in ten minutes. */
const MIN_PULSE_RATIO = 0.72;
/** Excludes a steady tone. */
const MIN_PULSE_SCORE = 4;

/** Returns whether a pulse ends in the `PROBE_LENGTH` samples from `startIndex`. */
export function probeSyncPulse(meter: ToneMeter, startIndex: number, offsetHz: number): boolean {
  const { ratios, scorePerRatio } = measureSyncProfile(meter, GEOMETRY, startIndex + PROBE_LENGTH / 2, offsetHz);
  const minRatio = Math.max(MIN_PULSE_RATIO, MIN_PULSE_SCORE / scorePerRatio);
  return ratios.some((ratio) => ratio >= minRatio);
}
