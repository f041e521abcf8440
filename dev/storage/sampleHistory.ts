import { DEFAULT_OVERLAY, DEFAULT_PLACEMENT } from '@/services/imaging/framing';
import { encodePhotoJpeg } from '@/services/imaging/photo';
import { createRgbaImage } from '@/services/imaging/rgbaImage';
import { openStorage } from '@/services/storage/openStorage';
import type { SessionStore } from '@/services/storage/SessionStore';
import type { StorageDevices } from '@/services/storage/StorageDevices';
import { SstvEncoder } from '@/sstv/encoder/SstvEncoder';
import { getMode, type Mode, type ModeId } from '@/sstv/modes';

import { loadSamplePixels, type SamplePhotoName } from '../receive/samplePhotos';

const SAMPLE_RATE = 48000;
const MS_PER_HOUR = 3_600_000;

interface Sample {
  photo: SamplePhotoName;
  modeId: ModeId;
  status: 'complete' | 'partial' | 'played' | 'exported';
  ageHours: number;
  note?: string;
}

const SAMPLES: Sample[] = [
  {
    photo: 'cat',
    modeId: 'scottie1',
    status: 'complete',
    ageHours: 0.15,
    note: 'Morning net on 14.230 MHz. Strong signal, one short fade near the end.',
  },
  { photo: 'rocket', modeId: 'martin1', status: 'played', ageHours: 0.4 },
  { photo: 'coffee', modeId: 'scottie2', status: 'partial', ageHours: 0.8 },
  { photo: 'rocket', modeId: 'pd120', status: 'complete', ageHours: 24.2 },
  { photo: 'portrait', modeId: 'robot36', status: 'exported', ageHours: 25.1 },
  { photo: 'cat', modeId: 'robot72', status: 'complete', ageHours: 26.5 },
  { photo: 'coffee', modeId: 'martin2', status: 'complete', ageHours: 99 },
];

function encodeAudio(mode: Mode, pixels: Uint8Array): Int16Array {
  const encoder = new SstvEncoder(mode, pixels, SAMPLE_RATE);
  const pcm = new Int16Array(encoder.sampleCount);
  encoder.read(pcm);
  return pcm;
}

async function addReception(store: SessionStore, mode: Mode, pixels: Uint8Array, status: 'complete' | 'partial') {
  const fraction = status === 'complete' ? 1 : 0.67;
  const linesDecoded = Math.ceil(mode.height * fraction);
  const writer = store.beginReception({
    modeId: mode.id,
    visCode: mode.visCode,
    startedAt: 0,
    sampleRate: SAMPLE_RATE,
  });
  if (status === 'complete') writer.appendAudio(encodeAudio(mode, pixels));
  await writer.finish({ status, pixels, linesDecoded, durationMs: mode.durationMs * fraction, slantPpm: 21 });
  return writer.sessionId;
}

async function addTransmission(store: SessionStore, mode: Mode, pixels: Uint8Array) {
  const audio = store.createWavDraft(SAMPLE_RATE);
  audio.append(encodeAudio(mode, pixels));
  const session = await store.createTransmission({
    modeId: mode.id,
    sampleRate: SAMPLE_RATE,
    durationMs: mode.durationMs,
    framingJson: JSON.stringify({ ...DEFAULT_PLACEMENT, ...DEFAULT_OVERLAY }),
    sourceAssetId: null,
    pixels,
    sourcePhoto: encodePhotoJpeg(createRgbaImage(pixels, mode)),
    audio,
  });
  return session.id;
}

/** Stores a few days of sessions through the real store. */
export async function addSampleHistory(devices: StorageDevices): Promise<void> {
  const { sessionStore } = await openStorage(devices);
  const database = await devices.openDatabase();

  for (const { photo, modeId, status, ageHours, note = '' } of SAMPLES) {
    const mode = getMode(modeId);
    const pixels = await loadSamplePixels(photo, mode);
    const id =
      status === 'complete' || status === 'partial'
        ? await addReception(sessionStore, mode, pixels, status)
        : await addTransmission(sessionStore, mode, pixels);
    const startedAt = Math.round(Date.now() - ageHours * MS_PER_HOUR);
    await database.run('UPDATE Session SET status = ?, startedAt = ?, note = ? WHERE id = ?', [
      status,
      startedAt,
      note,
      id,
    ]);
  }
}
