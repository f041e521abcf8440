import { createFlatRow, createLineEstimate } from '../../../../../test/signals/renderLines';
import { getMode } from '../../../modes';
import { LineTable } from '../LineTable';
import { Canvas } from './Canvas';

const mode = getMode('robot72');
/** A Y of 60 in each range. */
const STUDIO_GRAY = 51;
const FULL_RANGE_GRAY = 60;

/** Draws and paints one row with a Y of 60, then two rows of `luma`. */
function drawRows(luma, errorPower = 0) {
  const table = new LineTable(mode);
  const canvas = new Canvas(table);
  const chroma = createFlatRow(mode.width, 128).levels;
  [createFlatRow(mode.width, 60).levels, luma, luma].forEach((levels, rowIndex) => {
    table.setLine(rowIndex, createLineEstimate(mode.id, rowIndex));
    table.planes[0][rowIndex] = createFlatRow(mode.width, 0, errorPower);
    canvas.startRow(rowIndex);
    canvas.drawRefinedRow(rowIndex, [levels, chroma, chroma]);
    canvas.paint(Infinity);
  });
  return canvas;
}

it.each([0, 255])('repaints earlier rows in the full range after a flat area with a Y of %i', (level) => {
  expect(drawRows(new Float32Array(mode.width).fill(level)).pixels[0]).toBe(FULL_RANGE_GRAY);
});

it.each([
  ['studio black, 15 Hz off tune', () => 11, 0],
  ['studio white, 15 Hz off tune', () => 240, 0],
  ['overshoot at edges', (_, column) => (column % 10 < 3 ? 255 : 235), 0],
  ['the sync tone', () => -95, 0],
  ['a weak signal', () => 255, 0.2],
])('keeps the studio range for %s', (_, getLevel, errorPower) => {
  expect(drawRows(new Float32Array(mode.width).map(getLevel), errorPower).pixels[0]).toBe(STUDIO_GRAY);
});
