import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';

const JPEG_QUALITY = 85;

/** Does with Skia what the phone's image manipulator does: scales `imageBytes` to `width` and encodes a JPEG. */
export function renderFakeThumbnail(imageBytes: Uint8Array, width: number): Uint8Array {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(imageBytes));
  if (!image) throw new Error(`imageBytes (${imageBytes.length} bytes) is not a readable image`);
  const height = Math.round((image.height() * width) / image.width());
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot create a ${width}x${height} surface`);

  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  const destination = Skia.XYWHRect(0, 0, width, height);
  surface.getCanvas().drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.None);
  const thumbnail = surface.makeImageSnapshot();
  const jpeg = thumbnail.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  [thumbnail, surface, image].forEach((resource) => resource.dispose());
  return jpeg;
}
