/** Builds and compares complex baseband signals, for tests of the stages behind the front end. */
import { BASEBAND_RATE, STEP_SAMPLE_COUNT } from '@/sstv/decoder/baseband';
import { Downconverter } from '@/sstv/decoder/Downconverter';
import { BLOCK_SIZE } from '@/sstv/decoder/picture/conditioning/block';
import { ComplexRingBuffer } from '@/sstv/dsp/ComplexRingBuffer';
import {
  copySignal,
  createComplexSignal,
  createSignalView,
  shiftFrequency,
  type ComplexSignal,
} from '@/sstv/dsp/complexSignal';
import { CENTER_HZ } from '@/sstv/tones';

import { SAMPLE_RATE } from './audio';
import { createRandom, drawGaussian } from './random';

export function convertToBaseband(samples: Float32Array, sampleRate = SAMPLE_RATE): ComplexSignal {
  const signal = createComplexSignal(Math.ceil((samples.length * BASEBAND_RATE) / sampleRate) + STEP_SAMPLE_COUNT);
  let length = 0;
  const converter = new Downconverter(sampleRate, (real, imag) => {
    copySignal({ real, imag }, signal, length);
    length += real.length;
  });
  converter.pushSamples(samples);
  converter.flush();
  return createSignalView(signal, 0, length);
}

export function createRingBuffer({ real, imag }: ComplexSignal): ComplexRingBuffer {
  const buffer = new ComplexRingBuffer(real.length);
  buffer.append(real, imag, real.length);
  return buffer;
}

export function createGaussianValues(length: number, deviation: number, seed: number): Float32Array {
  const random = createRandom(seed);
  return new Float32Array(length).map(() => deviation * drawGaussian(random));
}

/** Returns the baseband of an audio tone with amplitude 1. `noiseDeviation` applies to each of its two parts. */
export function createBasebandTone(frequencyHz: number, length: number, noiseDeviation = 0): ComplexSignal {
  const real = createGaussianValues(length, noiseDeviation, 1).map((value) => value + 1);
  const signal = { real, imag: createGaussianValues(length, noiseDeviation, 2) };
  shiftFrequency(signal, (2 * Math.PI * (frequencyHz - CENTER_HZ)) / BASEBAND_RATE, signal);
  return signal;
}

/** Returns the whole blocks of `input` after `processBlock`, advanced by that stage's `delay`. */
export function processBlocks(
  input: ComplexSignal,
  processBlock: (block: ComplexSignal) => void,
  delay = 0,
): ComplexSignal {
  const length = input.real.length - (input.real.length % BLOCK_SIZE);
  const output = { real: input.real.slice(), imag: input.imag.slice() };
  for (let start = 0; start < length; start += BLOCK_SIZE) processBlock(createSignalView(output, start, BLOCK_SIZE));
  return createSignalView(output, delay, length - delay);
}

/** Returns the power of `expected` in `actual` over that of everything else, in dB, from `startS` on. */
export function measureSnrDb(actual: ComplexSignal, expected: ComplexSignal, startS = 0): number {
  const end = Math.min(actual.real.length, expected.real.length);
  let correlationX = 0;
  let correlationY = 0;
  let actualEnergy = 0;
  let expectedEnergy = 0;
  for (let index = Math.round(startS * BASEBAND_RATE); index < end; index++) {
    correlationX += actual.real[index] * expected.real[index] + actual.imag[index] * expected.imag[index];
    correlationY += actual.imag[index] * expected.real[index] - actual.real[index] * expected.imag[index];
    actualEnergy += actual.real[index] ** 2 + actual.imag[index] ** 2;
    expectedEnergy += expected.real[index] ** 2 + expected.imag[index] ** 2;
  }
  const signalEnergy = (correlationX ** 2 + correlationY ** 2) / expectedEnergy;
  return 10 * Math.log10(signalEnergy / Math.abs(actualEnergy - signalEnergy));
}
