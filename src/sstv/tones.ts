/** Tone frequencies and VIS header timing of the SSTV standard. */

export const SYNC_HZ = 1200;
export const BLACK_HZ = 1500;
export const WHITE_HZ = 2300;
/** Mid-grey, which is also the frequency of the header's leader tone. */
export const CENTER_HZ = (BLACK_HZ + WHITE_HZ) / 2;

export const MAX_LEVEL = 255;
export const HZ_PER_LEVEL = (WHITE_HZ - BLACK_HZ) / MAX_LEVEL;

export const VIS_ONE_HZ = 1100;
export const VIS_ZERO_HZ = 1300;
export const VIS_LEADER_MS = 300;
export const VIS_BREAK_MS = 10;
export const VIS_BIT_MS = 30;
export const VIS_DATA_BIT_COUNT = 7;
/** Start bit, data bits, parity bit and stop bit. */
export const VIS_FRAME_BIT_COUNT = VIS_DATA_BIT_COUNT + 3;
export const VIS_HEADER_MS = 2 * VIS_LEADER_MS + VIS_BREAK_MS + VIS_FRAME_BIT_COUNT * VIS_BIT_MS;

/** Returns the data bits of `visCode`, least significant first, followed by the even parity bit. */
export function encodeVisBits(visCode: number): number[] {
  const dataBits = Array.from({ length: VIS_DATA_BIT_COUNT }, (_, index) => (visCode >> index) & 1);
  return [...dataBits, dataBits.reduce((parity, bit) => parity ^ bit)];
}
