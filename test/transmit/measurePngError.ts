import { PNG } from 'pngjs';

/** Returns the mean absolute difference in levels between two opaque PNG files of one size. */
export function measurePngError(png: Uint8Array, expectedPng: Uint8Array): number {
  const [image, expectedImage] = [png, expectedPng].map((bytes) => PNG.sync.read(Buffer.from(bytes)));
  const errorSum = expectedImage.data.reduce((sum, level, index) => sum + Math.abs(image.data[index] - level), 0);
  return errorSum / (expectedImage.width * expectedImage.height * 3);
}
