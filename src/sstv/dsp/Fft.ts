/**
 * In-place complex FFT for sizes that are powers of 2. It uses radix-4 butterflies, which need half the typed array
 * accesses of radix 2; those accesses dominate the cost in an interpreter.
 */
export class Fft {
  private readonly cosines: Float64Array;
  private readonly sines: Float64Array;
  /** Pairs of indices that the bit-reversal permutation exchanges. */
  private readonly swapIndices: Uint32Array;
  private readonly hasRadix2Stage: boolean;

  constructor(readonly size: number) {
    const bitCount = Math.round(Math.log2(size));
    if (size < 2 || 2 ** bitCount !== size) {
      throw new RangeError(`FFT size must be a power of 2 and at least 2, but is ${size}`);
    }
    this.cosines = Float64Array.from({ length: size }, (_, index) => Math.cos((2 * Math.PI * index) / size));
    this.sines = Float64Array.from({ length: size }, (_, index) => -Math.sin((2 * Math.PI * index) / size));
    this.swapIndices = listBitReversalSwaps(size);
    this.hasRadix2Stage = bitCount % 2 === 1;
  }

  /** Replaces the samples with their spectrum, unscaled. */
  forward(real: Float32Array, imag: Float32Array): void {
    swapSamples(real, imag, this.swapIndices);
    if (this.hasRadix2Stage) {
      applyRadix2Stage(real, imag, this.size);
    }
    for (let span = this.hasRadix2Stage ? 2 : 1; span < this.size; span *= 4) {
      this.applyRadix4Stage(real, imag, span);
    }
  }

  /** Inverts `forward`, which includes a division by `size`. */
  inverse(real: Float32Array, imag: Float32Array): void {
    // Exchanging the two parts conjugates the transform.
    this.forward(imag, real);
    const size = this.size;
    for (let index = 0; index < size; index++) {
      real[index] /= size;
      imag[index] /= size;
    }
  }

  /** Merges each four adjacent transforms of length `span`, which are in bit-reversed order, into one. */
  private applyRadix4Stage(real: Float32Array, imag: Float32Array, span: number): void {
    const { size, cosines, sines } = this;
    const stride = 4 * span;
    for (let bin = 0; bin < span; bin++) {
      const angleIndex = (bin * size) / stride;
      const cos1 = cosines[angleIndex];
      const sin1 = sines[angleIndex];
      const cos2 = cosines[2 * angleIndex];
      const sin2 = sines[2 * angleIndex];
      const cos3 = cos1 * cos2 - sin1 * sin2;
      const sin3 = cos1 * sin2 + sin1 * cos2;
      for (let index0 = bin; index0 < size; index0 += stride) {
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
}

function listBitReversalSwaps(size: number): Uint32Array {
  const reversed = new Uint32Array(size);
  const swapIndices: number[] = [];
  for (let index = 1; index < size; index++) {
    reversed[index] = (reversed[index >> 1] + (index & 1) * size) >> 1;
    if (reversed[index] > index) {
      swapIndices.push(index, reversed[index]);
    }
  }
  return Uint32Array.from(swapIndices);
}

function swapSamples(real: Float32Array, imag: Float32Array, swapIndices: Uint32Array): void {
  for (let index = swapIndices.length - 2; index >= 0; index -= 2) {
    const first = swapIndices[index];
    const second = swapIndices[index + 1];
    const firstReal = real[first];
    const firstImag = imag[first];
    real[first] = real[second];
    imag[first] = imag[second];
    real[second] = firstReal;
    imag[second] = firstImag;
  }
}

function applyRadix2Stage(real: Float32Array, imag: Float32Array, size: number): void {
  for (let even = 0, odd = 1; even < size; even += 2, odd += 2) {
    const evenReal = real[even];
    const evenImag = imag[even];
    const oddReal = real[odd];
    const oddImag = imag[odd];
    real[even] = evenReal + oddReal;
    imag[even] = evenImag + oddImag;
    real[odd] = evenReal - oddReal;
    imag[odd] = evenImag - oddImag;
  }
}
