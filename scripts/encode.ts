/** Runs the app's encoder on a PNG of the mode's size, and writes the transmission as a WAV file. */
import { readFileSync, writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { WaveFile } from 'wavefile';

import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '@/sstv/decoder/Downconverter';
import { SstvEncoder } from '@/sstv/encoder/SstvEncoder';
import { MODE_IDS, MODES, type Mode } from '@/sstv/modes';
import { MAX_LEVEL } from '@/sstv/tones';

function parseMode(modeId: string): Mode {
  const mode = MODES.find(({ id }) => id === modeId);
  if (!mode) throw new Error(`MODE_ID is "${modeId}", but must be one of ${MODE_IDS.join(', ')}`);
  return mode;
}

function parseSampleRate(text: string): number {
  const sampleRate = Number(text);
  if (!Number.isInteger(sampleRate) || sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw new Error(`SAMPLE_RATE is "${text}", but must be an integer from ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}`);
  }
  return sampleRate;
}

function readPng(inputPath: string): PNG {
  try {
    return PNG.sync.read(readFileSync(inputPath));
  } catch (error) {
    throw new Error(`cannot read ${inputPath} as PNG: ${(error as Error).message}`, { cause: error });
  }
}

/** Returns RGBA with transparency flattened to black, as in the app. */
function readPixels(inputPath: string, mode: Mode): Uint8Array {
  const { width, height, data } = readPng(inputPath);
  if (width !== mode.width || height !== mode.height) {
    throw new Error(`${inputPath} is ${width}x${height}, but ${mode.id} needs ${mode.width}x${mode.height}`);
  }
  return Uint8Array.from(data, (level, index) => {
    const alpha = data[index - (index % 4) + 3];
    return Math.round((level * alpha) / MAX_LEVEL);
  });
}

function encodeFile(mode: Mode, inputPath: string, outputPath: string, sampleRate: number): void {
  const encoder = new SstvEncoder(mode, readPixels(inputPath, mode), sampleRate);
  const pcm = new Int16Array(encoder.sampleCount);
  encoder.read(pcm);
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRate, '16', pcm);
  writeFileSync(outputPath, wav.toBuffer());
}

try {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 4)
    throw new Error('usage: npm run -s encode -- MODE_ID INPUT.png OUTPUT.wav SAMPLE_RATE');
  const [modeId, inputPath, outputPath, sampleRate] = commandArguments;
  encodeFile(parseMode(modeId), inputPath, outputPath, parseSampleRate(sampleRate));
} catch (error) {
  console.error(`encode: ${(error as Error).message}`);
  process.exitCode = 1;
}
