import type { ReceiverDependencies } from './ReceiverDependencies';
import type { ReceiverNotice } from './receiverState';
import type { SessionRecorder } from './SessionRecorder';

/** Writes each kept picture to Photos once, when it is stored and can no longer resume. */
export class AutoSaver {
  private readonly handledRecorders = new WeakSet<SessionRecorder>();

  constructor(
    private readonly dependencies: ReceiverDependencies,
    private readonly onNotice: (notice: ReceiverNotice) => void,
  ) {}

  async saveIfDue(recorder: SessionRecorder): Promise<void> {
    const { settingsStore, sessionStore, photoLibrary } = this.dependencies;
    const { isFinished, isDeleted, session } = recorder;
    if (!isFinished || isDeleted || !session || this.handledRecorders.has(recorder)) return;
    this.handledRecorders.add(recorder);
    if (!settingsStore.getSettings().autoSave) return;

    try {
      // No prompt here: nobody may be looking, and on Android a prompt would stop the reception.
      if (await photoLibrary.hasPermission()) await photoLibrary.saveImage(sessionStore.getUri(session.imagePath));
      else this.onNotice('autoSaveDenied');
    } catch {
      this.onNotice('autoSaveFailed');
    }
  }
}
