/** Runs one picture's baseband through the conditioning stages once, and keeps the result for drawing and redrawing. */
import { ComplexRingBuffer, type SampleSource } from '../../../dsp/ComplexRingBuffer';
import { createComplexSignal } from '../../../dsp/complexSignal';
import { BLOCK_SIZE } from './block';
import { CarrierCanceller } from './CarrierCanceller';
import { CHANNEL_FILTER_DELAY, ChannelFilter } from './ChannelFilter';
import { EchoEqualizer, EQUALIZER_DELAY } from './EchoEqualizer';

const DELAY = CHANNEL_FILTER_DELAY + EQUALIZER_DELAY;

export class SignalConditioner implements SampleSource {
  private readonly canceller = new CarrierCanceller();
  private readonly filter = new ChannelFilter();
  private readonly equalizer = new EchoEqualizer();
  private readonly block = createComplexSignal(BLOCK_SIZE);
  private readonly output: ComplexRingBuffer;
  /** False when the filters have not seen the previous block, so that their next output starts with other samples. */
  private hasContinuousHistory = false;

  /** The output starts at `startIndex` of `baseband`, has the same indices, and holds `capacity` samples. */
  constructor(
    private readonly baseband: SampleSource,
    private readonly startIndex: number,
    capacity: number,
  ) {
    this.output = new ComplexRingBuffer(capacity);
  }

  /** The index of the first sample that is not conditioned yet. */
  get endIndex(): number {
    return this.startIndex + this.output.endIndex;
  }

  get hasInputBlock(): boolean {
    return this.endIndex + DELAY + BLOCK_SIZE <= this.baseband.endIndex;
  }

  get isRemovingEcho(): boolean {
    return this.equalizer.isEnabled;
  }

  read(startIndex: number, count: number, real: Float32Array, imag: Float32Array): void {
    this.output.read(startIndex - this.startIndex, count, real, imag);
  }

  processBlock(offsetHz: number): void {
    const { block } = this;
    this.baseband.read(this.endIndex + DELAY, BLOCK_SIZE, block.real, block.imag);
    // The canceller is first, because the equaliser would lock onto a strong carrier and remove the picture.
    this.canceller.processBlock(block);
    this.filter.processBlock(block, offsetHz, this.equalizer.envelopeVariance);
    this.equalizer.processBlock(block);
    if (this.hasContinuousHistory) this.output.append(block.real, block.imag, BLOCK_SIZE);
    else this.skipBlock();
    this.hasContinuousHistory = true;
  }

  /** Discards the output from `index` on. The stages keep what they have learnt. */
  rewindTo(index: number): void {
    this.output.endIndex = index - this.startIndex;
  }

  /** Passes a block through unchanged, so that a resumed picture need not catch up on its fade. */
  skipBlock(): void {
    const { real, imag } = this.block;
    this.baseband.read(this.endIndex, BLOCK_SIZE, real, imag);
    this.output.append(real, imag, BLOCK_SIZE);
    this.hasContinuousHistory = false;
  }
}
