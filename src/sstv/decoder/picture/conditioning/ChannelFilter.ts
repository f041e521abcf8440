/**
 * A short filter with two slowly adapting parameters.
 * Its bandwidth follows the signal's quality: a clean signal keeps all its sidebands, and a poor one loses the hum,
 * harmonics and noise beside the tones. Its tilt undoes an FM receiver's de-emphasis, which leaves white 4 dB weaker
 * than black; the later stages would take that variation for noise and blur bright text.
 */
import { createComplexSignal, shiftInBlock, type ComplexSignal } from '../../../dsp/complexSignal';
import { Fft } from '../../../dsp/Fft';
import { getSignedIndex } from '../../../dsp/fftBins';
import { clamp } from '../../../dsp/listMath';
import { createSineWindow } from '../../../dsp/windows';
import { CENTER_HZ } from '../../../tones';
import { BASEBAND_RATE } from '../../baseband';
import { BLOCK_SIZE } from './block';
import { measureTilt } from './measureTilt';

/** In samples. The filter has this many taps on each side of its centre. */
export const CHANNEL_FILTER_DELAY = 6;
const DESIGN_BIN_COUNT = 32;
const TAP_WINDOW = createSineWindow(2 * CHANNEL_FILTER_DELAY + 3).subarray(CHANNEL_FILTER_DELAY + 1);

/** The distance from the centre to each −6 dB edge. The narrowest band still passes the sync tone unchanged. */
const MIN_HALF_WIDTH_HZ = 1250;
const TRANSITION_HZ = 300;
/** The band is narrowest at this relative envelope variance (15 dB SNR) and above. */
const NOISY_VARIANCE = 0.016;
/** Opens the band fully before the variance is down to that of a clean signal. */
const WIDENING_HZ_PER_DB = 70;
/** Per block. */
const WIDTH_SMOOTHING = 0.1;
const TILT_SMOOTHING = 0.025;
/** The initial tilt of 0 counts as this many measurements, since fading makes a single one unreliable. */
const FLAT_PRIOR_BLOCK_COUNT = 4;
/** The gain is proportional to frequency to the power of the tilt, so 1 undoes de-emphasis. */
const MIN_TILT = -1;
const MAX_TILT = 2;
/** Limits the tilt's gain outside the tones, where it would mostly raise noise. */
const MAX_GAIN = 1.6;

export class ChannelFilter {
  private readonly fft = new Fft(DESIGN_BIN_COUNT);
  private readonly taps = createComplexSignal(DESIGN_BIN_COUNT);
  private readonly history = createComplexSignal(BLOCK_SIZE + 2 * CHANNEL_FILTER_DELAY);
  private halfWidthHz = BASEBAND_RATE / 2;
  private tilt = 0;
  private blockCount = 0;

  /** `envelopeVariance` is the relative variance that remained in the previous block after all conditioning. */
  processBlock(block: ComplexSignal, offsetHz: number, envelopeVariance: number): void {
    // Both parameters start as running means, so that they settle within the first rows.
    this.blockCount++;
    const marginDb = Math.max(0, 10 * Math.log10(NOISY_VARIANCE / envelopeVariance));
    const targetHz = MIN_HALF_WIDTH_HZ + WIDENING_HZ_PER_DB * marginDb;
    this.halfWidthHz += Math.max(WIDTH_SMOOTHING, 1 / this.blockCount) * (targetHz - this.halfWidthHz);
    this.designTaps(offsetHz);
    shiftInBlock(block, this.history);
    this.applyTaps(block);
    const tiltStep = Math.max(TILT_SMOOTHING, 1 / (this.blockCount + FLAT_PRIOR_BLOCK_COUNT)) * measureTilt(block);
    this.tilt = clamp(this.tilt - tiltStep, MIN_TILT, MAX_TILT);
  }

  private designTaps(offsetHz: number): void {
    const { real, imag } = this.taps;
    for (let bin = 0; bin < DESIGN_BIN_COUNT; bin++) {
      const basebandHz = (getSignedIndex(bin, DESIGN_BIN_COUNT) * BASEBAND_RATE) / DESIGN_BIN_COUNT;
      const bandGain = clamp(0.5 + (this.halfWidthHz - Math.abs(basebandHz - offsetHz)) / TRANSITION_HZ, 0, 1);
      const tiltGain = Math.min(MAX_GAIN, Math.abs(1 + basebandHz / CENTER_HZ) ** this.tilt);
      real[bin] = (bandGain * tiltGain) / DESIGN_BIN_COUNT;
    }
    imag.fill(0);
    this.fft.inverseUnscaled(real, imag);
    for (let lag = 0; lag <= CHANNEL_FILTER_DELAY; lag++) {
      real[lag] *= TAP_WINDOW[lag];
      imag[lag] *= TAP_WINDOW[lag];
    }
  }

  /** The response is real, so the tap at −lag is the conjugate of the tap at +lag. */
  private applyTaps({ real: outputReal, imag: outputImag }: ComplexSignal): void {
    const blockSize = BLOCK_SIZE;
    const { real, imag } = this.history;
    const { real: realTaps, imag: imagTaps } = this.taps;
    const delay = CHANNEL_FILTER_DELAY;
    const centerTap = realTaps[0];
    for (let index = 0, center = delay; index < blockSize; index++, center++) {
      let realSum = centerTap * real[center];
      let imagSum = centerTap * imag[center];
      for (let lag = 1; lag <= delay; lag++) {
        const realTap = realTaps[lag];
        const imagTap = imagTaps[lag];
        const earlierReal = real[center - lag];
        const earlierImag = imag[center - lag];
        const laterReal = real[center + lag];
        const laterImag = imag[center + lag];
        realSum += realTap * (earlierReal + laterReal) - imagTap * (earlierImag - laterImag);
        imagSum += realTap * (earlierImag + laterImag) + imagTap * (earlierReal - laterReal);
      }
      outputReal[index] = realSum;
      outputImag[index] = imagSum;
    }
  }
}
