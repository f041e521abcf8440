/** Streams a WAV file through the app's decoder, and writes each kept picture as a PNG beside a `result.json`. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import decodeWav from '@audio/decode-wav';
import { PNG } from 'pngjs';

import { SstvDecoder } from '@/sstv/decoder/SstvDecoder';
import type { DecoderEvent, Picture } from '@/sstv/decoder/types';

/** The microphone delivers buffers of 100 ms. */
const BUFFERS_PER_S = 10;

interface Audio {
  samples: Float32Array;
  sampleRate: number;
}

/** Returns the mean of the file's channels. `wavefile`, which the tests use, misreads extensible float files. */
function readWav(inputPath: string): Audio {
  try {
    const { channelData, sampleRate } = decodeWav(readFileSync(inputPath));
    if (channelData.length === 0) throw new Error('the file has no samples');
    const samples = new Float32Array(channelData[0].length);
    for (const channel of channelData) {
      for (let index = 0; index < samples.length; index++) samples[index] += channel[index] / channelData.length;
    }
    return { samples, sampleRate };
  } catch (error) {
    throw new Error(`cannot read ${inputPath} as WAV: ${(error as Error).message}`, { cause: error });
  }
}

function decodeAudio({ samples, sampleRate }: Audio): DecoderEvent[] {
  const decoder = new SstvDecoder({ sampleRate });
  const bufferLength = Math.round(sampleRate / BUFFERS_PER_S);
  const events: DecoderEvent[] = [];
  for (let start = 0; start < samples.length; start += bufferLength) {
    events.push(...decoder.pushSamples(samples.subarray(start, start + bufferLength)));
  }
  return [...events, ...decoder.flush()];
}

function writePng({ mode, pixels }: Picture, outputPath: string): void {
  const png = new PNG({ width: mode.width, height: mode.height });
  png.data.set(pixels);
  writeFileSync(outputPath, PNG.sync.write(png));
}

function decodeFile(inputPath: string, outputDirectory: string): void {
  const audio = readWav(inputPath);
  const startMs = performance.now();
  const events = decodeAudio(audio);
  const decodeMs = Math.round(performance.now() - startMs);

  mkdirSync(outputDirectory, { recursive: true });
  const images = events
    .filter((event) => event.type === 'pictureEnded')
    .filter(({ outcome }) => outcome !== 'dropped')
    .map(({ picture, outcome }, index) => {
      const file = `${index}.png`;
      writePng(picture, path.join(outputDirectory, file));
      return {
        file,
        modeId: picture.mode.id,
        status: outcome,
        visCode: picture.visCode,
        startS: Number(picture.startS.toFixed(5)),
        linesDecoded: picture.rowCount,
        slantPpm: picture.slantPpm === null ? null : Math.round(picture.slantPpm),
        offsetHz: Math.round(picture.offsetHz),
        snrDb: Math.round(picture.snrDb),
      };
    });
  const unknownVisCount = events.filter((event) => event.type === 'unknownVis').length;
  writeFileSync(
    path.join(outputDirectory, 'result.json'),
    JSON.stringify({ images, unknownVisCount, decodeMs }, null, 2),
  );
}

try {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 2) throw new Error('usage: npm run -s decode -- INPUT.wav OUTPUT_DIRECTORY');
  decodeFile(commandArguments[0], commandArguments[1]);
} catch (error) {
  console.error(`decode: ${(error as Error).message}`);
  process.exitCode = 1;
}
