/** Turns demodulated scans into finished rows, one band at a time: concealment, block transform, Wiener filter. */
import { createRange } from '../../../dsp/listMath';
import type { Mode } from '../../../modes';
import { createNoisyRow, type NoisyRow, type ScanPlane } from '../noisyRow';
import { listPlaneFormats, type PlaneFormat } from '../scanLayout';
import { BAND_HEIGHT } from './blockSpectra';
import { concealImpulses } from './concealImpulses';
import { discountRepeatedNoise } from './discountRepeatedNoise';
import { convertFromOpponent, convertToOpponent, shareErrorPowers } from './opponentColors';
import { StripTransform } from './StripTransform';
import { WienerFilter } from './WienerFilter';

const BAND_ROWS = createRange(0, BAND_HEIGHT);

export class Denoiser {
  private readonly formats: PlaneFormat[];
  private readonly isRgb: boolean;
  private readonly transforms: StripTransform[];
  private readonly filter: WienerFilter;
  /** Both are indexed by row of the band, then plane. */
  private readonly input: NoisyRow[][];
  private readonly output: Float32Array[][];

  constructor(
    mode: Mode,
    private readonly planes: readonly ScanPlane[],
  ) {
    this.formats = listPlaneFormats(mode);
    this.isRgb = mode.colorSpace === 'GBR';
    this.transforms = planes.map(() => new StripTransform(mode.width));
    this.filter = new WienerFilter(mode.width, this.formats[1].rowsPerScan);
    this.input = BAND_ROWS.map(() => planes.map(() => createNoisyRow(mode.width)));
    this.output = BAND_ROWS.map(() => planes.map(() => new Float32Array(mode.width)));
  }

  /** Appends a band made of the picture rows `rowIndices`. */
  pushBand(rowIndices: number[]): void {
    rowIndices.forEach((rowIndex, bandRow) => this.readRow(rowIndex, this.input[bandRow]));
    this.transforms.forEach((transform, planeIndex) => transform.pushBand(this.input.map((row) => row[planeIndex])));
  }

  /** Filters the strip that the last two bands form. */
  filterStrip(): void {
    this.transforms.forEach((transform, planeIndex) => {
      this.filter.filterStrip(transform.analyzeStrip(), planeIndex === 0);
      transform.synthesizeStrip();
    });
  }

  /** Returns the band that the last two filtered strips share, by row and then plane. The buffers are reused. */
  readBand(): Float32Array[][] {
    this.transforms.forEach((transform, planeIndex) => transform.readBand(this.output.map((row) => row[planeIndex])));
    if (this.isRgb) this.output.forEach(convertFromOpponent);
    return this.output;
  }

  private readRow(rowIndex: number, planeRows: NoisyRow[]): void {
    this.formats.forEach(({ rowsPerScan }, planeIndex) => {
      concealImpulses(this.planes[planeIndex], Math.floor(rowIndex / rowsPerScan), planeRows[planeIndex]);
      if (this.isRgb || planeIndex === 0)
        discountRepeatedNoise(this.planes[planeIndex], rowIndex, planeRows[planeIndex]);
    });
    if (!this.isRgb) return;
    convertToOpponent(planeRows.map((row) => row.levels));
    convertToOpponent(planeRows.map((row) => row.noise));
    shareErrorPowers(planeRows.map((row) => row.errorPowers));
  }
}
