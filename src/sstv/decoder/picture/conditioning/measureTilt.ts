import type { ComplexSignal } from '../../../dsp/complexSignal';
import { clamp, computeMean, computeMedian } from '../../../dsp/listMath';
import { CENTER_HZ } from '../../../tones';
import { BASEBAND_RATE } from '../../baseband';
import { MIN_POWER } from '../envelope';

/** 4 ms: averages out most noise, and still fits within a sync pulse. */
const TONE_SIZE = 16;
/** Tones further than this from the centre are noise, even on a mistuned signal. */
const MAX_DEVIATION_HZ = 1000;
/** In nepers. Tones further than this from the median amplitude are static crashes or dropouts. */
const MAX_LOG_AMPLITUDE_ERROR = 0.8;
/** Added to the variance of the log frequency, so that a block with only one tone reports no tilt. */
const FREQUENCY_VARIANCE_FLOOR = 0.002;

interface Tone {
  logAmplitude: number;
  logFrequency: number;
}

/** Returns the slope of log amplitude against log frequency: 0 for a flat channel, and −1 after de-emphasis. */
export function measureTilt(signal: ComplexSignal): number {
  const allTones: Tone[] = [];
  for (let start = 0; start + TONE_SIZE < signal.real.length; start += TONE_SIZE)
    allTones.push(measureTone(signal, start));
  const medianLogAmplitude = computeMedian(allTones.map((tone) => tone.logAmplitude));
  const tones = allTones.filter((tone) => Math.abs(tone.logAmplitude - medianLogAmplitude) < MAX_LOG_AMPLITUDE_ERROR);
  const meanLogFrequency = computeMean(tones.map((tone) => tone.logFrequency));
  const covariance = computeMean(tones.map((tone) => (tone.logFrequency - meanLogFrequency) * tone.logAmplitude));
  const variance = computeMean(tones.map((tone) => (tone.logFrequency - meanLogFrequency) ** 2));
  return covariance / (variance + FREQUENCY_VARIANCE_FLOOR);
}

function measureTone({ real, imag }: ComplexSignal, start: number): Tone {
  let previousX = real[start];
  let previousY = imag[start];
  let energy = MIN_POWER;
  let rotationX = 0;
  let rotationY = 0;
  for (let index = start + 1, last = start + TONE_SIZE; index <= last; index++) {
    const x = real[index];
    const y = imag[index];
    energy += x * x + y * y;
    rotationX += x * previousX + y * previousY;
    rotationY += y * previousX - x * previousY;
    previousX = x;
    previousY = y;
  }
  const basebandHz = (Math.atan2(rotationY, rotationX) * BASEBAND_RATE) / (2 * Math.PI);
  return {
    logAmplitude: Math.log(energy) / 2,
    logFrequency: Math.log(CENTER_HZ + clamp(basebandHz, -MAX_DEVIATION_HZ, MAX_DEVIATION_HZ)),
  };
}
