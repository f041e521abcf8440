/** Signals that share the band with SSTV, and must not start a picture. Each seed gives other parameters. */
import { createRange } from '@/sstv/dsp/listMath';
import { createTone, type ToneRun } from '@/sstv/encoder/toneSequence';
import { MODES, sumDurationsMs } from '@/sstv/modes';

import { addNoise, AMPLITUDE, countSamples, createSilence, SAMPLE_RATE, synthesizeTones } from './audio';
import { createRandom, drawUniform, type Random } from './random';

type Generator = (durationS: number, random: Random) => Float32Array;

function drawItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}

function repeatTones(durationS: number, createRuns: () => ToneRun[]): Float32Array {
  const runs: ToneRun[] = [];
  for (let elapsedMs = 0; elapsedMs < durationS * 1000;) {
    const nextRuns = createRuns();
    runs.push(...nextRuns);
    elapsedMs += sumDurationsMs(nextRuns);
  }
  return synthesizeTones(runs).subarray(0, countSamples(durationS));
}

const generateNoise: Generator = (durationS, random) =>
  addNoise(createSilence(durationS), 0, { seed: random() * 2 ** 31 });

/** Syllables of a gliding pitch, whose harmonics are shaped by two formants. */
const generateSpeech: Generator = (durationS, random) => {
  const samples = createSilence(durationS);
  for (let start = 0; start < samples.length; start += countSamples(drawUniform(random, 0.12, 0.4))) {
    const length = Math.min(samples.length - start, countSamples(drawUniform(random, 0.06, 0.25)));
    const pitchHz = drawUniform(random, 90, 280);
    const glide = drawUniform(random, -0.2, 0.2) / length;
    const formantsHz = [drawUniform(random, 300, 900), drawUniform(random, 900, 2300)];
    for (let hz = pitchHz; hz < 2800; hz += pitchHz) {
      const gain = AMPLITUDE * Math.max(...formantsHz.map((formantHz) => 1 / (1 + ((hz - formantHz) / 100) ** 2)));
      for (let index = 0; index < length; index++) {
        const phase = (2 * Math.PI * hz * index * (1 + glide * index)) / SAMPLE_RATE;
        samples[start + index] += gain * Math.sin((Math.PI * index) / length) * Math.sin(phase);
      }
    }
  }
  return samples;
};

/** The tones of a header, in random order and with random durations. */
const generateTones: Generator = (durationS, random) => {
  const maxDurationMs = drawItem(random, [60, 300, 3000]);
  return repeatTones(durationS, () => [
    createTone(drawItem(random, [1100, 1200, 1300, 1500, 1900, 2300]), drawUniform(random, 5, maxDurationMs)),
  ]);
};

/** A sawtooth sweep with exactly the line period of a mode. */
const generateSweep: Generator = (durationS, random) => {
  const lowHz = drawUniform(random, 300, 1200);
  const highHz = drawUniform(random, 1900, 3000);
  const frequenciesHz = createRange(0, 500).map((index) => lowHz + ((highHz - lowHz) * index) / 500);
  if (random() < 0.5) frequenciesHz.reverse();
  const durationMs = drawItem(random, MODES).lineMs;
  return repeatTones(durationS, () => [{ frequenciesHz, durationMs }]);
};

/** At 50 baud a character lasts 150 ms, like a line of Robot 36. An idle station sends only start bits. */
const generateRtty: Generator = (durationS, random) => {
  const spaceHz = drawUniform(random, 1000, 1400);
  const markHz = spaceHz + drawItem(random, [170, 450, 850]);
  const markProbability = drawItem(random, [0.5, 1]);
  return repeatTones(durationS, () => [
    createTone(spaceHz, 20),
    ...createRange(0, 5).map(() => createTone(random() < markProbability ? markHz : spaceHz, 20)),
    createTone(markHz, 30),
  ]);
};

/** Lines of 500 ms with a black margin, mistuned so that black is near the sync frequency. */
const generateFax: Generator = (durationS, random) => {
  const blackHz = drawUniform(random, 1100, 1500);
  return repeatTones(durationS, () => [
    createTone(blackHz, 25),
    { frequenciesHz: createRange(0, 300).map(() => blackHz + (random() < 0.1 ? 0 : 800)), durationMs: 475 },
  ]);
};

const GENERATORS = {
  noise: generateNoise,
  speech: generateSpeech,
  tones: generateTones,
  sweep: generateSweep,
  rtty: generateRtty,
  fax: generateFax,
};

export type LookalikeKind = keyof typeof GENERATORS;
export const LOOKALIKE_KINDS = Object.keys(GENERATORS) as LookalikeKind[];

export function createLookalike(kind: LookalikeKind, durationS: number, seed = 1): Float32Array {
  return GENERATORS[kind](durationS, createRandom(seed));
}
