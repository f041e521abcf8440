import { getMode } from '../modes';
import { createLineTones } from './toneSequence';

const COLUMN = 7;
/** Frequencies in Hz. The means are those of a red and a black pixel. */
const [BLACK_Y, RED_Y, RED_CR, RED_CB, MEAN_CR, MEAN_CB] = [1550, 1756, 2253, 1783, 2077, 1842];

/** Returns each scan's frequency at `COLUMN`, in a black picture with one red pixel in that column of row 3. */
function getColumnFrequencies(modeId, lineIndex) {
  const mode = getMode(modeId);
  const pixels = new Uint8Array(mode.width * mode.height * 4);
  pixels[(3 * mode.width + COLUMN) * 4] = 255;
  return createLineTones(mode, pixels, lineIndex)
    .filter(({ frequenciesHz }) => frequenciesHz.length === mode.width)
    .map(({ frequenciesHz }) => Math.round(frequenciesHz[COLUMN]));
}

it('maps levels 0 and 255 to 1500 Hz and 2300 Hz', () => {
  expect(getColumnFrequencies('martin1', 3)).toEqual([1500, 1500, 2300]);
});

it('sends the chroma of one row in Robot 72', () => {
  expect(getColumnFrequencies('robot72', 3)).toEqual([RED_Y, RED_CR, RED_CB]);
});

it('splits the mean chroma of a row pair over two lines in Robot 36', () => {
  expect(getColumnFrequencies('robot36', 2)).toEqual([BLACK_Y, MEAN_CR]);
  expect(getColumnFrequencies('robot36', 3)).toEqual([RED_Y, MEAN_CB]);
});

it('sends the mean chroma between the upper and the lower row in PD modes', () => {
  expect(getColumnFrequencies('pd120', 1)).toEqual([BLACK_Y, MEAN_CR, MEAN_CB, RED_Y]);
});
