import type { SstvEncoder } from '@/sstv/encoder/SstvEncoder';

import type { WavDraft } from '../storage/WavDraft';

/** Encoding yields after this long, so that touches and microphone buffers are handled in time. */
const SLICE_MS = 10;
/** The clock is read after each block, which takes about 1 ms on a slow phone. */
const BLOCK_SAMPLE_COUNT = 4096;
/** Bounds the buffer where a slice could encode more. */
const MAX_SLICE_SAMPLE_COUNT = 32 * BLOCK_SAMPLE_COUNT;

/** Encodes into `buffer` for about `SLICE_MS`, and returns the filled part. */
function encodeSlice(encoder: SstvEncoder, buffer: Int16Array): Int16Array {
  const deadlineMs = performance.now() + SLICE_MS;
  let sampleCount = 0;
  let readCount: number;
  do {
    readCount = encoder.read(buffer.subarray(sampleCount, sampleCount + BLOCK_SAMPLE_COUNT));
    sampleCount += readCount;
  } while (readCount > 0 && performance.now() < deadlineMs);
  return buffer.subarray(0, sampleCount);
}

/** Streams the output of `encoder` to `wav`, one slice per task. Once `signal` aborts, it writes nothing more. */
export async function writeWav(
  encoder: SstvEncoder,
  wav: Pick<WavDraft, 'append' | 'writeHeader'>,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const buffer = new Int16Array(MAX_SLICE_SAMPLE_COUNT);
  while (encoder.position < encoder.sampleCount) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) return;
    wav.append(encodeSlice(encoder, buffer));
    onProgress(encoder.position / encoder.sampleCount);
  }
  wav.writeHeader();
}
