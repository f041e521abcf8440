/** Returns the frequency or lag that `index` stands for in an FFT of `size` points, from −size/2 to size/2 − 1. */
export function getSignedIndex(index: number, size: number): number {
  return index < size / 2 ? index : index - size;
}
