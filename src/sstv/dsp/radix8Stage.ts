import type { ComplexSignal } from './complexSignal';

/**
 * The first pass of an FFT. For each entry of `firstIndices`, transforms the 8 samples of `input` that start there and
 * are `stride` apart, and appends the 8 bins to `output`.
 */
export function applyRadix8Stage(
  input: ComplexSignal,
  firstIndices: Uint32Array,
  stride: number,
  output: ComplexSignal,
): void {
  const { real: inputReal, imag: inputImag } = input;
  const { real, imag } = output;
  const { SQRT1_2 } = Math;
  const transformCount = firstIndices.length;
  for (let transform = 0, bin = 0; transform < transformCount; transform++, bin += 8) {
    let index = firstIndices[transform];
    const real0 = inputReal[index];
    const imag0 = inputImag[index];
    const real1 = inputReal[(index += stride)];
    const imag1 = inputImag[index];
    const real2 = inputReal[(index += stride)];
    const imag2 = inputImag[index];
    const real3 = inputReal[(index += stride)];
    const imag3 = inputImag[index];
    const real4 = inputReal[(index += stride)];
    const imag4 = inputImag[index];
    const real5 = inputReal[(index += stride)];
    const imag5 = inputImag[index];
    const real6 = inputReal[(index += stride)];
    const imag6 = inputImag[index];
    const real7 = inputReal[(index += stride)];
    const imag7 = inputImag[index];

    // The even bins are the 4-point transform (a, b, c, d) of the sums of samples 4 apart.
    let aReal = real0 + real4;
    let aImag = imag0 + imag4;
    let bReal = real1 + real5;
    let bImag = imag1 + imag5;
    let cReal = real2 + real6;
    let cImag = imag2 + imag6;
    let dReal = real3 + real7;
    let dImag = imag3 + imag7;
    real[bin] = aReal + cReal + (bReal + dReal);
    imag[bin] = aImag + cImag + (bImag + dImag);
    real[bin + 4] = aReal + cReal - (bReal + dReal);
    imag[bin + 4] = aImag + cImag - (bImag + dImag);
    real[bin + 2] = aReal - cReal + (bImag - dImag);
    imag[bin + 2] = aImag - cImag - (bReal - dReal);
    real[bin + 6] = aReal - cReal - (bImag - dImag);
    imag[bin + 6] = aImag - cImag + (bReal - dReal);

    // The odd bins are that of the differences, rotated by 0, 1, 2 and 3 eighths of a turn.
    aReal = real0 - real4;
    aImag = imag0 - imag4;
    bReal = (real1 - real5 + (imag1 - imag5)) * SQRT1_2;
    bImag = (imag1 - imag5 - (real1 - real5)) * SQRT1_2;
    cReal = imag2 - imag6;
    cImag = real6 - real2;
    dReal = (real7 - real3 - (imag7 - imag3)) * SQRT1_2;
    dImag = (real7 - real3 + (imag7 - imag3)) * SQRT1_2;
    real[bin + 1] = aReal + cReal + (bReal + dReal);
    imag[bin + 1] = aImag + cImag + (bImag + dImag);
    real[bin + 5] = aReal + cReal - (bReal + dReal);
    imag[bin + 5] = aImag + cImag - (bImag + dImag);
    real[bin + 3] = aReal - cReal + (bImag - dImag);
    imag[bin + 3] = aImag - cImag - (bReal - dReal);
    real[bin + 7] = aReal - cReal - (bImag - dImag);
    imag[bin + 7] = aImag - cImag + (bReal - dReal);
  }
}
