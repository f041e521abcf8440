import { AlphaType, ColorType, ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';

const BYTES_PER_PIXEL = 4;

interface ImageSize {
  width: number;
  height: number;
}

/** Copies opaque RGBA into an image. `pixels` must span its whole buffer: native Skia ignores a view's bounds. */
export function createRgbaImage(pixels: Uint8Array, { width, height }: ImageSize): SkImage {
  const data = Skia.Data.fromBytes(pixels);
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(info, data, width * BYTES_PER_PIXEL);
  data.dispose();
  if (!image) throw new Error(`pixels has ${pixels.length} bytes, which is not a ${width}x${height} RGBA image`);
  return image;
}

export function encodePng(pixels: Uint8Array, size: ImageSize): Uint8Array {
  const image = createRgbaImage(pixels, size);
  const png = image.encodeToBytes(ImageFormat.PNG);
  image.dispose();
  return png;
}
