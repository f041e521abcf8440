import type { Session } from '../storage/session';
import type { ReceiverDependencies } from './ReceiverDependencies';
import type { ReceiverNotice } from './receiverState';
import type { SessionRecorder } from './SessionRecorder';

interface AutoSaveListener {
  onSaved(session: Session): void;
  onNotice(notice: ReceiverNotice): void;
}

/** Writes each kept picture to Photos once, when it is stored and can no longer resume. */
export class AutoSaver {
  private readonly handledRecorders = new WeakSet<SessionRecorder>();

  constructor(
    private readonly dependencies: ReceiverDependencies,
    private readonly listener: AutoSaveListener,
  ) {}

  async savePictureIfDue(recorder: SessionRecorder): Promise<void> {
    const { settingsStore, sessionStore, photoLibrary } = this.dependencies;
    const { isFinished, isDeleted, session, photosRowCount } = recorder;
    if (!isFinished || isDeleted || !session || this.handledRecorders.has(recorder)) return;
    this.handledRecorders.add(recorder);
    if (!settingsStore.getSettings().autoSave || photosRowCount === session.linesDecoded) return;

    try {
      // No prompt here: nobody may be looking, and on Android a prompt would stop the reception.
      if (!(await photoLibrary.hasPermission())) return this.listener.onNotice('autoSaveDenied');
      await photoLibrary.saveImage(await sessionStore.createShareUri(session, session.imagePath));
      this.listener.onSaved(session);
    } catch {
      this.listener.onNotice('autoSaveFailed');
    }
  }
}
