/** The sync pulses of a mode. A pulse is located by its trailing edge, which does not depend on the picture. */
import { type Mode, type ModeId, MODES, sumDurationsMs } from '../../modes';
import { SYNC_HZ } from '../../tones';
import { SAMPLES_PER_MS } from '../baseband';
import type { ToneSpan } from '../ToneMeter';

/** Real satellites' line periods are up to 3450 ppm from nominal. */
export const MAX_CLOCK_ERROR = 5000e-6;

/** Lengths in baseband samples. */
export interface SyncGeometry {
  mode: Mode;
  period: number;
  pulseLength: number;
  /** The black porch that follows the pulse. */
  porchLength: number;
  /** From the start of the line to the pulse's trailing edge. */
  edgeOffset: number;
}

/** Evenly spaced sync pulses at one tuning offset. */
export interface SyncTrain {
  geometry: SyncGeometry;
  /** Baseband index of the trailing edge of the pulse of line 0. */
  edgeIndex: number;
  period: number;
  offsetHz: number;
}

function createSyncGeometry(mode: Mode): SyncGeometry {
  const [layout] = mode.lineLayouts;
  const syncIndex = layout.findIndex((segment) => segment.kind === 'sync');
  return {
    mode,
    period: mode.lineMs * SAMPLES_PER_MS,
    pulseLength: layout[syncIndex].durationMs * SAMPLES_PER_MS,
    porchLength: layout[syncIndex + 1].durationMs * SAMPLES_PER_MS,
    edgeOffset: sumDurationsMs(layout.slice(0, syncIndex + 1)) * SAMPLES_PER_MS,
  };
}

export const SYNC_GEOMETRIES: readonly SyncGeometry[] = MODES.map(createSyncGeometry);

export function getSyncGeometry(modeId: ModeId): SyncGeometry {
  return SYNC_GEOMETRIES[MODES.findIndex((mode) => mode.id === modeId)];
}

export function getEdgeIndex(train: SyncTrain, lineIndex: number): number {
  return train.edgeIndex + lineIndex * train.period;
}

/** Returns the same pulses, numbered from the one that was line `lineIndex`. */
export function rebaseTrain(train: SyncTrain, lineIndex: number): SyncTrain {
  return { ...train, edgeIndex: getEdgeIndex(train, lineIndex) };
}

/** Returns `edgeIndex` minus the nearest edge of `train`. */
export function computeEdgeError(train: SyncTrain, edgeIndex: number): number {
  return edgeIndex - getEdgeIndex(train, Math.round((edgeIndex - train.edgeIndex) / train.period));
}

/** A radio's filters smear each edge of the pulse over about this many samples. */
const EDGE_GUARD_LENGTH = 0.6 * SAMPLES_PER_MS;

export function getInteriorLength({ pulseLength }: SyncGeometry): number {
  return pulseLength - 2 * EDGE_GUARD_LENGTH;
}

/** Returns the part of a pulse that holds the sync tone alone. */
export function getPulseInterior(geometry: SyncGeometry, edgeIndex: number, offsetHz: number): ToneSpan {
  return {
    startIndex: edgeIndex - geometry.pulseLength + EDGE_GUARD_LENGTH,
    length: getInteriorLength(geometry),
    frequencyHz: SYNC_HZ + offsetHz,
  };
}
