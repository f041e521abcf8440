import { xoroshiro128plus } from 'pure-rand';

/** Returns a value that is uniform between 0 and 1, both excluded. */
export type Random = () => number;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Nearby seeds start with similar values, so each starts one jump ahead.
  generator.unsafeJump?.();
  return () => ((generator.unsafeNext() >>> 0) + 0.5) / 2 ** 32;
}

export function drawUniform(random: Random, min: number, max: number): number {
  return min + (max - min) * random();
}

export function drawGaussian(random: Random): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}
