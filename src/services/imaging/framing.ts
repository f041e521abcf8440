/** How a photo and a callsign are arranged in a transmitted picture. A session stores this as `framingJson`. */
import { z } from 'zod';

export const MAX_OVERLAY_TEXT_LENGTH = 20;
export const OVERLAY_POSITIONS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
export const OVERLAY_COLORS = ['white', 'black', 'yellow', 'orange', 'red', 'green', 'blue'] as const;

/** The values are independent of the frame's size, so they carry over to another mode. */
const placementSchema = z.object({
  /** `fit` and `fill` centre the photo and derive its scale. Only `free` uses the other three values. */
  fit: z.enum(['fit', 'fill', 'free']),
  /** 1 is the smallest size that covers the frame. */
  scale: z.number().positive(),
  /** From the frame's centre to the photo's centre, in frame widths. */
  offsetX: z.number(),
  /** From the frame's centre to the photo's centre, in frame heights. */
  offsetY: z.number(),
});

export const overlaySchema = z.object({
  overlayText: z.string().max(MAX_OVERLAY_TEXT_LENGTH),
  overlayPosition: z.enum(OVERLAY_POSITIONS),
  overlayColor: z.enum(OVERLAY_COLORS),
});

export const framingSchema = placementSchema.extend(overlaySchema.shape);

export type Placement = z.infer<typeof placementSchema>;
export type Overlay = z.infer<typeof overlaySchema>;
export type Framing = z.infer<typeof framingSchema>;
export type FitMode = Placement['fit'];
export type OverlayPosition = Overlay['overlayPosition'];
export type OverlayColor = Overlay['overlayColor'];

export const FIT_MODE_LABELS: Record<FitMode, string> = { fit: 'Fit', fill: 'Fill', free: 'Free' };

export const DEFAULT_PLACEMENT: Placement = { fit: 'fill', scale: 1, offsetX: 0, offsetY: 0 };
export const DEFAULT_OVERLAY: Overlay = { overlayText: '', overlayPosition: 'topLeft', overlayColor: 'white' };
