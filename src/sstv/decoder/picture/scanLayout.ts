/**
 * Locates the parts of a line. A picture has three planes: Y, Cb and Cr, or R, G and B. A scan is one row of one
 * plane, or one row pair in the chroma planes of Robot 36 and the PD modes.
 */
import { getLineLayout, type Channel, type Mode, type ScanSegment } from '../../modes';
import { HZ_PER_LEVEL, MAX_LEVEL } from '../../tones';
import { BASEBAND_RATE, SAMPLES_PER_MS } from '../baseband';
import type { LineEstimate } from '../lineEstimate';

const PLANE_INDICES: Record<Channel, number> = { y: 0, cb: 1, cr: 2, red: 0, green: 1, blue: 2 };

/** Converts a phase step between two baseband samples to picture levels. */
export const LEVELS_PER_RADIAN = BASEBAND_RATE / (2 * Math.PI * HZ_PER_LEVEL);

export interface PlaneFormat {
  rowsPerScan: number;
  /** In baseband samples, at the nominal clock. */
  scanLength: number;
}

export interface Scan {
  planeIndex: number;
  /** Counts the scans of the plane from the top. */
  scanIndex: number;
  isChroma: boolean;
  firstRow: number;
  rowCount: number;
  /** Fractional baseband index. */
  startIndex: number;
  length: number;
  offsetHz: number;
}

export function listPlaneFormats(mode: Mode): PlaneFormat[] {
  const formats: PlaneFormat[] = [];
  const segments = mode.lineLayouts.flat().filter((segment): segment is ScanSegment => segment.kind === 'scan');
  for (const { channel, rowCount, durationMs } of segments) {
    formats[PLANE_INDICES[channel]] = { rowsPerScan: rowCount, scanLength: durationMs * SAMPLES_PER_MS };
  }
  return formats;
}

export function listScans(mode: Mode, lineIndex: number, line: LineEstimate): Scan[] {
  const scans: Scan[] = [];
  let { startIndex } = line;
  for (const segment of getLineLayout(mode, lineIndex)) {
    const length = segment.durationMs * SAMPLES_PER_MS * line.clockRatio;
    if (segment.kind === 'scan') {
      const planeIndex = PLANE_INDICES[segment.channel];
      const firstRow = lineIndex * mode.rowsPerLine + segment.rowOffset;
      const { rowCount } = segment;
      scans.push({
        planeIndex,
        scanIndex: firstRow / rowCount,
        isChroma: segment.channel === 'cb' || segment.channel === 'cr',
        firstRow,
        rowCount,
        startIndex,
        length,
        offsetHz: line.offsetHz,
      });
    }
    startIndex += length;
  }
  return scans;
}

export function getLineEndIndex(mode: Mode, line: LineEstimate): number {
  return line.startIndex + mode.lineMs * SAMPLES_PER_MS * line.clockRatio;
}

/** Returns the level that a baseband frequency of 0 Hz stands for in `scan`. */
export function getCenterLevel(scan: Scan): number {
  return MAX_LEVEL / 2 - scan.offsetHz / HZ_PER_LEVEL;
}
