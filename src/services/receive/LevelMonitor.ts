/** Measures the input level. 0 dB is a full-scale sine. */
import { clamp } from '@/sstv/dsp/listMath';

export type LevelRating = 'off' | 'silent' | 'quiet' | 'good' | 'tooLoud';

const METER_RANGE_DB = 60;
/** -42 dB: above the noise of a quiet room, and below a radio at arm's length. */
const QUIET_LEVEL = 0.3;
/** -6 dB: a room's resonances make some tones that much louder than the mean, so they clip. */
export const TOO_LOUD_LEVEL = 0.9;
/** A microphone delivers exact zeros for a moment when it starts, which must not count as silence. */
const SILENCE_TIMEOUT_S = 2;

export class LevelMonitor {
  private energy = 0;
  private sampleCount = 0;
  private silentSampleCount = 0;

  constructor(private readonly sampleRate: number) {}

  /** Returns the meter position of `samples`, from 0 to 1. */
  measureLevel(samples: Float32Array): number {
    const energy = sumSquares(samples);
    this.energy += energy;
    this.sampleCount += samples.length;
    this.silentSampleCount = energy === 0 ? this.silentSampleCount + samples.length : 0;
    return computeLevel(energy, samples.length);
  }

  /** Rates the audio measured since the previous call. */
  takeRating(): LevelRating {
    const level = computeLevel(this.energy, this.sampleCount);
    this.energy = 0;
    this.sampleCount = 0;
    if (this.silentSampleCount >= SILENCE_TIMEOUT_S * this.sampleRate) return 'silent';
    if (level > TOO_LOUD_LEVEL) return 'tooLoud';
    return level < QUIET_LEVEL ? 'quiet' : 'good';
  }
}

function computeLevel(energy: number, sampleCount: number): number {
  if (!(energy > 0)) return 0;
  const levelDb = 10 * Math.log10((2 * energy) / sampleCount);
  return clamp(1 + levelDb / METER_RANGE_DB, 0, 1);
}

function sumSquares(samples: Float32Array): number {
  let sum = 0;
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index];
    sum += sample * sample;
  }
  return sum;
}
