import { SstvEncoder } from '@/sstv/encoder/SstvEncoder';
import { getMode } from '@/sstv/modes';

import { createTestCard } from '../../../test/signals/testCard';
import { writeWav } from './writeWav';

const MODE = getMode('robot36');
const PIXELS = createTestCard(MODE);

const createEncoder = () => new SstvEncoder(MODE, PIXELS, 8000);

/** Starts a write in which each block takes 5 ms of a simulated clock. */
function startWrite() {
  jest.useFakeTimers();
  const encoder = createEncoder();
  const readBlock = jest.spyOn(encoder, 'read');
  jest.spyOn(performance, 'now').mockImplementation(() => 5 * readBlock.mock.calls.length);
  const slices = [];
  const wav = { append: (pcm) => slices.push(Buffer.from(pcm.slice().buffer)), writeHeader: jest.fn() };
  const abortController = new AbortController();
  const onProgress = jest.fn();
  void writeWav(encoder, wav, abortController.signal, onProgress);
  return { readBlock, slices, wav, abortController, onProgress };
}

it('writes every sample once, in order', async () => {
  const { slices } = startWrite();

  await jest.runAllTimersAsync();

  const expectedPcm = new Int16Array(createEncoder().sampleCount);
  createEncoder().read(expectedPcm);
  expect(Buffer.concat(slices).equals(Buffer.from(expectedPcm.buffer))).toBe(true);
});

it('yields after 10 ms of work', async () => {
  const { readBlock, onProgress } = startWrite();
  onProgress.mockImplementation(() => readBlock.mock.calls.length);

  await jest.runAllTimersAsync();

  expect(onProgress).toHaveNthReturnedWith(1, 2);
});

it('reports the share of samples written', async () => {
  const { slices, onProgress } = startWrite();

  await jest.runAllTimersAsync();

  expect(onProgress).toHaveBeenNthCalledWith(1, slices[0].length / Buffer.concat(slices).length);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('writes nothing after an abort', async () => {
  const { slices, wav, abortController, onProgress } = startWrite();
  onProgress.mockImplementation(() => abortController.abort());

  await jest.runAllTimersAsync();

  expect(slices).toHaveLength(1);
  expect(wav.writeHeader).not.toHaveBeenCalled();
});
