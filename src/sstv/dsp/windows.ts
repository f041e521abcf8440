/** Returns half a sine period. Its squares add up to 1 when frames overlap by half. */
export function createSineWindow(length: number): Float32Array {
  return new Float32Array(length).map((_, index) => Math.sin((Math.PI * (index + 0.5)) / length));
}

export function createHannWindow(length: number): Float32Array {
  return createSineWindow(length).map((value) => value * value);
}
