/**
 * The microphone, on expo-audio's PCM stream. The stream reports neither a call nor a route change, and it keeps
 * running in the background, so this adapter detects both.
 */
import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioStream,
  type AudioStreamBuffer,
} from 'expo-audio';
import { AppState, Platform } from 'react-native';

import { convertFromPcm16 } from '@/sstv/wav';

import type { CaptureOptions, InterruptionReason, PcmCapture, PcmSource } from '../PcmSource';

/** Ten buffer periods. */
const BUFFER_TIMEOUT_MS = 1000;
/** After a blocked JS thread the timeout can fire before the queued buffers, so they get this long to arrive. */
const QUEUE_DRAIN_MS = 250;

export class ExpoPcmSource implements PcmSource {
  async hasPermission(): Promise<boolean> {
    return (await getRecordingPermissionsAsync()).granted;
  }

  async requestPermission(): Promise<boolean> {
    // On Android a request pauses the activity even when the permission is already granted.
    return (await this.hasPermission()) || (await requestRecordingPermissionsAsync()).granted;
  }

  async startCapture(options: CaptureOptions): Promise<PcmCapture> {
    await waitForForeground();
    const capture = new StreamCapture(options);
    await capture.start();
    return capture;
  }
}

class StreamCapture implements PcmCapture {
  private readonly stream: AudioStream;
  private readonly subscriptions: { remove(): void }[] = [];
  private watchdogTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly options: CaptureOptions) {
    this.stream = new AudioModule.AudioStream({ sampleRate: options.sampleRate, channels: 1, encoding: 'int16' });
  }

  /** Subscribes only once the stream has started, because the native `stop()` does nothing before then. */
  async start(): Promise<void> {
    try {
      await this.stream.start();
    } catch (error) {
      this.stream.release();
      throw error;
    }
    this.subscriptions.push(
      this.stream.addListener('audioStreamBuffer', (buffer) => this.handleBuffer(buffer)),
      AppState.addEventListener('change', (appState) => this.handleAppState(appState)),
    );
    this.restartWatchdog();
    this.handleAppState(AppState.currentState);
  }

  stop(): void {
    if (this.isStopped) return;
    this.isStopped = true;
    clearTimeout(this.watchdogTimer);
    this.subscriptions.forEach((subscription) => subscription.remove());
    this.stream.stop();
    this.stream.release();
  }

  private handleBuffer(buffer: AudioStreamBuffer): void {
    this.restartWatchdog();
    this.options.onChunk({ samples: readSamples(buffer, this.options.sampleRate), sampleRate: buffer.sampleRate });
  }

  /** `inactive` is no interruption: iOS keeps capturing under Control Centre and system prompts. */
  private handleAppState(appState: string): void {
    if (appState === 'background') this.interrupt('background');
  }

  private restartWatchdog(): void {
    clearTimeout(this.watchdogTimer);
    this.watchdogTimer = setTimeout(() => {
      this.watchdogTimer = setTimeout(() => this.interrupt('microphoneLost'), QUEUE_DRAIN_MS);
    }, BUFFER_TIMEOUT_MS);
  }

  private interrupt(reason: InterruptionReason): void {
    this.stop();
    this.options.onInterruption(reason);
  }
}

function readSamples({ data, sampleRate, channels }: AudioStreamBuffer, requestedSampleRate: number): Float32Array {
  // When iOS has no converter for the hardware format, it delivers that format: float32, one channel after another.
  const isHardwareFormat = Platform.OS === 'ios' && (sampleRate !== requestedSampleRate || channels !== 1);
  if (!isHardwareFormat) return convertFromPcm16(new Int16Array(data));
  return new Float32Array(data, 0, data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels);
}

/** Android resolves the share sheet and the photo picker before the activity resumes. */
function waitForForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
