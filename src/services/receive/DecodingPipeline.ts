import { SstvDecoder } from '@/sstv/decoder/SstvDecoder';
import { MAX_LOOKBACK_S, type DecoderEvent, type DecoderStatus, type Picture } from '@/sstv/decoder/types';
import { convertToPcm16 } from '@/sstv/wav';

import type { StateStore } from '../StateStore';
import type { Settings } from '../storage/settings';
import { AudioHistory } from './AudioHistory';
import { LevelMonitor } from './LevelMonitor';
import type { PictureCoordinator } from './PictureCoordinator';
import { EMPTY_READOUTS, type Readouts, type ReceiverState } from './receiverState';
import type { RecordingStart } from './SessionRecorder';
import { SpectrumScaler } from './SpectrumScaler';

/** A third of the shortest line period, so that the waterfall shows every sync pulse. */
export const SPECTRUM_INTERVAL_S = 0.05;
/** Numbers that change faster cannot be read. */
const READOUT_INTERVAL_S = 0.5;
/** Audio kept before the header, in which another decoder's filters can settle. */
const AUDIO_LEAD_IN_S = 0.2;

type PipelineSettings = Pick<Settings, 'keepAudio' | 'slantCorrection'>;

/** Calls a decoder method other than `pushSamples`. */
export type DecoderCommand = (decoder: SstvDecoder) => DecoderEvent[];

/** What the signal displays draw for one chunk. */
export interface SignalFrame {
  /** Meter position, from 0 to 1. */
  level: number;
  /** Intensities from 0 to 1, for each `SPECTRUM_INTERVAL_S` that ended in the chunk, oldest first. */
  spectra: Float32Array[];
}

/** Feeds audio of one sample rate to the decoder, the level meter and the kept WAV. It keeps time by counting samples. */
export class DecodingPipeline {
  private readonly decoder: SstvDecoder;
  private readonly levelMonitor: LevelMonitor;
  private readonly spectrumScaler = new SpectrumScaler();
  private audioHistory: AudioHistory | null = null;
  private sampleCount = 0;
  private nextReadoutS = 0;

  constructor(
    readonly sampleRate: number,
    private readonly store: StateStore<ReceiverState>,
    private readonly pictures: Pick<PictureCoordinator, 'openRecorder' | 'handleEvents' | 'closeResult'>,
  ) {
    this.decoder = new SstvDecoder({ sampleRate, fixedModeId: store.getState().fixedModeId });
    this.levelMonitor = new LevelMonitor(sampleRate);
  }

  private get timeS(): number {
    return this.sampleCount / this.sampleRate;
  }

  pushSamples(samples: Float32Array, { keepAudio, slantCorrection }: PipelineSettings): SignalFrame {
    this.recordAudio(samples, keepAudio);
    this.decoder.setSlantCorrection(slantCorrection);
    const level = this.levelMonitor.measureLevel(samples);
    const { events, spectra } = this.decodeSamples(samples);
    this.publishEvents(events);
    if (this.timeS >= this.nextReadoutS) {
      this.nextReadoutS = this.timeS + READOUT_INTERVAL_S;
      const readouts = getReadouts(this.decoder.getStatus());
      this.store.updateState({ readouts, levelRating: this.levelMonitor.takeRating() });
    }
    return { level, spectra };
  }

  runCommand(command: DecoderCommand): void {
    this.publishEvents(command(this.decoder));
  }

  /** A picture that began with `keepAudio` on gets all of its audio, even if the setting changes meanwhile. */
  private recordAudio(samples: Float32Array, keepAudio: boolean): void {
    const recorder = this.pictures.openRecorder;
    if (!keepAudio) this.audioHistory = null;
    else this.audioHistory ??= new AudioHistory((MAX_LOOKBACK_S + AUDIO_LEAD_IN_S) * this.sampleRate);
    if (!keepAudio && !recorder?.needsAudio) return;

    const block = convertToPcm16(samples);
    this.audioHistory?.append(block);
    recorder?.appendAudio(block);
  }

  /** Splits `samples` at multiples of the spectrum interval, so that the waterfall's speed ignores the chunk size. */
  private decodeSamples(samples: Float32Array): { events: DecoderEvent[]; spectra: Float32Array[] } {
    const intervalSampleCount = Math.round(SPECTRUM_INTERVAL_S * this.sampleRate);
    const events: DecoderEvent[] = [];
    const spectra: Float32Array[] = [];
    for (let offset = 0; offset < samples.length;) {
      const slice = samples.subarray(offset, offset + intervalSampleCount - (this.sampleCount % intervalSampleCount));
      events.push(...this.decoder.pushSamples(slice));
      offset += slice.length;
      this.sampleCount += slice.length;
      if (this.sampleCount % intervalSampleCount === 0) {
        spectra.push(this.spectrumScaler.computeIntensities(this.decoder.computeSpectrum()));
      }
    }
    return { events, spectra };
  }

  private publishEvents(events: DecoderEvent[]): void {
    const status = this.decoder.getStatus();
    const hasUnknownVis = status.state === 'unknownVis';
    this.store.updateState({
      phase: hasUnknownVis ? 'listening' : status.state,
      hasUnknownVis,
      suggestedMode: hasUnknownVis ? status.suggestedMode : null,
      remainingS: 'remainingS' in status ? Math.max(Math.round(status.remainingS), 0) : null,
    });
    this.pictures.handleEvents(events, (picture) => this.getRecordingStart(picture));
    // The previous result would hide the offer to decode a transmission that is on the air.
    if (hasUnknownVis) this.pictures.closeResult();
  }

  private getRecordingStart({ audioStartS }: Picture): RecordingStart {
    const elapsedS = this.timeS - audioStartS;
    return {
      startedAt: Date.now() - Math.round(elapsedS * 1000),
      sampleRate: this.sampleRate,
      audioBlocks: this.audioHistory?.readLatest(Math.round((elapsedS + AUDIO_LEAD_IN_S) * this.sampleRate)) ?? null,
    };
  }
}

function getReadouts(status: DecoderStatus): Readouts {
  switch (status.state) {
    case 'listening':
      return EMPTY_READOUTS;
    case 'unknownVis':
      return { snrDb: status.snrDb, offsetHz: status.offsetHz, slantPpm: null };
    case 'receiving':
      return { snrDb: status.snrDb, offsetHz: status.picture.offsetHz, slantPpm: status.picture.slantPpm };
    case 'signalLost':
      return { ...EMPTY_READOUTS, slantPpm: status.picture.slantPpm };
  }
}
