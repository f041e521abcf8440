import { getMode } from '@/sstv/modes';

import type { FileStore } from '../device/FileStore';
import { encodePng } from '../imaging/rgbaImage';
import { getAudioPath, getSourcePath } from './paths';
import type { Session } from './session';
import type { SessionJournal } from './SessionJournal';
import type { WavDraft } from './WavDraft';

export interface NewTransmission extends Pick<Session, 'modeId' | 'sampleRate' | 'durationMs' | 'sourceAssetId'> {
  /** The transmitted frame: opaque RGBA at the mode's size. */
  pixels: Uint8Array;
  /** The reduced photo, as a JPEG. */
  sourcePhoto: Uint8Array;
  framingJson: string;
  audio: WavDraft;
}

/** Stores `transmission` as session `id`. On rejection nothing is stored, and its audio is still a draft. */
export async function writeTransmission(
  journal: SessionJournal,
  fileStore: FileStore,
  id: string,
  transmission: NewTransmission,
): Promise<void> {
  const { modeId, sampleRate, durationMs, sourceAssetId, framingJson, audio } = transmission;
  const mode = getMode(modeId);
  const sourcePath = getSourcePath(id);
  const draftPath = audio.path;
  try {
    await journal.openSession({
      id,
      direction: 'tx',
      status: 'generated',
      modeId,
      visCode: mode.visCode,
      startedAt: Date.now(),
      sampleRate,
    });
    fileStore.createFile(sourcePath, transmission.sourcePhoto);
    audio.moveTo(getAudioPath(id));
    await journal.commitPicture(id, 1, encodePng(transmission.pixels, mode), {
      durationMs,
      linesDecoded: mode.height,
      audioPath: audio.path,
      sourcePath,
      sourceAssetId,
      framingJson,
    });
  } catch (error) {
    audio.moveTo(draftPath);
    throw error;
  } finally {
    await journal.settleSession(id);
  }
}
