import type { FileStore } from '../device/FileStore';
import { SHARE_DIRECTORY } from './paths';
import type { Session } from './session';

const FILE_NAME_PREFIX = 'skyraster';

/** Returns a name such as `skyraster-20270108-093200Z-pd120.png`, with the start time in UTC. */
function formatSharedFileName(session: Pick<Session, 'startedAt' | 'modeId'>, extension: string): string {
  const timestamp = new Date(session.startedAt)
    .toISOString()
    .replace(/[-:]|\.\d+/g, '')
    .replace('T', '-');
  return `${FILE_NAME_PREFIX}-${timestamp}-${session.modeId}.${extension}`;
}

/**
 * Copies the session's file at `path` under a descriptive name, and returns the copy's path. Without room for a copy
 * it returns `path`, because exporting is how a user with a full disk rescues a recording before deleting it.
 */
export async function createShareCopy(fileStore: FileStore, session: Session, path: string): Promise<string> {
  const extension = path.slice(path.lastIndexOf('.') + 1);
  const copyPath = `${SHARE_DIRECTORY}/${formatSharedFileName(session, extension)}`;
  try {
    fileStore.createDirectory(SHARE_DIRECTORY);
    fileStore.deleteFile(copyPath);
    await fileStore.copyFile(path, copyPath);
    return copyPath;
  } catch {
    fileStore.deleteFile(copyPath);
    return path;
  }
}
