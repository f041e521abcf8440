import fc from 'fast-check';

import { loadTestCallsignFont } from '../../../test/loadTestCallsignFont';
import { createPng } from '../../../test/transmit/createPng';
import { createCallsignFonts, drawCallsign } from './callsign';
import { DEFAULT_OVERLAY, DEFAULT_PLACEMENT, OVERLAY_POSITIONS } from './framing';
import { decodePhoto } from './photo';
import { rasterizeOverBlack, readRgbaPixels } from './rasterize';
import { renderFrame } from './renderFrame';

const FRAME_SIZE = { width: 320, height: 256 };
const WHOLE_FRAME = { left: 0, top: 0, right: 320, bottom: 256 };
const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const TEAL = [0, 128, 128];

let fonts;

beforeAll(async () => {
  fonts = createCallsignFonts(await loadTestCallsignFont());
});

function renderPng(png, framing = {}) {
  return renderFrame(decodePhoto(png), { ...DEFAULT_PLACEMENT, ...DEFAULT_OVERLAY, ...framing }, FRAME_SIZE, fonts);
}

function renderFlatPhoto(width, height, framing) {
  return renderPng(
    createPng(width, height, () => TEAL),
    framing,
  );
}

/** Returns the bounds of the pixels for which `isMatch(red, green, blue)` holds. */
function findBounds(pixels, isMatch) {
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (!isMatch(pixels[offset], pixels[offset + 1], pixels[offset + 2])) continue;
    const x = (offset / 4) % FRAME_SIZE.width;
    const y = Math.floor(offset / 4 / FRAME_SIZE.width);
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x + 1);
    bounds.bottom = y + 1;
  }
  return bounds;
}

function findColorBounds(pixels, color) {
  return findBounds(pixels, (red, green, blue) => red === color[0] && green === color[1] && blue === color[2]);
}

function listRedLevels(pixels) {
  return [...new Set(pixels.filter((_level, index) => index % 4 === 0))];
}

describe('photo', () => {
  it('letterboxes a panorama on black with Fit', () => {
    const pixels = renderFlatPhoto(4000, 100, { fit: 'fit' });

    expect(findColorBounds(pixels, TEAL)).toEqual({ left: 0, top: 124, right: 320, bottom: 132 });
    expect([...pixels.subarray(0, 4)]).toEqual([0, 0, 0, 255]);
  });

  it.each([
    [1, 1],
    [4096, 1],
    [1, 4096],
  ])('covers the frame with a %d×%d image', (width, height) => {
    expect(findColorBounds(renderFlatPhoto(width, height), TEAL)).toEqual(WHOLE_FRAME);
  });

  it('applies the scale and offsets of Free', () => {
    const pixels = renderFlatPhoto(5, 4, { fit: 'free', scale: 0.5, offsetX: 0.125, offsetY: -0.25 });

    expect(findColorBounds(pixels, TEAL)).toEqual({ left: 120, top: 0, right: 280, bottom: 128 });
  });

  it('blends transparency with black', () => {
    const pixels = renderPng(createPng(5, 4, () => [255, 0, 255, 51]));

    expect([...pixels.subarray(0, 4)]).toEqual([51, 0, 51, 255]);
  });

  it('converts Display P3 to sRGB', () => {
    const { AlphaType, ColorSpace, ColorType } = CanvasKit;
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque, colorSpace: ColorSpace.DISPLAY_P3 };
    const image = CanvasKit.MakeImage({ width: 1, height: 1, ...format }, Uint8Array.of(200, 80, 40, 255), 4);

    const pixels = renderPng(image.encodeToBytes());

    expect([...pixels.subarray(0, 4)]).toEqual([216, 69, 17, 255]);
  });

  it('copies an image of the frame’s size without blurring it', () => {
    const pixels = renderPng(createPng(320, 256, (x, y) => ((x + y) % 2 ? WHITE : BLACK)));

    expect(listRedLevels(pixels)).toEqual([0, 255]);
  });

  it.each([900, 1700, 4000])('averages one-pixel stripes across %d columns to grey, without aliasing', (width) => {
    const pixels = renderPng(
      createPng(width, 100, (x) => (x % 2 ? WHITE : BLACK)),
      { fit: 'fit' },
    );

    const middleRowOffset = 128 * 320 * 4;
    const levels = listRedLevels(pixels.subarray(middleRowOffset + 2 * 4, middleRowOffset + 318 * 4));
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(8);
  });
});

describe('callsign', () => {
  it.each([
    ['topLeft', ['top', 'left']],
    ['topRight', ['top', 'right']],
    ['bottomLeft', ['bottom', 'left']],
    ['bottomRight', ['bottom', 'right']],
  ])('is drawn in its colour near the %s corner', (overlayPosition, edges) => {
    const pixels = renderFlatPhoto(5, 4, { overlayText: 'N0CALL', overlayColor: 'yellow', overlayPosition });

    const bounds = findColorBounds(pixels, [0xff, 0xd6, 0x0a]);
    for (const edge of edges) expect(Math.abs(bounds[edge] - WHOLE_FRAME[edge])).toBeCloseTo(14, -1);
  });

  it.each([
    ['white', WHITE, BLACK],
    ['black', BLACK, WHITE],
  ])('outlines %s text in the opposite colour', (overlayColor, textColor, outlineColor) => {
    const pixels = renderFlatPhoto(5, 4, { overlayText: 'H', overlayColor });

    expect(findColorBounds(pixels, outlineColor).left).toBeLessThan(findColorBounds(pixels, textColor).left);
  });

  it('is never clipped, whatever its characters', () => {
    const characters = [...'WM@Ø0j/ Ẩ‱⸻Ж日📡\u0301\u0323\n'];
    const textArbitrary = fc
      .string({ unit: fc.constantFrom(...characters), maxLength: 19, size: 'max' })
      .map((text) => `A${text}`);
    const property = fc.property(
      textArbitrary,
      fc.constantFrom(...OVERLAY_POSITIONS),
      (overlayText, overlayPosition) => {
        const overlay = { overlayText, overlayPosition, overlayColor: 'black' };

        const image = rasterizeOverBlack(FRAME_SIZE, (canvas) => drawCallsign(canvas, overlay, FRAME_SIZE, fonts));

        const { left, top, right, bottom } = findBounds(readRgbaPixels(image), (red) => red > 0);
        expect(right).toBeGreaterThan(left);
        expect(Math.min(left, top, FRAME_SIZE.width - right, FRAME_SIZE.height - bottom)).toBeGreaterThan(0);
      },
    );
    const extremeTexts = ['W'.repeat(20), '日'.repeat(20), `Ẩ${'\u0301'.repeat(19)}`, `j${'\u0323'.repeat(19)}`];
    const examples = extremeTexts.flatMap((text) => OVERLAY_POSITIONS.map((position) => [text, position]));

    fc.assert(property, { seed: 1, numRuns: 50, examples });
  });
});
