import { computeWavByteCount, createWavHeader, getPcm16Bytes } from '@/sstv/wav';

import type { FileStore } from '../device/FileStore';

/** A WAV that is streamed to a temporary file, which a session may then take over. A failed write throws. */
export class WavDraft {
  private currentPath: string;
  private sampleCount = 0;

  constructor(
    private readonly fileStore: FileStore,
    private readonly draftPath: string,
    private readonly sampleRate: number,
  ) {
    this.currentPath = draftPath;
    try {
      fileStore.createFile(draftPath, createWavHeader(sampleRate, 0));
    } catch (error) {
      this.discard();
      throw error;
    }
  }

  get path(): string {
    return this.currentPath;
  }

  append(pcm: Int16Array): void {
    this.fileStore.writeAt(this.currentPath, computeWavByteCount(this.sampleCount), getPcm16Bytes(pcm));
    this.sampleCount += pcm.length;
  }

  /** Makes the header declare the samples appended so far. */
  writeHeader(): void {
    this.fileStore.writeAt(this.currentPath, 0, createWavHeader(this.sampleRate, this.sampleCount));
  }

  /** Later writes follow the file to `path`. */
  moveTo(path: string): void {
    if (path === this.currentPath) return;
    this.fileStore.moveFile(this.currentPath, path);
    this.currentPath = path;
  }

  /** Deletes the temporary file. A file that has moved into a session stays. */
  discard(): void {
    this.fileStore.deleteFile(this.draftPath);
  }
}
