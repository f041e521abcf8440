import { fitRects, Skia, type SkSize } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { rasterizeOverBlack, readRgbaPixels } from '@/services/imaging/rasterize';

/** The credits are in dev/assets/README.md. */
const PHOTO_MODULES = {
  cat: require('../assets/cat.jpg'),
  coffee: require('../assets/coffee.jpg'),
  portrait: require('../assets/portrait.jpg'),
  rocket: require('../assets/rocket.jpg'),
};

/** B and C of the Mitchell filter. */
const CUBIC_COEFFICIENT = 1 / 3;

export type SamplePhotoName = keyof typeof PHOTO_MODULES;

/** Returns the photograph as opaque RGBA, cropped to `size`. */
export async function loadSamplePixels(name: SamplePhotoName, size: SkSize): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(PHOTO_MODULES[name]).downloadAsync();
  const photo = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(localUri ?? uri));
  if (!photo) throw new Error(`Cannot decode the sample photograph ${name}`);

  const { src, dst } = fitRects(
    'cover',
    Skia.XYWHRect(0, 0, photo.width(), photo.height()),
    Skia.XYWHRect(0, 0, size.width, size.height),
  );
  return readRgbaPixels(
    rasterizeOverBlack(size, (canvas) =>
      canvas.drawImageRectCubic(photo, src, dst, CUBIC_COEFFICIENT, CUBIC_COEFFICIENT),
    ),
  );
}
