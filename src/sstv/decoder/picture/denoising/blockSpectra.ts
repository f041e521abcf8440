/** The denoiser's blocks overlap by half in both directions. A strip is one row of blocks across the picture. */

export const BLOCK_WIDTH = 32;
export const BLOCK_HEIGHT = 8;
/** A band is the rows by which one strip follows another. */
export const BAND_HEIGHT = BLOCK_HEIGHT / 2;
/** Pixels are real, so the negative horizontal frequencies are redundant. */
export const HORIZONTAL_BIN_COUNT = BLOCK_WIDTH / 2 + 1;
export const BINS_PER_BLOCK = HORIZONTAL_BIN_COUNT * BLOCK_HEIGHT;

/** The spectra of a strip. Each block has its mean level removed. */
export interface BlockSpectra {
  /** Indexed by block, then horizontal bin, then vertical bin. */
  readonly real: Float32Array;
  readonly imag: Float32Array;
  /** The expected noise power of a bin, indexed by block and then horizontal bin. */
  readonly noisePowers: Float32Array;
}

/** The first and the last block of a strip extend half their width beyond the picture. */
export function countBlocks(width: number): number {
  return (2 * width) / BLOCK_WIDTH + 1;
}
