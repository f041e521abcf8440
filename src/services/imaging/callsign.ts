/** Draws the outlined callsign, for both the editor and the transmitted bitmap. */
import {
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkData,
  type SkPaint,
  type SkParagraph,
  type SkSize,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type { Overlay, OverlayColor, OverlayPosition } from './framing';

/** These are picture content, so they do not follow the app's theme. */
export const OVERLAY_COLOR_VALUES: Record<OverlayColor, string> = {
  white: '#FFFFFF',
  black: '#000000',
  yellow: '#FFD60A',
  orange: '#FF9500',
  red: '#FF3B30',
  green: '#34C759',
  blue: '#007BFF',
};

export const OVERLAY_CORNERS: Record<OverlayPosition, { isTop: boolean; isLeft: boolean }> = {
  topLeft: { isTop: true, isLeft: true },
  topRight: { isTop: true, isLeft: false },
  bottomLeft: { isTop: false, isLeft: true },
  bottomRight: { isTop: false, isLeft: false },
};

const FONT_FAMILY = 'Callsign';
const FONT_SIZE_PER_FRAME_WIDTH = 0.075;
const INSET_PER_FRAME_WIDTH = 0.04;

/** The text is laid out at this size and then scaled, so that its shape is the same in every frame. */
const LAYOUT_FONT_SIZE = 100;
/** Wider than any 20 characters, so that the text never wraps. */
const LAYOUT_WIDTH = 1000 * LAYOUT_FONT_SIZE;
const OUTLINE_WIDTH = 0.17 * LAYOUT_FONT_SIZE;
/** The blank part of the line above capitals and below the baseline, which may overlap the inset. */
const LINE_PADDING = 0.15 * LAYOUT_FONT_SIZE;

export function createCallsignFonts(fontData: SkData): SkTypefaceFontProvider {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(fontData);
  if (!typeface) throw new Error('fontData is not a font file');
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(typeface, FONT_FAMILY);
  return fonts;
}

/** Removes what could leave the frame vertically: line breaks, and more than two accents on one letter. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/(\p{M}{2})\p{M}+/gu, '$1')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function createFillPaint(color: OverlayColor): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(OVERLAY_COLOR_VALUES[color]));
  return paint;
}

function createOutlinePaint(textColor: OverlayColor): SkPaint {
  const paint = createFillPaint(textColor === 'black' ? 'white' : 'black');
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(OUTLINE_WIDTH);
  return paint;
}

/** Unlike `drawText`, a paragraph takes the characters that the bundled font lacks from the system's fonts. */
function createParagraph(text: string, paint: SkPaint, fonts: SkTypefaceFontProvider): SkParagraph {
  const paragraph = Skia.ParagraphBuilder.Make({ disableHinting: true }, fonts)
    .pushStyle({ fontFamilies: [FONT_FAMILY], fontSize: LAYOUT_FONT_SIZE }, paint)
    .addText(text)
    .build();
  paragraph.layout(LAYOUT_WIDTH);
  return paragraph;
}

/** Draws `overlay` into a frame at the canvas origin. Text that is too wide for the frame shrinks to fit. */
export function drawCallsign(
  canvas: SkCanvas,
  overlay: Overlay,
  frameSize: SkSize,
  fonts: SkTypefaceFontProvider,
): void {
  const text = normalizeText(overlay.overlayText);
  if (text === '') return;
  const outline = createParagraph(text, createOutlinePaint(overlay.overlayColor), fonts);
  const fill = createParagraph(text, createFillPaint(overlay.overlayColor), fonts);

  const inset = INSET_PER_FRAME_WIDTH * frameSize.width;
  const textWidth = fill.getMaxIntrinsicWidth();
  const nominalScale = (FONT_SIZE_PER_FRAME_WIDTH * frameSize.width) / LAYOUT_FONT_SIZE;
  const scale = Math.min(nominalScale, (frameSize.width - 2 * inset) / textWidth);
  const { isTop, isLeft } = OVERLAY_CORNERS[overlay.overlayPosition];

  canvas.save();
  canvas.translate(isLeft ? inset : frameSize.width - inset, isTop ? inset : frameSize.height - inset);
  canvas.scale(scale, scale);
  canvas.translate(isLeft ? 0 : -textWidth, isTop ? -LINE_PADDING : LINE_PADDING - fill.getHeight());
  outline.paint(canvas, 0, 0);
  fill.paint(canvas, 0, 0);
  canvas.restore();
}
