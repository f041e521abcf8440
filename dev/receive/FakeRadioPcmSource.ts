import type { CaptureOptions, PcmCapture } from '@/services/device/PcmSource';
import { getMode } from '@/sstv/modes';

import { CHUNK_DURATION_S, FakePcmSource } from '../../test/fakes/FakePcmSource';
import { loadSamplePixels } from './samplePhotos';
import { generateChunks, type SampleTransmission } from './sampleTransmission';

/** A longer delay, such as that of a hidden browser tab, pauses the replay instead of causing a burst of audio. */
const MAX_BACKLOG_MS = 500;

export interface ReceiveScenario {
  /** Played in order, and then again. */
  transmissions: SampleTransmission[];
  /** A multiple of real time. */
  speed?: number;
  /** The time after Start at which a call takes the microphone. */
  interruptionS?: number;
  isPermissionDenied?: boolean;
  isMicrophoneBusy?: boolean;
}

/** A microphone beside a radio that plays a scenario in real time. Each capture begins with the next transmission. */
export class FakeRadioPcmSource extends FakePcmSource {
  private transmissionCount = 0;

  constructor(private readonly scenario: ReceiveScenario) {
    super();
    this.isPermissionGranted = !scenario.isPermissionDenied;
    this.isBusy = scenario.isMicrophoneBusy ?? false;
  }

  override async startCapture(options: CaptureOptions): Promise<PcmCapture> {
    const capture = await super.startCapture(options);
    void this.playScenario(options);
    return capture;
  }

  private async playScenario(options: CaptureOptions): Promise<void> {
    const { transmissions, speed = 1, interruptionS = Infinity } = this.scenario;
    let dueTimeMs = Date.now();
    let elapsedS = 0;

    for (;;) {
      const transmission = transmissions[this.transmissionCount++ % transmissions.length];
      const pixels = await loadSamplePixels(transmission.photoName, getMode(transmission.modeId));
      for (const chunk of generateChunks(transmission, pixels, options.sampleRate)) {
        dueTimeMs += (CHUNK_DURATION_S * 1000) / speed;
        if (dueTimeMs < Date.now() - MAX_BACKLOG_MS) dueTimeMs = Date.now() + 1;
        if (dueTimeMs > Date.now()) await new Promise((resolve) => setTimeout(resolve, dueTimeMs - Date.now()));
        if (this.options !== options) return;

        elapsedS += CHUNK_DURATION_S;
        if (elapsedS >= interruptionS) return this.interruptCapture('microphoneLost');
        this.playSamples(chunk, options.sampleRate);
      }
    }
  }
}
