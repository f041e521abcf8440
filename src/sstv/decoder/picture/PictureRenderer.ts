/** Turns the baseband of tracked lines into pixels. */
import { createRgbMatrix, STUDIO_RANGE, type RgbMatrix } from '../../color';
import type { ComplexRingBuffer } from '../../dsp/ComplexRingBuffer';
import { getLineLayout, type Mode } from '../../modes';
import { HZ_PER_LEVEL, MAX_LEVEL } from '../../tones';
import { BASEBAND_RATE, SAMPLES_PER_MS } from '../baseband';
import type { LineEstimate } from '../lineEstimate';

const PLANE_INDICES = { red: 0, green: 1, blue: 2, y: 0, cb: 1, cr: 2 };
const IDENTITY: RgbMatrix = [
  [1, 0, 0, 0],
  [0, 1, 0, 0],
  [0, 0, 1, 0],
];

export class PictureRenderer {
  readonly pixels: Uint8Array;
  private readonly planes: Float32Array[];
  private readonly pendingLines = new Map<number, LineEstimate>();
  private lineCount = 0;

  constructor(
    private readonly mode: Mode,
    private readonly baseband: ComplexRingBuffer,
  ) {
    this.pixels = new Uint8Array(mode.width * mode.height * 4);
    this.planes = [0, 1, 2].map(() => new Float32Array(mode.width * mode.height).fill(128));
    this.truncate(0);
  }

  get rowCount(): number {
    return this.lineCount * this.mode.rowsPerLine;
  }

  get hasPendingLines(): boolean {
    return this.pendingLines.size > 0;
  }

  setLine(lineIndex: number, estimate: LineEstimate): void {
    this.pendingLines.set(lineIndex, estimate);
  }

  truncate(lineCount: number): void {
    this.pendingLines.forEach((_, lineIndex) => lineIndex >= lineCount && this.pendingLines.delete(lineIndex));
    this.lineCount = Math.min(this.lineCount, lineCount);
    new Uint32Array(this.pixels.buffer).fill(0xff000000, this.rowCount * this.mode.width);
  }

  renderPending(): boolean {
    const lines = Array.from(this.pendingLines).slice(0, 2);
    lines.forEach(([lineIndex, estimate]) => this.renderLine(lineIndex, estimate));
    return lines.length > 0;
  }

  finish(): void {
    this.pendingLines.forEach((estimate, lineIndex) => this.renderLine(lineIndex, estimate));
  }

  private renderLine(lineIndex: number, estimate: LineEstimate): void {
    const { width, rowsPerLine } = this.mode;
    this.pendingLines.delete(lineIndex);
    let start = estimate.startIndex;
    for (const segment of getLineLayout(this.mode, lineIndex)) {
      const length = segment.durationMs * SAMPLES_PER_MS * estimate.clockRatio;
      if (segment.kind === 'scan') {
        const first = Math.floor(start) - 2;
        const real = new Float32Array(Math.ceil(length) + 6);
        const imag = new Float32Array(real.length);
        this.baseband.read(first, real.length, real, imag);
        for (let column = 0; column < width; column++) {
          const index = Math.floor(start + ((column + 0.5) * length) / width) - first;
          const angle = Math.atan2(
            imag[index + 1] * real[index] - real[index + 1] * imag[index],
            real[index + 1] * real[index] + imag[index + 1] * imag[index],
          );
          const frequencyHz = estimate.hasSignal ? (angle * BASEBAND_RATE) / (2 * Math.PI) - estimate.offsetHz : 0;
          for (let row = 0; row < segment.rowCount; row++) {
            const pixelIndex = (lineIndex * rowsPerLine + segment.rowOffset + row) * width + column;
            this.planes[PLANE_INDICES[segment.channel]][pixelIndex] = MAX_LEVEL / 2 + frequencyHz / HZ_PER_LEVEL;
          }
        }
      }
      start += length;
    }
    this.lineCount = Math.max(this.lineCount, lineIndex + 1);
    const matrix = this.mode.colorSpace === 'GBR' ? IDENTITY : createRgbMatrix(STUDIO_RANGE);
    const output = new Uint8ClampedArray(this.pixels.buffer);
    const [first, second, third] = this.planes;
    for (
      let index = Math.max(0, lineIndex * rowsPerLine - 1) * width;
      index < (lineIndex + 1) * rowsPerLine * width;
      index++
    ) {
      matrix.forEach((weights, channel) => {
        output[4 * index + channel] =
          weights[0] * first[index] + weights[1] * second[index] + weights[2] * third[index] + weights[3];
      });
    }
  }
}
