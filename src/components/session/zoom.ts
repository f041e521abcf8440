import { clamp } from 'react-native-reanimated';

const MAX_ZOOM_SCALE = 6;

/** A magnification about the viewport's centre, followed by a translation in points. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

interface Viewport {
  width: number;
  height: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Moves the picture, but never an edge of it into the viewport. */
export function translateZoom(zoom: Zoom, deltaX: number, deltaY: number, viewport: Viewport): Zoom {
  'worklet';
  const limitX = (viewport.width * (zoom.scale - 1)) / 2;
  const limitY = (viewport.height * (zoom.scale - 1)) / 2;
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + deltaX, -limitX, limitX),
    y: clamp(zoom.y + deltaY, -limitY, limitY),
  };
}

/** Scales by `factor` so that the picture stays fixed at the focal point, which is in viewport coordinates. */
export function scaleZoom(zoom: Zoom, factor: number, focalX: number, focalY: number, viewport: Viewport): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const deltaX = (zoom.x + viewport.width / 2 - focalX) * growth;
  const deltaY = (zoom.y + viewport.height / 2 - focalY) * growth;
  return translateZoom({ scale, x: zoom.x, y: zoom.y }, deltaX, deltaY, viewport);
}
