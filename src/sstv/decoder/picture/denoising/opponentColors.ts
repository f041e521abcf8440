/**
 * R, G and B mostly carry the same detail. The denoiser therefore works on their mean and two differences, which leaves
 * the detail in one plane, with a third of the noise power.
 */

/** These give the differences the same noise power as the mean. */
const RED_BLUE_SCALE = 1 / Math.sqrt(6);
const GREEN_SCALE = 1 / Math.sqrt(18);

/** Converts one row of each of R, G and B, in place. */
export function convertToOpponent([first, second, third]: Float32Array[]): void {
  for (let column = 0, width = first.length; column < width; column++) {
    const red = first[column];
    const green = second[column];
    const blue = third[column];
    first[column] = (red + green + blue) / 3;
    second[column] = (red - blue) * RED_BLUE_SCALE;
    third[column] = (red + blue - 2 * green) * GREEN_SCALE;
  }
}

/** Inverts `convertToOpponent`. */
export function convertFromOpponent([first, second, third]: Float32Array[]): void {
  for (let column = 0, width = first.length; column < width; column++) {
    const mean = first[column];
    const redExcess = 3 * RED_BLUE_SCALE * second[column];
    const magentaExcess = 3 * GREEN_SCALE * third[column];
    first[column] = mean + magentaExcess + redExcess;
    second[column] = mean - 2 * magentaExcess;
    third[column] = mean + magentaExcess - redExcess;
  }
}

/** Each opponent plane mixes all three scans, so each gets the error power that stands for their combined clicks. */
export function shareErrorPowers([first, second, third]: Float32Array[]): void {
  const { hypot } = Math;
  for (let column = 0, width = first.length; column < width; column++) {
    first[column] = hypot(first[column], second[column], third[column]) / 3;
  }
  second.set(first);
  third.set(first);
}
