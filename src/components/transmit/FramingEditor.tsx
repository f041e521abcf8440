import type { SkRect } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useTransmitState, useTransmitter } from '@/context/TransmitContext';
import { usePlacementGesture } from '@/hooks/usePlacementGesture';
import { translatePlacement } from '@/services/imaging/placement';
import { getImageSize } from '@/services/imaging/rasterize';
import type { LoadedPhoto } from '@/services/transmit/Transmission';

import { FramingCanvas } from './FramingCanvas';

const MOVE_STEP = 24;

/** A screen reader's alternative to dragging. */
const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', delta: { x: -MOVE_STEP, y: 0 } },
  { name: 'moveRight', label: 'Move right', delta: { x: MOVE_STEP, y: 0 } },
  { name: 'moveUp', label: 'Move up', delta: { x: 0, y: -MOVE_STEP } },
  { name: 'moveDown', label: 'Move down', delta: { x: 0, y: MOVE_STEP } },
];

/** Fills its parent with the photo, which a pinch scales and a drag moves under the frame at `frameRect`. */
export function FramingEditor({ photo, frameRect }: { photo: LoadedPhoto; frameRect: SkRect }) {
  const transmitter = useTransmitter();
  const overlay = useTransmitState((state) => state.overlay);
  const photoSize = useMemo(() => getImageSize(photo.image), [photo]);
  const { gesture, livePlacement } = usePlacementGesture(photoSize, frameRect);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    const layout = { photoSize, frameSize: frameRect };
    transmitter.updateDraft({ placement: translatePlacement(transmitter.getState().placement, layout, action.delta) });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label="Photo in its frame"
        accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={StyleSheet.absoluteFill}
      >
        <FramingCanvas photo={photo} placement={livePlacement} overlay={overlay} frameRect={frameRect} />
      </View>
    </GestureDetector>
  );
}
