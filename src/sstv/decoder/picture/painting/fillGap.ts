/** Paints rows that were lost in a fade, from the rows around them. */
import { computeMean, createRange } from '../../../dsp/listMath';

export const BYTES_PER_PIXEL = 4;
const COLOR_OFFSETS = [0, 1, 2];
/** A taller gap would turn into vertical streaks, so it gets one flat colour. */
const MAX_INTERPOLATED_ROW_COUNT = 8;
/** The level of a gap that has no row on either side. */
const GRAY_LEVEL = 128;

interface Gap {
  firstRow: number;
  endRow: number;
}

/** `pixels` is the RGBA of the rows drawn so far. The rows next to `gap`, where they exist, have signal. */
export function fillGap(pixels: Uint8Array, width: number, { firstRow, endRow }: Gap): void {
  const rowSize = width * BYTES_PER_PIXEL;
  const getRow = (rowIndex: number) => pixels.subarray(rowIndex * rowSize, (rowIndex + 1) * rowSize);
  const borders = [firstRow - 1, endRow]
    .filter((rowIndex) => rowIndex >= 0 && rowIndex * rowSize < pixels.length)
    .map(getRow);
  const rows = createRange(firstRow, endRow).map(getRow);
  if (borders.length > 0 && rows.length <= MAX_INTERPOLATED_ROW_COUNT) {
    rows.forEach((row, index) =>
      blendRows(borders[0], borders[borders.length - 1], (index + 1) / (rows.length + 1), row),
    );
  } else {
    COLOR_OFFSETS.forEach((offset) => fillChannel(rows[0], offset, borders));
    rows.forEach((row) => row.set(rows[0]));
  }
}

function blendRows(above: Uint8Array, below: Uint8Array, weight: number, output: Uint8Array): void {
  for (let index = 0, length = output.length; index < length; index++) {
    output[index] = (1 - weight) * above[index] + weight * below[index] + 0.5;
  }
}

/** Sets one colour channel of `row` to its mean in `borders`. */
function fillChannel(row: Uint8Array, offset: number, borders: Uint8Array[]): void {
  const means = borders.map((border) => computeChannelMean(border, offset));
  const level = means.length > 0 ? Math.round(computeMean(means)) : GRAY_LEVEL;
  for (let index = offset; index < row.length; index += BYTES_PER_PIXEL) row[index] = level;
}

function computeChannelMean(row: Uint8Array, offset: number): number {
  let sum = 0;
  for (let index = offset; index < row.length; index += BYTES_PER_PIXEL) sum += row[index];
  return (sum * BYTES_PER_PIXEL) / row.length;
}
