import type { ComplexSignal } from '../../../dsp/complexSignal';
import { MIN_POWER } from '../envelope';

/** Relative to the mean power. It keeps the fit stable when the points cover only a short arc. */
const RIDGE = 0.005;

export interface Point {
  x: number;
  y: number;
}

/** Returns the centre c of the circle through `points`. On a circle |z|² = 2 z·c + constant, which is linear in c. */
export function fitCircleCenter({ real, imag }: ComplexSignal): Point {
  const count = real.length;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  let sumXPower = 0;
  let sumYPower = 0;
  for (let index = 0; index < count; index++) {
    const x = real[index];
    const y = imag[index];
    const power = x * x + y * y;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
    sumXPower += x * power;
    sumYPower += y * power;
  }
  const sumPower = sumXX + sumYY;
  const ridge = RIDGE * sumPower + MIN_POWER;
  const xx = sumXX - (sumX * sumX) / count + ridge;
  const yy = sumYY - (sumY * sumY) / count + ridge;
  const xy = sumXY - (sumX * sumY) / count;
  const xPower = sumXPower - (sumX * sumPower) / count;
  const yPower = sumYPower - (sumY * sumPower) / count;
  const divisor = 2 * (xx * yy - xy * xy);
  return { x: (yy * xPower - xy * yPower) / divisor, y: (xx * yPower - xy * xPower) / divisor };
}
