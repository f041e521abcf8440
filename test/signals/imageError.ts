import { PNG } from 'pngjs';

import { measurePixelError } from './testCard';

/** Compares the first `rowCount` rows of two opaque PNG files of one size. */
export function measurePngError(png: Uint8Array, expectedPng: Uint8Array, rowCount = Infinity): number {
  const [pixels, expectedPixels] = [png, expectedPng]
    .map((bytes) => PNG.sync.read(Buffer.from(bytes)))
    .map(({ data, width }) => data.subarray(0, rowCount * width * 4));
  return measurePixelError(pixels, expectedPixels);
}
