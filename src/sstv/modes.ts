/** The mode table. The encoder and the decoder both read each mode's line from here. */
import { BLACK_HZ, CENTER_HZ, SYNC_HZ, VIS_HEADER_MS, WHITE_HZ } from './tones';

export const MODE_IDS = [
  'robot36',
  'robot72',
  'martin1',
  'martin2',
  'scottie1',
  'scottie2',
  'pd90',
  'pd120',
  'pd180',
] as const;

export type ModeId = (typeof MODE_IDS)[number];

export type Channel = 'red' | 'green' | 'blue' | 'y' | 'cb' | 'cr';

/** A fixed tone: the sync pulse, or a porch or separator between scans. */
interface ToneSegment {
  kind: 'sync' | 'porch';
  frequencyHz: number;
  durationMs: number;
}

/** One channel of one image row, or the mean of that channel over a row pair. */
export interface ScanSegment {
  kind: 'scan';
  channel: Channel;
  /** Index of the scan's first row, relative to the first row of its line. */
  rowOffset: number;
  rowCount: number;
  durationMs: number;
}

type Segment = ToneSegment | ScanSegment;

interface LineFormat {
  colorSpace: 'YCrCb' | 'GBR';
  /** Image rows per sync period. */
  rowsPerLine: number;
  /** Tones between the header and the first line. */
  preamble: ToneSegment[];
  /** The segments of a line. Consecutive lines cycle through the entries, which have equal timing. */
  lineLayouts: Segment[][];
}

interface ModeDefinition extends LineFormat {
  name: string;
  visCode: number;
  width: number;
  height: number;
}

export interface Mode extends ModeDefinition {
  id: ModeId;
  /** Sync periods per picture. */
  lineCount: number;
  /** The sync period. */
  lineMs: number;
  /** The duration that mode lists quote: the lines alone, rounded. */
  roundedDurationS: number;
  /** The exact duration of a transmission, header included. */
  durationMs: number;
}

function createSync(durationMs: number): ToneSegment {
  return { kind: 'sync', frequencyHz: SYNC_HZ, durationMs };
}

function createPorch(durationMs: number, frequencyHz = BLACK_HZ): ToneSegment {
  return { kind: 'porch', frequencyHz, durationMs };
}

function createScan(channel: Channel, durationMs: number, { rowOffset = 0, rowCount = 1 } = {}): ScanSegment {
  return { kind: 'scan', channel, rowOffset, rowCount, durationMs };
}

function createRobotLuma(scanMs: number): Segment[] {
  return [createSync(9), createPorch(3), createScan('y', scanMs)];
}

/** The separator's frequency identifies the chroma channel that follows it. */
function createRobotChroma(scan: ScanSegment): Segment[] {
  return [createPorch(4.5, scan.channel === 'cr' ? BLACK_HZ : WHITE_HZ), createPorch(1.5, CENTER_HZ), scan];
}

function createRobot420Format(scanMs: number): LineFormat {
  const luma = createRobotLuma(scanMs);
  const evenLine = [...luma, ...createRobotChroma(createScan('cr', scanMs / 2, { rowCount: 2 }))];
  const oddLine = [...luma, ...createRobotChroma(createScan('cb', scanMs / 2, { rowOffset: -1, rowCount: 2 }))];
  return { colorSpace: 'YCrCb', rowsPerLine: 1, preamble: [], lineLayouts: [evenLine, oddLine] };
}

function createRobot422Format(scanMs: number): LineFormat {
  const line = [
    ...createRobotLuma(scanMs),
    ...createRobotChroma(createScan('cr', scanMs / 2)),
    ...createRobotChroma(createScan('cb', scanMs / 2)),
  ];
  return { colorSpace: 'YCrCb', rowsPerLine: 1, preamble: [], lineLayouts: [line] };
}

function createMartinFormat(scanMs: number): LineFormat {
  const porch = createPorch(0.572);
  const scans = (['green', 'blue', 'red'] as const).flatMap((channel) => [createScan(channel, scanMs), porch]);
  return { colorSpace: 'GBR', rowsPerLine: 1, preamble: [], lineLayouts: [[createSync(4.862), porch, ...scans]] };
}

function createScottieFormat(scanMs: number): LineFormat {
  const sync = createSync(9);
  const createChannel = (channel: Channel) => [createPorch(1.5), createScan(channel, scanMs)];
  const line = [...createChannel('green'), ...createChannel('blue'), sync, ...createChannel('red')];
  return { colorSpace: 'GBR', rowsPerLine: 1, preamble: [sync], lineLayouts: [line] };
}

function createPdFormat(scanMs: number): LineFormat {
  const line = [
    createSync(20),
    createPorch(2.08),
    createScan('y', scanMs),
    createScan('cr', scanMs, { rowCount: 2 }),
    createScan('cb', scanMs, { rowCount: 2 }),
    createScan('y', scanMs, { rowOffset: 1 }),
  ];
  return { colorSpace: 'YCrCb', rowsPerLine: 2, preamble: [], lineLayouts: [line] };
}

const MODE_DEFINITIONS: Record<ModeId, ModeDefinition> = {
  robot36: { name: 'Robot 36', visCode: 8, width: 320, height: 240, ...createRobot420Format(88) },
  robot72: { name: 'Robot 72', visCode: 12, width: 320, height: 240, ...createRobot422Format(138) },
  martin1: { name: 'Martin M1', visCode: 44, width: 320, height: 256, ...createMartinFormat(146.432) },
  martin2: { name: 'Martin M2', visCode: 40, width: 320, height: 256, ...createMartinFormat(73.216) },
  scottie1: { name: 'Scottie S1', visCode: 60, width: 320, height: 256, ...createScottieFormat(138.24) },
  scottie2: { name: 'Scottie S2', visCode: 56, width: 320, height: 256, ...createScottieFormat(88.064) },
  pd90: { name: 'PD 90', visCode: 99, width: 320, height: 256, ...createPdFormat(170.24) },
  pd120: { name: 'PD 120', visCode: 95, width: 640, height: 496, ...createPdFormat(121.6) },
  pd180: { name: 'PD 180', visCode: 96, width: 640, height: 496, ...createPdFormat(183.04) },
};

export function sumDurationsMs(segments: readonly { durationMs: number }[]): number {
  return segments.reduce((totalMs, segment) => totalMs + segment.durationMs, 0);
}

function createMode(id: ModeId): Mode {
  const definition = MODE_DEFINITIONS[id];
  const lineCount = definition.height / definition.rowsPerLine;
  const lineMs = sumDurationsMs(definition.lineLayouts[0]);
  return {
    ...definition,
    id,
    lineCount,
    lineMs,
    roundedDurationS: Math.round((lineCount * lineMs) / 1000),
    durationMs: VIS_HEADER_MS + sumDurationsMs(definition.preamble) + lineCount * lineMs,
  };
}

export const MODES: readonly Mode[] = MODE_IDS.map(createMode);

export function getMode(id: ModeId): Mode {
  return MODES[MODE_IDS.indexOf(id)];
}

export function getLineLayout(mode: Mode, lineIndex: number): Segment[] {
  return mode.lineLayouts[lineIndex % mode.lineLayouts.length];
}
