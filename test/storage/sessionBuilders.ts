/** Stores small sessions through the real store. */
import { DEFAULT_OVERLAY, DEFAULT_PLACEMENT } from '@/services/imaging/framing';
import { encodePhotoJpeg } from '@/services/imaging/photo';
import { createRgbaImage } from '@/services/imaging/rgbaImage';
import type { ReceptionOptions, ReceptionProgress } from '@/services/storage/ReceptionWriter';
import type { ReceptionStatus, Session } from '@/services/storage/session';
import type { SessionStore } from '@/services/storage/SessionStore';
import type { NewTransmission } from '@/services/storage/writeTransmission';
import { getMode } from '@/sstv/modes';

export const TEST_MODE = getMode('robot36');
const TEST_SAMPLE_RATE = 8000;

export const RECEPTION_OPTIONS: ReceptionOptions = {
  modeId: TEST_MODE.id,
  visCode: TEST_MODE.visCode,
  startedAt: Date.UTC(2024, 0, 8, 9, 32),
  sampleRate: TEST_SAMPLE_RATE,
};

const OPAQUE_BLACK = 0xff000000;
const OPAQUE_ORANGE = 0xff0080ff;

/** Returns a black picture whose first `rowCount` rows are orange. */
export function createPixels(rowCount: number, mode = TEST_MODE): Uint8Array {
  const pixels = new Uint32Array(mode.width * mode.height)
    .fill(OPAQUE_BLACK)
    .fill(OPAQUE_ORANGE, 0, mode.width * rowCount);
  return new Uint8Array(pixels.buffer);
}

export function createPcm(durationS = 1): Int16Array {
  return new Int16Array(durationS * TEST_SAMPLE_RATE).fill(1000);
}

export function createProgress(status: ReceptionStatus, linesDecoded = TEST_MODE.height): ReceptionProgress {
  return {
    status,
    linesDecoded,
    pixels: createPixels(linesDecoded),
    durationMs: linesDecoded * TEST_MODE.lineMs,
    slantPpm: 21,
  };
}

export async function addReception(
  store: SessionStore,
  {
    audioDurationS = 0,
    progress = createProgress('complete'),
    ...options
  }: Partial<ReceptionOptions> & { audioDurationS?: number; progress?: ReceptionProgress } = {},
): Promise<Session> {
  const writer = store.beginReception({ ...RECEPTION_OPTIONS, ...options });
  if (audioDurationS > 0) writer.appendAudio(createPcm(audioDurationS));
  return (await writer.finish(progress)) as Session;
}

export function createTransmission(store: SessionStore, overrides: Partial<NewTransmission> = {}): NewTransmission {
  const mode = getMode(overrides.modeId ?? TEST_MODE.id);
  const pixels = createPixels(mode.height, mode);
  const audio = store.createWavDraft(TEST_SAMPLE_RATE);
  audio.append(createPcm());
  audio.writeHeader();
  return {
    modeId: mode.id,
    sampleRate: TEST_SAMPLE_RATE,
    durationMs: mode.durationMs,
    framingJson: JSON.stringify({ ...DEFAULT_PLACEMENT, ...DEFAULT_OVERLAY }),
    sourceAssetId: null,
    sourcePhoto: encodePhotoJpeg(createRgbaImage(pixels, mode)),
    pixels,
    audio,
    ...overrides,
  };
}

export function addTransmission(store: SessionStore, overrides?: Partial<NewTransmission>): Promise<Session> {
  return store.createTransmission(createTransmission(store, overrides));
}
