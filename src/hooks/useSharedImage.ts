import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { runOnUIAsync } from 'react-native-worklets';

/** An image that Skia redraws without a React render. The setter takes ownership of the image that it is given. */
export function useSharedImage(): [SharedValue<SkImage | null>, (nextImage: SkImage | null) => void] {
  const image = useSharedValue<SkImage | null>(null);
  const latestImageRef = useRef<SkImage | null>(null);

  const setImage = useCallback(
    (nextImage: SkImage | null) => {
      const previousImage = latestImageRef.current;
      latestImageRef.current = nextImage;
      // The UI thread reads the previous image until it has run this worklet, so disposal waits for it.
      void runOnUIAsync(() => {
        'worklet';
        image.set(nextImage);
      }).then(() => previousImage?.dispose());
    },
    [image],
  );

  return [image, setImage];
}
