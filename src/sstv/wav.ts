/** The app's one audio format: mono 16-bit PCM in a WAV file. */

export const WAV_HEADER_BYTE_COUNT = 44;
export const WAV_BYTES_PER_SAMPLE = 2;
export const PCM16_FULL_SCALE = 32767;

const CHUNK_HEADER_BYTE_COUNT = 8;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

/** Returns the size of a file that holds `sampleCount` samples, header included. */
export function computeWavByteCount(sampleCount: number): number {
  return WAV_HEADER_BYTE_COUNT + sampleCount * WAV_BYTES_PER_SAMPLE;
}

export function createWavHeader(sampleRate: number, sampleCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const setTag = (offset: number, tag: string) =>
    header.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );

  setTag(0, 'RIFF');
  view.setUint32(4, computeWavByteCount(sampleCount) - CHUNK_HEADER_BYTE_COUNT, true);
  setTag(8, 'WAVE');
  setTag(12, 'fmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * WAV_BYTES_PER_SAMPLE, true);
  view.setUint16(32, WAV_BYTES_PER_SAMPLE, true);
  view.setUint16(34, WAV_BYTES_PER_SAMPLE * 8, true);
  setTag(36, 'data');
  view.setUint32(40, sampleCount * WAV_BYTES_PER_SAMPLE, true);
  return header;
}

/** Quantises `samples` to 16 bits. Values outside -1 to 1 are clipped. */
export function convertToPcm16(samples: Float32Array): Int16Array {
  const { round } = Math;
  const sampleCount = samples.length;
  const pcm = new Int16Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    pcm[index] = round((sample > 1 ? 1 : sample < -1 ? -1 : sample) * PCM16_FULL_SCALE);
  }
  return pcm;
}

export function convertFromPcm16(pcm: Int16Array): Float32Array {
  const sampleCount = pcm.length;
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    samples[index] = pcm[index] / PCM16_FULL_SCALE;
  }
  return samples;
}

/** Returns the WAV data bytes of `pcm` without a copy. WAV and all supported processors are little-endian. */
export function getPcm16Bytes(pcm: Int16Array): Uint8Array {
  return new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength);
}
