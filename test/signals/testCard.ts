import type { Mode } from '@/sstv/modes';

/** Red rises to the right and green downwards, so that a misplaced row or column shows. Blue has vertical edges. */
export function createTestCard({ width, height }: Mode): Uint8Array {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    const x = (index % width) / width;
    const y = Math.floor(index / width) / height;
    pixels[4 * index] = 40 + 160 * x;
    pixels[4 * index + 1] = 240 * y;
    pixels[4 * index + 2] = Math.floor(8 * x) % 2 === 0 ? 70 : 190;
  }
  return pixels;
}

/** Returns the mean absolute error, in levels, of the opaque RGBA `pixels` against the start of `expectedPixels`. */
export function measurePixelError(pixels: Uint8Array, expectedPixels: Uint8Array): number {
  const errorSum = pixels.reduce((sum, level, index) => sum + Math.abs(level - expectedPixels[index]), 0);
  return errorSum / ((pixels.length / 4) * 3);
}

interface Image {
  mode: Mode;
  pixels: Uint8Array;
}

/**
 * Returns the mean absolute error, in levels, of rows `startRow` to `endRow` against the test card.
 * `rowOffset` is the row of the card that the image's first row shows.
 */
export function measureCardError(
  { mode, pixels }: Image,
  { startRow = 0, endRow = mode.height, rowOffset = 0 } = {},
): number {
  const rowByteCount = mode.width * 4;
  return measurePixelError(
    pixels.subarray(startRow * rowByteCount, endRow * rowByteCount),
    createTestCard(mode).subarray((startRow + rowOffset) * rowByteCount),
  );
}
