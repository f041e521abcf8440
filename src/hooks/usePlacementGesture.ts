import type { SkRect, SkSize } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTransmitter } from '@/context/TransmitContext';
import type { Placement } from '@/services/imaging/framing';
import { scalePlacement, translatePlacement } from '@/services/imaging/placement';

/** A gesture's placements reach the draft late. Copying one back to the UI thread would undo the movement since. */
const gesturePlacements = new WeakSet<Placement>();

/** Returns the pinch and drag gesture, and the placement that it changes on the UI thread ahead of the draft. */
export function usePlacementGesture(photoSize: SkSize, frameRect: SkRect) {
  const transmitter = useTransmitter();
  const livePlacement = useSharedValue(transmitter.getState().placement);

  useEffect(
    () =>
      transmitter.subscribe(() => {
        const { placement } = transmitter.getState();
        if (!gesturePlacements.has(placement)) livePlacement.set(placement);
      }),
    [transmitter, livePlacement],
  );

  const gesture = useMemo(() => {
    const layout = { photoSize, frameSize: frameRect };
    const updateDraft = (placement: Placement) => {
      gesturePlacements.add(placement);
      transmitter.updateDraft({ placement });
    };
    const applyPlacement = (placement: Placement) => {
      'worklet';
      livePlacement.set(placement);
      scheduleOnRN(updateDraft, placement);
    };
    const pan = Gesture.Pan()
      .withTestId('framing-pan')
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        applyPlacement(translatePlacement(livePlacement.get(), layout, { x: changeX, y: changeY }));
      });
    const pinch = Gesture.Pinch()
      .withTestId('framing-pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = { x: focalX - frameRect.x, y: focalY - frameRect.y };
        applyPlacement(scalePlacement(livePlacement.get(), layout, scaleChange, focus));
      });
    return Gesture.Simultaneous(pan, pinch);
  }, [photoSize, frameRect, transmitter, livePlacement]);

  return { gesture, livePlacement };
}
