/**
 * Splits a signal into sine-windowed frames that overlap by half, and transforms each. Synthesis restores the signal
 * except for its first and last half frame, which only one frame covers.
 */
import type { ComplexSignal } from './complexSignal';
import { Fft } from './Fft';
import { createSineWindow } from './windows';

export class ShortTimeFft {
  readonly signalLength: number;
  /** The length of all frames' spectra, stored one after another. */
  readonly spectraLength: number;
  private readonly fft: Fft;
  private readonly window: Float32Array;

  constructor(
    frameSize: number,
    readonly frameCount: number,
  ) {
    this.signalLength = ((frameCount + 1) * frameSize) / 2;
    this.spectraLength = frameCount * frameSize;
    this.fft = new Fft(frameSize, frameCount);
    this.window = createSineWindow(frameSize);
  }

  analyze(signal: ComplexSignal, spectra: ComplexSignal): void {
    const { window, spectraLength } = this;
    const { real: signalReal, imag: signalImag } = signal;
    const { real, imag } = spectra;
    const frameSize = window.length;
    const hop = frameSize / 2;
    for (let offset = 0; offset < frameSize; offset++) {
      const weight = window[offset];
      for (let target = offset, source = offset; target < spectraLength; target += frameSize, source += hop) {
        real[target] = weight * signalReal[source];
        imag[target] = weight * signalImag[source];
      }
    }
    this.fft.forward(real, imag);
  }

  /** Writes the restored part of the signal, which starts half a frame in, to `interior`. Overwrites `spectra`. */
  synthesize(spectra: ComplexSignal, interior: ComplexSignal): void {
    const { window, spectraLength } = this;
    const { real: interiorReal, imag: interiorImag } = interior;
    const { real, imag } = spectra;
    const frameSize = window.length;
    const hop = frameSize / 2;
    this.fft.inverseUnscaled(real, imag);
    for (let offset = 0; offset < hop; offset++) {
      const risingWeight = window[offset] / frameSize;
      const fallingWeight = window[offset + hop] / frameSize;
      for (
        let source = frameSize + offset, target = offset;
        source < spectraLength;
        source += frameSize, target += hop
      ) {
        interiorReal[target] = risingWeight * real[source] + fallingWeight * real[source - hop];
        interiorImag[target] = risingWeight * imag[source] + fallingWeight * imag[source - hop];
      }
    }
  }
}
