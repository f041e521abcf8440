import type { ComplexSignal } from '../../../dsp/complexSignal';
import { computeMedian, createRange } from '../../../dsp/listMath';
import { CLEAN_VARIANCE, MIN_POWER, SEGMENT_SIZE } from '../envelope';

/** Samples this far apart differ most at 670 Hz, in the middle of the picture's detail. */
const LAG = 3;

/**
 * Returns the typical variation of the envelope over that of the phase. Echo and added noise disturb both alike and the
 * picture is in the phase, so they give at most 1. An FM receiver near its threshold can give 2.
 */
export function measureEnvelopeExcess(signal: ComplexSignal): number {
  const segments = createRange(0, signal.real.length / SEGMENT_SIZE);
  return computeMedian(segments.map((segment) => measureSegment(signal, segment * SEGMENT_SIZE)));
}

function measureSegment({ real, imag }: ComplexSignal, start: number): number {
  const segmentSize = SEGMENT_SIZE;
  const { sqrt } = Math;
  let power = MIN_POWER;
  let rotationMagnitude = 0;
  let rotationX = 0;
  let rotationY = 0;
  // Adjacent samples are strongly correlated, so every second one is enough.
  for (let earlier = start, later = start + LAG; later < start + segmentSize; earlier += 2, later += 2) {
    const earlierX = real[earlier];
    const earlierY = imag[earlier];
    const laterX = real[later];
    const laterY = imag[later];
    const x = laterX * earlierX + laterY * earlierY;
    const y = laterY * earlierX - laterX * earlierY;
    power += (earlierX * earlierX + earlierY * earlierY + laterX * laterX + laterY * laterY) / 2;
    rotationMagnitude += sqrt(x * x + y * y);
    rotationX += x;
    rotationY += y;
  }
  // Unequal magnitudes make each rotation smaller than the power, and unequal angles make their sum smaller still.
  const floor = CLEAN_VARIANCE * power;
  return (power - rotationMagnitude + floor) / (rotationMagnitude - Math.hypot(rotationX, rotationY) + floor);
}
