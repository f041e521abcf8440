/**
 * Holds the picture's planes and paints them as RGBA. Drawing changes the planes only; `paint` then converts the rows
 * that changed. The planes are kept so that all rows can be painted again when the colour range becomes known.
 */
import { createRgbMatrix, NEUTRAL_CHROMA, type RgbMatrix } from '../../../color';
import type { LineTable } from '../LineTable';
import { ColorRangeDetector } from './ColorRangeDetector';
import { BYTES_PER_PIXEL, fillGap } from './fillGap';

const OPAQUE_BLACK = new Uint32Array(Uint8Array.of(0, 0, 0, 255).buffer)[0];
const IDENTITY_MATRIX: RgbMatrix = [
  [1, 0, 0, 0],
  [0, 1, 0, 0],
  [0, 0, 1, 0],
];

export class Canvas {
  readonly pixels: Uint8Array;
  /** Rows drawn so far, from the top. */
  rowCount = 0;
  private readonly width: number;
  private readonly planes: Uint8ClampedArray[];
  private readonly rangeDetector: ColorRangeDetector | null;
  private readonly changedRows = new Set<number>();
  /** The rows above this one are still painted in a previous colour range. */
  private outdatedRowCount = 0;

  constructor(private readonly table: LineTable) {
    const { width, height, colorSpace } = table.mode;
    this.width = width;
    this.pixels = new Uint8Array(new Uint32Array(width * height).fill(OPAQUE_BLACK).buffer);
    this.planes = table.planes.map(() => new Uint8ClampedArray(width * height).fill(NEUTRAL_CHROMA));
    this.rangeDetector = colorSpace === 'YCrCb' ? new ColorRangeDetector(width, height) : null;
  }

  get hasOutdatedRows(): boolean {
    return this.outdatedRowCount > 0;
  }

  drawLevels(rowIndex: number, planeIndex: number, levels: ArrayLike<number>): void {
    this.planes[planeIndex].set(levels, rowIndex * this.width);
    this.changedRows.add(rowIndex);
  }

  /** Starts a row as a copy of the one above, which supplies the chroma plane that a Robot 36 line lacks. */
  startRow(rowIndex: number): void {
    this.rowCount = Math.max(this.rowCount, rowIndex + 1);
    const start = Math.max(0, rowIndex - 1) * this.width;
    this.planes.forEach((plane, planeIndex) => {
      this.drawLevels(rowIndex, planeIndex, plane.subarray(start, start + this.width));
    });
  }

  /** Replaces the preview of a row. A row without signal is left as it is. */
  drawRefinedRow(rowIndex: number, planeRows: Float32Array[]): void {
    const { rangeDetector } = this;
    const lumaScan = this.table.planes[0][rowIndex];
    if (!lumaScan) return;
    planeRows.forEach((levels, planeIndex) => this.drawLevels(rowIndex, planeIndex, levels));
    if (!rangeDetector) return;
    const previousRange = rangeDetector.range;
    rangeDetector.setRow(rowIndex, planeRows[0], lumaScan.errorPowers);
    if (rangeDetector.range !== previousRange) this.outdatedRowCount = this.rowCount;
  }

  /** Turns the rows from `rowCount` on black. */
  truncate(rowCount: number): void {
    new Uint32Array(this.pixels.buffer).fill(OPAQUE_BLACK, rowCount * this.width, this.rowCount * this.width);
    this.rowCount = Math.min(this.rowCount, rowCount);
    this.outdatedRowCount = Math.min(this.outdatedRowCount, rowCount);
  }

  /** Paints the changed rows and up to `maxOutdatedRowCount` outdated ones. Returns whether there were any. */
  paint(maxOutdatedRowCount: number): boolean {
    const { changedRows, rangeDetector } = this;
    const remainingRowCount = Math.max(0, this.outdatedRowCount - maxOutdatedRowCount);
    while (this.outdatedRowCount > remainingRowCount) changedRows.add(--this.outdatedRowCount);
    if (changedRows.size === 0) return false;
    const matrix = rangeDetector ? createRgbMatrix(rangeDetector.range) : IDENTITY_MATRIX;
    changedRows.forEach((rowIndex) => {
      if (this.table.hasSignalInRow(rowIndex)) this.paintRow(rowIndex, matrix);
    });
    this.fillChangedGaps();
    changedRows.clear();
    return true;
  }

  private paintRow(rowIndex: number, matrix: RgbMatrix): void {
    const bytesPerPixel = BYTES_PER_PIXEL;
    const [[red0, red1, red2, redBias], [green0, green1, green2, greenBias], [blue0, blue1, blue2, blueBias]] = matrix;
    const [plane0, plane1, plane2] = this.planes;
    // This view rounds and clamps on assignment.
    const output = new Uint8ClampedArray(this.pixels.buffer);
    const start = rowIndex * this.width;
    const end = start + this.width;
    for (let index = start, byte = start * bytesPerPixel; index < end; index++, byte += bytesPerPixel) {
      const level0 = plane0[index];
      const level1 = plane1[index];
      const level2 = plane2[index];
      output[byte] = red0 * level0 + red1 * level1 + red2 * level2 + redBias;
      output[byte + 1] = green0 * level0 + green1 * level1 + green2 * level2 + greenBias;
      output[byte + 2] = blue0 * level0 + blue1 * level1 + blue2 * level2 + blueBias;
    }
  }

  /** Fills each run of rows without signal that contains or touches a changed row. */
  private fillChangedGaps(): void {
    const { table, rowCount, width } = this;
    const isLost = (rowIndex: number) => rowIndex >= 0 && rowIndex < rowCount && !table.hasSignalInRow(rowIndex);
    const candidates = Array.from(this.changedRows).flatMap((rowIndex) => [rowIndex - 1, rowIndex, rowIndex + 1]);
    let endRow = 0;
    for (const rowIndex of candidates.filter(isLost).sort((first, second) => first - second)) {
      if (rowIndex < endRow) continue;
      let firstRow = rowIndex;
      while (isLost(firstRow - 1)) firstRow--;
      endRow = rowIndex;
      while (isLost(endRow)) endRow++;
      fillGap(this.pixels.subarray(0, rowCount * width * BYTES_PER_PIXEL), width, { firstRow, endRow });
    }
  }
}
