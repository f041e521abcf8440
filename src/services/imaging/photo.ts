/** The source photo of a transmission: its size limit, decoding, and the copy that a session keeps. */
import {
  createPicture,
  FilterMode,
  ImageFormat,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkSize,
} from '@shopify/react-native-skia';

import { getImageSize, rasterizeOverBlack } from './rasterize';

/** Keeps the 320-pixel modes sharp at the largest scale, and the 640-pixel modes up to a scale of 3. */
const MAX_PIXEL_COUNT = 2048 * 1536;
/** The largest texture that every supported GPU accepts. */
const MAX_TEXTURE_SIDE = 4096;
const JPEG_QUALITY = 92;

/** Returns the length to which the longer side is reduced. A limit on the area leaves a panorama enough rows. */
export function computeMaxPhotoSide({ width, height }: SkSize): number {
  // A picker reports 0 or -1 for a size that it cannot read.
  const aspect = width > 0 && height > 0 ? Math.max(width / height, height / width) : 1;
  return Math.min(Math.round(Math.sqrt(MAX_PIXEL_COUNT * aspect)), MAX_TEXTURE_SIDE);
}

/**
 * On a phone, surfaces have no colour space, so `drawImage` would copy the values of a Display P3 photo unconverted
 * and dull its colours. A picture shader renders its picture in sRGB first.
 */
function drawInSrgb(canvas: SkCanvas, image: SkImage): void {
  const picture = createPicture((pictureCanvas) => pictureCanvas.drawImage(image, 0, 0), getImageSize(image));
  const shader = picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest);
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawPaint(paint);
  [paint, shader, picture].forEach((resource) => resource.dispose());
}

/** Decodes an image file to sRGB, with transparency flattened to black. `bytes` must span its whole buffer. */
export function decodePhoto(bytes: Uint8Array): SkImage {
  const encodedImage = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!encodedImage) throw new Error(`bytes (length ${bytes.length}) is not a supported image file`);
  const photo = rasterizeOverBlack(getImageSize(encodedImage), (canvas) => drawInSrgb(canvas, encodedImage));
  encodedImage.dispose();
  return photo;
}

export function encodePhotoJpeg(photo: SkImage): Uint8Array {
  return photo.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
}
