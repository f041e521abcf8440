import { interpolateColors } from '@shopify/react-native-skia';

import { colors } from '@/constants/theme';

const PALETTE_SIZE = 128;
const STOP_INTENSITIES = [0, 0.25, 0.5, 0.76, 0.92, 1];
const STOP_COLORS = [
  colors.waterfallFloor,
  colors.waterfallLow,
  colors.waterfallMid,
  colors.accent,
  colors.accentLight,
  colors.textPrimary,
];

/** RGBA rows of spectra, newest on top. */
export class WaterfallBitmap {
  readonly pixels: Uint8Array;
  /** The same memory as `pixels`, with one element for each pixel. */
  private readonly packedPixels: Uint32Array;
  private readonly palette = createPalette();

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.packedPixels = new Uint32Array(width * height);
    this.pixels = new Uint8Array(this.packedPixels.buffer);
    this.clear();
  }

  clear(): void {
    this.packedPixels.fill(this.palette[0]);
  }

  /** `spectrum` holds `width` intensities from 0 to 1. */
  pushRow(spectrum: Float32Array): void {
    const { packedPixels, palette, width } = this;
    packedPixels.set(packedPixels.subarray(0, -width), width);
    for (let column = 0; column < width; column++) {
      packedPixels[column] = palette[(spectrum[column] * (PALETTE_SIZE - 1)) | 0];
    }
  }
}

function createPalette(): Uint32Array {
  const components = Array.from({ length: PALETTE_SIZE }, (_, index) =>
    interpolateColors(index / (PALETTE_SIZE - 1), STOP_INTENSITIES, STOP_COLORS),
  ).flat();
  return new Uint32Array(Uint8Array.from(components, (component) => Math.round(component * 255)).buffer);
}
