import {
  Canvas,
  createPicture,
  Fill,
  FilterMode,
  Group,
  MipmapMode,
  Picture,
  Skia,
  TileMode,
  type SkImage,
  type SkPicture,
  type SkRect,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import { drawCallsign } from '@/services/imaging/callsign';
import type { Overlay, Placement } from '@/services/imaging/framing';
import { computePhotoRect } from '@/services/imaging/placement';
import { getImageSize } from '@/services/imaging/rasterize';
import type { LoadedPhoto } from '@/services/transmit/Transmission';

/** Draws through a shader, because Skia's native image drawing uses a strict constraint, which disables mipmaps. */
function createPhotoPicture(image: SkImage): SkPicture {
  const paint = Skia.Paint();
  paint.setShader(image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Linear));
  return createPicture((canvas) => canvas.drawRect({ x: 0, y: 0, ...getImageSize(image) }, paint));
}

interface FramingCanvasProps {
  photo: LoadedPhoto;
  placement: SharedValue<Placement>;
  overlay: Overlay;
  frameRect: SkRect;
}

/** Draws the photo, dimmed outside the frame, and the callsign. It follows `placement` on the UI thread. */
export function FramingCanvas({ photo, placement, overlay, frameRect }: FramingCanvasProps) {
  const photoSize = getImageSize(photo.image);
  const photoTransform = useDerivedValue(() => {
    const { x, y, width } = computePhotoRect(placement.get(), { photoSize, frameSize: frameRect });
    return [{ translateX: frameRect.x + x }, { translateY: frameRect.y + y }, { scale: width / photoSize.width }];
  });
  const photoPicture = useMemo(() => createPhotoPicture(photo.image), [photo]);
  const callsignPicture = useMemo(
    () => createPicture((canvas) => drawCallsign(canvas, overlay, frameRect, photo.callsignFonts)),
    [overlay, frameRect, photo],
  );

  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={photoTransform}>
        <Picture picture={photoPicture} />
      </Group>
      <Group clip={frameRect} invertClip>
        <Fill color={colors.scrim} />
      </Group>
      <Group transform={[{ translateX: frameRect.x }, { translateY: frameRect.y }]}>
        <Picture picture={callsignPicture} />
      </Group>
    </Canvas>
  );
}
