export const SESSIONS_DIRECTORY = 'sessions';

/** Emptied at launch. It shares a volume with the sessions, so that a draft moves into one without a copy. */
export const TEMPORARY_DIRECTORY = 'temporary';
export const SHARE_DIRECTORY = `${TEMPORARY_DIRECTORY}/share`;

export function getSessionDirectory(sessionId: string): string {
  return `${SESSIONS_DIRECTORY}/${sessionId}`;
}

/** Every revision of a picture has paths of its own, so that no file is overwritten and no image cache goes stale. */
export function getPicturePaths(sessionId: string, revision: number) {
  const directory = getSessionDirectory(sessionId);
  return { imagePath: `${directory}/image-${revision}.png`, thumbPath: `${directory}/thumbnail-${revision}.jpg` };
}

export function getAudioPath(sessionId: string): string {
  return `${getSessionDirectory(sessionId)}/audio.wav`;
}

export function getSourcePath(sessionId: string): string {
  return `${getSessionDirectory(sessionId)}/source.jpg`;
}

export function getDraftPath(draftId: string): string {
  return `${TEMPORARY_DIRECTORY}/${draftId}.wav`;
}
