import { WaveFile } from 'wavefile';

import { convertFromPcm16, convertToPcm16, createWavHeader, getPcm16Bytes } from './wav';

it('writes the same bytes as an independent WAV library', () => {
  const pcm = Int16Array.of(0, 1, -2, 32767, -32768);
  const expectedWav = new WaveFile();
  expectedWav.fromScratch(1, 44100, '16', pcm);

  const bytes = Uint8Array.of(...createWavHeader(44100, pcm.length), ...getPcm16Bytes(pcm));

  expect(bytes).toEqual(expectedWav.toBuffer());
});

it('returns only the bytes within the bounds of a view', () => {
  expect(getPcm16Bytes(Int16Array.of(1, 0x0302, 4).subarray(1, 2))).toEqual(Uint8Array.of(2, 3));
});

it('clips samples beyond full scale instead of wrapping them', () => {
  expect(convertToPcm16(Float32Array.of(-3, -1, 1, 3))).toEqual(Int16Array.of(-32767, -32767, 32767, 32767));
});

it('converts 16-bit samples to floats and back without loss', () => {
  const pcm = Int16Array.of(-32767, -12345, -1, 0, 1, 12345, 32767);

  expect(convertToPcm16(convertFromPcm16(pcm))).toEqual(pcm);
});
