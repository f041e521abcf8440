/**
 * The geometry of a photo in a frame. The editor's gestures call these functions on the UI thread, and `renderFrame`
 * calls them for the bitmap. A worklet captures its callees when it is defined, so callees come first.
 */
import type { SkPoint, SkRect, SkSize } from '@shopify/react-native-skia';
import { clamp } from 'react-native-reanimated';

import type { Placement } from './framing';

export const MAX_SCALE = 4;
const MIN_SCALE = 0.5;

interface FrameLayout {
  photoSize: SkSize;
  frameSize: SkSize;
}

/** Returns the size of the photo at scale 1 (Fill), in frame widths and frame heights. One of the two is 1. */
function computeFillSize({ photoSize, frameSize }: FrameLayout): SkSize {
  'worklet';
  const relativeAspect = (photoSize.width * frameSize.height) / (photoSize.height * frameSize.width);
  return { width: Math.max(relativeAspect, 1), height: Math.max(1 / relativeAspect, 1) };
}

function computeFitScale(layout: FrameLayout): number {
  'worklet';
  const { width, height } = computeFillSize(layout);
  return 1 / Math.max(width, height);
}

/** The range always includes Fit, which for a panorama lies below `MIN_SCALE`. */
export function computeMinScale(layout: FrameLayout): number {
  'worklet';
  return Math.min(MIN_SCALE, computeFitScale(layout));
}

/**
 * Returns `placement` with the scale and offsets that take effect in `layout`. On each axis a photo that is larger
 * than the frame leaves no gap, and a smaller one stays inside.
 */
export function resolvePlacement(placement: Placement, layout: FrameLayout): Placement {
  'worklet';
  const { fit } = placement;
  if (fit !== 'free') return { fit, scale: fit === 'fit' ? computeFitScale(layout) : 1, offsetX: 0, offsetY: 0 };

  const scale = clamp(placement.scale, computeMinScale(layout), MAX_SCALE);
  const { width, height } = computeFillSize(layout);
  const maxOffsetX = Math.abs(width * scale - 1) / 2;
  const maxOffsetY = Math.abs(height * scale - 1) / 2;
  return {
    fit,
    scale,
    offsetX: clamp(placement.offsetX, -maxOffsetX, maxOffsetX),
    offsetY: clamp(placement.offsetY, -maxOffsetY, maxOffsetY),
  };
}

/** Returns the bounds of the photo, relative to the frame's top left corner and in the units of `frameSize`. */
export function computePhotoRect(placement: Placement, layout: FrameLayout): SkRect {
  'worklet';
  const { frameSize } = layout;
  const { scale, offsetX, offsetY } = resolvePlacement(placement, layout);
  const fillSize = computeFillSize(layout);
  const width = fillSize.width * scale * frameSize.width;
  const height = fillSize.height * scale * frameSize.height;
  return {
    x: (0.5 + offsetX) * frameSize.width - width / 2,
    y: (0.5 + offsetY) * frameSize.height - height / 2,
    width,
    height,
  };
}

/** Moves the photo by `delta`, in the units of `frameSize`. */
export function translatePlacement(placement: Placement, layout: FrameLayout, delta: SkPoint): Placement {
  'worklet';
  const { width, height } = layout.frameSize;
  const { scale, offsetX, offsetY } = resolvePlacement(placement, layout);
  return resolvePlacement(
    { fit: 'free', scale, offsetX: offsetX + delta.x / width, offsetY: offsetY + delta.y / height },
    layout,
  );
}

/** Multiplies the scale by `factor`. The part of the photo at `focus`, a point in the frame, stays there. */
export function scalePlacement(placement: Placement, layout: FrameLayout, factor: number, focus: SkPoint): Placement {
  'worklet';
  const previous = resolvePlacement(placement, layout);
  const scale = clamp(previous.scale * factor, computeMinScale(layout), MAX_SCALE);
  const appliedFactor = scale / previous.scale;
  const focusOffsetX = focus.x / layout.frameSize.width - 0.5;
  const focusOffsetY = focus.y / layout.frameSize.height - 0.5;
  const offsetX = focusOffsetX + (previous.offsetX - focusOffsetX) * appliedFactor;
  const offsetY = focusOffsetY + (previous.offsetY - focusOffsetY) * appliedFactor;
  return resolvePlacement({ fit: 'free', scale, offsetX, offsetY }, layout);
}
