/** Composes the bitmap that is transmitted. */
import { Skia, TileMode, type SkImage, type SkSize, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { drawCallsign } from './callsign';
import type { Framing } from './framing';
import { computePhotoRect } from './placement';
import { getImageSize, rasterizeOverBlack, readRgbaPixels } from './rasterize';

/** In frame pixels. It halves the finest detail that the frame can show, and leaves 4% of detail twice as fine. */
const LOW_PASS_SIGMA = 0.4;
const CATMULL_ROM = { B: 0, C: 0.5 };

/** Removes the detail that would alias when `photo` is reduced by `reduction`. Mipmaps alone leave visible moiré. */
function applyLowPass(photo: SkImage, reduction: number): SkImage {
  // The photo's own pixels already provide the blur of a reduction of 1.
  const sigma = LOW_PASS_SIGMA * Math.sqrt(Math.max(reduction ** 2 - 1, 0));
  const paint = Skia.Paint();
  paint.setImageFilter(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp));
  return rasterizeOverBlack(getImageSize(photo), (canvas) => canvas.drawImage(photo, 0, 0, paint));
}

/** Returns opaque RGBA of `frameSize`. */
export function renderFrame(
  photo: SkImage,
  framing: Framing,
  frameSize: SkSize,
  fonts: SkTypefaceFontProvider,
): Uint8Array {
  const photoSize = getImageSize(photo);
  const photoRect = computePhotoRect(framing, { photoSize, frameSize });
  const filteredPhoto = applyLowPass(photo, photoSize.width / photoRect.width);
  const frame = rasterizeOverBlack(frameSize, (canvas) => {
    canvas.drawImageRectCubic(filteredPhoto, { x: 0, y: 0, ...photoSize }, photoRect, CATMULL_ROM.B, CATMULL_ROM.C);
    drawCallsign(canvas, framing, frameSize, fonts);
  });
  const pixels = readRgbaPixels(frame);
  filteredPhoto.dispose();
  frame.dispose();
  return pixels;
}
