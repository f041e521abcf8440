import { countSamples, SAMPLE_RATE } from './audio';

/** Three early reflections and a short tail, 7 dB below the direct sound in total: a phone on a desk. */
const REFLECTIONS = [
  { delayMs: 1.9, gain: 0.26 },
  { delayMs: 5.3, gain: -0.22 },
  { delayMs: 11.1, gain: 0.18 },
  { delayMs: 23.7, gain: -0.15 },
  { delayMs: 41.3, gain: 0.12 },
  { delayMs: 77.9, gain: -0.08 },
];

export function addEcho(samples: Float32Array, sampleRate = SAMPLE_RATE): Float32Array {
  const output = samples.slice();
  for (const { delayMs, gain } of REFLECTIONS) {
    const delay = countSamples(delayMs / 1000, sampleRate);
    for (let index = delay, count = samples.length; index < count; index++)
      output[index] += gain * samples[index - delay];
  }
  return output;
}
