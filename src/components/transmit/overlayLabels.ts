import type { OverlayColor, OverlayPosition } from '@/services/imaging/framing';

export const POSITION_LABELS: Record<OverlayPosition, string> = {
  topLeft: 'Top left',
  topRight: 'Top right',
  bottomLeft: 'Bottom left',
  bottomRight: 'Bottom right',
};

export const COLOR_LABELS: Record<OverlayColor, string> = {
  white: 'White',
  black: 'Black',
  yellow: 'Yellow',
  orange: 'Orange',
  red: 'Red',
  green: 'Green',
  blue: 'Blue',
};
