/** Design of Kaiser-windowed sinc low-pass filters. */

interface LowPassDesign {
  tapCount: number;
  /** The −6 dB frequency, in cycles per sample. */
  cutoff: number;
  /** Kaiser window parameter. A higher value deepens the stopband and widens the transition. */
  beta: number;
  /** Fractional tap index of the impulse response's peak. The default is the middle. */
  delay?: number;
}

/** Terms of the Bessel series; the remainder is below 1e-6 of the sum for `beta` up to 10. */
const BESSEL_TERM_COUNT = 14;

function computeBesselI0(value: number): number {
  let term = 1;
  let sum = 1;
  for (let order = 1; order < BESSEL_TERM_COUNT; order++) {
    term *= value / (2 * order);
    sum += term * term;
  }
  return sum;
}

/** Returns taps with unit gain at 0 Hz. */
export function designLowPass({ tapCount, cutoff, beta, delay = (tapCount - 1) / 2 }: LowPassDesign): Float32Array {
  const taps = new Float32Array(tapCount);
  let sum = 0;
  for (let index = 0; index < tapCount; index++) {
    const angle = 2 * Math.PI * cutoff * (index - delay);
    const windowPosition = (2 * (index - delay)) / tapCount;
    const window = computeBesselI0(beta * Math.sqrt(Math.max(0, 1 - windowPosition * windowPosition)));
    taps[index] = angle === 0 ? window : (window * Math.sin(angle)) / angle;
    sum += taps[index];
  }
  return taps.map((tap) => tap / sum);
}
