/** The most recent audio, so that a kept WAV can begin before the moment at which the decoder recognised its picture. */
export class AudioHistory {
  private readonly blocks: Int16Array[] = [];
  private sampleCount = 0;

  constructor(private readonly minSampleCount: number) {}

  append(block: Int16Array): void {
    this.blocks.push(block);
    this.sampleCount += block.length;
    while (this.sampleCount - this.blocks[0].length >= this.minSampleCount) {
      this.sampleCount -= this.blocks[0].length;
      this.blocks.shift();
    }
  }

  /** Returns the last `sampleCount` samples, oldest block first, or all samples if there are fewer. */
  readLatest(sampleCount: number): Int16Array[] {
    let skipCount = this.sampleCount - sampleCount;
    return this.blocks.flatMap((block) => {
      const startIndex = Math.max(skipCount, 0);
      skipCount -= block.length;
      return startIndex < block.length ? [block.subarray(startIndex)] : [];
    });
  }
}
