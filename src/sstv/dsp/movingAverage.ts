/** Writes the mean of the values within `radius` of each index. The window is cut off at both ends of `input`. */
export function computeMovingAverage(input: Float32Array, radius: number, output: Float32Array): void {
  const { length } = input;
  let sum = 0;
  let count = 0;
  for (let index = -radius; index < length; index++) {
    if (index + radius < length) {
      sum += input[index + radius];
      count++;
    }
    if (index > radius) {
      sum -= input[index - radius - 1];
      count--;
    }
    if (index >= 0) output[index] = sum / count;
  }
}
