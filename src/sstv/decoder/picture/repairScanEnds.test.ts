import { repairScanEnds } from './repairScanEnds';

it('replaces the outer luma pixels with their neighbours', () => {
  const levels = Float32Array.of(0, 90, 100, 110, 120, -95);

  repairScanEnds(levels, { length: 6, isChroma: false });

  expect(Array.from(levels)).toEqual([90, 90, 100, 110, 120, 120]);
});

it('averages the ringing at the end of a chroma scan', () => {
  const levels = new Float32Array(20).fill(128);
  levels.set([130, 126, 132, 124, 140, 110, 160, 20], 12);

  repairScanEnds(levels, { length: 20, isChroma: true });

  expect(Array.from(levels.subarray(16))).toEqual([128, 128, 128, 128]);
});
