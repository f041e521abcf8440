/** Complex samples or spectrum bins, as two arrays of equal length. */
export interface ComplexSignal {
  readonly real: Float32Array;
  readonly imag: Float32Array;
}

export function createComplexSignal(length: number): ComplexSignal {
  return { real: new Float32Array(length), imag: new Float32Array(length) };
}

/** Returns `length` samples from `start` on, which share their memory with `signal`. */
export function createSignalView({ real, imag }: ComplexSignal, start: number, length: number): ComplexSignal {
  return { real: real.subarray(start, start + length), imag: imag.subarray(start, start + length) };
}

export function copySignal(source: ComplexSignal, target: ComplexSignal, targetStart = 0): void {
  target.real.set(source.real, targetStart);
  target.imag.set(source.imag, targetStart);
}

/** Drops the oldest samples of `history` and puts `block` at its end. */
export function shiftInBlock(block: ComplexSignal, history: ComplexSignal): void {
  const { length } = block.real;
  history.real.copyWithin(0, length);
  history.imag.copyWithin(0, length);
  copySignal(block, history, history.real.length - length);
}

/** Multiplies sample `n` by exp(j × `radiansPerSample` × n). `output` may be `input`. */
export function shiftFrequency(input: ComplexSignal, radiansPerSample: number, output: ComplexSignal): void {
  const { real, imag } = input;
  const { real: outputReal, imag: outputImag } = output;
  const stepCosine = Math.cos(radiansPerSample);
  const stepSine = Math.sin(radiansPerSample);
  let cosine = 1;
  let sine = 0;
  for (let index = 0, length = real.length; index < length; index++) {
    const x = real[index];
    const y = imag[index];
    outputReal[index] = x * cosine - y * sine;
    outputImag[index] = x * sine + y * cosine;
    const nextCosine = cosine * stepCosine - sine * stepSine;
    sine = cosine * stepSine + sine * stepCosine;
    cosine = nextCosine;
  }
}
