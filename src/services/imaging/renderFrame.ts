/** Composes the bitmap that is transmitted. */
import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkRect,
  type SkSize,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { drawCallsign } from './callsign';
import type { Framing } from './framing';
import { computePhotoRect } from './placement';
import { getImageSize, rasterizeOverBlack, readRgbaPixels } from './rasterize';

/** Mipmaps prevent aliasing but blur. Drawing at twice the size and then averaging keeps the detail. */
const SUPERSAMPLING_FACTOR = 2;

/** Draws through a shader, because the native `drawImageRect` calls use a strict constraint, which disables mipmaps. */
function drawScaledImage(canvas: SkCanvas, image: SkImage, bounds: SkRect, mipmapMode: MipmapMode): void {
  const { width, height } = getImageSize(image);
  const shader = image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, mipmapMode);
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.save();
  canvas.translate(bounds.x, bounds.y);
  canvas.scale(bounds.width / width, bounds.height / height);
  canvas.drawRect(Skia.XYWHRect(0, 0, width, height), paint);
  canvas.restore();
  // Both hold a reference to the image's pixels.
  paint.dispose();
  shader.dispose();
}

/** Returns opaque RGBA of `frameSize`. */
export function renderFrame(
  photo: SkImage,
  framing: Framing,
  frameSize: SkSize,
  fonts: SkTypefaceFontProvider,
): Uint8Array {
  const { width, height } = frameSize;
  const photoRect = computePhotoRect(framing, { photoSize: getImageSize(photo), frameSize });
  const supersampledSize = { width: width * SUPERSAMPLING_FACTOR, height: height * SUPERSAMPLING_FACTOR };

  const supersampledFrame = rasterizeOverBlack(supersampledSize, (canvas) => {
    canvas.scale(SUPERSAMPLING_FACTOR, SUPERSAMPLING_FACTOR);
    drawScaledImage(canvas, photo, photoRect, MipmapMode.Linear);
    drawCallsign(canvas, framing, frameSize, fonts);
  });
  const frame = rasterizeOverBlack(frameSize, (canvas) =>
    drawScaledImage(canvas, supersampledFrame, { x: 0, y: 0, width, height }, MipmapMode.None),
  );
  const pixels = readRgbaPixels(frame);
  supersampledFrame.dispose();
  frame.dispose();
  return pixels;
}
