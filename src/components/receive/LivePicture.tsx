import { Canvas, Group, Image, type SamplingOptions } from '@shopify/react-native-skia';
import { memo, useEffect } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { useReceiver } from '@/context/ReceiverContext';
import { useSharedImage } from '@/hooks/useSharedImage';
import { createRgbaImage } from '@/services/imaging/rgbaImage';

/** Catmull-Rom keeps edges sharp when 320 pixels are enlarged to the width of a phone. */
const SAMPLING: SamplingOptions = { B: 0, C: 0.5 };

interface LivePictureProps {
  width: number;
  height: number;
  /** Skips the copy of each new row while the picture cannot be seen. */
  isPaused?: boolean;
}

/** Draws the decoded rows of the receiver's picture. The rows below them stay transparent. */
export const LivePicture = memo(function LivePicture({ width, height, isPaused = false }: LivePictureProps) {
  const receiver = useReceiver();
  const [image, setImage] = useSharedImage();
  const decodedFraction = useSharedValue(0);
  const decodedRect = useDerivedValue(() => ({ x: 0, y: 0, width, height: height * decodedFraction.get() }));

  useEffect(() => {
    if (isPaused) return;
    return receiver.subscribeToPicture((picture) => {
      setImage(picture && createRgbaImage(picture.pixels, picture.mode));
      decodedFraction.set(picture ? picture.rowCount / picture.mode.height : 0);
    });
  }, [receiver, isPaused, setImage, decodedFraction]);

  return (
    <Canvas style={{ width, height }}>
      <Group clip={decodedRect}>
        <Image image={image} x={0} y={0} width={width} height={height} fit="fill" sampling={SAMPLING} />
      </Group>
    </Canvas>
  );
});
