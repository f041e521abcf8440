import { getMode } from '@/sstv/modes';

import type { Haptics } from '../device/Haptics';
import type { PickedPhoto } from '../device/PhotoPicker';
import { createCallsignFonts } from '../imaging/callsign';
import { DEFAULT_PLACEMENT, framingSchema } from '../imaging/framing';
import { decodePhoto } from '../imaging/photo';
import { resolvePlacement } from '../imaging/placement';
import { getImageSize } from '../imaging/rasterize';
import type { PlaybackController } from '../playback/PlaybackController';
import type { Services } from '../Services';
import { StateStore } from '../StateStore';
import type { Session } from '../storage/session';
import type { SessionStore } from '../storage/SessionStore';
import type { SettingsStore } from '../storage/SettingsStore';
import { Transmission, type LoadedPhoto } from './Transmission';
import { EMPTY_OUTPUT, type Draft, type TransmitFailure, type TransmitState } from './transmitState';

interface TransmitDependencies extends Pick<Services, 'photoPicker' | 'loadCallsignFont'> {
  haptics: Haptics;
  playback: PlaybackController;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  onFailure: (failure: TransmitFailure) => void;
}

/** Takes a photo from the picker, through framing and generation, to a session. A failure leaves the draft as it was. */
export class TransmitController {
  private readonly store: StateStore<TransmitState>;

  constructor(private readonly dependencies: TransmitDependencies) {
    const { lastOverlay, defaultTxMode } = dependencies.settingsStore.getSettings();
    this.store = new StateStore<TransmitState>({
      photo: null,
      placement: DEFAULT_PLACEMENT,
      overlay: lastOverlay,
      modeId: defaultTxMode,
      isLoadingPhoto: false,
      ...EMPTY_OUTPUT,
    });
  }

  readonly subscribe = (listener: () => void): (() => void) => this.store.subscribe(listener);

  getState(): TransmitState {
    return this.store.getState();
  }

  /** Follows settings and deletions until the returned function is called. */
  connect(): () => void {
    const { playback, sessionStore, settingsStore } = this.dependencies;
    let defaultModeId = settingsStore.getSettings().defaultTxMode;
    const unsubscribeCallbacks = [
      settingsStore.subscribe(() => {
        const { defaultTxMode } = settingsStore.getSettings();
        if (defaultTxMode !== defaultModeId) this.store.updateState({ modeId: defaultTxMode });
        defaultModeId = defaultTxMode;
        this.discardOutputAtOldRate();
      }),
      playback.subscribe(() => this.discardOutputAtOldRate()),
      sessionStore.subscribe(({ type, sessionIds }) => {
        if (type === 'deleted' && sessionIds.some((id) => id === this.getState().sessionId)) this.discardOutput();
      }),
    ];
    return () => {
      unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
      this.discardOutput();
    };
  }

  choosePhoto(): Promise<void> {
    return this.runPhotoLoad('unreadablePhoto', async () => {
      const pickedPhoto = await this.dependencies.photoPicker.pickPhoto();
      if (pickedPhoto) this.updateDraft({ photo: await this.loadPhoto(pickedPhoto), placement: DEFAULT_PLACEMENT });
    });
  }

  /** Re-encode: replaces the draft with the photo, framing and mode of a transmitted session. */
  loadSession(sessionId: string): Promise<void> {
    const { sessionStore } = this.dependencies;
    return this.runPhotoLoad('unreadableSession', async () => {
      const session = await sessionStore.getSession(sessionId);
      if (!session?.sourcePath || !session.framingJson) throw new Error(`Session ${sessionId} has no source photo`);
      const { fit, scale, offsetX, offsetY, ...overlay } = framingSchema.parse(JSON.parse(session.framingJson));
      const bytes = await sessionStore.readFile(session.sourcePath);
      const photo = await this.loadPhoto({ bytes, assetId: session.sourceAssetId });
      this.updateDraft({ photo, placement: { fit, scale, offsetX, offsetY }, overlay, modeId: session.modeId });
    });
  }

  /** Any edit invalidates the audio. */
  updateDraft(changes: Partial<Draft>): void {
    this.discardOutput();
    this.store.updateState(changes);
  }

  async generateAudio(): Promise<void> {
    const { haptics, onFailure } = this.dependencies;
    const { photo } = this.getState();
    if (photo === null || this.getState().transmission !== null) return;

    let transmission: Transmission;
    try {
      transmission = this.renderDraft(photo);
    } catch {
      return onFailure('renderFailed');
    }
    this.store.updateState({ transmission, generationProgress: 0 });
    try {
      await transmission.generateAudio((generationProgress) => this.store.updateState({ generationProgress }));
    } catch {
      this.discardOutput();
      onFailure('storageFull');
    }
    if (this.getState().transmission !== transmission) return;
    this.store.updateState({ generationProgress: null });
    haptics.trigger('success');
  }

  /** Resolves to the session of the generated audio, or to null if it cannot be stored or was discarded meanwhile. */
  async ensureSession(): Promise<Session | null> {
    const { transmission, generationProgress } = this.getState();
    if (transmission === null || generationProgress !== null) return null;

    const session = await transmission.ensureSession().catch(() => null);
    if (this.getState().transmission !== transmission) return null;
    if (session) this.store.updateState({ sessionId: session.id });
    else this.dependencies.onFailure('storageFull');
    return session;
  }

  /** Returns to framing: cancels the generation, or stops the playback, and deletes audio that no session owns. */
  discardOutput(): void {
    const { playback } = this.dependencies;
    const { transmission, sessionId } = this.getState();
    this.store.updateState(EMPTY_OUTPUT);
    if (playback.isPlaying(sessionId)) playback.stop();
    transmission?.discard();
  }

  private renderDraft(photo: LoadedPhoto): Transmission {
    const { sessionStore, settingsStore } = this.dependencies;
    const { placement, overlay, modeId } = this.getState();
    const mode = getMode(modeId);
    const layout = { photoSize: getImageSize(photo.image), frameSize: mode };
    const framing = { ...resolvePlacement(placement, layout), ...overlay };
    return new Transmission(sessionStore, photo, framing, mode, settingsStore.getSettings().sampleRate);
  }

  /** A new sample rate invalidates the audio too, but does not cut off a picture that is being sent. */
  private discardOutputAtOldRate(): void {
    const { playback, settingsStore } = this.dependencies;
    const { transmission, sessionId } = this.getState();
    if (transmission === null || playback.isPlaying(sessionId)) return;
    if (transmission.sampleRate !== settingsStore.getSettings().sampleRate) this.discardOutput();
  }

  private async runPhotoLoad(failure: TransmitFailure, load: () => Promise<void>): Promise<void> {
    if (this.getState().isLoadingPhoto) return;
    this.store.updateState({ isLoadingPhoto: true });
    await load().catch(() => this.dependencies.onFailure(failure));
    this.store.updateState({ isLoadingPhoto: false });
  }

  private async loadPhoto({ bytes, assetId }: PickedPhoto): Promise<LoadedPhoto> {
    const callsignFonts = createCallsignFonts(await this.dependencies.loadCallsignFont());
    return { image: decodePhoto(bytes), assetId, callsignFonts };
  }
}
