/** The input of a streaming FIR filter: the samples that it has not consumed yet, contiguous in `samples`. */
export class SampleQueue {
  readonly samples: Float32Array;
  /** Stream index of `samples[0]`. It is negative while the leading zeros are queued. */
  startIndex: number;
  length: number;

  /** The queue starts with `leadingZeroCount` zeros, which precede the stream's sample 0. */
  constructor(capacity: number, leadingZeroCount: number) {
    this.samples = new Float32Array(capacity);
    this.startIndex = -leadingZeroCount;
    this.length = leadingZeroCount;
  }

  append(samples: Float32Array): void {
    this.samples.set(samples, this.length);
    this.length += samples.length;
  }

  /** Removes the oldest `count` samples. */
  discard(count: number): void {
    this.samples.copyWithin(0, count, this.length);
    this.startIndex += count;
    this.length -= count;
  }
}
