/** A stream of complex samples that can be read, but not extended. */
export type SampleSource = Readonly<Pick<ComplexRingBuffer, 'endIndex' | 'read'>>;

/** Keeps the latest complex samples of a stream, addressed by their absolute index in that stream. */
export class ComplexRingBuffer {
  /** Count of samples appended so far, which is the index of the next one. */
  endIndex = 0;
  private readonly real: Float32Array;
  private readonly imag: Float32Array;

  constructor(private readonly capacity: number) {
    this.real = new Float32Array(capacity);
    this.imag = new Float32Array(capacity);
  }

  /** Appends the first `count` samples of `real` and `imag`. `count` must not exceed the capacity. */
  append(real: Float32Array, imag: Float32Array, count: number): void {
    const position = this.endIndex % this.capacity;
    const headCount = Math.min(count, this.capacity - position);
    this.real.set(real.subarray(0, headCount), position);
    this.imag.set(imag.subarray(0, headCount), position);
    this.real.set(real.subarray(headCount, count));
    this.imag.set(imag.subarray(headCount, count));
    this.endIndex += count;
  }

  /** Copies `count` samples from the integer `startIndex` on. Samples that the buffer does not hold read as zero. */
  read(startIndex: number, count: number, real: Float32Array, imag: Float32Array): void {
    const endIndex = Math.min(startIndex + count, this.endIndex);
    let index = Math.max(startIndex, this.endIndex - this.capacity, 0);
    if (endIndex - index < count) {
      real.fill(0, 0, count);
      imag.fill(0, 0, count);
    }
    while (index < endIndex) {
      const position = index % this.capacity;
      const runLength = Math.min(endIndex - index, this.capacity - position);
      real.set(this.real.subarray(position, position + runLength), index - startIndex);
      imag.set(this.imag.subarray(position, position + runLength), index - startIndex);
      index += runLength;
    }
  }
}
