import {
  Canvas,
  createPicture,
  Fill,
  FilterMode,
  Group,
  ImageShader,
  MipmapMode,
  Picture,
  Rect,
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

const PHOTO_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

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
  const callsignPicture = useMemo(
    () => createPicture((canvas) => drawCallsign(canvas, overlay, frameRect, photo.callsignFonts)),
    [overlay, frameRect, photo],
  );

  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={photoTransform}>
        <Rect x={0} y={0} width={photoSize.width} height={photoSize.height}>
          <ImageShader image={photo.image} tx="clamp" ty="clamp" sampling={PHOTO_SAMPLING} />
        </Rect>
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
