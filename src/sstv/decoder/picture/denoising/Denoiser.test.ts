import { createGaussianValues } from '../../../../../test/signals/baseband';
import { createFlatRow, measureRmsError } from '../../../../../test/signals/renderLines';
import { createRange } from '../../../dsp/listMath';
import { getMode } from '../../../modes';
import { BAND_HEIGHT } from './blockSpectra';
import { Denoiser } from './Denoiser';

const WIDTH = 320;
const ROW_INDEX = BAND_HEIGHT + 1;

/** Returns row `ROW_INDEX` of each plane. `createLevels` takes a plane index and a row index. */
function denoiseRow(modeId, createLevels, deviation) {
  let seed = 100;
  const planes = createRange(0, 3).map((planeIndex) =>
    createRange(0, 3 * BAND_HEIGHT).map((rowIndex) => {
      const errors = createGaussianValues(WIDTH, deviation, seed++);
      const levels = createLevels(planeIndex, rowIndex).map((level, column) => level + errors[column]);
      return { ...createFlatRow(WIDTH, 0), levels, noise: createGaussianValues(WIDTH, deviation, seed++) };
    }),
  );
  const denoiser = new Denoiser(getMode(modeId), planes);
  for (let band = 0; band < 3; band++) {
    denoiser.pushBand(createRange(band * BAND_HEIGHT, (band + 1) * BAND_HEIGHT));
    denoiser.filterStrip();
  }
  return denoiser.readBand()[ROW_INDEX - BAND_HEIGHT];
}

describe.each(['robot72', 'martin1'])('in %s', (modeId) => {
  it('leaves the finest detail untouched when there is no noise', () => {
    const createLevels = (planeIndex, rowIndex) => createGaussianValues(WIDTH, 40, 3 * rowIndex + planeIndex);

    const rows = denoiseRow(modeId, createLevels, 0);

    const errors = rows.map((levels, planeIndex) => measureRmsError(levels, createLevels(planeIndex, ROW_INDEX)));
    expect(Math.max(...errors)).toBeLessThan(0.01);
  });

  it('removes most of the noise from a flat area', () => {
    const [levels] = denoiseRow(modeId, () => new Float32Array(WIDTH).fill(200), 20);

    expect(measureRmsError(levels, 200)).toBeLessThan(4);
  });

  it('keeps the contrast of thin strokes in that noise', () => {
    const strokes = new Float32Array(WIDTH).map((_, column) => (column % 7 < 2 ? 255 : 0));

    const [levels] = denoiseRow(modeId, () => strokes, 20);

    expect(measureRmsError(levels, strokes)).toBeLessThan(15);
  });
});
