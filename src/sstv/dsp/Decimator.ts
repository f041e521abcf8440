/**
 * Lowers the rate of real audio by an integer factor, so that the sharp filter after it needs fewer taps. It also
 * removes DC and replaces invalid samples, which is cheapest at the output rate. Output `n` is input `n × factor`.
 */
import { designLowPass } from './lowPass';
import { SampleQueue } from './SampleQueue';

/** Output periods that the filter spans on each side. It is flat to 1/4 of the output rate and stops from 3/4. */
const HALF_SPAN = 3;
/** Gives a stopband of about 48 dB. */
const KAISER_BETA = 4.3;
/** Low enough to leave the phase and level of the SSTV tones unchanged. */
const DC_CUTOFF_HZ = 40;
/** Full scale is 1, so a larger magnitude than this is corrupt data. */
const MAX_MAGNITUDE = 1e6;

export class Decimator {
  private readonly taps: Float32Array;
  private readonly queue: SampleQueue;
  private readonly output: Float32Array;
  private readonly dcSmoothing: number;
  private dcLevel = 0;

  constructor(
    sampleRate: number,
    private readonly factor: number,
    maxInputCount: number,
  ) {
    const delay = factor === 1 ? 0 : HALF_SPAN * factor - 1;
    this.taps = designLowPass({ tapCount: 2 * delay + 1, cutoff: 0.5 / factor, beta: KAISER_BETA });
    this.queue = new SampleQueue(maxInputCount + this.taps.length, delay);
    this.output = new Float32Array(Math.ceil(maxInputCount / factor));
    this.dcSmoothing = (2 * Math.PI * DC_CUTOFF_HZ * factor) / sampleRate;
  }

  /** Takes at most `maxInputCount` samples. The result is valid until the next call. */
  decimate(input: Float32Array): Float32Array {
    const { taps, queue, output, factor, dcSmoothing } = this;
    queue.append(input);
    const { samples, length } = queue;
    const delay = taps.length >> 1;
    const centerTap = taps[delay];
    // Cancels the passband gain of the one-pole DC filter.
    const gain = 1 - dcSmoothing / 2;
    const maxPower = MAX_MAGNITUDE * MAX_MAGNITUDE;
    let dcLevel = this.dcLevel;
    let count = 0;
    for (let first = 0, last = 2 * delay; last < length; first += factor, last += factor) {
      let sum = centerTap * samples[first + delay];
      for (let index = 0; index < delay; index++) {
        sum += taps[index] * (samples[first + index] + samples[last - index]);
      }
      // The comparison is also false for NaN.
      const value = sum * sum < maxPower ? sum - dcLevel : 0;
      dcLevel += dcSmoothing * value;
      output[count++] = gain * value;
    }
    this.dcLevel = dcLevel;
    queue.discard(count * factor);
    return output.subarray(0, count);
  }
}
