/** Produces what a radio's speaker would play: the app's own encoder, heard through an imperfect channel. */
import { generateTransmissionTones, type ToneRun } from '@/sstv/encoder/toneSequence';
import { ToneSynthesizer } from '@/sstv/encoder/ToneSynthesizer';
import { getMode, type ModeId } from '@/sstv/modes';

import { CHUNK_DURATION_S } from '../../test/fakes/FakePcmSource';
import { addNoise, AMPLITUDE } from '../../test/signals/audio';
import { createStandardHeader } from '../../test/signals/transmissions';
import type { SamplePhotoName } from './samplePhotos';

const DEFAULT_AMPLITUDE = 0.05;

export interface SampleTransmission {
  modeId: ModeId;
  photoName: SamplePhotoName;
  /** Noise before the header. */
  delayS: number;
  /** Approximate, in 2500 Hz. */
  snrDb: number;
  amplitude?: number;
  offsetHz?: number;
  clockErrorPpm?: number;
  hasParityError?: boolean;
  /** A time without signal, in seconds after the start of the header. */
  fade?: { startS: number; endS: number };
}

/** Yields chunks of `CHUNK_DURATION_S`. `pixels` is RGBA at the size of the transmission's mode. */
export function* generateChunks(
  transmission: SampleTransmission,
  pixels: Uint8Array,
  sampleRate: number,
): Generator<Float32Array> {
  const { delayS, snrDb, fade, amplitude = DEFAULT_AMPLITUDE, clockErrorPpm = 0 } = transmission;
  const transmitterSampleRate = sampleRate * (1 + clockErrorPpm / 1e6);
  const synthesizer = new ToneSynthesizer(generateTones(transmission, pixels), transmitterSampleRate, AMPLITUDE);
  const gain = amplitude / AMPLITUDE;
  let seed = 0;

  for (let timeS = -delayS, hasEnded = false; !hasEnded; timeS += CHUNK_DURATION_S) {
    const chunk = new Float32Array(Math.round(sampleRate * CHUNK_DURATION_S));
    if (timeS >= 0) hasEnded = synthesizer.read(chunk) < chunk.length;
    if (fade && timeS >= fade.startS && timeS < fade.endS) chunk.fill(0);
    yield addNoise(chunk, snrDb, { sampleRate, seed: ++seed }).map((sample) => sample * gain);
  }
}

function* generateTones(
  { modeId, offsetHz = 0, hasParityError }: SampleTransmission,
  pixels: Uint8Array,
): Generator<ToneRun> {
  const headerTones = createStandardHeader(modeId, { hasParityError });
  for (const standardRun of generateTransmissionTones(getMode(modeId), pixels)) {
    const { frequenciesHz, durationMs } = headerTones.shift() ?? standardRun;
    yield { frequenciesHz: Array.from(frequenciesHz, (frequencyHz) => frequencyHz + offsetHz), durationMs };
  }
}
