import { AlphaType, ColorType, Skia, type SkCanvas, type SkImage, type SkSize } from '@shopify/react-native-skia';

export function getImageSize(image: SkImage): SkSize {
  return { width: image.width(), height: image.height() };
}

/** Runs `draw` over black in main memory, and returns the opaque result. Any thread may draw that image. */
export function rasterizeOverBlack({ width, height }: SkSize, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a ${width}x${height} surface`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('black'));
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** Returns the pixels of an opaque `image`. The colour type is explicit because the default differs by platform. */
export function readRgbaPixels(image: SkImage): Uint8Array {
  const { width, height } = getImageSize(image);
  const pixels = image.readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul });
  if (!pixels || pixels instanceof Float32Array)
    throw new Error(`Cannot read the ${width}x${height} image as RGBA bytes`);
  return pixels;
}
