/** A Robot 36 transmission of the test card, in pieces that a test can play one after another. */
import { PNG } from 'pngjs';

import { getMode } from '@/sstv/modes';
import { convertToPcm16, createWavHeader, getPcm16Bytes } from '@/sstv/wav';

import { concatenateAudio, countSamples, SAMPLE_RATE, synthesizeTones } from '../signals/audio';
import { createStandardHeader, encodeTestCard, getLineStartS } from '../signals/transmissions';

const MODE = getMode('robot36');
const TRANSMISSION = encodeTestCard({ modeId: MODE.id });

export function createHeader(options?: { hasParityError: boolean }): Float32Array {
  return synthesizeTones(createStandardHeader(MODE.id, options));
}

/** Returns the audio of rows `startRow` to `endRow`, exclusive. */
export function createRows(startRow = 0, endRow = MODE.height): Float32Array {
  return TRANSMISSION.slice(...[startRow, endRow].map((row) => countSamples(getLineStartS(MODE.id, row))));
}

/** Returns silence in place of those rows. */
export function createFade(startRow: number, endRow = MODE.height): Float32Array {
  return createRows(startRow, endRow).fill(0);
}

export function createWav(...parts: Float32Array[]): Uint8Array {
  const pcm = convertToPcm16(concatenateAudio(...parts));
  return Buffer.concat([createWavHeader(SAMPLE_RATE, pcm.length), getPcm16Bytes(pcm)]);
}

/** Decodes the PNG of a received picture. */
export function decodePicture(png: Uint8Array) {
  const { width, height, data } = PNG.sync.read(Buffer.from(png));
  return { mode: MODE, width, height, pixels: data };
}
