import { FilterMode, MipmapMode } from '@shopify/react-native-skia';

import { decodePhoto, encodePhotoJpeg } from '@/services/imaging/photo';
import { rasterizeOverBlack } from '@/services/imaging/rasterize';

/** Does with Skia what the phone's image manipulator does: scales `imageBytes` to `width` and encodes a JPEG. */
export function renderFakeThumbnail(imageBytes: Uint8Array, width: number): Uint8Array {
  const image = decodePhoto(imageBytes);
  const scale = width / image.width();
  const thumbnail = rasterizeOverBlack({ width, height: Math.round(image.height() * scale) }, (canvas) => {
    canvas.scale(scale, scale);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  });
  const jpeg = encodePhotoJpeg(thumbnail);
  thumbnail.dispose();
  image.dispose();
  return jpeg;
}
