import { createWavHeader, WAV_BYTES_PER_SAMPLE, WAV_HEADER_BYTE_COUNT } from '@/sstv/wav';

import type { FileStore } from '../device/FileStore';

/** Counts whole samples by the file's length, whatever its header says. An absent file has none. */
export function countWavSamples(fileStore: FileStore, path: string): number {
  const dataByteCount = (fileStore.getByteCount(path) ?? 0) - WAV_HEADER_BYTE_COUNT;
  return Math.max(0, Math.floor(dataByteCount / WAV_BYTES_PER_SAMPLE));
}

/** Makes the header match the file's length. Returns false when the file is absent or has no samples. */
export function repairWavHeader(fileStore: FileStore, path: string, sampleRate: number): boolean {
  const sampleCount = countWavSamples(fileStore, path);
  if (sampleCount > 0) fileStore.writeAt(path, 0, createWavHeader(sampleRate, sampleCount));
  return sampleCount > 0;
}
