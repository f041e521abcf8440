/**
 * In-place complex FFT for sizes that are powers of 2. Typed array accesses dominate the cost in an interpreter, so it
 * makes few passes over the data: one of radix 8 that also reorders it, then radix 4, and radix 2 only for a remainder.
 */
import { createComplexSignal, type ComplexSignal } from './complexSignal';
import { applyRadix8Stage } from './radix8Stage';

const MIN_SIZE = 8;

export class Fft {
  private readonly sampleCount: number;
  private readonly cosines: Float64Array;
  private readonly sines: Float64Array;
  private readonly firstIndices: Uint32Array;
  private readonly input: ComplexSignal;

  /** Each call transforms `frameCount` consecutive frames of `size` samples. */
  constructor(
    readonly size: number,
    frameCount = 1,
  ) {
    if (size < MIN_SIZE || 2 ** Math.round(Math.log2(size)) !== size) {
      throw new RangeError(`FFT size must be a power of 2 and at least ${MIN_SIZE}, but is ${size}`);
    }
    const angles = new Float64Array(size / 2).map((_, index) => (-2 * Math.PI * index) / size);
    this.sampleCount = size * frameCount;
    this.cosines = angles.map(Math.cos);
    this.sines = angles.map(Math.sin);
    this.firstIndices = listFirstIndices(size, frameCount);
    this.input = createComplexSignal(this.sampleCount);
  }

  /** Replaces the samples with their spectrum, unscaled. */
  forward(real: Float32Array, imag: Float32Array): void {
    const { size, input } = this;
    input.real.set(real);
    input.imag.set(imag);
    applyRadix8Stage(input, this.firstIndices, size / MIN_SIZE, { real, imag });
    let span = MIN_SIZE;
    for (; 4 * span <= size; span *= 4) this.applyRadix4Stage(real, imag, span);
    if (span < size) this.applyRadix2Stage(real, imag);
  }

  /** Replaces a spectrum with its samples, multiplied by `size`. Callers fold the division into a gain of their own. */
  inverseUnscaled(real: Float32Array, imag: Float32Array): void {
    // Exchanging the two parts conjugates the transform.
    this.forward(imag, real);
  }

  /** Merges each four adjacent transforms of length `span`, which are in bit-reversed order, into one. */
  private applyRadix4Stage(real: Float32Array, imag: Float32Array, span: number): void {
    const { size, sampleCount, cosines, sines } = this;
    const stride = 4 * span;
    for (let bin = 0; bin < span; bin++) {
      const angleIndex = (bin * size) / stride;
      const cos1 = cosines[angleIndex];
      const sin1 = sines[angleIndex];
      const cos2 = cosines[2 * angleIndex];
      const sin2 = sines[2 * angleIndex];
      const cos3 = cos1 * cos2 - sin1 * sin2;
      const sin3 = cos1 * sin2 + sin1 * cos2;
      for (let index0 = bin; index0 < sampleCount; index0 += stride) {
        const index1 = index0 + span;
        const index2 = index1 + span;
        const index3 = index2 + span;
        const real0 = real[index0];
        const imag0 = imag[index0];
        let x = real[index1];
        let y = imag[index1];
        const real1 = x * cos2 - y * sin2;
        const imag1 = x * sin2 + y * cos2;
        x = real[index2];
        y = imag[index2];
        const real2 = x * cos1 - y * sin1;
        const imag2 = x * sin1 + y * cos1;
        x = real[index3];
        y = imag[index3];
        const real3 = x * cos3 - y * sin3;
        const imag3 = x * sin3 + y * cos3;

        let evenReal = real0 + real1;
        let evenImag = imag0 + imag1;
        let oddReal = real2 + real3;
        let oddImag = imag2 + imag3;
        real[index0] = evenReal + oddReal;
        imag[index0] = evenImag + oddImag;
        real[index2] = evenReal - oddReal;
        imag[index2] = evenImag - oddImag;

        evenReal = real0 - real1;
        evenImag = imag0 - imag1;
        oddReal = imag2 - imag3;
        oddImag = real3 - real2;
        real[index1] = evenReal + oddReal;
        imag[index1] = evenImag + oddImag;
        real[index3] = evenReal - oddReal;
        imag[index3] = evenImag - oddImag;
      }
    }
  }

  /** Merges the two halves of each frame. */
  private applyRadix2Stage(real: Float32Array, imag: Float32Array): void {
    const { size, sampleCount, cosines, sines } = this;
    const span = size / 2;
    for (let bin = 0; bin < span; bin++) {
      const cosine = cosines[bin];
      const sine = sines[bin];
      for (let even = bin, odd = bin + span; even < sampleCount; even += size, odd += size) {
        const oddReal = real[odd] * cosine - imag[odd] * sine;
        const oddImag = real[odd] * sine + imag[odd] * cosine;
        real[odd] = real[even] - oddReal;
        imag[odd] = imag[even] - oddImag;
        real[even] += oddReal;
        imag[even] += oddImag;
      }
    }
  }
}

/** Returns the index of the first input of each 8-point transform. Within a frame they are in bit-reversed order. */
function listFirstIndices(size: number, frameCount: number): Uint32Array {
  const countPerFrame = size / MIN_SIZE;
  const indices = new Uint32Array(countPerFrame * frameCount);
  for (let index = 1; index < countPerFrame; index++) {
    indices[index] = (indices[index >> 1] + (index & 1) * countPerFrame) >> 1;
  }
  for (let index = countPerFrame; index < indices.length; index++)
    indices[index] = indices[index - countPerFrame] + size;
  return indices;
}
