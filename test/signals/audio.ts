/** Builds and edits test audio. The default rate is the decoder's lowest, which keeps tests quick. */
import { createTone, type ToneRun } from '@/sstv/encoder/toneSequence';
import { ToneSynthesizer } from '@/sstv/encoder/ToneSynthesizer';
import { sumDurationsMs } from '@/sstv/modes';

import { createRandom, drawGaussian } from './random';

export const SAMPLE_RATE = 8000;
export const AMPLITUDE = 0.25;
const SNR_BANDWIDTH_HZ = 2500;

export function countSamples(durationS: number, sampleRate = SAMPLE_RATE): number {
  return Math.round(durationS * sampleRate);
}

export function synthesizeTones(runs: ToneRun[], sampleRate = SAMPLE_RATE): Float32Array {
  const samples = new Float32Array(countSamples(sumDurationsMs(runs) / 1000, sampleRate));
  new ToneSynthesizer(runs, sampleRate, AMPLITUDE).read(samples);
  return samples;
}

export function createCarrier(frequencyHz: number, durationS: number): Float32Array {
  return synthesizeTones([createTone(frequencyHz, durationS * 1000)]);
}

export function createSilence(durationS: number, sampleRate = SAMPLE_RATE): Float32Array {
  return new Float32Array(countSamples(durationS, sampleRate));
}

export function concatenateAudio(...parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((count, part) => count + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

/** Replaces `durationS` of `samples`, from `startS` on, with `replacement`. The default drops that audio. */
export function spliceAudio(
  samples: Float32Array,
  startS: number,
  durationS: number,
  replacement = createSilence(0),
): Float32Array {
  const startIndex = countSamples(startS);
  return concatenateAudio(
    samples.subarray(0, startIndex),
    replacement,
    samples.subarray(startIndex + countSamples(durationS)),
  );
}

export function muteAudio(samples: Float32Array, startS: number, durationS: number): Float32Array {
  return spliceAudio(samples, startS, durationS, createSilence(durationS));
}

/** Adds `other` from `startS` on. The result is long enough for both. */
export function mixAudio(
  samples: Float32Array,
  other: Float32Array,
  { startS = 0, gainDb = 0, sampleRate = SAMPLE_RATE } = {},
): Float32Array {
  const offset = countSamples(startS, sampleRate);
  const gain = 10 ** (gainDb / 20);
  const mixed = new Float32Array(Math.max(samples.length, offset + other.length));
  mixed.set(samples);
  for (let index = 0, count = other.length; index < count; index++) mixed[offset + index] += gain * other[index];
  return mixed;
}

/** Adds white noise. `snrDb` is that of a tone of `AMPLITUDE`, in 2500 Hz. */
export function addNoise(
  samples: Float32Array,
  snrDb: number,
  { seed = 1, sampleRate = SAMPLE_RATE } = {},
): Float32Array {
  const random = createRandom(seed);
  const noisePower = (AMPLITUDE ** 2 / 2) * 10 ** (-snrDb / 10) * (sampleRate / 2 / SNR_BANDWIDTH_HZ);
  const deviation = Math.sqrt(noisePower);
  return samples.map((sample) => sample + deviation * drawGaussian(random));
}
