import { fillGap } from './fillGap';

/** Each row holds the grey levels of two pixels, or is null when it is lost. Returns the lost rows. */
function fillRows(rows) {
  const pixels = Uint8Array.from(rows.flatMap((row) => row ?? [0, 0]).flatMap((level) => [level, level, level, 255]));
  const gap = { firstRow: rows.indexOf(null), endRow: rows.lastIndexOf(null) + 1 };
  fillGap(pixels, 2, gap);
  return rows.map((_, index) => [pixels[8 * index], pixels[8 * index + 6]]).slice(gap.firstRow, gap.endRow);
}

it('interpolates a short gap in each column', () => {
  expect(fillRows([[0, 90], null, null, [30, 0]])).toEqual([
    [10, 60],
    [20, 30],
  ]);
});

it('repeats the first row with signal in a short gap at the top', () => {
  expect(fillRows([null, [30, 200]])).toEqual([[30, 200]]);
});

it('fills a long gap with the mean colour of its borders', () => {
  expect(fillRows([[0, 100], ...Array(9).fill(null), [100, 200]])).toEqual(Array(9).fill([100, 100]));
});

it('fills a gap without borders with grey', () => {
  expect(fillRows([null])).toEqual([[128, 128]]);
});
