/** What the tracker has reported so far: each line's estimate, and the scans that follow from it. */
import type { Mode } from '../../modes';
import type { LineEstimate } from '../lineEstimate';
import type { ScanPlane } from './noisyRow';
import { getLineEndIndex, listScans, type Scan } from './scanLayout';

export class LineTable {
  readonly lines: LineEstimate[] = [];
  /** The scans with signal, by plane and then scan index. */
  readonly scans: (Scan | undefined)[][] = [[], [], []];
  /** Their demodulated rows. A row stays in use after its line has moved, until it is demodulated again. */
  readonly planes: ScanPlane[] = [[], [], []];

  constructor(readonly mode: Mode) {}

  get rowCount(): number {
    return this.lines.length * this.mode.rowsPerLine;
  }

  setLine(lineIndex: number, line: LineEstimate): void {
    if (lineIndex > this.lines.length || lineIndex >= this.mode.lineCount) {
      throw new RangeError(
        `lineIndex ${lineIndex} does not follow ${this.lines.length} of ${this.mode.lineCount} lines`,
      );
    }
    this.lines[lineIndex] = line;
    for (const scan of listScans(this.mode, lineIndex, line)) {
      this.scans[scan.planeIndex][scan.scanIndex] = line.hasSignal ? scan : undefined;
      if (!line.hasSignal) this.planes[scan.planeIndex][scan.scanIndex] = undefined;
    }
  }

  truncate(lineCount: number): void {
    while (this.lines.length > lineCount) {
      const lineIndex = this.lines.length - 1;
      this.setLine(lineIndex, { ...this.lines[lineIndex], hasSignal: false });
      this.lines.pop();
    }
  }

  /** False also for rows outside the picture. */
  hasSignalInRow(rowIndex: number): boolean {
    return this.lines[Math.floor(rowIndex / this.mode.rowsPerLine)]?.hasSignal ?? false;
  }

  /** Returns the baseband index at which line `lineIndex` ends, or the last line if there are fewer. */
  getEndIndex(lineIndex = Infinity): number {
    return getLineEndIndex(this.mode, this.lines[Math.min(lineIndex, this.lines.length - 1)]);
  }
}
