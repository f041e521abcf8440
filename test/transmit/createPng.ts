import { PNG } from 'pngjs';

/** Returns a PNG file, in a buffer of its own. `getColor` returns RGB or RGBA. */
export function createPng(width: number, height: number, getColor: (x: number, y: number) => number[]): Uint8Array {
  const png = new PNG({ width, height });
  png.data.fill(255);
  for (let index = 0; index < width * height; index++) {
    png.data.set(getColor(index % width, Math.floor(index / width)), index * 4);
  }
  return new Uint8Array(PNG.sync.write(png, { filterType: 0, deflateLevel: 1 }));
}
