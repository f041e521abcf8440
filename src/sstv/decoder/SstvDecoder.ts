/** The streaming SSTV decoder. It keeps time by counting samples, and its output does not depend on chunk sizes. */
import type { ModeId } from '../modes';
import { isRestart, type Transmission } from './acquisition/transmission';
import { TransmissionFinder } from './acquisition/TransmissionFinder';
import { BASEBAND_RATE, SAMPLES_PER_MS } from './baseband';
import { BasebandHistory } from './BasebandHistory';
import { Downconverter } from './Downconverter';
import { Reception } from './Reception';
import { SpectrumAnalyzer } from './SpectrumAnalyzer';
import { ToneMeter } from './ToneMeter';
import type { DecoderEvent, DecoderOptions, DecoderStatus } from './types';

/** A last line counts although the input ends this much before its estimated end. */
const END_TOLERANCE = 10 * SAMPLES_PER_MS;

export class SstvDecoder {
  private readonly history = new BasebandHistory();
  private readonly analyzer = new SpectrumAnalyzer(this.history.wide);
  private readonly finder = new TransmissionFinder(new ToneMeter(this.history), {
    onUnknownHeader: () => this.events.push({ type: 'unknownVis' }),
    onAbort: (headerIndex) => this.endReception(headerIndex),
  });
  private readonly downconverter: Downconverter;
  private isSlantCorrectionEnabled: boolean;
  private reception: Reception | null = null;
  private readonly events: DecoderEvent[] = [];

  /** Throws a RangeError when `sampleRate` is not supported. */
  constructor({ sampleRate, fixedModeId = null, isSlantCorrectionEnabled = true }: DecoderOptions) {
    this.downconverter = new Downconverter(sampleRate, (real, imag) => this.processStep(real, imag));
    this.isSlantCorrectionEnabled = isSlantCorrectionEnabled;
    this.finder.setFixedMode(fixedModeId);
  }

  /** Decodes mono samples of any count, with full scale at ±1. */
  pushSamples(samples: Float32Array): DecoderEvent[] {
    this.downconverter.pushSamples(samples);
    return this.takeEvents();
  }

  /** Ends the input, and with it the open picture. The decoder takes no samples afterwards. */
  flush(): DecoderEvent[] {
    this.downconverter.flush();
    const endIndex = this.downconverter.inputEndIndex + END_TOLERANCE;
    this.endReception(endIndex);
    const deferred = this.finder.takeDeferredCandidate();
    if (deferred) {
      this.startReception(deferred);
      this.endReception(endIndex);
    }
    return this.takeEvents();
  }

  /** Ends the open picture, and ignores the rest of its transmission. */
  endPicture(): DecoderEvent[] {
    if (this.reception) this.finder.discard(this.reception.tracker);
    this.endReception();
    return this.takeEvents();
  }

  /** An open picture of another mode ends. */
  setFixedMode(modeId: ModeId | null): DecoderEvent[] {
    this.finder.setFixedMode(modeId);
    if (this.reception && !this.finder.allowsMode(this.reception.tracker.geometry)) this.endReception();
    return this.takeEvents();
  }

  /** Applies from the next picture. */
  setSlantCorrection(isEnabled: boolean): void {
    this.isSlantCorrectionEnabled = isEnabled;
  }

  /** Decodes the transmission after an unknown header in the status's `suggestedMode`, from its first row. */
  acceptSuggestedMode(): DecoderEvent[] {
    const suggestion = this.finder.takeSuggestion();
    if (suggestion) this.startReception(suggestion);
    return this.takeEvents();
  }

  getStatus(): DecoderStatus {
    return this.reception?.getStatus() ?? this.finder.unknownHeader?.getStatus() ?? { state: 'listening' };
  }

  /** Returns the spectrum of the latest audio in dBFS, in a buffer that the next call reuses. */
  computeSpectrum(): Float32Array {
    return this.analyzer.computeLevelsDb();
  }

  private takeEvents(): DecoderEvent[] {
    return this.events.splice(0);
  }

  private processStep(real: Float32Array, imag: Float32Array): void {
    this.history.appendStep(real, imag);
    const wasLost = this.reception?.tracker.presence.isLost ?? false;
    const next = this.finder.advance(this.reception?.tracker ?? null);
    if (next) this.startReception(next);
    else if (this.reception) this.advanceReception(this.reception, wasLost);
  }

  private advanceReception(reception: Reception, wasLost: boolean): void {
    const { picture, tracker } = reception;
    const hasChanged = reception.advance();
    const { isLost } = tracker.presence;
    if (wasLost && !isLost) this.events.push({ type: 'signalResumed', picture });
    if (hasChanged) this.events.push({ type: 'pixelsChanged', picture });
    if (!wasLost && isLost) this.events.push({ type: 'signalLost', picture });
    // A lost picture must not hide the offer to decode a transmission that is on the air.
    if (reception.isFinished || (isLost && this.finder.unknownHeader?.suggestion)) this.endReception();
  }

  private startReception(transmission: Transmission): void {
    // After a restart, the open picture's latest lines belong to the new one.
    const isRestarted = this.reception !== null && isRestart(transmission, this.reception.tracker);
    this.endReception(isRestarted ? transmission.header?.startBitIndex : undefined);
    this.reception = new Reception(transmission, this.history, this.isSlantCorrectionEnabled);
    this.events.push({ type: 'pictureStarted', picture: this.reception.picture });
  }

  private endReception(endIndex = this.history.endIndex + END_TOLERANCE): void {
    if (!this.reception) return;
    const { picture } = this.reception;
    const outcome = this.reception.finish(endIndex);
    this.reception = null;
    this.finder.consumeAudio(picture.endS * BASEBAND_RATE);
    this.events.push({ type: 'pictureEnded', picture, outcome });
  }
}
