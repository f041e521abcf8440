/** Mono samples between -1 and 1. The listener owns `samples`. */
export interface PcmChunk {
  samples: Float32Array;
  /** The delivered rate, which can differ from the requested one and from that of the previous chunk. */
  sampleRate: number;
}

/** `microphoneLost` covers a call, another app and a changed audio route, which the platforms do not tell apart. */
export type InterruptionReason = 'background' | 'microphoneLost';

export interface CaptureOptions {
  sampleRate: number;
  onChunk(chunk: PcmChunk): void;
  /** Called at most once, after the capture has stopped itself. */
  onInterruption(reason: InterruptionReason): void;
}

export interface PcmCapture {
  /** Releases the microphone. No callback fires afterwards, and a second call does nothing. */
  stop(): void;
}

/** The microphone. */
export interface PcmSource {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects when the microphone cannot start. */
  startCapture(options: CaptureOptions): Promise<PcmCapture>;
}
